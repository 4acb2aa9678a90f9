import {
  DEFAULT_VIEW_ANGLES,
  STICKER_GEOMETRY,
  formatMove,
  getFaceStickerIndexes,
  getMoveForLayerRotation,
  getStickerPlane,
  invertMove,
  parseMove,
  projectPlanePoint,
} from '../../engine';
import {pickCubeTarget} from './cubePicking';
import {createLayerDrag, getSnapTurnCount} from './layerDrag';

// Per face: the move of a rightward swipe on each row, and of an upward swipe on each column.
const SWIPE_MOVES = {
  F: {right: ["U'", 'E', 'D'], up: ["L'", "M'", 'R']},
  R: {right: ["U'", 'E', 'D'], up: ["F'", "S'", 'B']},
  U: {right: ["B'", 'S', 'F'], up: ["L'", "M'", 'R']},
};

const invertNotation = notation => formatMove(invertMove(parseMove(notation)));

const SWIPE_CASES = Object.keys(SWIPE_MOVES)
  .flatMap(getFaceStickerIndexes)
  .flatMap(stickerIndex => {
    const {face, row, column} = STICKER_GEOMETRY[stickerIndex];
    const {right, up} = SWIPE_MOVES[face];
    return [
      [stickerIndex, [1, 0], right[row]],
      [stickerIndex, [-1, 0], invertNotation(right[row])],
      [stickerIndex, [0, 1], up[column]],
      [stickerIndex, [0, -1], invertNotation(up[column])],
    ];
  });

function getStickerPoint(stickerIndex, offset = [0, 0]) {
  return projectPlanePoint(getStickerPlane(stickerIndex), offset, DEFAULT_VIEW_ANGLES);
}

function dragThrough(point, ...laterPoints) {
  const {dragOptions} = pickCubeTarget({point, viewAngles: DEFAULT_VIEW_ANGLES});
  const rotation = laterPoints.map(createLayerDrag(dragOptions, point)).at(-1);
  return getMoveForLayerRotation({
    ...rotation,
    quarterTurns: getSnapTurnCount(rotation.quarterTurns),
  });
}

test.each(SWIPE_CASES)(
  'a swipe of one sticker from sticker %d along %j is %s',
  (stickerIndex, offset, notation) => {
    expect(
      dragThrough(getStickerPoint(stickerIndex), getStickerPoint(stickerIndex, offset)),
    ).toEqual(parseMove(notation));
  },
);

test('the axis never changes within a drag', () => {
  expect(
    dragThrough(getStickerPoint(18), getStickerPoint(18, [0.2, 0]), getStickerPoint(18, [1, -2]))
      .face,
  ).toBe('U');
});

test('a swipe across the whole cube is one quarter turn', () => {
  expect(dragThrough(getStickerPoint(18), getStickerPoint(18, [4, 0]))).toEqual(parseMove("U'"));
});

test.each([
  ['y', {x: 0.9, y: 0.95}, {x: 0.6, y: 0.95}],
  ['x', {x: 0.02, y: 0.7}, {x: 0.02, y: 0.4}],
  ['z', {x: 0.98, y: 0.4}, {x: 0.98, y: 0.7}],
])('a drag beside the cube is the rotation %s', (notation, from, to) => {
  expect(dragThrough(from, to)).toEqual(parseMove(notation));
});

test.each([
  [0.49, 0],
  [0.5, 1],
  [-0.49, 0],
  [-0.5, -1],
])('%d quarter turns snap to %d', (quarterTurns, expected) => {
  expect(getSnapTurnCount(quarterTurns)).toBe(expected);
});
