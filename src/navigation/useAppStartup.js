import {Fredoka_500Medium} from '@expo-google-fonts/fredoka/500Medium';
import {Fredoka_600SemiBold} from '@expo-google-fonts/fredoka/600SemiBold';
import FontAwesome6 from '@expo/vector-icons/FontAwesome6';
import {useFonts} from 'expo-font';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useIsAppActive} from '../hooks';
import {useServices} from '../services/ServicesContext';
import {
  selectIsStorageLoaded,
  setCameraPermission,
  setScreenReaderEnabled,
  setSystemMotionReduced,
} from '../store';
import {FONTS} from '../theme/tokens';

const FONT_SOURCES = {
  [FONTS.medium]: Fredoka_500Medium,
  [FONTS.semiBold]: Fredoka_600SemiBold,
  ...FontAwesome6.font,
};

/** Runs the launch tasks and keeps the device slice current. Returns whether screens can show. */
export function useAppStartup() {
  const {accessibility, camera, narration, sound, tipStore} = useServices();
  const dispatch = useDispatch();
  const isActive = useIsAppActive();
  const isStorageLoaded = useSelector(selectIsStorageLoaded);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);

  useEffect(() => {
    // The app works without any of these, so none of them delays or fails the launch.
    Promise.allSettled([
      camera.deleteAllImages(),
      narration.selectVoice(),
      sound.configureAudioMode(),
      tipStore.finishInterruptedPurchase(),
    ]);
  }, [camera, narration, sound, tipStore]);

  useEffect(() => {
    const updateReduceMotion = isEnabled => dispatch(setSystemMotionReduced(isEnabled));
    const updateScreenReader = isEnabled => dispatch(setScreenReaderEnabled(isEnabled));
    accessibility.isReduceMotionEnabled().then(updateReduceMotion);
    accessibility.isScreenReaderEnabled().then(updateScreenReader);
    const subscriptions = [
      accessibility.addEventListener('reduceMotionChanged', updateReduceMotion),
      accessibility.addEventListener('screenReaderChanged', updateScreenReader),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, [accessibility, dispatch]);

  useEffect(() => {
    if (isActive) {
      camera.getPermission().then(permission => dispatch(setCameraPermission(permission)));
    } else {
      narration.stopSpeech();
    }
  }, [camera, dispatch, isActive, narration]);

  return isStorageLoaded && (areFontsLoaded || fontError !== null);
}
