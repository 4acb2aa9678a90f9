import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Button,
  FaceWithNeighbors,
  Illustration,
  Panel,
  RadialBackground,
  Row,
} from '../../../components';
import {CENTER_CELL_INDEX, LOW_CONFIDENCE_THRESHOLD} from '../../../engine';
import {useNarration} from '../../../hooks';
import {getCaptureColorNames} from '../../../store';
import {GRADIENTS} from '../../../theme/tokens';

const QUESTION = 'Does this look right?';
const INSTRUCTION = 'Tap a square to change its color';

/** Covers the camera preview, which keeps running for the next face. */
export function CapturedFace({capture, stepView, onPressCell}) {
  const colorNames = getCaptureColorNames(capture);
  const flaggedCellIndexes = [...colorNames.keys()].filter(
    cellIndex =>
      capture.confidences[cellIndex] < LOW_CONFIDENCE_THRESHOLD && !capture.corrections[cellIndex],
  );
  // The neighbors of an unexpected side are unknown.
  const neighborColors =
    colorNames[CENTER_CELL_INDEX] === stepView.frontColor ? stepView.neighborColors : {};
  return (
    <View style={StyleSheet.absoluteFill}>
      <RadialBackground colors={GRADIENTS.faceReview} />
      <FaceWithNeighbors
        label="Square"
        colorNames={colorNames}
        neighborColors={neighborColors}
        flaggedCellIndexes={flaggedCellIndexes}
        onPressCell={onPressCell}
      />
    </View>
  );
}

export function FaceReviewControls({onRetake, onAccept}) {
  useNarration(`${QUESTION} ${INSTRUCTION}.`);
  return (
    <>
      <Panel isRow>
        <Illustration name="pointingHand" size={72} />
        <View style={styles.text}>
          <AppText variant="title">{QUESTION}</AppText>
          <AppText variant="caption" isSecondary>
            {INSTRUCTION}
          </AppText>
        </View>
      </Panel>
      <Row>
        <Button flex={1} title="Retake" icon="camera" variant="secondary" onPress={onRetake} />
        <Button flex={2} title="Accept" icon="check" variant="confirm" onPress={onAccept} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1},
});
