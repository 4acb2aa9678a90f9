import {FACE_MOVES, FACES, getOppositeFace} from '../cube';
import {measureMoves} from './beamSearch';
import {
  createDistanceTable,
  createTransitions,
  fillDistanceTable,
  getCell,
  getDistance,
} from './distanceTable';
import {HOME_LOCATIONS, getDestinations, listStagePieceIndexes, moveLocations} from './locations';
import {memoizeValue} from './memoize';

const CANDIDATE_COUNT = 80;
const TABLE_DEPTH = 5;

/** Every cross can be solved in this many moves. */
const MAX_MOVE_COUNT = 8;

const PIECE_INDEXES = listStagePieceIndexes('cross');

// A step is one move with its transitions in `table` and the steps that may follow it.
const getCrossTables = memoizeValue(() => {
  const sequences = FACE_MOVES.map(move => [move]);
  const table = createDistanceTable(PIECE_INDEXES.slice(0, 2), PIECE_INDEXES.slice(2), sequences);
  fillDistanceTable(table, sequences, TABLE_DEPTH);
  const steps = FACE_MOVES.map(move => ({
    move: {...move, stage: 'cross'},
    destinations: getDestinations([move]),
    ...createTransitions(table, [move]),
  }));
  for (const step of steps) {
    step.nextSteps = steps.filter(({move}) => canFollowFace(move.face, step.move.face));
  }
  return {table, steps};
});

// Opposite faces commute, so only one of their two orders is searched.
function canFollowFace(face, previousFace) {
  return face === getOppositeFace(previousFace)
    ? FACES.indexOf(face) > FACES.indexOf(previousFace)
    : face !== previousFace;
}

/** Returns the shortest `CANDIDATE_COUNT` paths that solve the cross, by iterative deepening. */
function findCrossPaths(locations) {
  const {table, steps} = getCrossTables();
  const [startRow, startColumn] = getCell(table, locations);
  if (getDistance(table, startRow, startColumn) === 0) {
    return [[]];
  }
  const paths = [];
  const path = [];

  // `remainingCount` is the number of moves that are to follow the next step.
  function extendPath(row, column, nextSteps, remainingCount) {
    for (let index = 0; index < nextSteps.length && paths.length < CANDIDATE_COUNT; index++) {
      const step = nextSteps[index];
      const nextRow = step.nextRows[row];
      const nextColumn = step.nextColumns[column];
      const distance = getDistance(table, nextRow, nextColumn);
      // The table cannot rule out a state while more than TABLE_DEPTH moves remain.
      const isInReach = distance <= remainingCount || remainingCount > TABLE_DEPTH;
      if (distance === 0 && remainingCount === 0) {
        paths.push([...path, step]);
      } else if (distance > 0 && isInReach) {
        path.push(step);
        extendPath(nextRow, nextColumn, step.nextSteps, remainingCount - 1);
        path.pop();
      }
    }
  }

  for (let moveCount = 1; moveCount <= MAX_MOVE_COUNT; moveCount++) {
    extendPath(startRow, startColumn, steps, moveCount - 1);
  }
  return paths;
}

/** Returns search nodes that each solve the cross in a different way. */
export function solveCross(locations, initialFrontFaces) {
  return findCrossPaths(locations).map(path => {
    const moves = path.map(step => step.move);
    const {cost, frontFaces} = measureMoves(moves, initialFrontFaces);
    const endLocations = path.map(step => step.destinations).reduce(moveLocations, locations);
    return {parent: null, moves, cost, locations: endLocations, frontFaces};
  });
}

/** Returns the index of the move after which a piece stays home, or -1 if it never leaves. */
function findArrivalIndex(startLocation, homeLocation, moves) {
  let location = startLocation;
  let arrivalIndex = -1;
  moves.forEach((move, moveIndex) => {
    if (location !== homeLocation) {
      arrivalIndex = moveIndex;
    }
    location = getDestinations([move])[location];
  });
  return arrivalIndex;
}

/**
 * Sets `targetStickerIndex` on the cross moves among `moves`. The edges of a short cross move
 * together, so the target of a move is the next edge to arrive home and stay there.
 */
export function assignCrossTargets(locations, moves) {
  const crossMoves = moves.filter(move => move.stage === 'cross');
  const arrivals = PIECE_INDEXES.map(pieceIndex => ({
    homeLocation: HOME_LOCATIONS[pieceIndex],
    moveIndex: findArrivalIndex(locations[pieceIndex], HOME_LOCATIONS[pieceIndex], crossMoves),
  })).sort((a, b) => a.moveIndex - b.moveIndex);
  return moves.map((move, index) => {
    const arrival = arrivals.find(({moveIndex}) => moveIndex >= index);
    return arrival ? {...move, targetStickerIndex: arrival.homeLocation} : move;
  });
}
