// A sample is `[r, g, b]`. A point places a sample in a cylinder: hue is the angle, saturation the
// radius and value the height. White has no hue, so hue counts in proportion to saturation.
import {COLOR_NAMES, addVectors, scaleVector} from '../cube';
import {findMinimum} from './arrays';

const VALUE_WEIGHT = 0.9;

// Glare lowers saturation. An exponent under 1 keeps a washed-out color away from white.
const SATURATION_EXPONENT = 0.6;

// Pairs of hue and angle, in degrees. Red, orange and yellow lie close in hue and get more room.
const HUE_ANGLES = [
  [-180, -180],
  [-135, -110],
  [-15, -45],
  [30, 45],
  [60, 90],
  [180, 180],
];

/** Returns an object that maps each color name to `getEntry(colorName)`. */
export function mapColors(getEntry) {
  return Object.fromEntries(COLOR_NAMES.map(colorName => [colorName, getEntry(colorName)]));
}

export function getMaxChannel(sample) {
  return Math.max(sample[0], sample[1], sample[2]);
}

export function getMinChannel(sample) {
  return Math.min(sample[0], sample[1], sample[2]);
}

export function getSaturation(sample) {
  const maxChannel = getMaxChannel(sample);
  return maxChannel === 0 ? 0 : 1 - getMinChannel(sample) / maxChannel;
}

function getHueDegrees([red, green, blue]) {
  return (Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) / Math.PI) * 180;
}

function getAngleRadians(hueDegrees) {
  const endIndex = HUE_ANGLES.findIndex(([hue], index) => index > 0 && hue >= hueDegrees);
  const [startHue, startAngle] = HUE_ANGLES[endIndex - 1];
  const [endHue, endAngle] = HUE_ANGLES[endIndex];
  const fraction = (hueDegrees - startHue) / (endHue - startHue);
  return ((startAngle + fraction * (endAngle - startAngle)) / 180) * Math.PI;
}

/** `hue` is in degrees from -180 to 180; `value` is 1 for a white sticker in the same light. */
export function createPoint({hue, saturation, value}) {
  const angle = getAngleRadians(hue);
  const radius = saturation ** SATURATION_EXPONENT;
  return [radius * Math.cos(angle), radius * Math.sin(angle), VALUE_WEIGHT * value];
}

/** Returns the point of `sample`, balanced against `whiteSample`. */
export function convertToPoint(sample, whiteSample) {
  const balanced = sample.map((level, channel) => level / Math.max(whiteSample[channel], 1));
  return createPoint({
    hue: getHueDegrees(balanced),
    saturation: getSaturation(balanced),
    value: getMaxChannel(balanced),
  });
}

export function getDistance(a, b) {
  return Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]);
}

/** Returns the distance from `point` to each of `means`, by color name. */
export function getColorDistances(point, means) {
  return mapColors(colorName => getDistance(point, means[colorName]));
}

export function findNearestColor(distances) {
  return findMinimum(COLOR_NAMES, colorName => distances[colorName]);
}

export function getCentroid(vectors) {
  return scaleVector(addVectors(...vectors), 1 / vectors.length);
}
