import {
  STICKER_GEOMETRY,
  STICKER_INDEXES,
  getCenterIndex,
  getLayerRotation,
  getMoveForLayerRotation,
  getMovePermutation,
} from '../cube';
import {
  MAP_REST_POSITIONS,
  getDistance,
  getPolarAngle,
  getPolarPoint,
  getStickerRings,
} from './mapGeometry';

const FULL_TURN_RADIANS = 2 * Math.PI;

const pathCache = new Map();

/** Returns the point that a sticker travels around, and 1 for clockwise travel or -1. */
function getPivot(stickerIndex, axis, direction) {
  const {face, normal} = STICKER_GEOMETRY[stickerIndex];
  const ring = getStickerRings(stickerIndex).find(candidate => candidate.axis === axis);
  if (ring) {
    return {center: ring.center, sweepDirection: direction};
  }
  // The map shows the three hidden faces from outside, so they turn against their ring.
  return {
    center: MAP_REST_POSITIONS[getCenterIndex(face)],
    sweepDirection: direction * normal[axis],
  };
}

function createPath(startIndex, endIndex, {center, sweepDirection}) {
  const start = MAP_REST_POSITIONS[startIndex];
  const end = MAP_REST_POSITIONS[endIndex];
  const startAngle = getPolarAngle(center, start);
  const directedAngle = (getPolarAngle(center, end) - startAngle) * sweepDirection;
  return {
    endIndex,
    center,
    startAngle,
    sweepAngle: ((directedAngle + FULL_TURN_RADIANS) % FULL_TURN_RADIANS) * sweepDirection,
    startRadius: getDistance(center, start),
    endRadius: getDistance(center, end),
  };
}

/** Returns the path of each sticker index during one quarter turn in `direction` (1 or -1). */
function getQuarterTurnPaths(axis, layers, direction) {
  const key = `${axis}:${layers}:${direction}`;
  if (!pathCache.has(key)) {
    const inverseMove = getMoveForLayerRotation({axis, layers, quarterTurns: -direction});
    const paths = getMovePermutation(inverseMove).map((endIndex, index) =>
      createPath(index, endIndex, getPivot(index, axis, direction)),
    );
    pathCache.set(key, paths);
  }
  return pathCache.get(key);
}

function getPathPosition(paths, startIndex, progress) {
  const {endIndex, center, startAngle, sweepAngle, startRadius, endRadius} = paths[startIndex];
  if (endIndex === startIndex) {
    return MAP_REST_POSITIONS[startIndex];
  }
  if (progress > 1) {
    return getPathPosition(paths, endIndex, progress - 1);
  }
  const radius = startRadius + (endRadius - startRadius) * progress;
  return getPolarPoint(center, radius, startAngle + sweepAngle * progress);
}

/** Returns the 54 positions while `layers` are turned by a signed, fractional `quarterTurns`. */
export function getRotatedMapPositions({axis, layers, quarterTurns}) {
  const paths = getQuarterTurnPaths(axis, layers, quarterTurns < 0 ? -1 : 1);
  return STICKER_INDEXES.map(index => getPathPosition(paths, index, Math.abs(quarterTurns)));
}

/** Returns where the sticker that starts at each index is at `progress` (0 to 1) of `move`. */
export function getMapPositions(move, progress) {
  const rotation = getLayerRotation(move);
  return getRotatedMapPositions({...rotation, quarterTurns: rotation.quarterTurns * progress});
}
