// The state is null, or the round in the Practice screen. Times are `performance.now()` values.
import {createSlice} from '@reduxjs/toolkit';
import {
  DEFAULT_ORIENTATION,
  advanceHintPlan,
  applyViewMove,
  getCubeMove,
  getViewMove,
  invertMove,
  isCubeRotation,
} from '../../engine';

function createAttempt({stickers, plan}) {
  return {
    stickers,
    plan,
    orientation: DEFAULT_ORIENTATION,
    // The child's moves in the frame of `stickers`, so that undo survives a cube rotation.
    moveHistory: [],
    isHintVisible: false,
    timer: {isStarted: false, elapsedMs: 0, runningSinceMs: null},
  };
}

export function getElapsedMs({elapsedMs, runningSinceMs}, nowMs) {
  return elapsedMs + (runningSinceMs === null ? 0 : Math.max(0, nowMs - runningSinceMs));
}

/** Returns the view move that undoes the last move, or null when there is none. */
export function getUndoMove({moveHistory, orientation}) {
  return moveHistory.length === 0 ? null : getViewMove(invertMove(moveHistory.at(-1)), orientation);
}

/** Returns the view move that the visible hint shows, or null. */
export function getHintMove({isHintVisible, plan, orientation}) {
  return isHintVisible && plan.moves.length > 0 ? getViewMove(plan.moves[0], orientation) : null;
}

function turnLayer(round, viewMove) {
  const hintMove = getHintMove(round);
  const cubeMove = getCubeMove(viewMove, round.orientation);
  Object.assign(round, applyViewMove(round, viewMove));
  round.plan &&= advanceHintPlan(round.plan, cubeMove);
  // A hinted half turn keeps its hint, free of charge, for the second swipe.
  round.isHintVisible =
    hintMove?.face === viewMove.face && hintMove.turns === 2 && viewMove.turns !== 2;
  if (round.isHintVisible) {
    round.hintedStates.push(round.stickers);
  }
}

export const practiceSlice = createSlice({
  name: 'practice',
  initialState: null,
  reducers: {
    /** The payload is `{id, startedAt, mode, lessonId, scrambleLevel, setup}`. */
    loadRound: (previousRound, {payload}) => ({
      ...payload,
      ...createAttempt(payload.setup),
      hintsUsed: 0,
      hintedStates: [],
      isMapOpen: previousRound?.isMapOpen ?? false,
      result: null,
    }),

    /** Restores the start state. Hints that were used stay counted. */
    restartRound: round => ({...round, ...createAttempt(round.setup)}),

    commitMove(round, {payload: {viewMove, nowMs}}) {
      if (isCubeRotation(viewMove)) {
        round.orientation = applyViewMove(round, viewMove).orientation;
        return;
      }
      if (!round.timer.isStarted) {
        round.timer = {isStarted: true, elapsedMs: 0, runningSinceMs: nowMs};
      }
      round.moveHistory.push(getCubeMove(viewMove, round.orientation));
      turnLayer(round, viewMove);
    },

    undoMove(round) {
      turnLayer(round, getUndoMove(round));
      round.moveHistory.pop();
    },

    showHint(round, {payload: plan}) {
      round.plan = plan;
      round.isHintVisible = true;
      if (plan.moves.length > 0 && !round.hintedStates.includes(round.stickers)) {
        round.hintedStates.push(round.stickers);
        round.hintsUsed += 1;
      }
    },

    setTimerRunning({timer, result}, {payload: {isRunning, nowMs}}) {
      if (timer.isStarted && !result) {
        timer.elapsedMs = getElapsedMs(timer, nowMs);
        timer.runningSinceMs = isRunning ? nowMs : null;
      }
    },

    toggleMap(round) {
      round.isMapOpen = !round.isMapOpen;
    },

    finishRound(round, {payload: result}) {
      round.result = result;
      round.timer = {isStarted: true, elapsedMs: result.timeMs, runningSinceMs: null};
    },
  },
});

export const {
  loadRound,
  restartRound,
  commitMove,
  undoMove,
  showHint,
  setTimerRunning,
  toggleMap,
  finishRound,
} = practiceSlice.actions;

export const selectRound = state => state.practice;

/** Free Play on an unscrambled cube has no goal to reach and nothing to lose. */
export function isScoredRound(round) {
  return round.scrambleLevel !== 'none';
}

export function isRoundInProgress(round) {
  return isScoredRound(round) && round.timer.isStarted && !round.result;
}
