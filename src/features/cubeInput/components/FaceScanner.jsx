import {useIsFocused, useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {
  Column,
  FitBox,
  IconButton,
  Screen,
  ScreenHeader,
  useWindowLayout,
} from '../../../components';
import {useDoubleTapGuard, useIsAppActive} from '../../../hooks';
import {
  acceptCapture,
  cycleCellColor,
  openScanStep,
  retakeCapture,
  selectScan,
} from '../../../store';
import {COLORS, RADIUS} from '../../../theme/tokens';
import {getScanStepView} from '../scanStepViews';
import {CameraPreview} from './CameraPreview';
import {CapturedFace, FaceReviewControls} from './FaceReview';
import {GridOverlay} from './GridOverlay';
import {ScanHint} from './ScanHint';
import {ScanStrip} from './ScanStrip';

// Both sets of controls take this height, so the face stays in place between capture and review.
const CONTROLS_HEIGHT = 212;

/** The Scan screen while the camera works. `faceCapture` is the result of `useFaceCapture`. */
export function FaceScanner({faceCapture, isTorchOn, onToggleTorch}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const guardTap = useDoubleTapGuard();
  const {isSplit, scale} = useWindowLayout();
  const isFocused = useIsFocused();
  const isActive = useIsAppActive();
  const {captures, stepIndex, pendingCapture} = useSelector(selectScan);
  const stepView = getScanStepView(stepIndex);

  function acceptFace() {
    const isScanComplete = dispatch(acceptCapture());
    if (isScanComplete) {
      navigation.navigate('Review');
    }
  }

  function openStep(index) {
    if (index !== stepIndex || !pendingCapture) {
      dispatch(openScanStep(index));
    }
  }

  const strip = (
    <ScanStrip
      captures={captures}
      stepIndex={stepIndex}
      isDisabled={faceCapture.isCapturing}
      onOpenStep={openStep}
    />
  );
  const torchButton = (
    <IconButton
      role="switch"
      icon="bolt"
      label="Light"
      aria-checked={isTorchOn}
      variant={isTorchOn ? 'hint' : 'tonal'}
      onPress={onToggleTorch}
    />
  );

  return (
    <Screen
      surface="scene"
      header={
        <ScreenHeader
          title={`Side ${stepIndex + 1} of ${captures.length}`}
          trailing={torchButton}
        />
      }
      primary={
        <>
          {!isSplit && strip}
          <FitBox>
            <View style={styles.preview}>
              {isFocused && isActive && (
                <CameraPreview
                  isTorchOn={isTorchOn}
                  onViewChange={faceCapture.setCameraView}
                  onTimeout={faceCapture.reportFailure}
                />
              )}
              {pendingCapture ? (
                <CapturedFace
                  capture={pendingCapture}
                  stepView={stepView}
                  onPressCell={cellIndex => dispatch(cycleCellColor(cellIndex))}
                />
              ) : (
                <GridOverlay frontColor={stepView.frontColor} topColor={stepView.topColor} />
              )}
            </View>
          </FitBox>
        </>
      }
      secondary={
        <>
          {isSplit && strip}
          <Column justify="space-between" style={{minHeight: CONTROLS_HEIGHT * scale}}>
            {pendingCapture ? (
              <FaceReviewControls
                onRetake={guardTap(() => dispatch(retakeCapture()))}
                onAccept={guardTap(acceptFace)}
              />
            ) : (
              <>
                <ScanHint stepView={stepView} />
                <IconButton
                  icon="camera"
                  label="Take picture"
                  variant="white"
                  size={78}
                  isDisabled={!faceCapture.canCapture}
                  style={styles.shutter}
                  onPress={guardTap(faceCapture.captureFace)}
                />
              </>
            )}
          </Column>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  preview: {
    flex: 1,
    borderRadius: RADIUS.hero,
    overflow: 'hidden',
    backgroundColor: COLORS.cubeBody,
  },
  shutter: {
    alignSelf: 'center',
    padding: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: 'rgba(255, 255, 255, 0.28)',
  },
});
