import {SOLVED_STICKERS, STICKER_GEOMETRY, STICKER_INDEXES} from './geometry';
import {getCrossProduct, getDotProduct} from './vectors';

// A slot's reference sticker is on its U or D face, or failing that on its F or B face.
const REFERENCE_FACE_ORDER = 'UDFBRL';

const SLOTS = createSlots();

/** The sticker indexes of each corner slot, clockwise from the reference sticker. */
export const CORNER_SLOTS = SLOTS.filter(slot => slot.length === 3);

/** The sticker indexes of each edge slot, reference sticker first. */
export const EDGE_SLOTS = SLOTS.filter(slot => slot.length === 2);

const PIECE_BY_LETTERS = new Map([CORNER_SLOTS, EDGE_SLOTS].flatMap(listPieceEntries));

function createSlots() {
  const indexesByPosition = new Map();
  for (const index of STICKER_INDEXES) {
    const key = STICKER_GEOMETRY[index].position.join();
    indexesByPosition.set(key, [...(indexesByPosition.get(key) ?? []), index]);
  }
  return [...indexesByPosition.values()].map(sortSlotIndexes);
}

function sortSlotIndexes(indexes) {
  const getRank = index => REFERENCE_FACE_ORDER.indexOf(STICKER_GEOMETRY[index].face);
  const sorted = [...indexes].sort((a, b) => getRank(a) - getRank(b));
  return sorted.length < 3 || isClockwise(sorted) ? sorted : [sorted[0], sorted[2], sorted[1]];
}

function isClockwise(cornerIndexes) {
  const [first, second, third] = cornerIndexes.map(index => STICKER_GEOMETRY[index].normal);
  return getDotProduct(getCrossProduct(first, second), third) < 0;
}

function listPieceEntries(slots) {
  return slots.flatMap((slot, pieceIndex) =>
    slot.map((_, twist) => [getPieceLetters(slot, twist).join(''), {pieceIndex, twist}]),
  );
}

function getPieceLetters(homeSlot, twist) {
  return homeSlot.map((_, offset) => SOLVED_STICKERS[homeSlot.at(offset - twist)]);
}

/** Returns the indexes of all stickers on the piece at `stickerIndex`. */
export function getPieceStickerIndexes(stickerIndex) {
  return SLOTS.find(slot => slot.includes(stickerIndex));
}

/** Returns, for each sticker of a valid cube, the index at which it belongs when solved. */
export function getHomeIndexes(stickers) {
  const homeIndexes = [...STICKER_INDEXES];
  for (const slots of [CORNER_SLOTS, EDGE_SLOTS]) {
    readPieces(stickers, slots).forEach(({pieceIndex, twist}, slotIndex) => {
      slots[slotIndex].forEach((stickerIndex, offset) => {
        homeIndexes[stickerIndex] = slots[pieceIndex].at(offset - twist);
      });
    });
  }
  return homeIndexes;
}

/**
 * Returns `{pieceIndex, twist}` for each of `slots` (`CORNER_SLOTS` or `EDGE_SLOTS`), or undefined
 * where the letters form no real piece. `pieceIndex` is the piece's home slot; `twist` is the offset
 * of its reference sticker within the slot that holds it.
 */
export function readPieces(stickers, slots) {
  return slots.map(slot => PIECE_BY_LETTERS.get(slot.map(index => stickers[index]).join('')));
}

/** The inverse of `readPieces`: returns `stickers` with `pieces` in `slots`. */
export function writePieces(stickers, slots, pieces) {
  const letters = [...stickers];
  pieces.forEach(({pieceIndex, twist}, slotIndex) => {
    getPieceLetters(slots[pieceIndex], twist).forEach((letter, offset) => {
      letters[slots[slotIndex][offset]] = letter;
    });
  });
  return letters.join('');
}

export function getTwistSum(pieces) {
  return pieces.reduce((sum, {twist}) => sum + twist, 0);
}

/** Returns 0 when `pieces` is an even permutation and 1 when it is odd. */
export function getPermutationParity(pieces) {
  const inversions = pieces.flatMap((piece, index) =>
    pieces.slice(index + 1).filter(later => later.pieceIndex < piece.pieceIndex),
  );
  return inversions.length % 2;
}
