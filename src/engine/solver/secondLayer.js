import {searchPlacements} from './beamSearch';
import {HOME_LOCATIONS, listStagePieceIndexes} from './locations';
import {memoizeValue} from './memoize';
import {createPlacementTable, listAllPlacements} from './placements';

const BEAM_WIDTH = 30;
export const ESTIMATED_EDGE_COST = 8;

const EDGE_INDEXES = listStagePieceIndexes('secondLayer');

const getPlacementTable = memoizeValue(() => createPlacementTable('secondLayer'));

function estimateRemainingCost(locations, destinations) {
  const unplacedIndexes = EDGE_INDEXES.filter(
    index => destinations[locations[index]] !== HOME_LOCATIONS[index],
  );
  return unplacedIndexes.length * ESTIMATED_EDGE_COST;
}

/** Extends `nodes`, whose first layer is complete, to nodes whose second layer is complete. */
export function solveSecondLayer(nodes) {
  return searchPlacements(nodes, {
    pieceIndexes: EDGE_INDEXES,
    beamWidth: BEAM_WIDTH,
    listPlacements: locations => listAllPlacements(getPlacementTable(), locations),
    estimateRemainingCost,
  });
}
