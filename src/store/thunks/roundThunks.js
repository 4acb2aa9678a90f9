import {uuid} from 'expo-modules-core';
import {createRoundSetup, isStageComplete, refreshHintPlan, scoreRound} from '../../engine';
import {
  commitMove,
  finishRound,
  getElapsedMs,
  isScoredRound,
  loadRound,
  selectRound,
  showHint,
} from '../slices/practiceSlice';
import {isNewBestTime, recordRound, selectProgress} from '../slices/progressSlice';

/** `mode` is 'lesson' with a `lessonId`, or 'scramble', 'clock' or 'free' with a `scrambleLevel`. */
export function startRound({mode, lessonId = null, scrambleLevel = null}) {
  return loadRound({
    id: uuid.v4(),
    startedAt: new Date().toISOString(),
    mode,
    lessonId,
    scrambleLevel,
    setup: createRoundSetup({lessonId, scrambleLevel}, Math.random),
  });
}

function createRoundRecord({id, mode, lessonId, startedAt, moveHistory, hintsUsed, timer}) {
  const timeMs = Math.round(getElapsedMs(timer, performance.now()));
  return {
    id,
    mode,
    lessonId,
    startedAt,
    endedAt: new Date().toISOString(),
    moveCount: moveHistory.length,
    hintsUsed,
    timeMs,
    ...scoreRound({hintsUsed, timeMs}),
    completed: true,
  };
}

function awardRound() {
  return (dispatch, getState) => {
    const record = createRoundRecord(selectRound(getState()));
    const previousProgress = selectProgress(getState());
    dispatch(recordRound(record));
    dispatch(
      finishRound({
        ...record,
        isLevelUp: selectProgress(getState()).level > previousProgress.level,
        isNewBestTime: isNewBestTime(previousProgress, record),
      }),
    );
  };
}

/** Commits `viewMove`, and awards the round when it reaches the goal. A finished round ignores it. */
export function makeMove(viewMove) {
  return (dispatch, getState) => {
    if (selectRound(getState()).result) {
      return;
    }
    dispatch(commitMove({viewMove, nowMs: performance.now()}));
    const round = selectRound(getState());
    if (isScoredRound(round) && isStageComplete(round.stickers, round.setup.goal)) {
      dispatch(awardRound());
    }
  };
}

export function requestHint() {
  return (dispatch, getState) => {
    const {plan, stickers, mode, result} = selectRound(getState());
    if (!result) {
      dispatch(showHint(refreshHintPlan({plan, stickers, isRejoinOnly: mode === 'lesson'})));
    }
  };
}
