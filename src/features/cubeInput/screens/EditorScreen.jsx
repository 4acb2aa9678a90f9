import {useCallback} from 'react';
import {useSelector, useStore} from 'react-redux';
import {useDeferredTask} from '../../../hooks';
import {selectIncorrectMoves, selectIsFixDraft} from '../../../store';
import {IncorrectMovePicker} from '../components/IncorrectMovePicker';
import {StickerEditor} from '../components/StickerEditor';
import {selectReviewStatus} from '../draftSelectors';
import {FIRST_EDITOR_FACE} from '../editorFaces';
import {useGuideLauncher} from '../hooks/useGuideLauncher';

/** `route.params.face` is the enlarged face. Without it, a fix draft opens on the likely states. */
export function EditorScreen({navigation, route}) {
  const store = useStore();
  const isFixDraft = useSelector(selectIsFixDraft);
  const hasPicker = useSelector(state => isFixDraft && selectIncorrectMoves(state).length > 0);
  const {solveDraft, launchGuide} = useGuideLauncher();
  const [isRecovering, recoverGuide] = useDeferredTask(() => launchGuide(solveDraft()));
  const selectFace = useCallback(face => navigation.setParams({face}), [navigation]);
  const face = route.params?.face;

  function finishEditing() {
    if (isFixDraft && selectReviewStatus(store.getState()) === 'valid') {
      recoverGuide();
    } else {
      navigation.navigate('Review');
    }
  }

  if (hasPicker && !face) {
    return (
      <IncorrectMovePicker isBusy={isRecovering} onSelectFace={selectFace} onDone={finishEditing} />
    );
  }
  return (
    <StickerEditor
      face={face ?? FIRST_EDITOR_FACE}
      isBusy={isRecovering}
      onSelectFace={selectFace}
      onBack={hasPicker ? () => selectFace(null) : navigation.goBack}
      onDone={finishEditing}
    />
  );
}
