import {munkres} from 'munkres';
import {COLOR_NAMES, STICKERS_PER_FACE, isCenterIndex} from '../cube';
import {createRange, sortBy} from './arrays';

// Each further sticker of a color costs this much more, so that on a few faces red and orange are
// split and not merged. On six faces every column is used, and the cost has no effect.
const REPEATED_COLOR_COST = 0.02;

const COLOR_COLUMNS = COLOR_NAMES.flatMap(colorName =>
  createRange(STICKERS_PER_FACE - 1).map(count => ({colorName, cost: count * REPEATED_COLOR_COST})),
);

/** Returns a distinct column index for each row of `costs`, at the least total cost. */
export function solveAssignment(costs) {
  return sortBy(munkres(costs), ([row]) => row).map(([, column]) => column);
}

/** Returns a color name per entry of `distances`: at most eight of each, and null for a center. */
export function assignOuterColors(distances) {
  const outerIndexes = createRange(distances.length).filter(index => !isCenterIndex(index));
  const costs = outerIndexes.map(index =>
    COLOR_COLUMNS.map(({colorName, cost}) => distances[index][colorName] ** 2 + cost),
  );
  const colorNames = distances.map(() => null);
  solveAssignment(costs).forEach((column, row) => {
    colorNames[outerIndexes[row]] = COLOR_COLUMNS[column].colorName;
  });
  return colorNames;
}
