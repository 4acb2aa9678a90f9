import {getCubeErrorCode} from '../cube';
import {listPathMoves} from './beamSearch';
import {assignCrossTargets, solveCross} from './cross';
import {solveFirstLayer} from './firstLayer';
import {FRONT_FACES} from './frontFaces';
import {solveLastLayer} from './lastLayer';
import {readLocations} from './locations';
import {solveSecondLayer} from './secondLayer';
import {findShortSolutionMoves} from './shortSearch';
import {assignStages, createSolution} from './solution';

function findLayerByLayerMoves(stickers, initialFrontFaces) {
  const locations = readLocations(stickers);
  const crossNodes = solveCross(locations, initialFrontFaces);
  const firstLayerNodes = solveFirstLayer(crossNodes);
  const secondLayerNodes = solveSecondLayer(firstLayerNodes);
  const solvedNode = solveLastLayer(secondLayerNodes);
  return assignCrossTargets(locations, listPathMoves(solvedNode));
}

/** Like `solveCube`, where starting with a face outside `initialFrontFaces` costs a rotation. */
export function solveHeldCube(stickers, initialFrontFaces) {
  const errorCode = getCubeErrorCode(stickers);
  if (errorCode) {
    throw new Error(`stickers is not a valid cube: errorCode is "${errorCode}"`);
  }
  const shortMoves = findShortSolutionMoves(stickers);
  const moves = shortMoves
    ? assignStages(stickers, shortMoves)
    : findLayerByLayerMoves(stickers, initialFrontFaces);
  return createSolution(stickers, moves, initialFrontFaces);
}

/**
 * Returns `{sourceState, moves}`, where a move is
 * `{face, turns, stage, frontFace, algorithmId, targetStickerIndex}`. Throws on an invalid cube.
 */
export function solveCube(stickers) {
  return solveHeldCube(stickers, FRONT_FACES);
}
