import {STANDARD_COLOR_SCHEME, solveCube} from '../src/engine';

/** Returns a stored guide for `stickers` with `currentIndex` moves applied. */
export function createStoredGuide(stickers, currentIndex) {
  const solution = solveCube(stickers);
  return {
    solution: {...solution, currentIndex},
    colorScheme: STANDARD_COLOR_SCHEME,
    playbackSpeed: 1,
    phase: currentIndex === 0 ? 'orientation' : 'move',
    frontFace: solution.moves[Math.max(0, currentIndex - 1)].frontFace,
    isReversed: false,
    hasSkippedMove: false,
    priorMoveStages: [],
  };
}

export function createStoredRound(overrides) {
  return {
    id: 'round-1',
    mode: 'scramble',
    lessonId: null,
    startedAt: '2027-01-01T10:00:00.000Z',
    endedAt: '2027-01-01T10:01:30.000Z',
    moveCount: 4,
    hintsUsed: 0,
    timeMs: 90_000,
    stars: 3,
    points: 30,
    completed: true,
    ...overrides,
  };
}

export const STORED_PROGRESS = {
  totalPoints: 270,
  totalStars: 27,
  level: 3,
  lessonStars: {firstTurn: 3, halfTurn: 2},
  bestClockMs: 42_000,
  learnedGestures: ['cubeSwipe', 'ringDrag'],
};
