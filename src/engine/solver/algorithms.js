import {invertMove, invertMoves, parseMoves} from '../cube';

const MIRRORED_FACES = {R: 'L', L: 'R'};

const VARIANT_TRANSFORMS = {
  base: moves => moves,
  mirror: mirrorMoves,
  inverse: invertMoves,
  mirrorInverse: moves => invertMoves(mirrorMoves(moves)),
};

/** Every algorithm that the solver uses. Moves are as seen with F in front. */
export const ALGORITHMS = [
  createAlgorithm('cornerInsert', 'firstLayer', "R U R'", ['mirror', 'inverse', 'mirrorInverse']),
  createAlgorithm('edgeInsert', 'secondLayer', "R U' R' U' F' U F", ['mirror']),
  createAlgorithm('topCross', 'topCross', "F R U R' U' F'", ['inverse']),
  createAlgorithm('sune', 'solved', "R U R' U R U2 R'"),
  createAlgorithm('cornerCycle', 'solved', "R U' L' U R' U' L"),
];

function mirrorMoves(moves) {
  return moves.map(move => invertMove({...move, face: MIRRORED_FACES[move.face] ?? move.face}));
}

function createAlgorithm(id, stage, notation, derivedVariantIds = []) {
  const variants = ['base', ...derivedVariantIds].map(variantId => ({
    id: variantId,
    moves: VARIANT_TRANSFORMS[variantId](parseMoves(notation)),
  }));
  return {id, stage, variants};
}

/** Returns the moves of each algorithm variant of `stage`, with `algorithmId` on every move. */
export function listAlgorithmSequences(stage) {
  return ALGORITHMS.filter(algorithm => algorithm.stage === stage).flatMap(({id, variants}) =>
    variants.map(({moves}) => moves.map(move => ({...move, algorithmId: id}))),
  );
}
