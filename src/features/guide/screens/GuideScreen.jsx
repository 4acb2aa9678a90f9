import {useKeepAwake} from 'expo-keep-awake';
import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {
  OrientationChips,
  Screen,
  ScreenHeader,
  ScrollColumn,
  useWindowLayout,
} from '../../../components';
import {CubeCanvas, SceneViewport} from '../../../scene';
import {
  advanceStep,
  confirmPhase,
  finishGuide,
  getGuideProgress,
  revertStep,
  selectGuide,
  selectGuideStep,
  selectIsMotionReduced,
  setPlaybackSpeed,
} from '../../../store';
import {BeforeAfterPair} from '../components/BeforeAfterPair';
import {CorrectionSheet} from '../components/CorrectionSheet';
import {PlaybackControls} from '../components/PlaybackControls';
import {StageProgress} from '../components/StageProgress';
import {StepCaption} from '../components/StepCaption';
import {StepQuestion} from '../components/StepQuestion';
import {useGuideFix} from '../hooks/useGuideFix';
import {useGuidePlayback} from '../hooks/useGuidePlayback';
import {useStepTapGuard} from '../hooks/useStepTapGuard';

function GuidePlayer({guide, onFinish}) {
  const {colorScheme, playbackSpeed, phase} = guide;
  const dispatch = useDispatch();
  const openFix = useGuideFix();
  const {isSplit} = useWindowLayout();
  const step = useSelector(selectGuideStep);
  const isMotionReduced = useSelector(selectIsMotionReduced);
  const playback = useGuidePlayback({step, colorScheme, playbackSpeed});
  const [isChoosingCorrection, setIsChoosingCorrection] = useState(false);
  const progress = getGuideProgress(guide);
  const isFinalCheck = phase === 'finalCheck';
  const confirmStep = useStepTapGuard(
    step,
    isFinalCheck ? onFinish : () => dispatch(confirmPhase()),
  );
  useKeepAwake(undefined, {suppressDeactivateWarnings: true});

  function moveOneStep(action) {
    playback.pausePlayback();
    dispatch(action);
  }

  function chooseCorrection(routeName) {
    setIsChoosingCorrection(false);
    openFix(routeName, {face: guide.frontFace});
  }

  const instruction = (
    <>
      <StageProgress progress={progress} colorScheme={colorScheme} />
      <StepCaption caption={playback.caption} phase={phase} viewMove={playback.viewMove} />
    </>
  );

  return (
    <Screen
      defersPanes
      surface="scene"
      header={<ScreenHeader title={`Step ${progress.stepNumber} of ${progress.stepCount}`} />}
      primary={
        <>
          {!isSplit && instruction}
          {isMotionReduced && playback.viewMove ? (
            <BeforeAfterPair
              segments={playback.segments}
              caption={playback.caption}
              colorScheme={colorScheme}
            />
          ) : (
            <SceneViewport label="Cube">
              <CubeCanvas scene={playback.scene} colorScheme={colorScheme} />
            </SceneViewport>
          )}
        </>
      }
      secondary={
        <ScrollColumn justify="space-evenly">
          {isSplit && instruction}
          <OrientationChips
            frontColor={colorScheme[step.orientation.frontFace]}
            topColor={phase === 'orientation' ? colorScheme.U : null}
          />
          <PlaybackControls
            isPlaying={playback.isPlaying}
            canRevert={guide.solution.currentIndex > 0}
            canAdvance={!isFinalCheck}
            playbackSpeed={playbackSpeed}
            onRevert={() => moveOneStep(revertStep())}
            onAdvance={() => moveOneStep(advanceStep())}
            onTogglePlaying={playback.togglePlaying}
            onReplay={playback.replayStep}
            onChangeSpeed={speed => dispatch(setPlaybackSpeed(speed))}
          />
          <StepQuestion
            phase={phase}
            onFix={isFinalCheck ? () => setIsChoosingCorrection(true) : () => openFix('Editor')}
            onConfirm={confirmStep}
          />
        </ScrollColumn>
      }
      sheet={
        isChoosingCorrection && (
          <CorrectionSheet
            onChoose={chooseCorrection}
            onClose={() => setIsChoosingCorrection(false)}
          />
        )
      }
    />
  );
}

export function GuideScreen({navigation}) {
  const dispatch = useDispatch();
  const guide = useSelector(selectGuide);

  function celebrateSolve() {
    navigation.replace('GuideComplete', {colorScheme: guide.colorScheme, wasAlreadySolved: false});
    dispatch(finishGuide());
  }

  return guide && <GuidePlayer guide={guide} onFinish={celebrateSolve} />;
}
