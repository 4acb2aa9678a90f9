import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Button, CubePicture, PictureTile, Row, Sheet} from '../../../components';
import {SOLVED_STICKERS} from '../../../engine';
import {BLANK_STICKERS, fillDraft, selectDraftCube} from '../../../store';
import {ColorSchemeSheet} from './ColorSchemeSheet';

const FILL_OPTIONS = [
  {title: 'Start over', color: 'orange', stickers: BLANK_STICKERS},
  {title: 'Solved cube', color: 'green', stickers: SOLVED_STICKERS},
];

export function EditorToolsSheet({onClose}) {
  const dispatch = useDispatch();
  const {colorScheme} = useSelector(selectDraftCube);
  const [isEditingScheme, setIsEditingScheme] = useState(false);

  function fillCube(stickers) {
    dispatch(fillDraft(stickers));
    onClose();
  }

  if (isEditingScheme) {
    return <ColorSchemeSheet onClose={onClose} />;
  }
  return (
    <Sheet title="More ways to paint" onClose={onClose}>
      <Row align="stretch">
        {FILL_OPTIONS.map(({title, color, stickers}) => (
          <PictureTile
            key={title}
            title={title}
            titleVariant="label"
            color={color}
            onPress={() => fillCube(stickers)}>
            <CubePicture viewStickers={stickers} colorScheme={colorScheme} size={112} />
          </PictureTile>
        ))}
      </Row>
      <Button
        title="My cube’s colors are different"
        icon="shuffle"
        variant="secondary"
        onPress={() => setIsEditingScheme(true)}
      />
    </Sheet>
  );
}
