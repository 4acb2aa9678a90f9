import Cube from 'cubejs';
import seedrandom from 'seedrandom';
import {
  CUBE_ROTATION_MOVES,
  FACE_MOVES,
  SLICE_MOVES,
  applyMove,
  applyMoves,
  createRandomStickers,
  formatMove,
  getLayerRotation,
  getMoveForLayerRotation,
  invertMoves,
  parseMove,
  parseMoves,
} from '.';

const STICKERS = createRandomStickers(seedrandom('moves'));

test.each(FACE_MOVES.map(formatMove))('%s matches cubejs', notation => {
  const reference = Cube.fromString(STICKERS);
  reference.move(notation);
  expect(applyMove(STICKERS, parseMove(notation))).toBe(reference.asString());
});

test.each([
  ['M', "R L' x'"],
  ['E', "U D' y'"],
  ['S', "F' B z"],
])('%s equals %s', (slice, equivalent) => {
  expect(applyMove(STICKERS, parseMove(slice))).toBe(applyMoves(STICKERS, parseMoves(equivalent)));
});

test('invertMoves restores the stickers', () => {
  const moves = parseMoves("R U2 M' y F' S2");
  expect(applyMoves(STICKERS, [...moves, ...invertMoves(moves)])).toBe(STICKERS);
});

test('getMoveForLayerRotation inverts getLayerRotation', () => {
  const moves = [...FACE_MOVES, ...SLICE_MOVES, ...CUBE_ROTATION_MOVES];
  expect(moves.map(getLayerRotation).map(getMoveForLayerRotation)).toEqual(moves);
});

test('parseMove rejects unknown notation', () => {
  expect(() => parseMove('Q')).toThrow('notation "Q" is not a move');
});
