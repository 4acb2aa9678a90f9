import {StyleSheet, View} from 'react-native';
import {FaceGrid, SpringPressable, useWindowLayout} from '../../../components';
import {getCaptureColorNames} from '../../../store';
import {COLORS} from '../../../theme/tokens';
import {getScanStepView} from '../scanStepViews';

const MAX_ITEM_SIZE = 58;

/** The six scan steps. A captured one, and the next one to capture, can be opened. */
export function ScanStrip({captures, stepIndex, isDisabled, onOpenStep}) {
  const {scale} = useWindowLayout();
  return (
    <View style={styles.strip}>
      {captures.map((capture, index) => (
        <SpringPressable
          key={index}
          label={`Side ${index + 1}${capture ? ', done' : ''}`}
          isDisabled={isDisabled || (!capture && index !== captures.indexOf(null))}
          disabledOpacity={0.8}
          onPress={() => onOpenStep(index)}
          style={[
            styles.item,
            {maxWidth: MAX_ITEM_SIZE * scale},
            index === stepIndex && styles.currentItem,
          ]}>
          <View style={styles.face}>
            <FaceGrid
              colorNames={
                capture ? getCaptureColorNames(capture) : getScanStepView(index).blankColorNames
              }
            />
          </View>
        </SpringPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {flexDirection: 'row', justifyContent: 'center'},
  item: {flex: 1, padding: 1, borderRadius: 11, borderWidth: 3, borderColor: 'transparent'},
  currentItem: {borderColor: COLORS.white},
  face: {aspectRatio: 1},
});
