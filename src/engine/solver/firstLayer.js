// Placing a corner also replaces the edge above it. The estimate therefore scores each corner
// together with that edge, which steers the search toward placements that bring both home and so
// save a whole second-layer algorithm.
import {FACE_FRAMES, STICKER_GEOMETRY, STICKER_INDEXES, addVectors} from '../cube';
import {searchPlacements} from './beamSearch';
import {HOME_LOCATIONS, listStagePieceIndexes} from './locations';
import {memoizeValue} from './memoize';
import {createPlacementTable, listAllPlacements} from './placements';
import {ESTIMATED_EDGE_COST} from './secondLayer';

const BEAM_WIDTH = 40;

/** The estimated cost of a corner and its edge when no placement brings both home. */
const ESTIMATED_PAIR_COST = 10;

const CORNER_INDEXES = listStagePieceIndexes('firstLayer');

const getPlacementTable = memoizeValue(() => createPlacementTable('firstLayer'));
const getPairTables = memoizeValue(() => getPlacementTable().map(createPairTable));

function findPieceIndexAbove(pieceIndex) {
  const positions = HOME_LOCATIONS.map(location => STICKER_GEOMETRY[location].position);
  const positionAbove = addVectors(positions[pieceIndex], FACE_FRAMES.U.normal);
  return positions.findIndex(position => position.join() === positionAbove.join());
}

/**
 * Returns the estimated `cost` of one state of a pair, and the `placements` worth trying: the
 * cheapest one, and all that place the edge too.
 */
function createPairEntry(cornerPlacements, edgeLocation, edgeHomeLocation) {
  if (cornerPlacements.length === 0) {
    return {placements: [], cost: edgeLocation === edgeHomeLocation ? 0 : ESTIMATED_EDGE_COST};
  }
  const placesEdge = ({destinations}) => destinations[edgeLocation] === edgeHomeLocation;
  const pairCosts = cornerPlacements.filter(placesEdge).map(({cost}) => cost);
  return {
    placements: cornerPlacements.filter((placement, rank) => rank === 0 || placesEdge(placement)),
    cost: Math.min(ESTIMATED_PAIR_COST, ...pairCosts),
  };
}

/** Returns the `entries` of one corner and the edge above it, by corner and then edge location. */
function createPairTable({pieceIndex: cornerIndex, placementsByLocation}) {
  const edgeIndex = findPieceIndexAbove(cornerIndex);
  const entries = placementsByLocation.map(cornerPlacements =>
    STICKER_INDEXES.map(edgeLocation =>
      createPairEntry(cornerPlacements, edgeLocation, HOME_LOCATIONS[edgeIndex]),
    ),
  );
  return {cornerIndex, edgeIndex, entries};
}

/** Extends `nodes`, whose cross is complete, to nodes whose first layer is complete. */
export function solveFirstLayer(nodes) {
  const pairTables = getPairTables();

  function listPlacements(locations) {
    // A cube that starts with its cross has one node, too few to fill the beam from the short list.
    if (nodes.length === 1) {
      return listAllPlacements(getPlacementTable(), locations);
    }
    return pairTables.flatMap(
      ({cornerIndex, edgeIndex, entries}) =>
        entries[locations[cornerIndex]][locations[edgeIndex]].placements,
    );
  }

  function estimateRemainingCost(locations, destinations) {
    let cost = 0;
    for (let index = 0; index < pairTables.length; index++) {
      const {cornerIndex, edgeIndex, entries} = pairTables[index];
      const cornerLocation = destinations[locations[cornerIndex]];
      const edgeLocation = destinations[locations[edgeIndex]];
      cost += entries[cornerLocation][edgeLocation].cost;
    }
    return cost;
  }

  return searchPlacements(nodes, {
    pieceIndexes: CORNER_INDEXES,
    beamWidth: BEAM_WIDTH,
    listPlacements,
    estimateRemainingCost,
  });
}
