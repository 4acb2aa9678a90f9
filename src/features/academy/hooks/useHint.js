import {useDispatch, useStore} from 'react-redux';
import {getMoveSentence} from '../../../components';
import {isHintPlanStale} from '../../../engine';
import {useDeferredTask, useNarration} from '../../../hooks';
import {getHintMove, requestHint, selectRound} from '../../../store';

/** Returns the visible hint's `sentence`, and `showHint`, which may first show a thinking state. */
export function useHint(round, controller) {
  const dispatch = useDispatch();
  const store = useStore();
  const [isSearching, startSearch] = useDeferredTask(() => dispatch(requestHint()));
  const hintMove = getHintMove(round);
  const sentence = hintMove && getMoveSentence(hintMove);
  useNarration(sentence);

  function showHint() {
    controller.settleScene();
    if (isHintPlanStale(selectRound(store.getState()).plan)) {
      startSearch();
    } else {
      dispatch(requestHint());
    }
  }

  return {sentence, isSearching, showHint};
}
