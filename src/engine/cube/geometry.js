import {addVectors, getCrossProduct, getDotProduct, scaleVector} from './vectors';

export const FACES = ['U', 'R', 'F', 'D', 'L', 'B'];
export const STICKERS_PER_FACE = 9;
export const STICKER_COUNT = FACES.length * STICKERS_PER_FACE;
export const STICKER_INDEXES = Array.from({length: STICKER_COUNT}, (_, index) => index);
export const SOLVED_STICKERS = FACES.map(face => face.repeat(STICKERS_PER_FACE)).join('');

/** The character of a sticker that has no color yet. */
export const UNSET_STICKER = '.';

/** The index of the center among the nine cells of a face. */
export const CENTER_CELL_INDEX = 4;

/** Per face: its outward normal, and the directions that are up and right in the net. */
export const FACE_FRAMES = {
  U: createFaceFrame([0, 1, 0], [0, 0, -1]),
  R: createFaceFrame([1, 0, 0], [0, 1, 0]),
  F: createFaceFrame([0, 0, 1], [0, 1, 0]),
  D: createFaceFrame([0, -1, 0], [0, 0, 1]),
  L: createFaceFrame([-1, 0, 0], [0, 1, 0]),
  B: createFaceFrame([0, 0, -1], [0, 1, 0]),
};

/** Per sticker index: `{face, row, column, position, normal}`, with `position` in {-1, 0, 1}³. */
export const STICKER_GEOMETRY = STICKER_INDEXES.map(createStickerGeometry);

const INDEX_BY_LOCATION = new Map(
  STICKER_GEOMETRY.map(({position, normal}, index) => [getLocationKey(position, normal), index]),
);

function createFaceFrame(normal, up) {
  return {normal, up, right: getCrossProduct(up, normal)};
}

function createStickerGeometry(index) {
  const face = FACES[Math.floor(index / STICKERS_PER_FACE)];
  const row = Math.floor((index % STICKERS_PER_FACE) / 3);
  const column = index % 3;
  const {normal, up, right} = FACE_FRAMES[face];
  const position = addVectors(normal, scaleVector(up, 1 - row), scaleVector(right, column - 1));
  return {face, row, column, position, normal};
}

function getLocationKey(position, normal) {
  return addVectors(position, normal).map(Math.round).join();
}

export function getStickerIndex(position, normal) {
  return INDEX_BY_LOCATION.get(getLocationKey(position, normal));
}

export function getFaceStickerIndexes(face) {
  const startIndex = FACES.indexOf(face) * STICKERS_PER_FACE;
  return STICKER_INDEXES.slice(startIndex, startIndex + STICKERS_PER_FACE);
}

/** Returns the nine entries of `face` from a 54-entry string or array. */
export function getFaceStickers(stickers, face) {
  const [startIndex] = getFaceStickerIndexes(face);
  return stickers.slice(startIndex, startIndex + STICKERS_PER_FACE);
}

/** Returns the cell indexes (0 to 8) of those `stickerIndexes` that are on `face`. */
export function getCellIndexes(face, stickerIndexes) {
  return stickerIndexes
    .filter(index => STICKER_GEOMETRY[index].face === face)
    .map(index => index % STICKERS_PER_FACE);
}

export function getCenterIndex(face) {
  return FACES.indexOf(face) * STICKERS_PER_FACE + CENTER_CELL_INDEX;
}

export function isCenterIndex(stickerIndex) {
  return stickerIndex % STICKERS_PER_FACE === CENTER_CELL_INDEX;
}

export function replaceSticker(stickers, stickerIndex, sticker) {
  return stickers.slice(0, stickerIndex) + sticker + stickers.slice(stickerIndex + 1);
}

function getFaceByNormal(normal) {
  return FACES.find(face => Math.round(getDotProduct(FACE_FRAMES[face].normal, normal)) === 1);
}

export function getOppositeFace(face) {
  return getFaceByNormal(scaleVector(FACE_FRAMES[face].normal, -1));
}

/** Returns the faces that touch the four sides of `face` as the net shows it. */
export function getNeighborFaces(face) {
  const top = getFaceByNormal(FACE_FRAMES[face].up);
  const right = getFaceByNormal(FACE_FRAMES[face].right);
  return {top, right, bottom: getOppositeFace(top), left: getOppositeFace(right)};
}
