import {useEffect, useEffectEvent, useImperativeHandle} from 'react';
import {AccessibilityInfo, BackHandler, View} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {createFakeTipStore} from '../dev/fakeTipStore';
import {createCameraService} from '../src/services/camera';
import {createHingeService} from '../src/services/hinge';

const INSETS = {top: 0, right: 0, bottom: 0, left: 0};

/** An in-memory AsyncStorage. `slices` maps slice names to their stored state. */
export function createFakeStorage(slices = {}) {
  const items = new Map(
    Object.entries(slices).map(([name, state]) => [`twistling.v1.${name}`, JSON.stringify(state)]),
  );
  return {
    items,
    getItem: jest.fn(async key => items.get(key) ?? null),
    setItem: jest.fn(async (key, value) => {
      items.set(key, value);
    }),
  };
}

/**
 * A camera whose state a test changes in place. Each still holds `pixels`, and stays in `files`
 * until the app deletes it.
 */
export function createFakeCamera(initialState) {
  const camera = {
    permission: {status: 'granted', canAskAgain: true},
    promptResult: {status: 'granted', canAskAgain: true},
    mountEvent: 'onCameraReady',
    captureDelayMs: 10,
    pixels: null,
    files: new Map(),
    captureCount: 0,
    promptCount: 0,
    ...initialState,
  };

  camera.view = {
    getAvailableLensesAsync: async () => camera.lenses ?? ['wide'],
    async takePictureAsync() {
      await new Promise(resolve => setTimeout(resolve, camera.captureDelayMs));
      camera.captureCount += 1;
      const uri = `file:///cache/Camera/${camera.captureCount}.jpg`;
      camera.files.set(uri, camera.pixels);
      return {uri};
    },
  };

  function CameraView({ref, ...props}) {
    useImperativeHandle(ref, () => camera.view);
    const emitMountEvent = useEffectEvent(() => props[camera.mountEvent]?.());
    useEffect(() => {
      emitMountEvent();
    }, []);
    return <View aria-label={`Camera, torch ${props.enableTorch ? 'on' : 'off'}`} />;
  }

  const Camera = {
    getCameraPermissionsAsync: async () => camera.permission,
    async requestCameraPermissionsAsync() {
      camera.promptCount += 1;
      camera.permission = camera.promptResult;
      return camera.permission;
    },
  };

  const imageFiles = {
    readCenterPixels: async uri =>
      camera.files.get(uri) ?? Promise.reject(new Error('uri is not decodable')),
    deleteImage: uri => camera.files.delete(uri),
    deleteAllImages: async () => camera.files.clear(),
  };

  camera.service = createCameraService({cameraApi: {CameraView, Camera}, imageFiles});
  return camera;
}

export function createFakeServices({storage, camera}) {
  const tipStore = createFakeTipStore();
  jest.spyOn(tipStore, 'getProduct');
  return {
    storage,
    camera: camera.service,
    narration: {selectVoice: jest.fn(), speakText: jest.fn(), stopSpeech: jest.fn()},
    sound: {configureAudioMode: jest.fn(), playSound: jest.fn()},
    tipStore,
    hinge: createHingeService(null),
    accessibility: AccessibilityInfo,
    backHandler: BackHandler,
    links: {openURL: jest.fn(async () => {}), openSettings: jest.fn()},
    SafeAreaProvider: ({children}) => (
      <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
    ),
  };
}
