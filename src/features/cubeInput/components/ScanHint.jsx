import {StyleSheet, View} from 'react-native';
import {
  AppText,
  CubePicture,
  Icon,
  Panel,
  capitalizeText,
  getMoveCaption,
} from '../../../components';
import {useNarration} from '../../../hooks';

const PICTURE_SIZE = 82;

/** Shows the rotation that leads to the step's side, and how the cube looks afterward. */
export function ScanHint({stepView}) {
  const {viewStickers, previousViewStickers, rotationMove, frontColor, topColor} = stepView;
  const frontText = `${capitalizeText(frontColor)} faces the camera`;
  const topText = `${capitalizeText(topColor)} on top`;
  useNarration(
    `${rotationMove ? `${getMoveCaption(rotationMove)}. ` : ''}${frontText}. ${topText}.`,
  );

  return (
    <Panel isRow>
      <View style={styles.pictures}>
        {rotationMove && (
          <>
            <CubePicture
              viewStickers={previousViewStickers}
              arrowMove={rotationMove}
              size={PICTURE_SIZE}
              label={getMoveCaption(rotationMove)}
            />
            <Icon name="caret-right" size={16} />
          </>
        )}
        <CubePicture viewStickers={viewStickers} size={PICTURE_SIZE} />
      </View>
      <View style={styles.text}>
        <AppText variant={rotationMove ? 'label' : 'title'}>{frontText}</AppText>
        <AppText variant="caption" isSecondary>
          {topText}
        </AppText>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  pictures: {flexDirection: 'row', alignItems: 'center'},
  text: {flex: 1},
});
