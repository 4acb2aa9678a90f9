import seedrandom from 'seedrandom';
import {createRandomStickers, createScramble, getLayerRotation, isValidCube} from '.';

test('createScramble returns moveCount moves', () => {
  expect(createScramble(4, seedrandom('length'))).toHaveLength(4);
});

test('createScramble changes the axis at every move', () => {
  const axes = createScramble(200, seedrandom('axes')).map(move => getLayerRotation(move).axis);
  expect(axes.filter((axis, index) => axis === axes[index - 1])).toEqual([]);
});

test('createRandomStickers returns valid cubes', () => {
  const getRandom = seedrandom('states');
  const states = Array.from({length: 200}, () => createRandomStickers(getRandom));
  expect(states.filter(isValidCube)).toHaveLength(200);
});
