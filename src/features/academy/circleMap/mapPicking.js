import {
  MAP_REST_POSITIONS,
  MAP_RINGS,
  STICKER_INDEXES,
  getDistance,
  getPolarAngle,
  getStickerRings,
} from '../../../engine';
import {getMapPoint} from './mapViewport';

// 48 points along a ring make 45 degrees.
const POINTS_PER_QUARTER_TURN = 96;

// In map coordinates: a little more than a sticker's radius, and the spacing of the rings.
const MAX_STICKER_DISTANCE = 0.17;
const MAX_RING_DISTANCE = 0.2;

function findNearest(items, measureDistance, maxDistance) {
  const distances = items.map(measureDistance);
  const minDistance = Math.min(...distances);
  return minDistance <= maxDistance ? items[distances.indexOf(minDistance)] : null;
}

function createRingOption({axis, layer, center}, size) {
  const length = POINTS_PER_QUARTER_TURN / size;
  return {
    axis,
    layers: [layer],
    getTravel(point) {
      const angle = getPolarAngle(center, getMapPoint(point));
      return {x: -Math.sin(angle) * length, y: Math.cos(angle) * length};
    },
  };
}

/** Returns the touch target at `point`: a sticker's two rings, the bare ring there, or no ring. */
export function pickMapTarget({point, size}) {
  const mapPoint = getMapPoint(point);
  const stickerIndex = findNearest(
    STICKER_INDEXES,
    index => getDistance(MAP_REST_POSITIONS[index], mapPoint),
    MAX_STICKER_DISTANCE,
  );
  const nearestRing = findNearest(
    MAP_RINGS,
    ring => Math.abs(getDistance(ring.center, mapPoint) - ring.radius),
    MAX_RING_DISTANCE,
  );
  const rings =
    stickerIndex === null ? [nearestRing].filter(Boolean) : getStickerRings(stickerIndex);
  return {stickerIndex, dragOptions: rings.map(ring => createRingOption(ring, size))};
}
