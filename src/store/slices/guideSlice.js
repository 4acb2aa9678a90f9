// The state is null, or the unfinished guide. `phase` says what the child is asked to do:
//   orientation  hold the cube as shown
//   rotation     rotate the whole cube; the step's move follows
//   move         make the step's move, or undo it when `isReversed`
//   stageEnd     look at the finished stage
//   finalCheck   say whether the cube is solved
// `frontFace` is the face that the child holds in front; it changes once a rotation is confirmed.
// `hasSkippedMove` is set when a step button passed a rotation, so that its move was never shown.
import {createSlice} from '@reduxjs/toolkit';
import {updateSettings} from './settingsSlice';

export const GUIDE_PHASES = ['orientation', 'rotation', 'move', 'stageEnd', 'finalCheck'];

/** Returns the index of the move that the current step makes or undoes; -1 before the first. */
export function getStepMoveIndex({solution, isReversed}) {
  return isReversed ? solution.currentIndex : solution.currentIndex - 1;
}

function createGuide({solution, colorScheme, playbackSpeed}) {
  return {
    solution: {...solution, currentIndex: 0},
    colorScheme,
    playbackSpeed,
    phase: 'orientation',
    frontFace: solution.moves[0].frontFace,
    isReversed: false,
    hasSkippedMove: false,
    // The stage of each move made before the current solution, which a recovery replaced.
    priorMoveStages: [],
  };
}

function getStepFrontFace(guide) {
  return guide.solution.moves[getStepMoveIndex(guide)].frontFace;
}

function enterStep(guide, isReversed) {
  const cancelsPendingMove = guide.phase === 'rotation' && guide.isReversed !== isReversed;
  guide.hasSkippedMove = guide.phase === 'rotation' && !cancelsPendingMove;
  if (guide.hasSkippedMove) {
    guide.frontFace = getStepFrontFace(guide);
  }
  guide.solution.currentIndex += isReversed ? -1 : 1;
  if (cancelsPendingMove) {
    guide.phase = 'orientation';
    guide.isReversed = false;
    return;
  }
  guide.isReversed = isReversed;
  guide.phase = getStepFrontFace(guide) === guide.frontFace ? 'move' : 'rotation';
}

function enterNextStep(guide) {
  if (guide.solution.currentIndex === guide.solution.moves.length) {
    guide.phase = 'finalCheck';
  } else {
    enterStep(guide, false);
  }
}

function isLastMoveOfStage({solution: {moves, currentIndex}, phase, isReversed}) {
  const nextMove = moves[currentIndex];
  return (
    phase === 'move' && !isReversed && nextMove && nextMove.stage !== moves[currentIndex - 1].stage
  );
}

function listMadeMoveStages({solution, priorMoveStages}) {
  const madeMoves = solution.moves.slice(0, solution.currentIndex);
  return [...priorMoveStages, ...madeMoves.map(({stage}) => stage)];
}

export const guideSlice = createSlice({
  name: 'guide',
  initialState: null,
  reducers: {
    /** `payload.solution` has at least one move. */
    startGuide: (_, {payload}) => createGuide(payload),

    advanceStep: enterNextStep,

    revertStep(guide) {
      if (guide.solution.currentIndex > 0) {
        enterStep(guide, true);
      }
    },

    /** The child has done what the phase asks. */
    confirmPhase(guide) {
      if (guide.phase === 'rotation') {
        guide.frontFace = getStepFrontFace(guide);
        guide.hasSkippedMove = false;
        guide.phase = 'move';
      } else if (isLastMoveOfStage(guide)) {
        guide.phase = 'stageEnd';
      } else {
        enterNextStep(guide);
      }
    },

    /** Continues from the move at `moveIndex`, whose `frontFace` the child is holding. */
    resumeGuide(guide, {payload: {moveIndex, isMoveMade}}) {
      guide.solution.currentIndex = isMoveMade ? moveIndex + 1 : moveIndex;
      guide.frontFace = guide.solution.moves[moveIndex].frontFace;
      guide.phase = 'orientation';
      guide.isReversed = false;
      enterNextStep(guide);
    },

    /** Continues with the `solution` of a corrected cube. */
    replaceSolution(guide, {payload: {solution, colorScheme}}) {
      if (solution.moves.length === 0) {
        const finishedSolution = {...guide.solution, currentIndex: guide.solution.moves.length};
        return {...guide, solution: finishedSolution, phase: 'finalCheck', isReversed: false};
      }
      return {
        ...createGuide({solution, colorScheme, playbackSpeed: guide.playbackSpeed}),
        priorMoveStages: listMadeMoveStages(guide),
      };
    },

    setPlaybackSpeed(guide, {payload}) {
      guide.playbackSpeed = payload;
    },

    finishGuide: () => null,
  },
  extraReducers: builder =>
    builder.addCase(updateSettings, (guide, {payload: {guideSpeed}}) => {
      if (guide && guideSpeed) {
        guide.playbackSpeed = guideSpeed;
      }
    }),
});

export const {
  startGuide,
  advanceStep,
  revertStep,
  confirmPhase,
  resumeGuide,
  replaceSolution,
  setPlaybackSpeed,
  finishGuide,
} = guideSlice.actions;

export const selectGuide = state => state.guide;
