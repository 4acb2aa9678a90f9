import {Platform} from 'react-native';
import {sampleFaceColors} from '../engine';
import {withTimeout} from './withTimeout';

export const CAMERA_TIMEOUT_MS = 8000;

/** The side of the 3x3 overlay, as a fraction of the square preview. */
export const GRID_FRACTION = 0.72;

/**
 * `cameraApi` has the interface of expo-camera; `imageFiles` that of `deviceImageFiles`.
 * A `cameraView` is a mounted instance of `CameraView`.
 */
export function createCameraService({cameraApi, imageFiles}) {
  async function sampleStill(cameraView) {
    const {uri} = await cameraView.takePictureAsync({shutterSound: false});
    try {
      return sampleFaceColors(await imageFiles.readCenterPixels(uri, GRID_FRACTION));
    } finally {
      imageFiles.deleteImage(uri);
    }
  }

  return {
    CameraView: cameraApi.CameraView,
    getPermission: cameraApi.Camera.getCameraPermissionsAsync,
    requestPermission: cameraApi.Camera.requestCameraPermissionsAsync,
    deleteAllImages: imageFiles.deleteAllImages,

    /** Without a camera Android reports a mount error, but iOS reports a ready view with no lens. */
    async hasLens(cameraView) {
      return Platform.OS !== 'ios' || (await cameraView.getAvailableLensesAsync()).length > 0;
    },

    /** Returns nine `[r, g, b]`. The still is deleted even when it arrives after the timeout. */
    captureFaceSamples(cameraView) {
      return withTimeout(sampleStill(cameraView), CAMERA_TIMEOUT_MS);
    },
  };
}
