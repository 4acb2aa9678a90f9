import {
  FilterMode,
  MipmapMode,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';
import {ART_DISC_COLOR, STICKER_SHAPE} from '../../theme/stickerThemes';

export function createFillPaint(color) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  return paint;
}

export function createStrokePaint(color, width) {
  const paint = createFillPaint(color);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  return paint;
}

/** Returns the closed path through `points`, each `[x, y]`. */
export function createPolygonPath(points) {
  return Skia.Path.MakeFromSVGString(`M${points.join('L')}Z`);
}

const ART_DISC_PAINT = createFillPaint(ART_DISC_COLOR);

/** Draws theme art upright on the sticker of side `size` that is centered at `x`, `y`. */
export function drawStickerArt(canvas, image, {x, y, size}) {
  const artSize = STICKER_SHAPE.artSize * size;
  const source = {x: 0, y: 0, width: image.width(), height: image.height()};
  const target = {x: x - artSize / 2, y: y - artSize / 2, width: artSize, height: artSize};
  canvas.drawCircle(x, y, STICKER_SHAPE.artDiscRadius * size, ART_DISC_PAINT);
  canvas.drawImageRectOptions(image, source, target, FilterMode.Linear, MipmapMode.Linear);
}
