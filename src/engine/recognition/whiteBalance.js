import {COLOR_NAMES} from '../cube';
import {findMinimum, getSum} from './arrays';
import {
  REFERENCE_POINTS,
  convertToPoint,
  getDistance,
  getMaxChannel,
  getMinChannel,
  getSaturation,
} from './colorSpace';

// Without a cost for tinted light, any face of one color would be a white face under a lamp.
const TINT_WEIGHT = 3;

function getReferenceError(point) {
  return Math.min(...COLOR_NAMES.map(name => getDistance(point, REFERENCE_POINTS[name]))) ** 2;
}

/**
 * Estimates how a white sticker looks in `faces`, lists of nine samples that need not contain one.
 * The candidates are neutral gray and the palest sample of each face; the one under which all
 * samples look most like cube colors wins.
 */
export function findWhiteSample(faces) {
  const samples = faces.flat();
  const level = Math.max(...samples.map(getMaxChannel));
  const palestSamples = faces.map(face => findMinimum(face, sample => -getMinChannel(sample)));
  return findMinimum([...palestSamples, [level, level, level]], whiteSample => {
    const errors = samples.map(sample => getReferenceError(convertToPoint(sample, whiteSample)));
    return getSum(errors) + TINT_WEIGHT * getSaturation(whiteSample) ** 2;
  });
}
