import {useCallback, useState} from 'react';
import {StyleSheet} from 'react-native';
import {shallowEqual, useDispatch, useSelector, useStore} from 'react-redux';
import {
  AppText,
  Button,
  Chip,
  CubeNet,
  IconButton,
  Illustration,
  Row,
  Screen,
  ScreenHeader,
  useWindowLayout,
} from '../../../components';
import {STICKER_GEOMETRY, UNSET_STICKER, countStickers, getFaceByColor} from '../../../engine';
import {useNarration} from '../../../hooks';
import {paintSticker, selectCanUndoEdit, selectDraftCube, undoEdit} from '../../../store';
import {COLORS} from '../../../theme/tokens';
import {selectFlaggedIndexes} from '../draftSelectors';
import {getAdjacentEditorFace} from '../editorFaces';
import {getCountMessage} from '../reviewMessages';
import {DraftFace} from './DraftFace';
import {EditorToolsSheet} from './EditorToolsSheet';
import {Palette} from './Palette';

const NO_INDEXES = [];
const INSTRUCTION = 'Pick a color, then tap the squares to match your cube.';

/** The net, the enlarged `face` and the palette. `onDone` is called once each color has nine. */
export function StickerEditor({face, isBusy, onSelectFace, onBack, onDone}) {
  const dispatch = useDispatch();
  const store = useStore();
  const {isSideBySide} = useWindowLayout();
  const cube = useSelector(selectDraftCube);
  const canUndo = useSelector(selectCanUndoEdit);
  const [selectedColor, setSelectedColor] = useState('white');
  const [checkCount, setCheckCount] = useState(0);
  const [areToolsOpen, setAreToolsOpen] = useState(false);

  // A cube in mid-paint is rarely valid, so nothing is flagged before the first check.
  const isChecked = checkCount > 0 || cube.scan !== null;
  const flaggedIndexes = useSelector(
    state => (isChecked ? selectFlaggedIndexes(state) : NO_INDEXES),
    shallowEqual,
  );
  const countMessage = isChecked ? getCountMessage(cube) : null;
  const counts = countStickers(cube.stickers);
  const paintFace = getFaceByColor(cube.colorScheme, selectedColor);

  useNarration(checkCount === 0 ? INSTRUCTION : countMessage?.title, checkCount);

  const handleNetPress = useCallback(
    stickerIndex => {
      const pressedFace = STICKER_GEOMETRY[stickerIndex].face;
      const isUnset = selectDraftCube(store.getState()).stickers[stickerIndex] === UNSET_STICKER;
      // A tap that opens another face must not overwrite a finished sticker there.
      if (pressedFace === face || isUnset) {
        dispatch(paintSticker({stickerIndex, face: paintFace}));
      }
      if (pressedFace !== face) {
        onSelectFace(pressedFace);
      }
    },
    [dispatch, face, onSelectFace, paintFace, store],
  );

  function checkCube() {
    setCheckCount(checkCount + 1);
    if (!getCountMessage(cube)) {
      onDone();
    }
  }

  const message = countMessage && (
    <Chip color={COLORS.hintTint} style={styles.message}>
      <Illustration name="magnifier" size={24} />
      <AppText variant="label" style={styles.messageText}>
        {countMessage.title}
      </AppText>
    </Chip>
  );
  const actions = (
    <Row>
      <Button
        flex={1}
        label="More ways to paint"
        icon="wand-magic-sparkles"
        variant="secondary"
        onPress={() => setAreToolsOpen(true)}
      />
      <Button flex={6} title="Done" icon="check" isBusy={isBusy} onPress={checkCube} />
    </Row>
  );

  return (
    <Screen
      defersPanes
      stackedFlex={[1, 1.45]}
      header={
        <ScreenHeader
          title="Paint your cube"
          onBack={onBack}
          trailing={
            <IconButton
              icon="rotate-left"
              label="Undo"
              isDisabled={!canUndo}
              onPress={() => dispatch(undoEdit())}
            />
          }
        />
      }
      primary={
        <>
          <CubeNet
            stickers={cube.stickers}
            colorScheme={cube.colorScheme}
            selectedFace={face}
            flaggedIndexes={flaggedIndexes}
            onPressSticker={handleNetPress}
          />
          {message}
          {isSideBySide && actions}
        </>
      }
      secondary={
        <>
          <Row flex={1} style={styles.faceRow}>
            <IconButton
              icon="chevron-left"
              label="Previous side"
              onPress={() => onSelectFace(getAdjacentEditorFace(face, -1))}
            />
            <DraftFace
              cube={cube}
              face={face}
              flaggedIndexes={flaggedIndexes}
              onPressSticker={stickerIndex =>
                dispatch(paintSticker({stickerIndex, face: paintFace}))
              }
            />
            <IconButton
              icon="chevron-right"
              label="Next side"
              onPress={() => onSelectFace(getAdjacentEditorFace(face, 1))}
            />
          </Row>
          <Palette
            selectedColor={selectedColor}
            getCount={colorName => counts[getFaceByColor(cube.colorScheme, colorName)]}
            highlightsCounts={isChecked}
            onSelect={setSelectedColor}
          />
          {!isSideBySide && actions}
        </>
      }
      sheet={areToolsOpen && <EditorToolsSheet onClose={() => setAreToolsOpen(false)} />}
    />
  );
}

const styles = StyleSheet.create({
  faceRow: {gap: 0},
  message: {alignSelf: 'center', maxWidth: '100%'},
  messageText: {flexShrink: 1},
});
