// Ray-marches the icon's cube into RGBA pixels.
const {clampValue, getDistance, getMaterial} = require('./cubeModel');

const CHANNEL_COUNT = 4;
const BOUNDING_RADIUS = 2.65;
const SURFACE_TOLERANCE = 0.0008;
const OCCLUSION_PROBE_DISTANCE = 0.2;
const OPAQUE_WHITE = [255, 255, 255, 255];
// Per-channel gain of a surface that faces away from the light; a warm shade keeps yellow clean.
const SHADE_GAIN = [0.8, 0.68, 0.72];

const CAMERA_POSITION = [7, 7.2, 18];
const CAMERA_DISTANCE = Math.hypot(...CAMERA_POSITION);
// The up vector leans to the right, which tilts the cube to the left.
const CAMERA_RIGHT = normalizeVector(getCrossProduct([0.11, 1, 0], CAMERA_POSITION));
const CAMERA_UP = normalizeVector(getCrossProduct(CAMERA_POSITION, CAMERA_RIGHT));
const LIGHT_DIRECTION = normalizeVector([-0.15, 0.75, 0.7]);

function addScaled(a, b, scale) {
  return [a[0] + b[0] * scale, a[1] + b[1] * scale, a[2] + b[2] * scale];
}

function getDotProduct(a, b) {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

function getCrossProduct(a, b) {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

function normalizeVector(vector) {
  const length = Math.sqrt(getDotProduct(vector, vector));
  return vector.map(component => component / length);
}

/** Returns the first surface point on the camera ray along `direction`, or null. */
function findSurfacePoint(direction) {
  let rayLength = CAMERA_DISTANCE - BOUNDING_RADIUS;
  while (rayLength < CAMERA_DISTANCE + BOUNDING_RADIUS) {
    const point = addScaled(CAMERA_POSITION, direction, rayLength);
    const distance = getDistance(point);
    if (distance < SURFACE_TOLERANCE) {
      return point;
    }
    rayLength += distance;
  }
  return null;
}

function getNormal([x, y, z]) {
  const distance = getDistance([x, y, z]);
  return normalizeVector([
    getDistance([x + SURFACE_TOLERANCE, y, z]) - distance,
    getDistance([x, y + SURFACE_TOLERANCE, z]) - distance,
    getDistance([x, y, z + SURFACE_TOLERANCE]) - distance,
  ]);
}

function applyLighting(color, point, direction) {
  const normal = getNormal(point);
  // The probe leans upward, so that only an overhang casts a shadow.
  const probe = addScaled(point, addScaled(normal, [0, 1, 0], 0.8), OCCLUSION_PROBE_DISTANCE);
  const exposure = clampValue(getDistance(probe) / OCCLUSION_PROBE_DISTANCE, 0, 1);
  const heightGain = 1 + 0.2 * point[1];
  const diffuse = clampValue(
    (getDotProduct(normal, LIGHT_DIRECTION) * 0.8 + 0.5) * heightGain,
    0,
    1,
  );
  const halfway = normalizeVector(addScaled(LIGHT_DIRECTION, direction, -1));
  const specular = 0.24 * exposure * Math.max(getDotProduct(normal, halfway), 0) ** 10;
  return color.map((value, channel) => {
    const litValue = value * (SHADE_GAIN[channel] + (1 - SHADE_GAIN[channel]) * diffuse * exposure);
    return litValue + (255 - litValue) * specular;
  });
}

/** Returns two RGBA images of `size` x `size`: the lit cube, and its stickers alone in white. */
function renderCube(size) {
  const colorPixels = new Uint8ClampedArray(size * size * CHANNEL_COUNT);
  const stickerPixels = new Uint8ClampedArray(size * size * CHANNEL_COUNT);
  const toViewOffset = index => ((2 * index + 1) / size - 1) * BOUNDING_RADIUS;
  for (let row = 0; row < size; row += 1) {
    const rowCenter = addScaled([0, 0, 0], CAMERA_UP, -toViewOffset(row));
    for (let column = 0; column < size; column += 1) {
      const target = addScaled(rowCenter, CAMERA_RIGHT, toViewOffset(column));
      const direction = normalizeVector(addScaled(target, CAMERA_POSITION, -1));
      const point = findSurfacePoint(direction);
      if (point === null) {
        continue;
      }
      const {color, isSticker} = getMaterial(point);
      const byteOffset = (row * size + column) * CHANNEL_COUNT;
      colorPixels.set([...applyLighting(color, point, direction), 255], byteOffset);
      if (isSticker) {
        stickerPixels.set(OPAQUE_WHITE, byteOffset);
      }
    }
  }
  return {colorPixels, stickerPixels};
}

module.exports = {renderCube};
