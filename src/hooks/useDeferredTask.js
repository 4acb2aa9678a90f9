import {useState} from 'react';
import {useTimeout} from './useTimeout';

// Two frames, so that the busy state is on screen before the task blocks the JavaScript thread.
const PAINT_DELAY_MS = 34;

/** Returns `[isPending, startTask]`. Calls to `startTask` while one is pending run `task` once. */
export function useDeferredTask(task) {
  const [isPending, setIsPending] = useState(false);
  useTimeout(
    () => {
      task();
      setIsPending(false);
    },
    isPending ? PAINT_DELAY_MS : null,
  );
  return [isPending, () => setIsPending(true)];
}
