import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useStore} from 'react-redux';
import {useServices} from '../services/ServicesContext';
import {selectSettings} from '../store/slices/settingsSlice';
import {isAppActive} from './useIsAppActive';

/** Returns a function that speaks its text, if narration is on. */
export function useSpeech() {
  const {narration} = useServices();
  const store = useStore();
  return useCallback(
    text => {
      const settings = selectSettings(store.getState());
      if (settings.narration && isAppActive()) {
        narration.speakText(text, settings.narrationVolume);
      }
    },
    [narration, store],
  );
}

/**
 * Speaks `text` and announces it to screen readers when the screen gains focus, and whenever `text`
 * or `repeatKey` changes.
 */
export function useNarration(text, repeatKey) {
  const {narration} = useServices();
  const speakText = useSpeech();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused || !text) {
      return undefined;
    }
    speakText(text);
    AccessibilityInfo.announceForAccessibility(text);
    return narration.stopSpeech;
  }, [isFocused, narration, repeatKey, speakText, text]);
}
