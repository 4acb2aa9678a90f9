import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useMemo} from 'react';
import {useSelector, useStore} from 'react-redux';
import {useServices} from '../services/ServicesContext';
import {selectIsScreenReaderEnabled, selectSettings} from '../store';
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
 * Speaks `text` when the screen gains focus, and whenever `text` or `repeatKey` changes. A screen
 * reader speaks in place of the app's own voice.
 */
export function useNarration(text, repeatKey) {
  const {accessibility, narration} = useServices();
  const isScreenReaderEnabled = useSelector(selectIsScreenReaderEnabled);
  const speakText = useSpeech();
  const utterance = useMemo(() => ({text, repeatKey}), [text, repeatKey]);

  useFocusEffect(
    useCallback(() => {
      if (!utterance.text) {
        return undefined;
      }
      if (isScreenReaderEnabled) {
        accessibility.announceForAccessibility(utterance.text);
      } else {
        speakText(utterance.text);
      }
      return narration.stopSpeech;
    }, [accessibility, isScreenReaderEnabled, narration, speakText, utterance]),
  );
}
