import {
  CUBE_ROTATION_MOVES,
  FACE_MOVES,
  SLICE_MOVES,
  STICKER_INDEXES,
  formatMove,
  getCenterIndex,
  getLayerRotation,
  getMovePermutation,
  parseMove,
} from '../cube';
import {
  MAP_REST_POSITIONS,
  MAP_RINGS,
  getDistance,
  getMapPositions,
  getPolarAngle,
  getStickerRings,
} from '.';

const QUARTER_TURNS = [...FACE_MOVES, ...SLICE_MOVES].filter(({turns}) => turns !== 2);

const matchPoint = ({x, y}) => ({x: expect.closeTo(x), y: expect.closeTo(y)});

test.each([
  ['U', 0, -0.577],
  ['R', 0.5, 0.289],
  ['F', -0.5, 0.289],
  ['D', 0, 1.155],
  ['L', -1, -0.577],
  ['B', 1, -0.577],
])('the center of %s rests at %d, %d', (face, x, y) => {
  expect(MAP_REST_POSITIONS[getCenterIndex(face)]).toEqual(matchPoint({x, y}));
});

test.each([
  ['U', 20],
  ['M', 12],
  ['y', 52],
])('%s moves %d stickers', (notation, expectedCount) => {
  const positions = getMapPositions(parseMove(notation), 0.5);
  expect(
    STICKER_INDEXES.filter(
      index => getDistance(positions[index], MAP_REST_POSITIONS[index]) > 0.01,
    ),
  ).toHaveLength(expectedCount);
});

describe.each(QUARTER_TURNS.map(formatMove))('during %s', notation => {
  const move = parseMove(notation);
  const {axis, layers, quarterTurns} = getLayerRotation(move);
  const ring = MAP_RINGS.find(
    candidate => candidate.axis === axis && candidate.layer === layers[0],
  );
  const ringIndexes = STICKER_INDEXES.filter(index => getStickerRings(index).includes(ring));

  test('the 12 ring stickers stay on the ring', () => {
    const positions = getMapPositions(move, 0.4);
    expect(ringIndexes.map(index => getDistance(ring.center, positions[index]))).toEqual(
      Array(12).fill(expect.closeTo(ring.radius)),
    );
  });

  test('the 12 ring stickers travel in the direction of the turn', () => {
    const getAngle = (index, progress) =>
      getPolarAngle(ring.center, getMapPositions(move, progress)[index]);
    const directions = ringIndexes.map(index =>
      Math.sign(Math.sin(getAngle(index, 0.5) - getAngle(index, 0.4))),
    );
    expect(directions).toEqual(Array(12).fill(quarterTurns));
  });
});

describe.each([...FACE_MOVES, ...SLICE_MOVES, ...CUBE_ROTATION_MOVES].map(formatMove))(
  '%s',
  notation => {
    const move = parseMove(notation);
    const reindexPositions = positions =>
      getMovePermutation(move).map(sourceIndex => positions[sourceIndex]);

    test('ends with each sticker at its new index', () => {
      expect(reindexPositions(getMapPositions(move, 1))).toEqual(
        MAP_REST_POSITIONS.map(matchPoint),
      );
    });

    test('has no jump when it is committed in mid-turn', () => {
      const remainder = {...move, turns: -move.turns};
      expect(reindexPositions(getMapPositions(move, 0.7))).toEqual(
        getMapPositions(remainder, 0.3).map(matchPoint),
      );
    });
  },
);

test.each([
  ['U', 0, 1],
  ["D'", 27, -1],
])(
  '%s takes its face sticker %d around the center in direction %d',
  (notation, index, direction) => {
    const center = MAP_REST_POSITIONS[getCenterIndex(notation[0])];
    const getAngle = progress =>
      getPolarAngle(center, getMapPositions(parseMove(notation), progress)[index]);
    expect(Math.sign(Math.sin(getAngle(0.2) - getAngle(0)))).toBe(direction);
  },
);
