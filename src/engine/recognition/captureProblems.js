import {CENTER_CELL_INDEX} from '../cube';
import {getSum} from './arrays';
import {convertToPoint, getDistance, getMaxChannel, getMinChannel} from './colorSpace';
import {listCellRotations} from './rotationSearch';

// In 8-bit levels. A dark picture is readable while its channels differ by more than sensor noise.
const DARK_LEVEL = 48;
const NOISE_CHROMA = 12;

// Distances between points. Red and orange can be similar, but they are never identical.
const SIMILAR_COLOR_DISTANCE = 0.45;
const SAME_BLUE_OR_GREEN_DISTANCE = 0.25;
const IDENTICAL_COLOR_DISTANCE = 0.12;

const MIN_PATTERN_COLOR_COUNT = 4;
const MAX_PATTERN_CENTER_COLOR_COUNT = 4;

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

function isSimilarColor(point, otherPoint) {
  return getDistance(point, otherPoint) < SIMILAR_COLOR_DISTANCE;
}

function countDistinctColors(points) {
  const isFirstOfColor = (point, index) =>
    !points.slice(0, index).some(earlierPoint => isSimilarColor(point, earlierPoint));
  return points.filter(isFirstOfColor).length;
}

function hasDistinctivePattern(points) {
  const centerColorPoints = points.filter(point =>
    isSimilarColor(point, points[CENTER_CELL_INDEX]),
  );
  return (
    countDistinctColors(points) >= MIN_PATTERN_COLOR_COUNT &&
    centerColorPoints.length <= MAX_PATTERN_CENTER_COLOR_COUNT
  );
}

function isBlueOrGreen(sample) {
  const [red] = sample;
  return red < getMaxChannel(sample) / 2;
}

/**
 * The sides of a nearly solved cube share simple patterns, so red and orange, or overexposed white
 * and yellow, may differ by a shade only. Such a side must match almost exactly.
 */
function getMatchDistance(points, centerSample) {
  if (hasDistinctivePattern(points)) {
    return SIMILAR_COLOR_DISTANCE;
  }
  return isBlueOrGreen(centerSample) ? SAME_BLUE_OR_GREEN_DISTANCE : IDENTICAL_COLOR_DISTANCE;
}

function listRotations(points) {
  return listCellRotations().map(cellIndexes => cellIndexes.map(index => points[index]));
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
  const matchDistance = getMatchDistance(points, samples[CENTER_CELL_INDEX]);
  const isMatch = otherPoints =>
    points.every((point, index) => getDistance(point, otherPoints[index]) < matchDistance);
  const isDuplicate = otherCaptures
    .flatMap(capture => listRotations(convertToRelativePoints(capture.samples)))
    .some(isMatch);
  return isDuplicate ? 'duplicateFace' : null;
}
