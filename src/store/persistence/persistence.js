import {createAction} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {finishStorageLoad} from '../slices/deviceSlice';
import {STORED_SLICE_SCHEMAS} from './schemas';

const STORAGE_FORMAT_VERSION = 1;

/** Replaces the state of the slice `payload.name` with `payload.state`. */
export const restoreSlice = createAction('persistence/restoreSlice');

function getStorageKey(sliceName) {
  return `twistling.v${STORAGE_FORMAT_VERSION}.${sliceName}`;
}

function parseStoredState(slice, json) {
  try {
    return v.parse(STORED_SLICE_SCHEMAS[slice.name], JSON.parse(json));
  } catch {
    return slice.getInitialState();
  }
}

/** Keeps one slice and its storage key in step. It writes only after a successful read. */
function createSliceSynchronizer({slice, storage, store}) {
  const key = getStorageKey(slice.name);
  const getSliceState = () => store.getState()[slice.name];
  // Actions that precede the first successful read are replayed onto the stored state; then null.
  let pendingActions = [];
  let savedState = slice.getInitialState();
  let isSynchronizing = false;

  async function readSlice() {
    savedState = parseStoredState(slice, await storage.getItem(key));
    const state = pendingActions.reduce(slice.reducer, savedState);
    pendingActions = null;
    store.dispatch(restoreSlice({name: slice.name, state}));
  }

  async function writeSlice() {
    while (getSliceState() !== savedState) {
      const state = getSliceState();
      await storage.setItem(key, JSON.stringify(state));
      savedState = state;
    }
  }

  async function synchronizeSlice() {
    if (isSynchronizing) {
      return;
    }
    isSynchronizing = true;
    try {
      if (pendingActions) {
        await readSlice();
      }
      await writeSlice();
    } catch {
      // The slice stays unsaved, so the next action tries again.
    } finally {
      isSynchronizing = false;
    }
  }

  function handleAction(action) {
    pendingActions?.push(action);
    if (pendingActions || getSliceState() !== savedState) {
      synchronizeSlice();
    }
  }

  return {synchronizeSlice, handleAction};
}

/** Returns middleware that loads `slices` from `storage` at once and saves each change. */
export function createPersistenceMiddleware(slices, storage) {
  return store => {
    const synchronizers = slices.map(slice => createSliceSynchronizer({slice, storage, store}));
    const initialReads = synchronizers.map(synchronizer => synchronizer.synchronizeSlice());
    Promise.all(initialReads).then(() => store.dispatch(finishStorageLoad()));

    return next => action => {
      const result = next(action);
      synchronizers.forEach(synchronizer => synchronizer.handleAction(action));
      return result;
    };
  };
}
