import {
  STAGE_VIEW_ANGLES,
  applyMoves,
  getLesson,
  getViewStickers,
  maskStickersForGoal,
} from '../../engine';
import {createMoveSegments, createStaticSegment, createTiltSegment} from '../../scene';
import {getRestViewAngles} from './lessonContent';

const GOAL_VIEW_MS = 1100;

/** Returns what both views draw for `round`: stickers that its goal does not need are unset. */
export function getRoundViewStickers({stickers, orientation, setup}) {
  return getViewStickers(maskStickersForGoal(stickers, setup.goal), orientation);
}

/** Tips the view to the side on which the round's goal shows, and back. */
export function createGoalViewSegments({lessonId, setup}) {
  const restAngles = getRestViewAngles(lessonId);
  const goalAngles = {...restAngles, pitchDegrees: STAGE_VIEW_ANGLES[setup.goal].pitchDegrees};
  return [
    createTiltSegment(restAngles, goalAngles),
    createStaticSegment({}, GOAL_VIEW_MS),
    createTiltSegment(goalAngles, restAngles),
  ];
}

/** Plays the solution of the round's lesson, shows the goal, and restores the start state. */
export function createDemonstrationSegments(round) {
  const {startState, goal, solutionMoves} = getLesson(round.lessonId);
  const startStickers = maskStickersForGoal(startState, goal);
  const moveSegments = solutionMoves.flatMap((move, index) => {
    const viewStickers = applyMoves(startStickers, solutionMoves.slice(0, index));
    return createMoveSegments({viewStickers, markedIndexes: [], lastMove: null}, move);
  });
  return [
    ...moveSegments,
    createStaticSegment({arrowMove: null}),
    ...createGoalViewSegments(round),
    createStaticSegment({viewStickers: startStickers}),
  ];
}
