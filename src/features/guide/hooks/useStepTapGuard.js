import {useLayoutEffect, useRef} from 'react';
import {DOUBLE_TAP_INTERVAL_MS} from '../../../hooks';

/**
 * Returns `handleTap`, ignored just after `step` changes: such a tap was meant for the step before,
 * whether a first tap or Play replaced it.
 */
export function useStepTapGuard(step, handleTap) {
  const shownAtMsRef = useRef(0);
  useLayoutEffect(() => {
    shownAtMsRef.current = performance.now();
  }, [step]);
  return () => {
    if (performance.now() - shownAtMsRef.current >= DOUBLE_TAP_INTERVAL_MS) {
      handleTap();
    }
  };
}
