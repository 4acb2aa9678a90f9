import {Fredoka_500Medium} from '@expo-google-fonts/fredoka/500Medium';
import {Fredoka_600SemiBold} from '@expo-google-fonts/fredoka/600SemiBold';
import FontAwesome6 from '@expo/vector-icons/FontAwesome6';
import {useFonts} from 'expo-font';
import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useIsAppActive} from '../hooks';
import {useServices} from '../services/ServicesContext';
import {selectIsStorageLoaded, setCameraPermission, setSystemMotionReduced} from '../store';
import {FONTS} from '../theme/tokens';

const FONT_SOURCES = {
  [FONTS.medium]: Fredoka_500Medium,
  [FONTS.semiBold]: Fredoka_600SemiBold,
  ...FontAwesome6.font,
};

/** Runs the launch tasks and keeps the device slice current. Returns whether screens can show. */
export function useAppStartup() {
  const {camera, narration, sound, tipStore} = useServices();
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
    const updateSetting = isEnabled => dispatch(setSystemMotionReduced(isEnabled));
    AccessibilityInfo.isReduceMotionEnabled().then(updateSetting);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', updateSetting);
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    if (isActive) {
      camera.getPermission().then(permission => dispatch(setCameraPermission(permission)));
    } else {
      narration.stopSpeech();
    }
  }, [camera, dispatch, isActive, narration]);

  return isStorageLoaded && (areFontsLoaded || fontError !== null);
}
