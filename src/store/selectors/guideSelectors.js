import {createSelector} from '@reduxjs/toolkit';
import {
  STAGES,
  applyMoves,
  getGuideOrientation,
  invertMove,
  listIncorrectMoves,
} from '../../engine';
import {getStepMoveIndex, selectGuide} from '../slices/guideSlice';

export function getStickersAtIndex({sourceState, moves}, index) {
  return applyMoves(sourceState, moves.slice(0, index));
}

function getSkippedStep(solution, frontFace, isReversed) {
  const currentIndex = solution.currentIndex + (isReversed ? 1 : -1);
  return getGuideStep({...solution, currentIndex}, 'move', frontFace, isReversed, false);
}

function getGuideStep(solution, phase, frontFace, isReversed, hasSkippedMove) {
  if (!solution) {
    return null;
  }
  const solutionMove = solution.moves[getStepMoveIndex({solution, isReversed})];
  return {
    phase,
    isReversed,
    stickers: getStickersAtIndex(solution, solution.currentIndex),
    move: isReversed ? invertMove(solutionMove) : solutionMove,
    previousOrientation: getGuideOrientation(frontFace),
    orientation: getGuideOrientation(phase === 'rotation' ? solutionMove.frontFace : frontFace),
    skippedStep:
      hasSkippedMove && ['rotation', 'move'].includes(phase)
        ? getSkippedStep(solution, frontFace, isReversed)
        : null,
    // One move can complete several stages; this is the last of them.
    completedStage:
      phase === 'stageEnd'
        ? STAGES[STAGES.indexOf(solution.moves[solution.currentIndex].stage) - 1]
        : null,
  };
}

/**
 * Returns the current step, or null without a guide. `stickers` is the cube after `move`, which is
 * in the frame of `stickers` and undefined before the first step. `skippedStep` is shown first.
 */
export const selectGuideStep = createSelector(
  [
    state => state.guide?.solution,
    state => state.guide?.phase,
    state => state.guide?.frontFace,
    state => state.guide?.isReversed,
    state => state.guide?.hasSkippedMove,
  ],
  getGuideStep,
);

/** Returns the step counter, and per stage the completed fraction. Both count prior moves too. */
export function getGuideProgress({solution: {moves, currentIndex}, priorMoveStages}) {
  const moveStages = [...priorMoveStages, ...moves.map(({stage}) => stage)];
  const stepNumber = priorMoveStages.length + currentIndex;
  const currentStage = moveStages[stepNumber];
  const currentStageIndex = currentStage ? STAGES.indexOf(currentStage) : STAGES.length;
  const stageFractions = STAGES.map((stage, stageIndex) => {
    if (stageIndex !== currentStageIndex) {
      return stageIndex < currentStageIndex ? 1 : 0;
    }
    // A recovery can return to an earlier stage, so only its latest run of moves counts.
    const startIndex = moveStages.slice(0, stepNumber).findLastIndex(other => other !== stage) + 1;
    return (stepNumber - startIndex) / (moveStages.lastIndexOf(stage) + 1 - startIndex);
  });
  return {stepNumber, stepCount: moveStages.length, currentStageIndex, stageFractions};
}

/** Returns the `{kind, stickers}` of the likely incorrect moves at the current step. */
export const selectIncorrectMoves = createSelector([selectGuide], guide => {
  if (!guide || getStepMoveIndex(guide) < 0) {
    return [];
  }
  const {solution, isReversed} = guide;
  if (!isReversed) {
    return listIncorrectMoves(solution, solution.currentIndex);
  }
  const sourceState = getStickersAtIndex(solution, solution.currentIndex + 1);
  return listIncorrectMoves(
    {sourceState, moves: [invertMove(solution.moves[solution.currentIndex])]},
    1,
  );
});
