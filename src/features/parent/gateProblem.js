import {pickRandomItem} from '../../engine';

const FACTORS = [6, 7, 8, 9, 10, 11, 12];

const PROBLEMS = FACTORS.flatMap(a => FACTORS.map(b => ({a, b, product: a * b})));

/** Returns a random `{a, b, product}` whose product differs from that of `previousProblem`. */
export function createGateProblem(previousProblem, getRandom = Math.random) {
  return pickRandomItem(
    PROBLEMS.filter(({product}) => product !== previousProblem?.product),
    getRandom,
  );
}
