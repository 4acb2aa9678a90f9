import {
  MAP_REST_POSITIONS,
  MAP_RINGS,
  STICKER_INDEXES,
  getPolarAngle,
  getPolarPoint,
  getStickerRings,
} from '../../../engine';
import {createLayerDrag} from '../../../scene/touch/layerDrag';
import {pickMapTarget} from './mapPicking';
import {MAP_BOUNDS, getEmptyArcAngle, getViewportPoint} from './mapViewport';

const SIZE = 340;

/** Drags `distance` points clockwise along `ring` from `startAngle`, in steps of 8 points. */
function dragAlongRing({center, radius}, startAngle, distance) {
  const radiansPerStep = (Math.sign(distance) * 8 * MAP_BOUNDS.size) / SIZE / radius;
  const [point, ...laterPoints] = Array.from({length: Math.abs(distance) / 8 + 1}, (_, step) =>
    getViewportPoint(getPolarPoint(center, radius, startAngle + step * radiansPerStep)),
  );
  return laterPoints
    .map(createLayerDrag(pickMapTarget({point, size: SIZE}).dragOptions, point))
    .at(-1);
}

describe.each(MAP_RINGS)('the ring of axis $axis and layer $layer', ring => {
  const getRotation = quarterTurns => ({
    axis: ring.axis,
    layers: [ring.layer],
    quarterTurns: expect.closeTo(quarterTurns),
  });

  test.each([
    [48, 0.5],
    [-48, -0.5],
  ])(
    'turns from each of its stickers: %d points are %d quarter turns',
    (distance, quarterTurns) => {
      const indexes = STICKER_INDEXES.filter(index => getStickerRings(index).includes(ring));
      const rotations = indexes.map(index =>
        dragAlongRing(ring, getPolarAngle(ring.center, MAP_REST_POSITIONS[index]), distance),
      );
      expect(rotations).toEqual(Array(12).fill(getRotation(quarterTurns)));
    },
  );

  test('turns from its empty arc', () => {
    expect(dragAlongRing(ring, getEmptyArcAngle(ring), 48)).toEqual(getRotation(0.5));
  });
});

test('a corner of the viewport has no ring', () => {
  expect(pickMapTarget({point: {x: 0, y: 0}, size: SIZE})).toEqual({
    stickerIndex: null,
    dragOptions: [],
  });
});
