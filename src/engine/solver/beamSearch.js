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

function createChildNode(parent, {moves, cost, destinations, frontFaces}) {
  const rotationCost = parent.frontFaces.includes(moves[0].frontFace) ? 0 : ROTATION_COST;
  return {
    parent,
    moves,
    cost: parent.cost + rotationCost + cost,
    locations: moveLocations(parent.locations, destinations),
    frontFaces,
  };
}

/** Returns a child for each way to place one more piece, or `node` itself when all are placed. */
function expandNode(node, placementTable) {
  const children = [];
  for (const {pieceIndex, placementsByLocation} of placementTable) {
    for (const placement of placementsByLocation[node.locations[pieceIndex]]) {
      children.push(createChildNode(node, placement));
    }
  }
  return children.length > 0 ? children : [node];
}

// A bucket sort: without a JIT, sorting with a comparator takes longer than the search itself.
function selectBestNodes(nodes, beamWidth, estimateRemainingCost) {
  const nodesByScore = [];
  for (const node of nodes) {
    const score = Math.round(node.cost + estimateRemainingCost(node.locations));
    nodesByScore[score] ??= [];
    nodesByScore[score].push(node);
  }
  return nodesByScore.flat().slice(0, beamWidth);
}

/** Places every piece of `placementTable`, one per round, extending the best `beamWidth` nodes. */
export function searchPlacements(startNodes, placementTable, beamWidth, estimateRemainingCost) {
  let nodes = startNodes;
  for (let round = 0; round < placementTable.length; round++) {
    nodes = selectBestNodes(nodes, beamWidth, estimateRemainingCost).flatMap(node =>
      expandNode(node, placementTable),
    );
  }
  return nodes;
}
