import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button, ConfirmSheet, MessageCard, Row, formatCount} from '../../../components';
import {useNarration, useTimeout} from '../../../hooks';
import {confirmFaceRotations, selectGuide, selectIsFixDraft} from '../../../store';
import {selectDraftValidation} from '../draftSelectors';
import {useGuideLauncher} from '../hooks/useGuideLauncher';
import {getErrorMessage, getReadyMessage} from '../reviewMessages';
import {StickerConfirmationSheet} from './StickerConfirmationSheet';

// The solver blocks the JavaScript thread, so it starts once the screen transition is over.
const SOLVE_DELAY_MS = 400;

const THINKING_MESSAGE = {
  color: 'purple',
  illustration: 'thinking',
  title: 'Let me think…',
  detail: 'Finding the way for your cube.',
};

function Outcome({message: {parentNote, ...message}, action, secondaryAction}) {
  useNarration(action.isBusy ? null : `${message.title} ${message.detail ?? ''}`);
  return (
    <>
      <ScrollView alwaysBounceVertical={false} style={styles.message}>
        <MessageCard
          color="yellow"
          illustration="magnifier"
          {...message}
          detail={parentNote ? `Grown-ups: ${parentNote}` : message.detail}
        />
      </ScrollView>
      <Row>
        {secondaryAction && <Button flex={1} variant="secondary" {...secondaryAction} />}
        <Button flex={5} {...action} />
      </Row>
    </>
  );
}

function createEditAction(onEdit) {
  return {label: 'Change colors', icon: 'palette', onPress: onEdit};
}

function InvalidOutcome({cube, onEdit}) {
  const {errorCode} = useSelector(selectDraftValidation);
  return (
    <Outcome
      message={getErrorMessage(errorCode, cube)}
      action={{title: 'Check colors', icon: 'palette', onPress: onEdit}}
    />
  );
}

function AmbiguousOutcome({cube, onOpenFace}) {
  const dispatch = useDispatch();
  const {ambiguousFaces} = cube.scan;
  const colorNames = ambiguousFaces.map(face => cube.colorScheme[face]).join(', ');
  return (
    <Outcome
      message={{
        illustration: 'camera',
        title: 'Is this your cube?',
        detail: `It fits in two ways. If it looks different, retake these sides: ${colorNames}.`,
      }}
      action={{title: 'Retake', icon: 'camera', onPress: () => onOpenFace(ambiguousFaces[0])}}
      secondaryAction={{
        title: 'It matches',
        icon: 'check',
        onPress: () => dispatch(confirmFaceRotations()),
      }}
    />
  );
}

function UnconfirmedOutcome({cube, onEdit}) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {unconfirmedIndexes} = cube.scan;
  return (
    <>
      <Outcome
        message={{
          title: 'Almost there!',
          detail: `Help me check ${formatCount(unconfirmedIndexes.length, 'square')}.`,
        }}
        action={{
          title: 'Check squares',
          icon: 'magnifying-glass',
          onPress: () => setIsSheetOpen(true),
        }}
        secondaryAction={createEditAction(onEdit)}
      />
      {isSheetOpen && (
        <StickerConfirmationSheet
          stickerIndex={unconfirmedIndexes[0]}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function ValidOutcome({cube, onEdit}) {
  const isFocused = useIsFocused();
  const {solveDraft, launchGuide} = useGuideLauncher();
  const hasOtherGuide = useSelector(
    state => selectGuide(state) !== null && !selectIsFixDraft(state),
  );
  const [solution, setSolution] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const isSolving = solution?.sourceState !== cube.stickers;

  useTimeout(() => setSolution(solveDraft()), isSolving && isFocused ? SOLVE_DELAY_MS : null);

  function requestStart() {
    if (hasOtherGuide && solution.moves.length > 0) {
      setIsConfirming(true);
    } else {
      launchGuide(solution);
    }
  }

  return (
    <>
      <Outcome
        message={
          isSolving
            ? THINKING_MESSAGE
            : {color: 'green', illustration: 'popper', ...getReadyMessage(solution, cube)}
        }
        action={{
          title: 'Start Guide',
          icon: 'play',
          variant: 'confirm',
          isBusy: isSolving,
          onPress: requestStart,
        }}
        secondaryAction={cube.scan && createEditAction(onEdit)}
      />
      {isConfirming && (
        <ConfirmSheet
          illustration="bookmark"
          title="Start with this cube?"
          message="Your other cube is not finished yet. We will forget where it was."
          confirm={{title: 'Start', icon: 'play', onPress: () => launchGuide(solution)}}
          cancel={{title: 'Keep it', icon: 'bookmark', onPress: () => setIsConfirming(false)}}
        />
      )}
    </>
  );
}

/** The message and actions of Cube Review, by review status. */
export const REVIEW_OUTCOMES = {
  ambiguous: AmbiguousOutcome,
  unconfirmed: UnconfirmedOutcome,
  invalid: InvalidOutcome,
  valid: ValidOutcome,
};

const styles = StyleSheet.create({
  message: {flexGrow: 0},
});
