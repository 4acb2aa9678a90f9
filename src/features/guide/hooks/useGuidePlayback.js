import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useMemo, useState} from 'react';
import {useDispatch} from 'react-redux';
import {useIsAppActive, useNarration, useSound, useTimeout} from '../../../hooks';
import {getTotalDurationMs, scaleSegmentSpeed, useSceneController} from '../../../scene';
import {confirmPhase} from '../../../store';
import {CHILD_TURN_MS, createStepSegments, getStepViewMove} from '../stepAnimation';
import {getStepText} from '../stepText';

const PHASE_SOUNDS = {move: 'turn', rotation: 'turn', stageEnd: 'stage'};

/** Shows and speaks each `step`, and while playing confirms it after time to make the move. */
export function useGuidePlayback({step, colorScheme, playbackSpeed}) {
  const dispatch = useDispatch();
  const scene = useSceneController();
  const playSound = useSound();
  const isFocused = useIsFocused();
  const isActive = useIsAppActive();
  const [isPlaying, setIsPlaying] = useState(false);
  const [replayCount, setReplayCount] = useState(0);

  // A new `playback` starts at each step and each replay.
  const playback = useMemo(
    () => ({segments: createStepSegments(step), replayCount}),
    [step, replayCount],
  );
  const viewMove = getStepViewMove(step);
  const {caption, narration} = getStepText(step, colorScheme);

  if (isPlaying && (!isFocused || !isActive || step.phase === 'finalCheck')) {
    setIsPlaying(false);
  }

  const startPlayback = useEffectEvent(() => {
    scene.playSegments(scaleSegmentSpeed(playback.segments, playbackSpeed));
    if (PHASE_SOUNDS[step.phase]) {
      playSound(PHASE_SOUNDS[step.phase]);
    }
  });
  useEffect(() => {
    if (isFocused) {
      startPlayback();
    }
    return scene.finishAnimation;
  }, [isFocused, playback, scene]);

  useNarration(narration, playback);

  const stepDurationMs =
    viewMove && getTotalDurationMs(playback.segments) + CHILD_TURN_MS * Math.abs(viewMove.turns);
  useTimeout(
    () => dispatch(confirmPhase()),
    isPlaying && viewMove ? stepDurationMs / playbackSpeed : null,
    playback,
  );

  function togglePlaying() {
    if (!isPlaying && !viewMove) {
      dispatch(confirmPhase());
    }
    setIsPlaying(!isPlaying);
  }

  return {
    scene,
    segments: playback.segments,
    viewMove,
    caption,
    isPlaying,
    togglePlaying,
    pausePlayback: () => setIsPlaying(false),
    replayStep: () => setReplayCount(replayCount + 1),
  };
}
