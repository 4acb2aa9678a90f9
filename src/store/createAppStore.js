import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {createPersistenceMiddleware, restoreSlice} from './persistence/persistence';
import {deviceSlice} from './slices/deviceSlice';
import {draftSlice} from './slices/draftSlice';
import {guideSlice} from './slices/guideSlice';
import {practiceSlice} from './slices/practiceSlice';
import {progressSlice} from './slices/progressSlice';
import {roundsSlice} from './slices/roundsSlice';
import {scanSlice} from './slices/scanSlice';
import {settingsSlice} from './slices/settingsSlice';

const STORED_SLICES = [settingsSlice, progressSlice, roundsSlice, guideSlice];

const reduceSlices = combineSlices(
  ...STORED_SLICES,
  deviceSlice,
  draftSlice,
  practiceSlice,
  scanSlice,
);

function reduceRoot(state, action) {
  if (restoreSlice.match(action)) {
    return {...state, [action.payload.name]: action.payload.state};
  }
  return reduceSlices(state, action);
}

/** Creates the store and starts loading it from `storage`. */
export function createAppStore(storage) {
  return configureStore({
    reducer: reduceRoot,
    // The development checks walk the whole state, 500 rounds included, at every move.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({immutableCheck: false, serializableCheck: {ignoreState: true}}).concat(
        createPersistenceMiddleware(STORED_SLICES, storage),
      ),
  });
}
