import {getSum} from './arrays';
import {convertToPoint, getDistance, getMaxChannel, getMinChannel} from './colorSpace';
import {listCellRotations} from './rotationSearch';

// A dark picture is still readable while its channels differ by more than sensor noise.
const DARK_LEVEL = 48;
const NOISE_CHROMA = 12;

const DISTINCT_COLOR_DISTANCE = 0.6;
const PATTERN_COLOR_COUNT = 3;
const PATTERN_MATCH_DISTANCE = 0.3;
const PLAIN_MATCH_DISTANCE = 0.08;

function isTooDark(samples) {
  return samples.every(
    sample =>
      getMaxChannel(sample) < DARK_LEVEL &&
      getMaxChannel(sample) - getMinChannel(sample) < NOISE_CHROMA,
  );
}

/** Returns points with a mean value of 1, which do not depend on the exposure. */
function convertToRelativePoints(samples) {
  const level = getSum(samples.map(getMaxChannel)) / samples.length;
  return samples.map(sample => convertToPoint(sample, [level, level, level]));
}

function countDistinctColors(points) {
  const isFirstOfColor = (point, index) =>
    points.slice(0, index).every(other => getDistance(point, other) > DISTINCT_COLOR_DISTANCE);
  return points.filter(isFirstOfColor).length;
}

function isSameFace(points, otherPoints) {
  // Two sides rarely share a pattern, but a plain red side differs from an orange one by hue alone.
  const isPatterned = countDistinctColors(points) >= PATTERN_COLOR_COUNT;
  const maxDistance = isPatterned ? PATTERN_MATCH_DISTANCE : PLAIN_MATCH_DISTANCE;
  return listCellRotations().some(cellIndexes =>
    points.every(
      (point, index) => getDistance(point, otherPoints[cellIndexes[index]]) < maxDistance,
    ),
  );
}

/**
 * Returns 'tooDark', 'duplicateFace' when `samples` show the same side as one of `otherCaptures`
 * in any rotation or exposure, or null.
 */
export function findCaptureProblem(samples, otherCaptures) {
  if (isTooDark(samples)) {
    return 'tooDark';
  }
  const points = convertToRelativePoints(samples);
  const isDuplicate = otherCaptures.some(capture =>
    isSameFace(points, convertToRelativePoints(capture.samples)),
  );
  return isDuplicate ? 'duplicateFace' : null;
}
