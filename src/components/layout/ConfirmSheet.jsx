import {useNarration} from '../../hooks';
import {AppText} from '../controls/AppText';
import {Button} from '../controls/Button';
import {Illustration} from '../controls/Illustration';
import {Sheet} from './Sheet';
import {Column} from './Stack';

/** Asks before something is lost. `cancel` and `confirm` are the props of the two buttons. */
export function ConfirmSheet({title, message, illustration, cancel, confirm, onClose}) {
  useNarration(`${title} ${message}`);
  return (
    <Sheet
      title={title}
      onClose={onClose ?? cancel.onPress}
      actions={
        <>
          <Button flex={1} variant="secondary" {...confirm} />
          <Button flex={1} variant="confirm" {...cancel} />
        </>
      }>
      <Column align="center">
        <Illustration name={illustration} size={96} />
        <AppText isSecondary isCentered>
          {message}
        </AppText>
      </Column>
    </Sheet>
  );
}
