import {SOLVED_STICKERS, applyMoves, formatMoves, invertMoves, parseMoves} from '../cube';
import {advanceHintPlan, createHintPlan, refreshHintPlan} from './hintPlan';

const SOLUTION_MOVES = parseMoves("R U F'");
const SOURCE_STATE = applyMoves(SOLVED_STICKERS, invertMoves(SOLUTION_MOVES));

test.each([
  ['following the plan shortens it', 'R', "U F'"],
  ['a stray move is undone first', 'D', "D' R U F'"],
  ['the opposite direction becomes a half turn', "R'", "R2 U F'"],
  ['a detour that returns to the plan is not retraced', 'F2 D2 '.repeat(6), "R U F'"],
])('%s', (_, notation, expectedNotation) => {
  const moves = parseMoves(notation);
  const plan = moves.reduce(advanceHintPlan, createHintPlan(SOURCE_STATE, SOLUTION_MOVES));
  const stickers = applyMoves(SOURCE_STATE, moves);
  expect(formatMoves(refreshHintPlan({plan, stickers, isRejoinOnly: false}).moves)).toBe(
    expectedNotation,
  );
});
