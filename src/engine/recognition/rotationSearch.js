import {
  CORNER_SLOTS,
  EDGE_SLOTS,
  FACES,
  STICKER_GEOMETRY,
  getFaceStickers,
  getMovePermutation,
  permuteStickers,
  readPieces,
} from '../cube';

const FACE_TURNS = [0, 1, -1, 2];
const SLOTS = [...CORNER_SLOTS, ...EDGE_SLOTS];

// From this cost on the hints were not followed, and no rotation is likelier than another.
const MAX_ROTATION_COST = 3;

/** Returns the number of `slots` whose stickers form no real piece. */
export function countInvalidPieces(stickers, slots = SLOTS) {
  return readPieces(stickers, slots).filter(piece => piece === undefined).length;
}

function getRotatedFaceIndexes(face, turns) {
  return getFaceStickers(getMovePermutation({face, turns}), face);
}

/** Returns the four rotations of a face, each as the source index of its nine cells. */
export function listCellRotations() {
  return FACE_TURNS.map(turns => getRotatedFaceIndexes(FACES[0], turns));
}

/** Returns the source index of each sticker when face `i` alone rotates by `faceTurns[i]`. */
export function getRotatedIndexes(faceTurns) {
  return FACES.flatMap((face, index) => getRotatedFaceIndexes(face, faceTurns[index]));
}

/** Returns the distinct appearances of `face`, each with the turns that produce it. */
function listFaceVariants(stickers, face) {
  const appearances = FACE_TURNS.map(turns =>
    permuteStickers(stickers, getRotatedFaceIndexes(face, turns)),
  );
  return [...new Set(appearances)].map(faceStickers => ({
    faceStickers,
    turnOptions: FACE_TURNS.filter((_, index) => appearances[index] === faceStickers),
  }));
}

/** Counts rotated faces. A tilted phone rotates all six alike, which counts as one. */
function getRotationCost(variants) {
  const costs = FACE_TURNS.map(commonTurns => {
    const deviations = variants.filter(({turnOptions}) => !turnOptions.includes(commonTurns));
    return deviations.length + (commonTurns === 0 ? 0 : 1);
  });
  return Math.min(...costs, MAX_ROTATION_COST);
}

/** Extends each partial cube by each variant of `face`, and drops those with too many errors. */
function appendFace(partialCubes, face, variants, maxInvalidPieceCount) {
  const completedSlots = SLOTS.filter(slot => STICKER_GEOMETRY[Math.max(...slot)].face === face);
  const extendedCubes = [];
  for (const partialCube of partialCubes) {
    for (const variant of variants) {
      const stickers = partialCube.stickers + variant.faceStickers;
      const invalidPieceCount =
        partialCube.invalidPieceCount + countInvalidPieces(stickers, completedSlots);
      if (invalidPieceCount <= maxInvalidPieceCount) {
        extendedCubes.push({
          stickers,
          invalidPieceCount,
          variants: [...partialCube.variants, variant],
        });
      }
    }
  }
  return extendedCubes;
}

/**
 * Searches the 4^6 face rotations of `stickers` for those within `maxInvalidPieceCount`.
 * Returns one `{stickers, faceTurns, rotationCost, invalidPieceCount}` per distinct result.
 */
export function searchRotations(stickers, maxInvalidPieceCount) {
  let cubes = [{stickers: '', invalidPieceCount: 0, variants: []}];
  for (const face of FACES) {
    cubes = appendFace(cubes, face, listFaceVariants(stickers, face), maxInvalidPieceCount);
  }
  return cubes.map(({variants, ...cube}) => ({
    ...cube,
    faceTurns: variants.map(({turnOptions}) => turnOptions[0]),
    rotationCost: getRotationCost(variants),
  }));
}
