import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {
  AppText,
  Button,
  NetLayout,
  Sheet,
  SheetBody,
  SpringPressable,
  StickerSwatch,
} from '../../../components';
import {selectDraftCube, swapCenterColors} from '../../../store';

const FACE_NAMES = {U: 'Top', R: 'Right', F: 'Front', D: 'Bottom', L: 'Left', B: 'Back'};

/** Lets the centers be rearranged by swaps. White stays on D, where the solver starts. */
export function ColorSchemeSheet({onClose}) {
  const dispatch = useDispatch();
  const {colorScheme} = useSelector(selectDraftCube);
  const [selectedFace, setSelectedFace] = useState(null);

  function selectFace(face) {
    if (selectedFace && selectedFace !== face) {
      dispatch(swapCenterColors([selectedFace, face]));
    }
    setSelectedFace(selectedFace ? null : face);
  }

  const renderCenter = face => (
    <SpringPressable
      label={`${FACE_NAMES[face]} middle: ${colorScheme[face]}`}
      aria-selected={face === selectedFace}
      isDisabled={face === 'D'}
      disabledOpacity={1}
      onPress={() => selectFace(face)}
      style={styles.center}>
      <StickerSwatch colorName={colorScheme[face]} />
    </SpringPressable>
  );

  return (
    <Sheet
      title="Match your cube’s middles"
      onClose={onClose}
      actions={
        <Button flex={1} title="That’s my cube" icon="check" variant="confirm" onPress={onClose} />
      }>
      <SheetBody picture={<NetLayout selectedFace={selectedFace} renderFace={renderCenter} />}>
        <AppText isSecondary isCentered>
          Hold white at the bottom. Tap two colors to swap them, until every middle square matches.
        </AppText>
      </SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  center: {flex: 1, padding: '4%'},
});
