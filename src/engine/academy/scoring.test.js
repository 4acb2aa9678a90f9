import {getLevel, scoreRound} from './scoring';

test.each([
  [0, 3],
  [1, 2],
  [2, 2],
  [3, 1],
  [40, 1],
])('hintsUsed %d awards %d stars', (hintsUsed, stars) => {
  expect(scoreRound({hintsUsed, timeMs: 90_000}).stars).toBe(stars);
});

test.each([
  [0, 90],
  [999, 90],
  [1000, 89],
  [59_999, 31],
  [60_000, 30],
  [600_000, 30],
])('timeMs %d awards %d points with 3 stars', (timeMs, points) => {
  expect(scoreRound({hintsUsed: 0, timeMs}).points).toBe(points);
});

test.each([
  [0, 1],
  [99, 1],
  [100, 2],
  [270, 3],
])('totalPoints %d is level %d', (totalPoints, level) => {
  expect(getLevel(totalPoints)).toBe(level);
});
