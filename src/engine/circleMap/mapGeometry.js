// Map coordinates have y pointing down, so an increasing angle is clockwise on screen.
import {AXES, STICKER_GEOMETRY} from '../cube';

const RING_SPACING = 0.2;

/** The center of the three rings of each axis: an equilateral triangle of side 1. */
const AXIS_CENTERS = [
  {x: 0.5, y: Math.sqrt(3) / 6},
  {x: 0, y: -Math.sqrt(3) / 3},
  {x: -0.5, y: Math.sqrt(3) / 6},
];

/** The nine rings, one per layer: `{axis, layer, center, radius}`. */
export const MAP_RINGS = Object.values(AXES).flatMap(axis =>
  [-1, 0, 1].map(layer => ({
    axis,
    layer,
    center: AXIS_CENTERS[axis],
    radius: 1 - layer * RING_SPACING,
  })),
);

/** The `{x, y}` of each sticker index at rest. */
export const MAP_REST_POSITIONS = STICKER_GEOMETRY.map((_, index) => findRestPosition(index));

export function getDistance(a, b) {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function getPolarAngle(center, point) {
  return Math.atan2(point.y - center.y, point.x - center.x);
}

export function getPolarPoint(center, radius, angle) {
  return {x: center.x + radius * Math.cos(angle), y: center.y + radius * Math.sin(angle)};
}

/** Returns the two rings that cross at `stickerIndex`. */
export function getStickerRings(stickerIndex) {
  const {position, normal} = STICKER_GEOMETRY[stickerIndex];
  return MAP_RINGS.filter(({axis, layer}) => normal[axis] === 0 && position[axis] === layer);
}

function findCrossings(first, second) {
  const baseAngle = getPolarAngle(first.center, second.center);
  // The law of cosines, for centers that are 1 apart.
  const spread = Math.acos((first.radius ** 2 + 1 - second.radius ** 2) / (2 * first.radius));
  return [spread, -spread].map(offset =>
    getPolarPoint(first.center, first.radius, baseAngle + offset),
  );
}

function findRestPosition(stickerIndex) {
  const {normal} = STICKER_GEOMETRY[stickerIndex];
  const normalAxis = normal.findIndex(component => component !== 0);
  const axisCenter = AXIS_CENTERS[normalAxis];
  const [nearer, farther] = findCrossings(...getStickerRings(stickerIndex)).sort(
    (a, b) => getDistance(a, axisCenter) - getDistance(b, axisCenter),
  );
  return normal[normalAxis] > 0 ? nearer : farther;
}
