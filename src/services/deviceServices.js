import AsyncStorage from '@react-native-async-storage/async-storage';
import * as audio from 'expo-audio';
import * as cameraApi from 'expo-camera';
import * as speech from 'expo-speech';
import {AccessibilityInfo, BackHandler, Linking} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import hingeModule from '../../modules/fold-hinge';
import {createCameraService} from './camera';
import {deviceImageFiles} from './deviceImageFiles';
import {createHingeService} from './hinge';
import {createNarrationService} from './narration';
import {createSoundService} from './sound';

/** Returns every service but `tipStore`, which each entry point adds. */
export function createDeviceServices() {
  return {
    storage: AsyncStorage,
    camera: createCameraService({cameraApi, imageFiles: deviceImageFiles}),
    narration: createNarrationService(speech),
    sound: createSoundService(audio),
    hinge: createHingeService(hingeModule),
    links: Linking,
    accessibility: AccessibilityInfo,
    backHandler: BackHandler,
    SafeAreaProvider,
  };
}
