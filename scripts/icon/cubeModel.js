// The cube of the app icon as a signed distance field. A cubie is 1 unit wide; x points right,
// y up and z to the front.

const TWIST_RADIANS = (-25 * Math.PI) / 180;
const CUBIE_HALF_SIZE = 0.545;
const CUBIE_RADIUS = 0.15;
const STICKER_HALF_SIZE = 0.44;
const STICKER_RADIUS = 0.2;

const BODY = [23, 20, 58];
const WHITE = [255, 255, 255];
const YELLOW = [255, 216, 44];
const RED = [240, 40, 56];
const BLUE = [47, 117, 248];
const GREEN = [18, 214, 148];
const PINK = [255, 128, 122];

function clampValue(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

function mixColors(baseColor, overlayColor, opacity) {
  return baseColor.map((value, channel) => value + (overlayColor[channel] - value) * opacity);
}

function getRoundedBoxDistance(point, halfSize, radius) {
  let squaredDistance = 0;
  for (const coordinate of point) {
    squaredDistance += Math.max(Math.abs(coordinate) - halfSize + radius, 0) ** 2;
  }
  return Math.sqrt(squaredDistance) - radius;
}

function findCubieInLayers([x, y, z], minLayer, maxLayer) {
  const center = [
    clampValue(Math.round(x), -1, 1),
    clampValue(Math.round(y), minLayer, maxLayer),
    clampValue(Math.round(z), -1, 1),
  ];
  const offset = [x - center[0], y - center[1], z - center[2]];
  return {center, offset, distance: getRoundedBoxDistance(offset, CUBIE_HALF_SIZE, CUBIE_RADIUS)};
}

function findNearestCubie([x, y, z]) {
  const cosine = Math.cos(TWIST_RADIANS);
  const sine = Math.sin(TWIST_RADIANS);
  const upper = findCubieInLayers([x * cosine - z * sine, y, x * sine + z * cosine], 1, 1);
  const lower = findCubieInLayers([x, y, z], -1, 0);
  return upper.distance < lower.distance ? upper : lower;
}

function getEyeColor(x, y) {
  if (Math.hypot(x / 0.27, y / 0.325) > 1) {
    return YELLOW;
  }
  const isHighlight =
    Math.hypot(x + 0.075, y - 0.12) < 0.105 || Math.hypot(x - 0.1, y + 0.13) < 0.05;
  return isHighlight ? WHITE : BODY;
}

function getMouthColor(x, y) {
  const upperLipY = 0.12 + 0.6 * x ** 2;
  const distance = Math.hypot(
    Math.max(Math.hypot(x / 0.85, y - 0.14) - 0.33, 0),
    Math.max(y - upperLipY, 0),
  );
  if (distance > 0.06) {
    return YELLOW;
  }
  const isTongue = Math.hypot(x / 0.2, (y + 0.17) / 0.15) < 1 && distance < 0.015;
  return isTongue ? PINK : BODY;
}

function getCheekColor(x, y) {
  const opacity = 0.85 * clampValue(6 * (1 - Math.hypot(x / 0.27, (y - 0.17) / 0.17)), 0, 1);
  return mixColors(YELLOW, PINK, opacity);
}

/** Returns the color at `x`, `y` of a front sticker below the twisted layer. */
function getExpressionColor(column, layer, x, y) {
  if (layer === 0) {
    return column === 0 ? YELLOW : getEyeColor(x + 0.05 * column, y + 0.02);
  }
  return column === 0 ? getMouthColor(x, y) : getCheekColor(x, y);
}

/** Returns `color` with a sheen toward the upper left, or the body color outside the sticker. */
function getStickerColor([x, y], color) {
  if (color === BODY || getRoundedBoxDistance([x, y], STICKER_HALF_SIZE, STICKER_RADIUS) > 0) {
    return BODY;
  }
  return mixColors(color, WHITE, 0.3 * clampValue(y - 0.6 * x + 0.3, 0, 1) ** 2);
}

function getCubieColor({center: [column, layer, depth], offset: [x, y, z]}) {
  const isTopLayer = layer === 1;
  const maxOffset = Math.max(Math.abs(x), Math.abs(y), Math.abs(z));
  if (isTopLayer && y === maxOffset) {
    return getStickerColor([x, -z], RED);
  }
  if (column === 1 && x === maxOffset) {
    return getStickerColor([-z, y], isTopLayer ? BLUE : GREEN);
  }
  if (depth === 1 && z === maxOffset) {
    return getStickerColor([x, y], isTopLayer ? WHITE : getExpressionColor(column, layer, x, y));
  }
  return BODY;
}

function getDistance(point) {
  return findNearestCubie(point).distance;
}

/** Returns `{color, isSticker}` for a `point` on the surface; `color` is `[r, g, b]`. */
function getMaterial(point) {
  const color = getCubieColor(findNearestCubie(point));
  return {color, isSticker: color !== BODY};
}

module.exports = {clampValue, getDistance, getMaterial};
