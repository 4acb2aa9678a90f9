import {FACE_FRAMES, STICKER_GEOMETRY, addVectors} from '../cube';
import {searchPlacements} from './beamSearch';
import {HOME_LOCATIONS, listStagePieceIndexes} from './locations';
import {memoizeValue} from './memoize';
import {createPlacementTable} from './placements';
import {ESTIMATED_EDGE_COST} from './secondLayer';

const BEAM_WIDTH = 50;
const ESTIMATED_CORNER_COST = 3;

const SLOT_PAIRS = listStagePieceIndexes('firstLayer').map(cornerIndex => ({
  cornerIndex,
  edgeIndex: findPieceIndexAbove(cornerIndex),
}));

const getPlacementTable = memoizeValue(() => createPlacementTable('firstLayer'));

function findPieceIndexAbove(pieceIndex) {
  const positions = HOME_LOCATIONS.map(location => STICKER_GEOMETRY[location].position);
  const positionAbove = addVectors(positions[pieceIndex], FACE_FRAMES.U.normal);
  return positions.findIndex(position => position.join() === positionAbove.join());
}

// Placing a corner also replaces the edge above it. Counting that edge steers the search toward
// placements that bring the right edge along, which saves a whole second-layer algorithm.
function estimateRemainingCost(locations) {
  let cost = 0;
  for (const {cornerIndex, edgeIndex} of SLOT_PAIRS) {
    if (locations[cornerIndex] !== HOME_LOCATIONS[cornerIndex]) {
      cost += ESTIMATED_CORNER_COST + ESTIMATED_EDGE_COST;
    } else if (locations[edgeIndex] !== HOME_LOCATIONS[edgeIndex]) {
      cost += ESTIMATED_EDGE_COST;
    }
  }
  return cost;
}

/** Extends `nodes`, whose cross is complete, to nodes whose first layer is complete. */
export function solveFirstLayer(nodes) {
  return searchPlacements(nodes, getPlacementTable(), BEAM_WIDTH, estimateRemainingCost);
}
