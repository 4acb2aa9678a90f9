import {
  FACES,
  STICKERS_PER_FACE,
  STICKER_INDEXES,
  getFaceStickerIndexes,
  isCenterIndex,
} from '../cube';
import {sortBy} from './arrays';
import {assignColorsEvenly} from './assignment';
import {
  REFERENCE_POINTS,
  applyExposureGain,
  convertToPoint,
  getCentroid,
  getColorDistances,
  getExposureGain,
  getMinChannel,
  mapColors,
} from './colorSpace';

const ITERATION_COUNT = 3;

// A center may carry a logo, so the color means come from the other 48 stickers.
const OUTER_INDEXES = STICKER_INDEXES.filter(index => !isCenterIndex(index));

function estimateWhiteSample(samples) {
  const indexes = sortBy(OUTER_INDEXES, index => -getMinChannel(samples[index]));
  return getCentroid(indexes.slice(0, STICKERS_PER_FACE - 1).map(index => samples[index]));
}

/** Returns 54 entries: eight of each color name, and null at the centers. */
export function assignOuterColors(distances) {
  const colorNames = assignColorsEvenly(OUTER_INDEXES.map(index => distances[index]));
  return STICKER_INDEXES.map(index => colorNames[OUTER_INDEXES.indexOf(index)] ?? null);
}

function getColorMeans(points, colorNames) {
  return mapColors(name => getCentroid(points.filter((_, index) => colorNames[index] === name)));
}

function equalizeExposure(points, colorNames) {
  const means = getColorMeans(points, colorNames);
  return FACES.map(getFaceStickerIndexes).flatMap(indexes => {
    const outerIndexes = indexes.filter(index => !isCenterIndex(index));
    const gain = getExposureGain(
      outerIndexes.map(index => points[index]),
      outerIndexes.map(index => means[colorNames[index]]),
    );
    return indexes.map(index => applyExposureGain(points[index], gain));
  });
}

/**
 * Estimates the six color means from `samples`, six faces of nine in any order and rotation.
 * Returns each sample's distances to the means, by color name.
 */
export function measureColorDistances(samples) {
  const whiteSample = estimateWhiteSample(samples);
  let points = samples.map(sample => convertToPoint(sample, whiteSample));
  let distances = points.map(point => getColorDistances(point, REFERENCE_POINTS));
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const colorNames = assignOuterColors(distances);
    points = equalizeExposure(points, colorNames);
    const means = getColorMeans(points, colorNames);
    distances = points.map(point => getColorDistances(point, means));
  }
  return distances;
}
