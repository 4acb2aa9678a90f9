import {SOLVED_STICKERS, STAGES, applyMoves, isStageComplete, parseMoves} from '.';

test.each([
  ['F', []],
  ["R U R'", ['cross']],
  ["U R U' R' U' F' U F", ['cross', 'firstLayer']],
  ["F R U R' U' F'", ['cross', 'firstLayer', 'secondLayer']],
  ['U', ['cross', 'firstLayer', 'secondLayer', 'topCross']],
  ['', ['cross', 'firstLayer', 'secondLayer', 'topCross', 'solved']],
])('after "%s" the complete stages are %j', (notation, expectedStages) => {
  const stickers = applyMoves(SOLVED_STICKERS, parseMoves(notation));
  expect(STAGES.filter(stage => isStageComplete(stickers, stage))).toEqual(expectedStages);
});
