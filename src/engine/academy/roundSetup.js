import {
  SOLVED_STICKERS,
  applyMoves,
  createRandomStickers,
  createScramble,
  invertMoves,
} from '../cube';
import {createHintPlan} from './hintPlan';
import {getLesson} from './lessons';

const SCRAMBLE_MOVE_COUNTS = {none: 0, easy: 2, medium: 4};

/**
 * Returns the `{stickers, goal, plan}` at the start of the lesson `lessonId`, or else of a round at
 * `scrambleLevel`: 'none', 'easy', 'medium' or 'full'. A full scramble has no plan until a hint.
 */
export function createRoundSetup({lessonId, scrambleLevel}, getRandom) {
  if (lessonId) {
    const {startState, goal, solutionMoves} = getLesson(lessonId);
    return {stickers: startState, goal, plan: createHintPlan(startState, solutionMoves)};
  }
  if (scrambleLevel === 'full') {
    return {stickers: createRandomStickers(getRandom), goal: 'solved', plan: null};
  }
  const scramble = createScramble(SCRAMBLE_MOVE_COUNTS[scrambleLevel], getRandom);
  const stickers = applyMoves(SOLVED_STICKERS, scramble);
  return {stickers, goal: 'solved', plan: createHintPlan(stickers, invertMoves(scramble))};
}
