import {useSelector} from 'react-redux';
import {AppText, CubePicture, PictureTile, Row, Sheet} from '../../../components';
import {useNarration} from '../../../hooks';
import {getGuideProgress, selectDraftCube, selectGuide, selectGuideStep} from '../../../store';

const TITLE = 'Start with this cube?';
const MESSAGE = 'Your other cube is not finished yet. We will forget where it was.';
const PICTURE_SIZE = 112;

/** Asks, by a picture of each cube, before the draft replaces an unfinished guide. */
export function ReplaceGuideSheet({onReplace, onClose}) {
  const guide = useSelector(selectGuide);
  const step = useSelector(selectGuideStep);
  const cube = useSelector(selectDraftCube);
  useNarration(`${TITLE} ${MESSAGE}`);
  return (
    <Sheet title={TITLE} onClose={onClose}>
      <AppText isSecondary isCentered>
        {MESSAGE}
      </AppText>
      <Row align="stretch">
        <PictureTile
          color="purple"
          title="Keep it"
          subtitle={`At step ${getGuideProgress(guide).stepNumber}`}
          onPress={onClose}>
          <CubePicture
            viewStickers={step.stickers}
            colorScheme={guide.colorScheme}
            size={PICTURE_SIZE}
          />
        </PictureTile>
        <PictureTile color="green" title="Start" subtitle="The new cube" onPress={onReplace}>
          <CubePicture
            viewStickers={cube.stickers}
            colorScheme={cube.colorScheme}
            size={PICTURE_SIZE}
          />
        </PictureTile>
      </Row>
    </Sheet>
  );
}
