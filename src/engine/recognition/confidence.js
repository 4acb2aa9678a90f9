// `distances` maps each color name to the distance between one sticker and that color's mean.
import {COLOR_NAMES} from '../cube';

/** A sticker with a confidence under this value is flagged for review. */
export const LOW_CONFIDENCE_THRESHOLD = 0.6;

/** Returns 1 on the mean of `colorName`, and under 0.5 when another color is nearer. */
export function getConfidence(distances, colorName) {
  const otherNames = COLOR_NAMES.filter(otherName => otherName !== colorName);
  const otherDistance = Math.min(...otherNames.map(otherName => distances[otherName]));
  const totalDistance = distances[colorName] + otherDistance;
  return totalDistance === 0 ? 0.5 : otherDistance / totalDistance;
}
