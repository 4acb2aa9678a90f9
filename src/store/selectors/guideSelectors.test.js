import {getGuideProgress} from './guideSelectors';

const moves = ['cross', 'cross', 'firstLayer', 'firstLayer', 'solved'].map(stage => ({stage}));

test.each([
  [0, [0, 0, 0, 0, 0]],
  [1, [0.5, 0, 0, 0, 0]],
  [4, [1, 1, 1, 1, 0]],
  [5, [1, 1, 1, 1, 1]],
])('after %d moves the stage fractions are %j', (currentIndex, stageFractions) => {
  expect(getGuideProgress({solution: {moves, currentIndex}, priorMoveStages: []})).toMatchObject({
    stageFractions,
  });
});

test('moves made before a recovery count toward the progress', () => {
  expect(
    getGuideProgress({solution: {moves, currentIndex: 1}, priorMoveStages: ['cross', 'cross']}),
  ).toMatchObject({
    stepNumber: 3,
    stepCount: 7,
    stageFractions: [0.75, 0, 0, 0, 0],
  });
});
