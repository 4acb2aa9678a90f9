import {STAGES, isStageComplete} from '../cube';
import {FRONT_FACES} from './frontFaces';
import {findShortestRoute, getRouteMoves} from './shortSearch';
import {assignStages, createSolution, listSolutionStates} from './solution';
import {solveHeldCube} from './solveCube';

function findRejoinRoute(solution, stickers) {
  // A state that occurs twice keeps its last entry, which has the shorter ending.
  const endings = new Map(
    listSolutionStates(solution).map((state, index) => [state, solution.moves.slice(index)]),
  );
  return findShortestRoute(stickers, endings);
}

/**
 * Returns the fewest moves from `stickers` to the end of `solution`: at most two `{face, turns}`
 * that reach one of its states, then its own moves from there. Returns null when none is in reach.
 */
export function findRejoinMoves(solution, stickers) {
  const route = findRejoinRoute(solution, stickers);
  return route && getRouteMoves(route);
}

function listHeldFrontFaces({moves, currentIndex}) {
  if (currentIndex === undefined) {
    return FRONT_FACES;
  }
  const frontFace = moves[Math.max(currentIndex - 1, 0)]?.frontFace;
  return frontFace ? [frontFace] : FRONT_FACES;
}

/** The approach belongs to the move before the rejoin point, unless its stage is complete. */
function getApproachStage({ending}, {moves}, stickers) {
  const previousMove = moves[moves.length - ending.length - 1];
  if (previousMove && !isStageComplete(stickers, previousMove.stage)) {
    return previousMove.stage;
  }
  return ending[0]?.stage ?? 'solved';
}

/** Clears `frontFace` outside algorithms and their setup turns, where any front will do. */
function clearOptionalFrontFaces(moves) {
  return moves.map((move, index) => {
    const isSetupTurn = move.face === 'U' && moves[index + 1]?.algorithmId;
    return move.algorithmId || isSetupTurn ? move : {...move, frontFace: null};
  });
}

/** Returns the moves of `route`, each with a `stage`, and a `frontFace` only where it is fixed. */
function annotateRoute(route, solution, stickers) {
  const hasStages = solution.moves.length > 0 && solution.moves.every(move => move.stage);
  if (!hasStages) {
    return assignStages(stickers, getRouteMoves(route));
  }
  const stage = getApproachStage(route, solution, stickers);
  return [
    ...route.approach.map(move => ({...move, stage})),
    ...clearOptionalFrontFaces(route.ending),
  ];
}

/**
 * An algorithm breaks the earlier stages for a few moves. When a new solution starts inside one,
 * the moves that restore them count toward `firstStage`, as the algorithm's own would have.
 */
function startAtStage({sourceState, moves}, firstStage) {
  const earlierStages = STAGES.slice(0, STAGES.indexOf(firstStage));
  return {
    sourceState,
    moves: moves.map(move =>
      earlierStages.includes(move.stage) ? {...move, stage: firstStage} : move,
    ),
  };
}

/**
 * Returns a solution from `stickers`: the shorter of rejoining `solution` and solving again, and
 * rejoining on a tie. With `solution.currentIndex`, the number of moves applied, it starts from
 * the `frontFace` held at that step where it can. Throws on an invalid cube.
 */
export function recoverSolution(solution, stickers) {
  const heldFrontFaces = listHeldFrontFaces(solution);
  const newSolution = solveHeldCube(stickers, heldFrontFaces);
  const route = findRejoinRoute(solution, stickers);
  if (!route) {
    return newSolution;
  }
  const rejoinMoves = annotateRoute(route, solution, stickers);
  return rejoinMoves.length > newSolution.moves.length
    ? startAtStage(newSolution, rejoinMoves[0].stage)
    : createSolution(stickers, rejoinMoves, heldFrontFaces);
}
