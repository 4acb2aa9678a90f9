import {STICKERS_PER_FACE, STICKER_COUNT, isCenterIndex} from '../cube';
import {createRange, getSum, splitIntoChunks} from './arrays';
import {assignOuterColors} from './assignment';
import {estimateCalibration} from './calibration';
import {convertToPoint, getCentroid, getColorDistances, mapColors} from './colorSpace';
import {applyCorrections} from './corrections';

const ITERATION_COUNT = 3;

// Each iteration applies part of a face's exposure gain, since the colors it rests on may be wrong.
const EXPOSURE_GAIN_EXPONENT = 0.3;

/** Until all stickers are sampled, the reference point counts as one, so every color has a mean. */
function getColorMeans(points, outerColors, referencePoints) {
  const isComplete = points.length === STICKER_COUNT;
  return mapColors(colorName => {
    const members = points.filter((_, index) => outerColors[index] === colorName);
    return getCentroid(isComplete ? members : [...members, referencePoints[colorName]]);
  });
}

function getTotalHeight(points) {
  return getSum(points.map(([, , height]) => height));
}

/** Scales the brightness of each face toward that of the means of its colors. */
function equalizeExposure(points, outerColors, means) {
  return splitIntoChunks(createRange(points.length), STICKERS_PER_FACE).flatMap(indexes => {
    const outerIndexes = indexes.filter(index => !isCenterIndex(index));
    const actualHeight = getTotalHeight(outerIndexes.map(index => points[index]));
    const expectedHeight = getTotalHeight(outerIndexes.map(index => means[outerColors[index]]));
    const gain = actualHeight === 0 ? 1 : (expectedHeight / actualHeight) ** EXPOSURE_GAIN_EXPONENT;
    return indexes.map(index => points[index]).map(([x, y, height]) => [x, y, height * gain]);
  });
}

/**
 * Estimates the six color means from `samples`: one to six faces, in any order and rotation.
 * Centers are left out, as one may carry a logo. `corrections` maps a sample index to a color name.
 * Returns each sample's distances to the means, by color name.
 */
export function measureColorDistances(samples, corrections = {}) {
  const {whiteSample, referencePoints} = estimateCalibration(samples);
  let points = samples.map(sample => convertToPoint(sample, whiteSample));
  let distances = points.map(point => getColorDistances(point, referencePoints));
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const outerColors = assignOuterColors(applyCorrections(distances, corrections));
    const unequalizedMeans = getColorMeans(points, outerColors, referencePoints);
    points = equalizeExposure(points, outerColors, unequalizedMeans);
    const means = getColorMeans(points, outerColors, referencePoints);
    distances = points.map(point => getColorDistances(point, means));
  }
  return distances;
}
