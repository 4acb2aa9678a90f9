const MOVE_PATTERN = /^([URFDLBMESxyz])(['2]?)$/;
const TURNS_BY_SUFFIX = {'': 1, "'": -1, 2: 2};
const SUFFIX_BY_TURNS = {1: '', '-1': "'", 2: '2'};

/** Parses one move in Singmaster notation, such as `R'`. */
export function parseMove(notation) {
  const match = MOVE_PATTERN.exec(notation);
  if (!match) {
    throw new Error(`notation "${notation}" is not a move`);
  }
  return {face: match[1], turns: TURNS_BY_SUFFIX[match[2]]};
}

export function parseMoves(notation) {
  return notation.split(' ').filter(Boolean).map(parseMove);
}

export function formatMove(move) {
  return move.face + SUFFIX_BY_TURNS[move.turns];
}

export function formatMoves(moves) {
  return moves.map(formatMove).join(' ');
}
