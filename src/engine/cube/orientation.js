// An orientation is `{topFace, frontFace}`: the faces of `stickers` that are held up and toward the
// child. "Cube" values are in the frame of `stickers`; "view" values are as the cube is held.
import {
  FACES,
  FACE_FRAMES,
  STICKER_GEOMETRY,
  getCenterIndex,
  getNeighborFaces,
  getStickerIndex,
} from './geometry';
import {applyMove, getLayerRotation, getMoveForLayerRotation, permuteStickers} from './moves';
import {getCrossProduct, getDotProduct} from './vectors';

export const DEFAULT_ORIENTATION = {topFace: 'U', frontFace: 'F'};

export const ORIENTATIONS = FACES.flatMap(topFace =>
  Object.values(getNeighborFaces(topFace)).map(frontFace => ({topFace, frontFace})),
);

const transformCache = new Map();

function getTransforms({topFace, frontFace}) {
  const key = topFace + frontFace;
  if (!transformCache.has(key)) {
    transformCache.set(key, createTransforms(topFace, frontFace));
  }
  return transformCache.get(key);
}

function createTransforms(topFace, frontFace) {
  const top = FACE_FRAMES[topFace].normal;
  const front = FACE_FRAMES[frontFace].normal;
  const cubeToView = [getCrossProduct(top, front), top, front];
  const viewToCube = cubeToView.map((_, column) => cubeToView.map(row => row[column]));
  return {
    cubeToView,
    viewToCube,
    viewIndexes: transformStickerIndexes(cubeToView),
    cubeIndexes: transformStickerIndexes(viewToCube),
  };
}

function transformVector(matrix, vector) {
  return matrix.map(row => getDotProduct(row, vector));
}

function transformStickerIndexes(matrix) {
  return STICKER_GEOMETRY.map(({position, normal}) =>
    getStickerIndex(transformVector(matrix, position), transformVector(matrix, normal)),
  );
}

function transformMove(matrix, move) {
  const {axis, layers, quarterTurns} = getLayerRotation(move);
  const targetAxis = matrix.findIndex(row => row[axis] !== 0);
  const sign = matrix[targetAxis][axis];
  return getMoveForLayerRotation({
    axis: targetAxis,
    layers: layers.map(layer => layer * sign).sort((a, b) => a - b),
    quarterTurns: quarterTurns * sign,
  });
}

/** Returns `stickers` as seen through `orientation`; the centers of the result are not fixed. */
export function getViewStickers(stickers, orientation) {
  return permuteStickers(stickers, getTransforms(orientation).cubeIndexes);
}

/** The inverse of `getViewStickers`: returns `{stickers, orientation}`. */
function getCubeFromView(viewStickers) {
  const orientation = {
    topFace: viewStickers[getCenterIndex('U')],
    frontFace: viewStickers[getCenterIndex('F')],
  };
  return {
    stickers: permuteStickers(viewStickers, getTransforms(orientation).viewIndexes),
    orientation,
  };
}

export function getViewIndex(cubeIndex, orientation) {
  return getTransforms(orientation).viewIndexes[cubeIndex];
}

export function getCubeIndex(viewIndex, orientation) {
  return getTransforms(orientation).cubeIndexes[viewIndex];
}

export function getViewMove(cubeMove, orientation) {
  return transformMove(getTransforms(orientation).cubeToView, cubeMove);
}

export function getCubeMove(viewMove, orientation) {
  return transformMove(getTransforms(orientation).viewToCube, viewMove);
}

/** Applies a face move, slice or rotation to the cube as held; returns `{stickers, orientation}`. */
export function applyViewMove({stickers, orientation}, viewMove) {
  return getCubeFromView(applyMove(getViewStickers(stickers, orientation), viewMove));
}
