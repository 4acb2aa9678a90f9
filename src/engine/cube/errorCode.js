import {FACES, STICKERS_PER_FACE, getCenterIndex} from './geometry';
import {CORNER_SLOTS, EDGE_SLOTS, getPermutationParity, getTwistSum, readPieces} from './pieces';

const STICKERS_PATTERN = /^[URFDLB]{54}$/;

/** Returns the number of stickers per face letter. */
export function countStickers(stickers) {
  return Object.fromEntries(FACES.map(face => [face, stickers.split(face).length - 1]));
}

function hasDuplicatePiece(pieces) {
  return new Set(pieces.map(({pieceIndex}) => pieceIndex)).size < pieces.length;
}

function getPieceErrorCode(corners, edges) {
  if (corners.includes(undefined) || edges.includes(undefined)) {
    return 'invalidPiece';
  }
  if (hasDuplicatePiece(corners) || hasDuplicatePiece(edges)) {
    return 'duplicatePiece';
  }
  if (getTwistSum(corners) % 3 !== 0) {
    return 'cornerTwist';
  }
  if (getTwistSum(edges) % 2 !== 0) {
    return 'edgeFlip';
  }
  return getPermutationParity(corners) === getPermutationParity(edges) ? null : 'parity';
}

/** Returns the first validity rule that `stickers` breaks, or null. It locates nothing. */
export function getCubeErrorCode(stickers) {
  if (typeof stickers !== 'string' || !STICKERS_PATTERN.test(stickers)) {
    return 'invalidFormat';
  }
  if (Object.values(countStickers(stickers)).some(count => count !== STICKERS_PER_FACE)) {
    return 'colorCount';
  }
  if (FACES.some(face => stickers[getCenterIndex(face)] !== face)) {
    return 'invalidCenter';
  }
  return getPieceErrorCode(readPieces(stickers, CORNER_SLOTS), readPieces(stickers, EDGE_SLOTS));
}

export function isValidCube(stickers) {
  return getCubeErrorCode(stickers) === null;
}
