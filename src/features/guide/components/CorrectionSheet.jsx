import {Illustration, PictureTile, Row, Sheet} from '../../../components';
import {useNarration} from '../../../hooks';

const TITLE = 'Let’s look at your cube again';

/** Calls `onChoose` with the route that takes the corrected cube. */
export function CorrectionSheet({onChoose, onClose}) {
  useNarration(`No problem! ${TITLE}.`);
  return (
    <Sheet title={TITLE} onClose={onClose}>
      <Row align="stretch">
        <PictureTile color="blue" title="Scan" onPress={() => onChoose('Scan')}>
          <Illustration name="camera" size={104} />
        </PictureTile>
        <PictureTile color="orange" title="Paint" onPress={() => onChoose('Editor')}>
          <Illustration name="palette" size={104} />
        </PictureTile>
      </Row>
    </Sheet>
  );
}
