import {useDispatch, useSelector} from 'react-redux';
import {AppText, Button, Sheet, SheetBody} from '../../../components';
import {STICKER_GEOMETRY, getFaceByColor} from '../../../engine';
import {useDoubleTapGuard, useNarration} from '../../../hooks';
import {paintSticker, selectDraftCube} from '../../../store';
import {DraftFace} from './DraftFace';
import {Palette} from './Palette';

/** Asks the child to confirm or correct one sticker that recognition repaired. */
export function StickerConfirmationSheet({stickerIndex, onClose}) {
  const dispatch = useDispatch();
  const guardTap = useDoubleTapGuard();
  const cube = useSelector(selectDraftCube);
  const shownColor = cube.colorScheme[cube.stickers[stickerIndex]];
  const question = `Is this square ${shownColor}?`;
  useNarration(question, stickerIndex);

  const confirmColor = guardTap(colorName =>
    dispatch(paintSticker({stickerIndex, face: getFaceByColor(cube.colorScheme, colorName)})),
  );

  return (
    <Sheet
      title={question}
      onClose={onClose}
      actions={
        <Button
          flex={1}
          title="Yes"
          icon="check"
          variant="confirm"
          onPress={() => confirmColor(shownColor)}
        />
      }>
      <SheetBody
        picture={
          <DraftFace
            cube={cube}
            face={STICKER_GEOMETRY[stickerIndex].face}
            flaggedIndexes={[stickerIndex]}
          />
        }>
        <AppText isSecondary isCentered>
          If not, tap its color
        </AppText>
        <Palette selectedColor={shownColor} onSelect={confirmColor} />
      </SheetBody>
    </Sheet>
  );
}
