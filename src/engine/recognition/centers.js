import {COLOR_NAMES, FACES, getCenterIndex} from '../cube';
import {solveAssignment} from './assignment';
import {findNearestColor} from './colorSpace';

/**
 * Returns the plausible namings of the six centers, likeliest first; each lists six distinct
 * colors in sample order. A logo can give the white center the color of another center; the second
 * naming then swaps the two, and the pieces decide.
 */
export function listCenterNamings(distances) {
  const centerDistances = FACES.map(face => distances[getCenterIndex(face)]);
  // Squared costs would spread the error of a logo over a chain of misnamed centers.
  const costs = centerDistances.map(entry => COLOR_NAMES.map(colorName => entry[colorName]));
  const naming = solveAssignment(costs).map(column => COLOR_NAMES[column]);
  const logoColor = findNearestColor(centerDistances[naming.indexOf('white')]);
  if (logoColor === 'white') {
    return [naming];
  }
  const swaps = {white: logoColor, [logoColor]: 'white'};
  return [naming, naming.map(colorName => swaps[colorName] ?? colorName)];
}
