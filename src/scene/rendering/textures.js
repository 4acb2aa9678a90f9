import {Skia, TileMode} from '@shopify/react-native-skia';
import {DataTexture, LinearFilter, LinearMipmapLinearFilter} from 'three';
import {ARROW_OUTLINES, FACES, UNSET_STICKER} from '../../engine';
import {readSquarePixels} from '../../services/skiaPixels';
import {STICKER_COLORS, STICKER_SHAPE} from '../../theme/stickerThemes';
import {ARROW_COLORS, COLORS} from '../../theme/tokens';
import {ARROW_PLANE_SIZES, MARKER_PLANE_SIZE, STICKER_PLANE_SIZE} from './planeSizes';
import {createFillPaint, createPolygonPath, createStrokePaint, drawStickerArt} from './skiaDrawing';

const STICKER_PIXELS = 256;
const MARKER_PIXELS = 128;
const ARROW_PIXELS = 512;
const ARROW_OUTLINE_WIDTH = 0.08;
const MARKER_SIZE = 0.93;
const MARKER_STROKE_WIDTH = 0.085;
const MARKER_DASH_INTERVALS = [0.1, 0.175];
const SHEEN_COLORS = ['rgba(255, 255, 255, 0.2)', 'rgba(255, 255, 255, 0)'];

const pixelCache = new Map();

/** Calls `draw` with a canvas in cubie sides, centered on the plane, and returns its pixels. */
function drawPixels({pixelCount, planeSize}, draw) {
  const surface = Skia.Surface.Make(pixelCount, pixelCount);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  canvas.translate(pixelCount / 2, pixelCount / 2);
  canvas.scale(pixelCount / planeSize, pixelCount / planeSize);
  draw(canvas);
  const image = surface.makeImageSnapshot();
  const pixels = readSquarePixels(image, {left: 0, top: 0, size: pixelCount});
  image.dispose();
  surface.dispose();
  return pixels;
}

/** Each screen has its own GL context and textures, but they share the pixels cached under `key`. */
function createTexture(key, createPixels) {
  if (!pixelCache.has(key)) {
    pixelCache.set(key, createPixels());
  }
  const {data, width, height} = pixelCache.get(key);
  return Object.assign(new DataTexture(data, width, height), {
    flipY: true,
    generateMipmaps: true,
    magFilter: LinearFilter,
    minFilter: LinearMipmapLinearFilter,
    needsUpdate: true,
  });
}

function createRoundedSquare(size) {
  const radius = STICKER_SHAPE.cornerRadius * size;
  return {rect: {x: -size / 2, y: -size / 2, width: size, height: size}, rx: radius, ry: radius};
}

function createSheenPaint() {
  const paint = Skia.Paint();
  const colors = SHEEN_COLORS.map(color => Skia.Color(color));
  paint.setShader(
    Skia.Shader.MakeLinearGradient(
      {x: -0.4, y: -0.4},
      {x: 0.05, y: 0.1},
      colors,
      null,
      TileMode.Clamp,
    ),
  );
  return paint;
}

// Android has no multisampling, so the sticker's rounded edge is painted on the body color.
function drawSticker(colorName, artImage) {
  return drawPixels({pixelCount: STICKER_PIXELS, planeSize: STICKER_PLANE_SIZE}, canvas => {
    const shape = createRoundedSquare(STICKER_SHAPE.size);
    canvas.drawRRect(createRoundedSquare(STICKER_PLANE_SIZE), createFillPaint(COLORS.cubeBody));
    canvas.drawRRect(shape, createFillPaint(STICKER_COLORS[colorName]));
    canvas.drawRRect(shape, createSheenPaint());
    if (artImage) {
      drawStickerArt(canvas, artImage, {x: 0, y: 0, size: STICKER_SHAPE.size});
    }
  });
}

function drawMarker({isDashed}) {
  return drawPixels({pixelCount: MARKER_PIXELS, planeSize: MARKER_PLANE_SIZE}, canvas => {
    const shape = createRoundedSquare(MARKER_SIZE);
    const paint = createStrokePaint(COLORS.pieceMarker, MARKER_STROKE_WIDTH);
    if (isDashed) {
      paint.setPathEffect(Skia.PathEffect.MakeDash(MARKER_DASH_INTERVALS));
    }
    canvas.drawRRect(shape, createStrokePaint(COLORS.cubeBody, MARKER_PLANE_SIZE - MARKER_SIZE));
    canvas.drawRRect(shape, paint);
  });
}

function drawArrow(shape) {
  return drawPixels({pixelCount: ARROW_PIXELS, planeSize: ARROW_PLANE_SIZES[shape]}, canvas => {
    const path = createPolygonPath(ARROW_OUTLINES[shape].map(([x, y]) => [x, -y]));
    canvas.drawPath(path, createStrokePaint(ARROW_COLORS[shape].outline, ARROW_OUTLINE_WIDTH));
    canvas.drawPath(path, createFillPaint(ARROW_COLORS[shape].fill));
  });
}

/**
 * Returns, by mesh name, the function that creates the mesh's texture. `artImages` is the result
 * of `useArtImages`.
 */
export function getTextureFactories(colorScheme, artImages) {
  const stickerEntries = [...FACES, UNSET_STICKER].map(letter => {
    const colorName = colorScheme[letter] ?? 'unset';
    const key = `${colorName}:${artImages?.theme ?? 'plain'}`;
    return [letter, () => createTexture(key, () => drawSticker(colorName, artImages?.[colorName]))];
  });
  const arrowEntries = Object.keys(ARROW_OUTLINES).map(shape => [
    shape,
    () => createTexture(shape, () => drawArrow(shape)),
  ]);
  return {
    ...Object.fromEntries([...stickerEntries, ...arrowEntries]),
    pieceMarker: () => createTexture('piece', () => drawMarker({isDashed: false})),
    destinationMarker: () => createTexture('destination', () => drawMarker({isDashed: true})),
  };
}
