// A search node is a partial solution: `{parent, moves, cost, locations, frontFaces}`. `moves` follow
// those of `parent`, `cost` covers the whole path, and the cube may be held with any of `frontFaces`.
import {listFrontFaceRuns} from './frontFaces';
import {moveLocations} from './locations';

/** The cost of a cube rotation, where a move costs 1. */
const ROTATION_COST = 1;

/** Returns the `cost` of `moves` and the `frontFaces` with which the cube may be held after them. */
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

/** Returns `{parent, placement, cost}` for each way to place one more piece after `parent`. */
function listCandidates(parent, placementTable) {
  const candidates = [];
  for (const {pieceIndex, placementsByLocation} of placementTable) {
    for (const placement of placementsByLocation[parent.locations[pieceIndex]]) {
      const needsRotation = !parent.frontFaces.includes(placement.moves[0].frontFace);
      const cost = parent.cost + placement.cost + (needsRotation ? ROTATION_COST : 0);
      candidates.push({parent, placement, cost});
    }
  }
  return candidates;
}

// A bucket sort: without a JIT, sorting with a comparator is several times slower.
function selectBestCandidates(candidates, beamWidth, estimateRemainingCost) {
  const candidatesByScore = [];
  for (const candidate of candidates) {
    const {parent, placement, cost} = candidate;
    const score = cost + estimateRemainingCost(parent.locations, placement.destinations);
    candidatesByScore[score] ??= [];
    candidatesByScore[score].push(candidate);
  }
  return candidatesByScore.flat().slice(0, beamWidth);
}

function createChildNode({parent, placement, cost}) {
  const {moves, destinations, frontFaces} = placement;
  return {
    parent,
    moves,
    cost,
    locations: moveLocations(parent.locations, destinations),
    frontFaces,
  };
}

/**
 * Extends `startNodes` by one piece per round, keeping the best `beamWidth` of each round, and
 * returns the nodes in which every piece of `placementTable` is placed.
 * `estimateRemainingCost(locations, destinations)` returns an integer for the cube that results
 * from moving `locations` to `destinations`, so that only the candidates that are kept are moved.
 */
export function searchPlacements(startNodes, placementTable, beamWidth, estimateRemainingCost) {
  const completeNodes = [];
  let nodes = startNodes;
  while (nodes.length > 0) {
    const candidates = [];
    for (const node of nodes) {
      const nodeCandidates = listCandidates(node, placementTable);
      if (nodeCandidates.length === 0) {
        completeNodes.push(node);
      }
      candidates.push(...nodeCandidates);
    }
    nodes = selectBestCandidates(candidates, beamWidth, estimateRemainingCost).map(createChildNode);
  }
  return completeNodes;
}
