import {useEffect, useEffectEvent} from 'react';

/** Calls `onTimeout` after `delayMs`; null disables it. A new `restartKey` restarts the timer. */
export function useTimeout(onTimeout, delayMs, restartKey) {
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    if (delayMs === null) {
      return undefined;
    }
    const timerId = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timerId);
  }, [delayMs, restartKey]);
}
