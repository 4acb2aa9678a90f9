import {FACE_MOVES, SOLVED_STICKERS, applyMove, invertMoves} from '../cube';
import {memoizeValue} from './memoize';

const getEndingsNearSolved = memoizeValue(
  () =>
    new Map(
      listNearbyStates(SOLVED_STICKERS).map(({stickers, moves}) => [stickers, invertMoves(moves)]),
    ),
);

function listNextStates({stickers, moves}) {
  return FACE_MOVES.filter(move => move.face !== moves.at(-1)?.face).map(move => ({
    stickers: applyMove(stickers, move),
    moves: [...moves, move],
  }));
}

/** Returns `{stickers, moves}` for every sequence of at most two moves, shortest first. */
function listNearbyStates(stickers) {
  const initialState = {stickers, moves: []};
  const nextStates = listNextStates(initialState);
  return [initialState, ...nextStates, ...nextStates.flatMap(listNextStates)];
}

/**
 * `endings` maps stickers to the moves that finish from there. Returns the shortest route
 * `{approach, ending}` whose `approach` of at most two moves leads from `stickers` to one of them,
 * or null. Of equally short routes, the one with the shortest `approach` wins.
 */
export function findShortestRoute(stickers, endings) {
  let shortestRoute = null;
  let shortestLength = Infinity;
  for (const {stickers: nearbyStickers, moves: approach} of listNearbyStates(stickers)) {
    const ending = endings.get(nearbyStickers);
    if (ending && approach.length + ending.length < shortestLength) {
      shortestRoute = {approach, ending};
      shortestLength = approach.length + ending.length;
    }
  }
  return shortestRoute;
}

export function getRouteMoves({approach, ending}) {
  return [...approach, ...ending];
}

/** Returns the fewest moves that solve `stickers`, or null when it takes more than four. */
export function findShortSolutionMoves(stickers) {
  const route = findShortestRoute(stickers, getEndingsNearSolved());
  return route && getRouteMoves(route);
}
