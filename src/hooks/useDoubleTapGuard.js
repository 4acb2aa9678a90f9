import {useState} from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 500;

function createDoubleTapGuard() {
  let lastTapMs = -Infinity;
  return handleTap =>
    (...args) => {
      if (performance.now() - lastTapMs >= DOUBLE_TAP_INTERVAL_MS) {
        lastTapMs = performance.now();
        handleTap(...args);
      }
    };
}

/**
 * Returns a wrapper for tap handlers. Its handlers share one interval, so the second tap of a double
 * tap is ignored even when the first replaces the button.
 */
export function useDoubleTapGuard() {
  const [guardTap] = useState(createDoubleTapGuard);
  return guardTap;
}
