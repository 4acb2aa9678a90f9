import {createFakeStorage} from '../../../test/fakeServices';
import {createStoredRound} from '../../../test/storedStates';
import {createAppStore, recordRound} from '..';

function recordRounds(overridesList) {
  const store = createAppStore(createFakeStorage());
  overridesList.forEach(overrides => store.dispatch(recordRound(createStoredRound(overrides))));
  return store.getState();
}

const LESSON_ROUNDS = [3, 1].map(stars => ({mode: 'lesson', lessonId: 'firstTurn', stars}));

test('lessonStars keeps the best result', () => {
  expect(recordRounds(LESSON_ROUNDS).progress.lessonStars).toEqual({firstTurn: 3});
});

test('totalStars sums all rounds', () => {
  expect(recordRounds(LESSON_ROUNDS).progress.totalStars).toBe(4);
});

test('bestClockMs is the shortest time of a clock round', () => {
  const rounds = [
    {mode: 'clock', timeMs: 9000},
    {mode: 'clock', timeMs: 12_000},
    {mode: 'scramble', timeMs: 1000},
  ];
  expect(recordRounds(rounds).progress.bestClockMs).toBe(9000);
});

describe('after 501 rounds', () => {
  const {rounds, progress} = recordRounds(
    Array.from({length: 501}, (_, index) => ({id: `${index}`, points: 10})),
  );

  test('the latest 500 are kept', () => {
    expect([rounds.length, rounds[0].id]).toEqual([500, '1']);
  });

  test('the totals count all of them', () => {
    expect(progress).toMatchObject({totalPoints: 5010, level: 51});
  });
});
