import * as cameraApi from 'expo-camera';
import {AccessibilityInfo, Linking} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {createCameraService} from '../../src/services/camera';
import {createDeviceServices} from '../../src/services/deviceServices';
import {readCenterPixels} from '../../src/services/skiaPixels';
import {createFakeTipStore} from '../fakeTipStore';

// In a browser a still is a data URI, so there is no file to delete.
const BROWSER_IMAGE_FILES = {readCenterPixels, deleteImage() {}, async deleteAllImages() {}};

const BROWSER_LINKS = {
  openURL: url => Linking.openURL(url),
  openSettings: async () => window.alert('Allow the camera in the site settings, then reload.'),
};

// react-native-web always reports a screen reader, which would silence narration.
const BROWSER_ACCESSIBILITY = {...AccessibilityInfo, isScreenReaderEnabled: async () => false};

const ESCAPE_KEY_BACK_HANDLER = {
  addEventListener(_, listener) {
    const handleKey = event => event.key === 'Escape' && listener();
    window.addEventListener('keydown', handleKey);
    return {remove: () => window.removeEventListener('keydown', handleKey)};
  },
};

/** Parses a parameter such as "47,0,34,0" into an object with the given `keys`. */
function parseNumbers(parameter, keys) {
  const values = parameter.split(',').map(Number);
  return Object.fromEntries(keys.map((key, index) => [key, values[index]]));
}

function createFixedHinge(parameter) {
  return {
    subscribe(listener) {
      listener(parameter && parseNumbers(parameter, ['x', 'y', 'width', 'height']));
      return () => {};
    },
  };
}

function createFixedSafeAreaProvider(parameter) {
  const insets = parseNumbers(parameter ?? '0,0,0,0', ['top', 'right', 'bottom', 'left']);
  return function FixedSafeAreaProvider({children}) {
    return <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>;
  };
}

/** `parameters` is the page's query: `tipStore`, `insets` and `hinge` (see docs/development.md). */
export function createBrowserServices(parameters) {
  return {
    ...createDeviceServices(),
    camera: createCameraService({cameraApi, imageFiles: BROWSER_IMAGE_FILES}),
    links: BROWSER_LINKS,
    accessibility: BROWSER_ACCESSIBILITY,
    backHandler: ESCAPE_KEY_BACK_HANDLER,
    tipStore: createFakeTipStore(parameters.get('tipStore') ?? undefined),
    hinge: createFixedHinge(parameters.get('hinge')),
    SafeAreaProvider: createFixedSafeAreaProvider(parameters.get('insets')),
  };
}
