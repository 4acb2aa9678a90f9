import seedrandom from 'seedrandom';
import {
  DEFAULT_ORIENTATION,
  FACE_MOVES,
  ORIENTATIONS,
  SLICE_MOVES,
  STICKER_INDEXES,
  applyMove,
  applyMoves,
  applyViewMove,
  createRandomStickers,
  getCubeIndex,
  getCubeMove,
  getViewIndex,
  getViewMove,
  getViewStickers,
  parseMove,
  parseMoves,
} from '.';

const stickers = createRandomStickers(seedrandom('orientation'));
const cube = {stickers, orientation: DEFAULT_ORIENTATION};

test('the orientations give 24 different views', () => {
  const views = ORIENTATIONS.map(orientation => getViewStickers(stickers, orientation));
  expect(new Set(views).size).toBe(24);
});

test('a cube rotation changes only the orientation', () => {
  expect(applyViewMove(cube, parseMove('y'))).toEqual({
    stickers,
    orientation: {topFace: 'U', frontFace: 'R'},
  });
});

test('a slice is two face moves and a change of orientation', () => {
  expect(applyViewMove(cube, parseMove('M'))).toEqual({
    stickers: applyMoves(stickers, parseMoves("R L'")),
    orientation: {topFace: 'B', frontFace: 'U'},
  });
});

describe.each(ORIENTATIONS)('with $topFace on top and $frontFace in front', orientation => {
  test('a view move has the effect of its cube move', () => {
    const results = FACE_MOVES.map(
      move => applyViewMove({stickers, orientation}, getViewMove(move, orientation)).stickers,
    );
    expect(results).toEqual(FACE_MOVES.map(move => applyMove(stickers, move)));
  });

  test('getCubeMove inverts getViewMove', () => {
    const moves = [...FACE_MOVES, ...SLICE_MOVES];
    expect(moves.map(move => getCubeMove(getViewMove(move, orientation), orientation))).toEqual(
      moves,
    );
  });

  test('getCubeIndex inverts getViewIndex', () => {
    expect(
      STICKER_INDEXES.map(index => getCubeIndex(getViewIndex(index, orientation), orientation)),
    ).toEqual(STICKER_INDEXES);
  });
});
