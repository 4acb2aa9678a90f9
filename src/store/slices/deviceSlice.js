import {createSlice} from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    isStorageLoaded: false,
    isSystemMotionReduced: false,
    isScreenReaderEnabled: false,
    cameraPermission: {status: 'undetermined', canAskAgain: true},
    isCameraMissing: false,
  },
  reducers: {
    finishStorageLoad(device) {
      device.isStorageLoaded = true;
    },
    setSystemMotionReduced(device, {payload}) {
      device.isSystemMotionReduced = payload;
    },
    setScreenReaderEnabled(device, {payload}) {
      device.isScreenReaderEnabled = payload;
    },
    // Another app may have held the camera, so each permission check allows a new attempt.
    setCameraPermission(device, {payload: {status, canAskAgain}}) {
      device.cameraPermission = {status, canAskAgain};
      device.isCameraMissing = false;
    },
    reportMissingCamera(device) {
      device.isCameraMissing = true;
    },
  },
});

export const {
  finishStorageLoad,
  setSystemMotionReduced,
  setScreenReaderEnabled,
  setCameraPermission,
  reportMissingCamera,
} = deviceSlice.actions;

export const selectIsStorageLoaded = state => state.device.isStorageLoaded;
export const selectIsScreenReaderEnabled = state => state.device.isScreenReaderEnabled;

/** Returns 'undetermined', 'granted', 'denied' or 'missing'. */
export const selectCameraAccess = ({device}) =>
  device.isCameraMissing ? 'missing' : device.cameraPermission.status;
export const selectCanAskForCamera = state => state.device.cameraPermission.canAskAgain;
