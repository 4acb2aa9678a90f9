import {countStickers, getCubeErrorCode, isValidCube} from './errorCode';
import {
  FACES,
  SOLVED_STICKERS,
  STICKERS_PER_FACE,
  STICKER_INDEXES,
  getCenterIndex,
  isCenterIndex,
  replaceSticker,
} from './geometry';
import {CORNER_SLOTS, EDGE_SLOTS, readPieces} from './pieces';

// One swap changes two slots, and each can duplicate another: at most four corners.
const MAX_SWAP_SUSPECT_COUNT = 12;

const PAINTABLE_INDEXES = STICKER_INDEXES.filter(index => !isCenterIndex(index));

const ERROR_LOCATORS = {
  invalidFormat: () => [],
  colorCount: locateCountError,
  invalidCenter: locateCenterError,
  invalidPiece: locatePieceError,
  duplicatePiece: locatePieceError,
  cornerTwist: stickers => locateTwistError(stickers, CORNER_SLOTS),
  edgeFlip: stickers => locateTwistError(stickers, EDGE_SLOTS),
  parity: locateParityError,
};

/** Returns `{isValid, errorCode, stickerIndexes}`; `stickerIndexes` are the stickers to check. */
export function validateCube(stickers) {
  const errorCode = getCubeErrorCode(stickers);
  const indexes = errorCode ? ERROR_LOCATORS[errorCode](stickers) : [];
  return {
    isValid: errorCode === null,
    errorCode,
    stickerIndexes: STICKER_INDEXES.filter(index => indexes.includes(index)),
  };
}

/** Returns the sticker indexes of the slots that hold an impossible or a duplicate piece. */
function findSuspectIndexes(stickers) {
  return [CORNER_SLOTS, EDGE_SLOTS].flatMap(slots => {
    const pieceIndexes = readPieces(stickers, slots).map(piece => piece?.pieceIndex);
    const isSuspect = pieceIndex =>
      pieceIndex === undefined ||
      pieceIndexes.indexOf(pieceIndex) !== pieceIndexes.lastIndexOf(pieceIndex);
    return slots.filter((_, slotIndex) => isSuspect(pieceIndexes[slotIndex])).flat();
  });
}

function findNonEmpty(...indexLists) {
  return indexLists.find(indexes => indexes.length > 0);
}

function locateCountError(stickers) {
  const counts = countStickers(stickers);
  const missingFaces = FACES.filter(face => counts[face] < STICKERS_PER_FACE);
  const surplusIndexes = PAINTABLE_INDEXES.filter(
    index => counts[stickers[index]] > STICKERS_PER_FACE,
  );
  const repairIndexes = surplusIndexes.filter(index =>
    missingFaces.some(face => isValidCube(replaceSticker(stickers, index, face))),
  );
  return findNonEmpty(locateCenterError(stickers), repairIndexes, findSuspectIndexes(stickers));
}

function locateCenterError(stickers) {
  return FACES.map(getCenterIndex).filter(index => stickers[index] !== SOLVED_STICKERS[index]);
}

export function swapStickers(stickers, firstIndex, secondIndex) {
  const withFirstReplaced = replaceSticker(stickers, firstIndex, stickers[secondIndex]);
  return replaceSticker(withFirstReplaced, secondIndex, stickers[firstIndex]);
}

function locatePieceError(stickers) {
  const suspectIndexes = findSuspectIndexes(stickers);
  if (suspectIndexes.length > MAX_SWAP_SUSPECT_COUNT) {
    return suspectIndexes;
  }
  const repairIndexes = suspectIndexes.filter(firstIndex =>
    suspectIndexes.some(secondIndex =>
      isValidCube(swapStickers(stickers, firstIndex, secondIndex)),
    ),
  );
  return findNonEmpty(repairIndexes, suspectIndexes);
}

function findUnsolvedSlots(stickers, slots) {
  return slots.filter(slot => slot.some(index => stickers[index] !== SOLVED_STICKERS[index]));
}

// Twisting any one of `slots` repairs the cube, so one is evident only when the rest are solved.
function locateTwistError(stickers, slots) {
  const unsolvedSlots = findUnsolvedSlots(stickers, slots);
  return (unsolvedSlots.length === 1 ? unsolvedSlots : slots).flat();
}

// Swapping any two edges repairs the cube, so a pair is evident only when the rest are solved.
function locateParityError(stickers) {
  const unsolvedSlots = findUnsolvedSlots(stickers, [...CORNER_SLOTS, ...EDGE_SLOTS]);
  return (unsolvedSlots.length === 2 ? unsolvedSlots : EDGE_SLOTS).flat();
}
