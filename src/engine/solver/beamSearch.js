// A search node is a partial solution: `{parent, moves, cost, locations, frontFaces}`. `moves`
// follow those of `parent`, `cost` covers the whole path, and after it the cube may be held with
// any of `frontFaces`.
import {listFrontFaceRuns} from './frontFaces';
import {HOME_LOCATIONS, moveLocations} from './locations';

/** The cost of a cube rotation, where a move costs 1. */
const ROTATION_COST = 1;

/** Returns the `cost` of `moves` and the `frontFaces` that are possible after them. */
export function measureMoves(moves, initialFrontFaces) {
  const runs = listFrontFaceRuns(moves, initialFrontFaces);
  return {
    cost: moves.length + (runs.length - 1) * ROTATION_COST,
    frontFaces: runs.at(-1).frontFaces,
  };
}

export function listPathMoves(node) {
  return node.parent ? [...listPathMoves(node.parent), ...node.moves] : node.moves;
}

function createChildNode({parent, placement, cost}) {
  const {moves, destinations, frontFaces} = placement;
  const locations = moveLocations(parent.locations, destinations);
  return {parent, moves, cost, locations, frontFaces};
}

/** Returns the `beamWidth` most promising nodes that add one placement to one of `parents`. */
function selectChildNodes(parents, {beamWidth, listPlacements, estimateRemainingCost}) {
  // A bucket sort: without a JIT, a comparator call per comparison is expensive.
  const candidatesByScore = [];
  for (const parent of parents) {
    const {locations, frontFaces} = parent;
    for (const placement of listPlacements(locations)) {
      const rotationCost = frontFaces.includes(placement.moves[0].frontFace) ? 0 : ROTATION_COST;
      const cost = parent.cost + rotationCost + placement.cost;
      const score = cost + estimateRemainingCost(locations, placement.destinations);
      candidatesByScore[score] ??= [];
      candidatesByScore[score].push({parent, placement, cost});
    }
  }
  return candidatesByScore.flat().slice(0, beamWidth).map(createChildNode);
}

/**
 * Extends `startNodes` by one piece per round until all of `search.pieceIndexes` are placed.
 * - `search.beamWidth` is the number of nodes kept in each round.
 * - `search.listPlacements(locations)` returns the ways to place one more piece.
 * - `search.estimateRemainingCost(locations, destinations)` returns an integer for `locations` as
 *   moved to `destinations`; most candidates are discarded, so their locations are never built.
 */
export function searchPlacements(startNodes, search) {
  if (startNodes.length === 0) {
    return [];
  }
  const isComplete = ({locations}) =>
    search.pieceIndexes.every(index => locations[index] === HOME_LOCATIONS[index]);
  const parents = startNodes.filter(node => !isComplete(node));
  return [
    ...startNodes.filter(isComplete),
    ...searchPlacements(selectChildNodes(parents, search), search),
  ];
}
