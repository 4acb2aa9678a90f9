import {munkres} from 'munkres';
import {COLOR_NAMES} from '../cube';
import {sortBy} from './arrays';

/** Returns a distinct column index for each row of the square matrix `costs`, at the least total. */
export function solveAssignment(costs) {
  return sortBy(munkres(costs), ([row]) => row).map(([, column]) => column);
}

/** Returns a color for each entry of `distances`, using all colors equally often. */
export function assignColorsEvenly(distances) {
  const columnColors = distances.map((_, column) => COLOR_NAMES[column % COLOR_NAMES.length]);
  const costs = distances.map(entry => columnColors.map(colorName => entry[colorName] ** 2));
  return solveAssignment(costs).map(column => columnColors[column]);
}
