import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {useIsAppActive, useSound, useTimeout} from '../../../hooks';
import {isRoundInProgress, setTimerRunning} from '../../../store';
import {MOTION} from '../../../theme/tokens';

// How long the finished cube stays on screen; a lesson's view has to tip to its goal first.
const SOLVED_VIEW_MS = 900;
const LESSON_GOAL_VIEW_MS = 1900;

/**
 * Pauses the timer in the background, leads to the result of a finished round, and holds back
 * whatever would abandon a started one. `pendingExit` is null, or `{proceed}` while the child is asked.
 */
export function useRoundLifecycle(round, controller) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const playSound = useSound();
  const isActive = useIsAppActive();
  const [pendingExit, setPendingExit] = useState(null);
  const {result, setup} = round;
  const isInProgress = isRoundInProgress(round);
  const isTimerRunning = isActive && pendingExit === null;

  useEffect(() => {
    dispatch(setTimerRunning({isRunning: isTimerRunning, nowMs: performance.now()}));
  }, [dispatch, isTimerRunning]);

  function celebrateGoal() {
    playSound('stage');
    controller.showGoal();
  }

  const resultDelayMs = setup.goal === 'solved' ? SOLVED_VIEW_MS : LESSON_GOAL_VIEW_MS;
  useTimeout(celebrateGoal, result && MOTION.snapDurationMs);
  useTimeout(
    () =>
      navigation.replace('RoundResult', {
        result,
        goal: setup.goal,
        scrambleLevel: round.scrambleLevel,
      }),
    result && resultDelayMs,
  );

  function requestExit(proceed) {
    if (isInProgress) {
      setPendingExit({proceed});
    } else {
      proceed();
    }
  }

  usePreventRemove(isInProgress, ({data}) => requestExit(() => navigation.dispatch(data.action)));

  function confirmExit() {
    setPendingExit(null);
    pendingExit.proceed();
  }

  return {
    isConfirmingExit: pendingExit !== null,
    requestExit,
    confirmExit,
    cancelExit: () => setPendingExit(null),
  };
}
