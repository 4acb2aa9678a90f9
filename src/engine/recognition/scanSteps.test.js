import {CUBE_ROTATION_MOVES, SOLVED_STICKERS, STANDARD_COLOR_SCHEME, applyViewMove} from '../cube';
import {SCAN_STEPS, getCaptureStickerIndexes} from '.';

test('shows white, the four side colors, then yellow', () => {
  const colorNames = SCAN_STEPS.map(({frontFace}) => STANDARD_COLOR_SCHEME[frontFace]);
  expect(colorNames).toEqual(['white', 'blue', 'red', 'green', 'orange', 'yellow']);
});

test.each([1, 2, 3, 4, 5])('reaches step %i by one quarter rotation of the cube', stepIndex => {
  const cube = {stickers: SOLVED_STICKERS, orientation: SCAN_STEPS[stepIndex - 1]};
  const quarterRotations = CUBE_ROTATION_MOVES.filter(({turns}) => turns !== 2);
  const orientations = quarterRotations.map(move => applyViewMove(cube, move).orientation);
  expect(orientations).toContainEqual(SCAN_STEPS[stepIndex]);
});

test('maps the white capture to face D as the net shows it', () => {
  expect(getCaptureStickerIndexes(SCAN_STEPS[0])).toEqual([27, 28, 29, 30, 31, 32, 33, 34, 35]);
});

test('rotates the yellow capture clockwise into face U', () => {
  expect(getCaptureStickerIndexes(SCAN_STEPS[5])).toEqual([2, 5, 8, 1, 4, 7, 0, 3, 6]);
});
