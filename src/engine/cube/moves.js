import {FACES, STICKER_GEOMETRY, getStickerIndex} from './geometry';
import {AXES, rotateVector} from './vectors';

const ALL_LAYERS = [-1, 0, 1];

/**
 * A move is `{face, turns}`. `face` is an outer face, a slice (M, E, S) or a whole-cube rotation
 * (x, y, z); `turns` is 1, 2 or -1. `direction` is 1 when `turns: 1` is clockwise as seen from the
 * positive end of `axis`.
 */
const MOVE_GEOMETRY = {
  R: {axis: AXES.x, layers: [1], direction: 1},
  M: {axis: AXES.x, layers: [0], direction: -1},
  L: {axis: AXES.x, layers: [-1], direction: -1},
  U: {axis: AXES.y, layers: [1], direction: 1},
  E: {axis: AXES.y, layers: [0], direction: -1},
  D: {axis: AXES.y, layers: [-1], direction: -1},
  F: {axis: AXES.z, layers: [1], direction: 1},
  S: {axis: AXES.z, layers: [0], direction: 1},
  B: {axis: AXES.z, layers: [-1], direction: -1},
  x: {axis: AXES.x, layers: ALL_LAYERS, direction: 1},
  y: {axis: AXES.y, layers: ALL_LAYERS, direction: 1},
  z: {axis: AXES.z, layers: ALL_LAYERS, direction: 1},
};

export const SLICES = ['M', 'E', 'S'];
const CUBE_ROTATIONS = ['x', 'y', 'z'];

export const FACE_MOVES = listMoves(FACES);
export const SLICE_MOVES = listMoves(SLICES);
export const CUBE_ROTATION_MOVES = listMoves(CUBE_ROTATIONS);

const permutationCache = new Map();

function listMoves(faces) {
  return faces.flatMap(face => [1, -1, 2].map(turns => ({face, turns})));
}

export function isCubeRotation(move) {
  return CUBE_ROTATIONS.includes(move.face);
}

/** Reduces a signed count of quarter turns to 0, 1, 2 or -1. */
export function normalizeTurns(quarterTurns) {
  const turns = ((quarterTurns % 4) + 4) % 4;
  return turns === 3 ? -1 : turns;
}

/** Returns the inverse of `move`, keeping its other fields. */
export function invertMove(move) {
  return {...move, turns: normalizeTurns(-move.turns)};
}

export function invertMoves(moves) {
  return moves.map(invertMove).reverse();
}

/**
 * Returns `move` as `{axis, layers, quarterTurns}`. Positive `quarterTurns` is clockwise as seen
 * from the positive end of `axis`.
 */
export function getLayerRotation(move) {
  const {axis, layers, direction} = MOVE_GEOMETRY[move.face];
  return {axis, layers, quarterTurns: move.turns * direction};
}

/** The inverse of `getLayerRotation`. `layers` holds one layer, or all three in ascending order. */
export function getMoveForLayerRotation({axis, layers, quarterTurns}) {
  const [face, {direction}] = Object.entries(MOVE_GEOMETRY).find(
    ([, geometry]) => geometry.axis === axis && geometry.layers.join() === layers.join(),
  );
  return {face, turns: normalizeTurns(quarterTurns * direction)};
}

/** Returns, for each sticker index, the index that its sticker comes from during `move`. */
export function getMovePermutation(move) {
  const key = move.face + move.turns;
  if (!permutationCache.has(key)) {
    permutationCache.set(key, createMovePermutation(move));
  }
  return permutationCache.get(key);
}

function createMovePermutation(move) {
  const {axis, layers, quarterTurns} = getLayerRotation(move);
  return STICKER_GEOMETRY.map(({position, normal}, index) =>
    layers.includes(position[axis])
      ? getStickerIndex(
          rotateVector(position, axis, -quarterTurns),
          rotateVector(normal, axis, -quarterTurns),
        )
      : index,
  );
}

export function permuteStickers(stickers, sourceIndexes) {
  return sourceIndexes.map(sourceIndex => stickers[sourceIndex]).join('');
}

/**
 * Moves stickers in a fixed frame, so a slice or a rotation moves centers too. `applyViewMove`
 * keeps the centers fixed and changes the orientation instead.
 */
export function applyMove(stickers, move) {
  return permuteStickers(stickers, getMovePermutation(move));
}

export function applyMoves(stickers, moves) {
  return moves.reduce(applyMove, stickers);
}
