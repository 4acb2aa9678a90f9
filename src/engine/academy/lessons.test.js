import {STAGES, applyMoves, formatMoves, isStageComplete, isValidCube} from '../cube';
import {ALGORITHMS} from '../solver';
import {LESSONS} from './lessons';

test('the lessons are grouped by goal, in the order of the stages', () => {
  const goals = LESSONS.map(({goal}) => goal);
  expect(goals.filter((goal, index) => goal !== goals[index - 1])).toEqual(STAGES);
});

test.each(ALGORITHMS)('each variant of $id has a lesson of its own', ({variants}) => {
  const taughtSequences = LESSONS.map(({solutionMoves}) =>
    formatMoves(solutionMoves.filter(move => move.algorithmId)),
  );
  expect(taughtSequences).toEqual(
    expect.arrayContaining(variants.map(({moves}) => formatMoves(moves))),
  );
});

describe.each(LESSONS)('the lesson $id', ({startState, goal, solutionMoves}) => {
  test('starts from a valid cube', () => {
    expect(isValidCube(startState)).toBe(true);
  });

  test('meets its goal at the last solution move and not before', () => {
    const earlierStates = solutionMoves.map((_, index) =>
      applyMoves(startState, solutionMoves.slice(0, index)),
    );
    expect(earlierStates.filter(stickers => isStageComplete(stickers, goal))).toEqual([]);
    expect(isStageComplete(applyMoves(startState, solutionMoves), goal)).toBe(true);
  });
});
