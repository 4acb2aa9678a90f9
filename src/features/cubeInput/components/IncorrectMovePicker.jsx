import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {
  Button,
  CubeChoiceGrid,
  CubeNet,
  OrientationChips,
  Row,
  Screen,
  ScreenHeader,
  useWindowLayout,
} from '../../../components';
import {STICKER_GEOMETRY, getViewStickers} from '../../../engine';
import {useNarration} from '../../../hooks';
import {
  loadCube,
  selectDraftCube,
  selectGuide,
  selectGuideStep,
  selectIncorrectMoves,
} from '../../../store';

const QUESTION = 'Which one looks like yours?';
const NO_INDEXES = [];

const INCORRECT_MOVE_LABELS = {
  oppositeDirection: 'Turned the other way',
  skipped: 'Not turned yet',
  repeated: 'Turned twice',
  incomplete: 'Turned only once',
  incompleteInverse: 'Turned once the other way',
  oppositeLayer: 'Turned the other side',
  rotationSkipped: 'Turned before the spin',
};

/** The editor as Fix opens it: pictures of the likely incorrect moves above the net that they fill. */
export function IncorrectMovePicker({isBusy, onSelectFace, onDone}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {isCompact, isSideBySide} = useWindowLayout();
  const cube = useSelector(selectDraftCube);
  const {colorScheme} = useSelector(selectGuide);
  const {orientation} = useSelector(selectGuideStep);
  const incorrectMoves = useSelector(selectIncorrectMoves);
  const frontColor = colorScheme[orientation.frontFace];

  useNarration(
    `No problem! Hold ${frontColor} toward you, with ${colorScheme.U} on top. ${QUESTION}`,
  );

  const choices = incorrectMoves.map(({kind, stickers}) => ({
    label: INCORRECT_MOVE_LABELS[kind],
    viewStickers: getViewStickers(stickers, orientation),
    isSelected: stickers === cube.stickers,
    onPress: () => dispatch(loadCube({stickers, colorScheme})),
  }));
  const orientationChips = <OrientationChips frontColor={frontColor} topColor={colorScheme.U} />;

  return (
    <Screen
      defersPanes
      stackedFlex={[isCompact ? 2 : 1.9, 1]}
      sideBySideFlex={[1.25, 1]}
      header={<ScreenHeader title={QUESTION} backLabel="Cancel" />}
      primary={
        <>
          {orientationChips}
          <CubeChoiceGrid choices={choices} colorScheme={colorScheme} />
        </>
      }
      secondary={
        <>
          <Row flex={1} align="stretch" style={isSideBySide && styles.column}>
            <CubeNet
              stickers={cube.stickers}
              colorScheme={cube.colorScheme}
              flaggedIndexes={NO_INDEXES}
              onPressSticker={index => onSelectFace(STICKER_GEOMETRY[index].face)}
            />
            <View style={styles.centered}>
              <Row align="stretch" style={!isSideBySide && styles.column}>
                <Button
                  flex={1}
                  title="Paint"
                  icon="palette"
                  variant="secondary"
                  onPress={() => onSelectFace(orientation.frontFace)}
                />
                <Button
                  flex={1}
                  title="Scan again"
                  icon="camera"
                  variant="secondary"
                  onPress={() => navigation.navigate('Scan')}
                />
              </Row>
            </View>
          </Row>
          <Button title="Done" icon="check" variant="confirm" isBusy={isBusy} onPress={onDone} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  column: {flexDirection: 'column'},
  centered: {justifyContent: 'center'},
});
