import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {useTimeout} from '../../../hooks';
import {selectDraftCube} from '../../../store';
import {selectReviewStatus} from '../draftSelectors';
import {useGuideLauncher} from './useGuideLauncher';

// The solver blocks the JavaScript thread, so it starts once the screen transition is over.
const SOLVE_DELAY_MS = 400;

/** Returns the solution of the active draft; null while it is being found or cannot be. */
export function useDraftSolution() {
  const isFocused = useIsFocused();
  const {solveDraft} = useGuideLauncher();
  const {stickers} = useSelector(selectDraftCube);
  const isValid = useSelector(selectReviewStatus) === 'valid';
  const [solution, setSolution] = useState(null);
  const isCurrent = solution?.sourceState === stickers;

  useTimeout(
    () => setSolution(solveDraft()),
    isValid && isFocused && !isCurrent ? SOLVE_DELAY_MS : null,
  );

  return isCurrent ? solution : null;
}
