import {useCallback} from 'react';
import {useStore} from 'react-redux';
import {useServices} from '../services/ServicesContext';
import {selectSettings} from '../store';

/** Returns a function that plays the named effect, if sound effects are on. */
export function useSound() {
  const {sound} = useServices();
  const store = useStore();
  return useCallback(
    soundName => {
      if (selectSettings(store.getState()).sfx) {
        sound.playSound(soundName);
      }
    },
    [sound, store],
  );
}
