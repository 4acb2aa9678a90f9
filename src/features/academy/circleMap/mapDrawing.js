import {
  FACES,
  MAP_REST_POSITIONS,
  MAP_RINGS,
  STANDARD_COLOR_SCHEME,
  STICKER_INDEXES,
  getColorNames,
  getFaceStickers,
  getLayerRotation,
  getPolarPoint,
  getRotatedMapPositions,
  getStickerRings,
  isCenterIndex,
} from '../../../engine';
import {
  createFillPaint,
  createPolygonPath,
  createStrokePaint,
  drawStickerArt,
  getVisibleArrowMove,
} from '../../../scene';
import {STICKER_COLORS} from '../../../theme/stickerThemes';
import {COLORS} from '../../../theme/tokens';
import {MAP_BOUNDS, STICKER_RADIUS, getEmptyArcAngle} from './mapViewport';

// Lengths are in map coordinates.
const OUTLINE_WIDTH = 0.017;
const CENTER_DOT_RADIUS = 0.034;
const MARKER_RADIUS = 0.128;
const CHEVRON_SIZE = 0.075;
const CHEVRON_ARC_OFFSETS = [-0.4, 0, 0.4];

// The cells around a face's center, in order.
const PERIMETER_CELL_INDEXES = [0, 1, 2, 5, 8, 7, 6, 3];

const PAINTS = {
  ring: createStrokePaint('rgba(207, 203, 245, 0.34)', 0.016),
  facePlate: createStrokePaint('rgba(14, 13, 28, 0.3)', 0.3),
  outline: createFillPaint(COLORS.cubeBody),
  centerDot: createFillPaint('rgba(14, 13, 28, 0.55)'),
  centerRing: createStrokePaint(COLORS.white, 0.02),
  marker: createStrokePaint(COLORS.pieceMarker, 0.04),
};

const STICKER_PAINTS = Object.fromEntries(
  Object.entries(STICKER_COLORS).map(([colorName, color]) => [colorName, createFillPaint(color)]),
);

const MOVE_HIGHLIGHT = createHighlightPaints(COLORS.white);
const HINT_HIGHLIGHT = createHighlightPaints(COLORS.hint);

const STICKER_RINGS = STICKER_INDEXES.map(getStickerRings);

const FACE_PLATE_PATHS = FACES.map(face => {
  const positions = getFaceStickers(MAP_REST_POSITIONS, face);
  return createPolygonPath(
    PERIMETER_CELL_INDEXES.map(cell => [positions[cell].x, positions[cell].y]),
  );
});

function createHighlightPaints(color) {
  const glow = createStrokePaint(color, 0.17);
  glow.setAlphaf(0.18);
  return {glow, line: createStrokePaint(color, 0.036), outline: createFillPaint(color)};
}

function createHighlight({axis, layers, quarterTurns}, paints, hasArrow) {
  const rings = MAP_RINGS.filter(ring => ring.axis === axis && layers.includes(ring.layer));
  return {rings, paints, direction: hasArrow ? Math.sign(quarterTurns) : 0};
}

/** Returns the lit rings of `frame`: the moving or last moved ones, then the hinted one. */
function listHighlights(frame) {
  const {rotation, lastMove} = frame;
  const arrowMove = getVisibleArrowMove(frame);
  return [
    rotation && createHighlight(rotation, MOVE_HIGHLIGHT, false),
    lastMove &&
      !rotation &&
      !arrowMove &&
      createHighlight(getLayerRotation(lastMove), MOVE_HIGHLIGHT, true),
    arrowMove && createHighlight(getLayerRotation(arrowMove), HINT_HIGHLIGHT, true),
  ].filter(Boolean);
}

function drawChevrons(canvas, ring, direction, paint) {
  const {center, radius} = ring;
  for (const arcOffset of CHEVRON_ARC_OFFSETS) {
    const tailAngle = getEmptyArcAngle(ring) + (arcOffset - direction * CHEVRON_SIZE) / radius;
    const tip = getPolarPoint(
      center,
      radius,
      tailAngle + (1.4 * direction * CHEVRON_SIZE) / radius,
    );
    for (const side of [-1, 1]) {
      const tail = getPolarPoint(center, radius + side * CHEVRON_SIZE, tailAngle);
      canvas.drawLine(tail.x, tail.y, tip.x, tip.y, paint);
    }
  }
}

function drawHighlight(canvas, {rings, paints, direction}) {
  for (const ring of rings) {
    canvas.drawCircle(ring.center.x, ring.center.y, ring.radius, paints.glow);
    canvas.drawCircle(ring.center.x, ring.center.y, ring.radius, paints.line);
    if (direction !== 0) {
      drawChevrons(canvas, ring, direction, paints.line);
    }
  }
}

function drawSticker(canvas, {x, y}, {colorName, artImage, outlinePaint, isCenter}) {
  canvas.drawCircle(x, y, STICKER_RADIUS + OUTLINE_WIDTH / 2, outlinePaint);
  canvas.drawCircle(x, y, STICKER_RADIUS - OUTLINE_WIDTH / 2, STICKER_PAINTS[colorName]);
  if (artImage) {
    drawStickerArt(canvas, artImage, {x, y, size: 1.85 * STICKER_RADIUS});
  }
  if (isCenter && artImage) {
    canvas.drawCircle(x, y, STICKER_RADIUS, PAINTS.centerRing);
  } else if (isCenter) {
    canvas.drawCircle(x, y, CENTER_DOT_RADIUS, PAINTS.centerDot);
  }
}

/** Draws the Circle Map of a scene `frame` onto a square Skia canvas of side `size`. */
export function drawCircleMap(canvas, {frame, size, artImages}) {
  const positions = frame.rotation ? getRotatedMapPositions(frame.rotation) : MAP_REST_POSITIONS;
  const colorNames = getColorNames(frame.viewStickers, STANDARD_COLOR_SCHEME);
  const highlights = listHighlights(frame);
  const isAtRest = index => positions[index] === MAP_REST_POSITIONS[index];
  // Moving stickers pass over resting ones.
  const drawOrder = [
    ...STICKER_INDEXES.filter(isAtRest),
    ...STICKER_INDEXES.filter(index => !isAtRest(index)),
  ];

  canvas.scale(size / MAP_BOUNDS.size, size / MAP_BOUNDS.size);
  canvas.translate(-MAP_BOUNDS.left, -MAP_BOUNDS.top);
  FACE_PLATE_PATHS.forEach(path => canvas.drawPath(path, PAINTS.facePlate));
  MAP_RINGS.forEach(({center, radius}) =>
    canvas.drawCircle(center.x, center.y, radius, PAINTS.ring),
  );
  highlights.forEach(highlight => drawHighlight(canvas, highlight));

  for (const index of drawOrder) {
    const highlight = highlights.findLast(({rings}) =>
      STICKER_RINGS[index].some(ring => rings.includes(ring)),
    );
    drawSticker(canvas, positions[index], {
      colorName: colorNames[index],
      artImage: artImages?.[colorNames[index]],
      outlinePaint: (highlight?.paints ?? PAINTS).outline,
      isCenter: isCenterIndex(index),
    });
  }
  frame.markedIndexes.forEach(index =>
    canvas.drawCircle(positions[index].x, positions[index].y, MARKER_RADIUS, PAINTS.marker),
  );
}
