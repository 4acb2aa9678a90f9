import {SOLVED_STICKERS, applyMoves, getFaceStickers, parseMoves} from '../cube';
import {maskStickersForGoal} from './goals';

test('the cross goal keeps the white edges and unsets the white corners', () => {
  expect(getFaceStickers(maskStickersForGoal(SOLVED_STICKERS, 'cross'), 'D')).toBe('.D.DDD.D.');
});

test('the mask follows the pieces through moves', () => {
  const moves = parseMoves("R U F' D2 L B");
  expect(maskStickersForGoal(applyMoves(SOLVED_STICKERS, moves), 'topCross')).toBe(
    applyMoves(maskStickersForGoal(SOLVED_STICKERS, 'topCross'), moves),
  );
});
