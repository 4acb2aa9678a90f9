import {SOLVED_STICKERS, STAGES, applyMoves, formatMoves, isStageComplete} from '../cube';
import {ALGORITHMS} from '.';

test('there are at most eight algorithms', () => {
  expect(ALGORITHMS.length).toBeLessThanOrEqual(8);
});

test('variants are the base form, then its mirror and inverse forms', () => {
  const {variants} = ALGORITHMS.find(({id}) => id === 'cornerInsert');
  expect(variants.map(({id, moves}) => [id, formatMoves(moves)])).toEqual([
    ['base', "R U R'"],
    ['mirror', "L' U' L"],
    ['inverse', "R U' R'"],
    ['mirrorInverse', "L' U L"],
  ]);
});

test.each(ALGORITHMS)('$id changes its own stage and no earlier one', ({stage, variants}) => {
  const changedStages = variants.map(({moves}) => {
    const stickers = applyMoves(SOLVED_STICKERS, moves);
    return STAGES.find(candidate => !isStageComplete(stickers, candidate));
  });
  expect(new Set(changedStages)).toEqual(new Set([stage]));
});
