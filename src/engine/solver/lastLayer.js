// The stages `topCross` and `solved` share one distance table, so that the top cross is made in the
// way that leaves the shortest finish. Top-layer turns replace cube rotations here.
import {EDGE_SLOTS, STICKER_GEOMETRY, STICKER_INDEXES, getCubeIndex, getViewIndex} from '../cube';
import {listAlgorithmSequences} from './algorithms';
import {createDistanceTable, fillDistanceTable, getCell, getDistance} from './distanceTable';
import {FRONT_FACES, getGuideOrientation} from './frontFaces';
import {HOME_LOCATIONS, getDestinations, listStagePieceIndexes, moveLocations} from './locations';
import {memoizeValue} from './memoize';
import {TOP_LAYER_SEQUENCES, convertViewMoves} from './solution';

/** The moves that the hardest last layer takes with `ALGORITHMS`. */
const MAX_MOVE_COUNT = 46;

const PIECE_INDEXES = listStagePieceIndexes('solved');
const EDGE_INDEXES = PIECE_INDEXES.filter(index =>
  EDGE_SLOTS.flat().includes(HOME_LOCATIONS[index]),
);
const CORNER_INDEXES = PIECE_INDEXES.filter(index => !EDGE_INDEXES.includes(index));

export const getLastLayerTable = memoizeValue(() => {
  const allSequences = [...listAlgorithmSequences('topCross'), ...listStageSequences('solved')];
  const table = createDistanceTable(CORNER_INDEXES, EDGE_INDEXES, allSequences);
  // The first pass reaches exactly the states that have a top cross, and the second the others.
  fillDistanceTable(table, listStageSequences('solved'), MAX_MOVE_COUNT);
  fillDistanceTable(table, listStageSequences('topCross'), MAX_MOVE_COUNT);
  return table;
});

const getViewMappings = memoizeValue(() =>
  Object.fromEntries(FRONT_FACES.map(frontFace => [frontFace, createViewMapping(frontFace)])),
);

function listStageSequences(stage) {
  return [...listAlgorithmSequences(stage), ...TOP_LAYER_SEQUENCES];
}

function createViewMapping(frontFace) {
  const orientation = getGuideOrientation(frontFace);
  return {
    viewIndexes: STICKER_INDEXES.map(index => getViewIndex(index, orientation)),
    pieceIndexes: HOME_LOCATIONS.map(location =>
      HOME_LOCATIONS.indexOf(getCubeIndex(location, orientation)),
    ),
  };
}

/** Renumbers pieces and locations as if `frontFace` were F, which the table assumes. */
function getViewLocations(locations, frontFace) {
  const {viewIndexes, pieceIndexes} = getViewMappings()[frontFace];
  return pieceIndexes.map(pieceIndex => viewIndexes[locations[pieceIndex]]);
}

function getRemainingMoveCount(viewLocations) {
  const table = getLastLayerTable();
  return getDistance(table, ...getCell(table, viewLocations));
}

function hasTopCross(locations) {
  return EDGE_INDEXES.every(pieceIndex => STICKER_GEOMETRY[locations[pieceIndex]].face === 'U');
}

function findViewMoves(viewLocations) {
  const moveCount = getRemainingMoveCount(viewLocations);
  if (moveCount === 0) {
    return [];
  }
  const stage = hasTopCross(viewLocations) ? 'solved' : 'topCross';
  const getLocationsAfter = moves => moveLocations(viewLocations, getDestinations(moves));
  const nextMoves = listStageSequences(stage).find(
    moves => moves.length + getRemainingMoveCount(getLocationsAfter(moves)) === moveCount,
  );
  return [
    ...nextMoves.map(move => ({...move, stage})),
    ...findViewMoves(getLocationsAfter(nextMoves)),
  ];
}

/** Finishes the one of `nodes` that gives the lowest total cost; returns `{parent, moves}`. */
export function solveLastLayer(nodes) {
  let best = {cost: Infinity};
  for (const node of nodes) {
    for (const frontFace of node.frontFaces) {
      const viewLocations = getViewLocations(node.locations, frontFace);
      const cost = node.cost + getRemainingMoveCount(viewLocations);
      if (cost < best.cost) {
        best = {cost, node, frontFace, viewLocations};
      }
    }
  }
  return {
    parent: best.node,
    moves: convertViewMoves(findViewMoves(best.viewLocations), best.frontFace),
  };
}
