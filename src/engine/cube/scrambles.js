// `getRandom` returns a number in [0, 1), as Math.random does.
import {SOLVED_STICKERS} from './geometry';
import {FACE_MOVES, getLayerRotation} from './moves';
import {CORNER_SLOTS, EDGE_SLOTS, getPermutationParity, getTwistSum, writePieces} from './pieces';

const QUARTER_TURN_MOVES = FACE_MOVES.filter(move => move.turns !== 2);

function getRandomIndex(length, getRandom) {
  return Math.floor(getRandom() * length);
}

export function pickRandomItem(items, getRandom) {
  return items[getRandomIndex(items.length, getRandom)];
}

/** Returns `moveCount` quarter turns. Consecutive ones are on different axes, so none cancel. */
export function createScramble(moveCount, getRandom) {
  const moves = [];
  let previousAxis = null;
  while (moves.length < moveCount) {
    const move = pickRandomItem(QUARTER_TURN_MOVES, getRandom);
    const {axis} = getLayerRotation(move);
    if (axis !== previousAxis) {
      moves.push(move);
      previousAxis = axis;
    }
  }
  return moves;
}

function createRandomPieces(slots, getRandom) {
  const twistCount = slots[0].length;
  const remainingIndexes = slots.map((_, index) => index);
  const pieces = slots.map(() => ({
    pieceIndex: remainingIndexes.splice(getRandomIndex(remainingIndexes.length, getRandom), 1)[0],
    twist: getRandomIndex(twistCount, getRandom),
  }));
  return getTwistSum(pieces) % twistCount === 0 ? pieces : createRandomPieces(slots, getRandom);
}

/** Returns the stickers of a cube drawn uniformly from all valid states. */
export function createRandomStickers(getRandom) {
  const corners = createRandomPieces(CORNER_SLOTS, getRandom);
  const edges = createRandomPieces(EDGE_SLOTS, getRandom);
  if (getPermutationParity(corners) !== getPermutationParity(edges)) {
    return createRandomStickers(getRandom);
  }
  return writePieces(writePieces(SOLVED_STICKERS, CORNER_SLOTS, corners), EDGE_SLOTS, edges);
}
