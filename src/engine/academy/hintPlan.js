// A hint plan is `{moves, solution, deviationCount}`. `moves` lead from the current stickers to the
// goal, in the frame of `stickers`, and may hold slices. `solution` is the last solver result, which
// a later search rejoins. `deviationCount` counts the moves off the plan since that search.
import {SLICES, invertMove, normalizeTurns} from '../cube';
import {findRejoinMoves, recoverSolution, solveCube} from '../solver';

export function createHintPlan(sourceState, solutionMoves) {
  const moves = solutionMoves.map(({face, turns}) => ({face, turns}));
  return {moves, solution: {sourceState, moves}, deviationCount: 0};
}

/** Returns whether `move` is the plan's next move, or either half of its next half turn. */
function isOnPlan(plan, move) {
  const [nextMove] = plan.moves;
  return nextMove?.face === move.face && (nextMove.turns === move.turns || nextMove.turns === 2);
}

function prependMove(moves, move) {
  const [nextMove, ...laterMoves] = moves;
  if (nextMove?.face !== move.face) {
    return [move, ...moves];
  }
  const turns = normalizeTurns(move.turns + nextMove.turns);
  return turns === 0 ? laterMoves : [{face: move.face, turns}, ...laterMoves];
}

/** Returns the plan after `move`, without a search: a move off the plan is undone first. */
export function advanceHintPlan(plan, move) {
  return {
    ...plan,
    moves: prependMove(plan.moves, invertMove(move)),
    deviationCount: plan.deviationCount + (isOnPlan(plan, move) ? 0 : 1),
  };
}

/** Returns whether the next hint needs `refreshHintPlan`. One stray slice is simply undone. */
export function isHintPlanStale(plan) {
  if (plan === null) {
    return true;
  }
  const isSingleSlice = plan.deviationCount === 1 && SLICES.includes(plan.moves[0]?.face);
  return plan.deviationCount > 0 && !isSingleSlice;
}

/**
 * Returns the shortest plan from `stickers`: undoing, rejoining or solving again. With
 * `isRejoinOnly` it never solves again, so that a lesson's hints keep to the taught algorithm.
 */
export function refreshHintPlan({plan, stickers, isRejoinOnly}) {
  if (!isHintPlanStale(plan)) {
    return plan;
  }
  if (plan === null) {
    return createHintPlan(stickers, solveCube(stickers).moves);
  }
  const moves = isRejoinOnly
    ? findRejoinMoves(plan.solution, stickers)
    : recoverSolution(plan.solution, stickers).moves;
  const isShorter = moves !== null && moves.length < plan.moves.length;
  return isShorter ? createHintPlan(stickers, moves) : {...plan, deviationCount: 0};
}
