// Placing a corner also replaces the edge above it. The estimate therefore scores each corner
// together with that edge, which steers the search toward placements that bring both home and so
// save a whole second-layer algorithm.
import {FACE_FRAMES, STICKER_GEOMETRY, STICKER_INDEXES, addVectors} from '../cube';
import {searchPlacements} from './beamSearch';
import {HOME_LOCATIONS} from './locations';
import {memoizeValue} from './memoize';
import {createPlacementTable} from './placements';
import {ESTIMATED_EDGE_COST} from './secondLayer';

const BEAM_WIDTH = 50;

/** The estimated cost of a corner and its edge when no placement brings both home. */
const ESTIMATED_PAIR_COST = 10;

const getFirstLayerTables = memoizeValue(() => {
  const placementTable = createPlacementTable('firstLayer');
  return {placementTable, pairTables: placementTable.map(createPairTable)};
});

function findPieceIndexAbove(pieceIndex) {
  const positions = HOME_LOCATIONS.map(location => STICKER_GEOMETRY[location].position);
  const positionAbove = addVectors(positions[pieceIndex], FACE_FRAMES.U.normal);
  return positions.findIndex(position => position.join() === positionAbove.join());
}

function estimatePairCost(cornerPlacements, edgeLocation, edgeHomeLocation) {
  const isCornerPlaced = cornerPlacements.length === 0;
  if (isCornerPlaced) {
    return edgeLocation === edgeHomeLocation ? 0 : ESTIMATED_EDGE_COST;
  }
  const pairPlacements = cornerPlacements.filter(
    ({destinations}) => destinations[edgeLocation] === edgeHomeLocation,
  );
  return Math.min(ESTIMATED_PAIR_COST, ...pairPlacements.map(({cost}) => cost));
}

/** Returns the estimated `costs` of one pair, by corner location and then by edge location. */
function createPairTable({pieceIndex: cornerIndex, placementsByLocation}) {
  const edgeIndex = findPieceIndexAbove(cornerIndex);
  const costs = placementsByLocation.map(cornerPlacements =>
    STICKER_INDEXES.map(edgeLocation =>
      estimatePairCost(cornerPlacements, edgeLocation, HOME_LOCATIONS[edgeIndex]),
    ),
  );
  return {cornerIndex, edgeIndex, costs};
}

function estimateRemainingCost(locations, destinations) {
  const {pairTables} = getFirstLayerTables();
  let cost = 0;
  for (let index = 0; index < pairTables.length; index++) {
    const {cornerIndex, edgeIndex, costs} = pairTables[index];
    cost += costs[destinations[locations[cornerIndex]]][destinations[locations[edgeIndex]]];
  }
  return cost;
}

/** Extends `nodes`, whose cross is complete, to nodes whose first layer is complete. */
export function solveFirstLayer(nodes) {
  const {placementTable} = getFirstLayerTables();
  return searchPlacements(nodes, placementTable, BEAM_WIDTH, estimateRemainingCost);
}
