import {useEffect, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import {useTimeout} from '../../../hooks';
import {CAMERA_TIMEOUT_MS} from '../../../services/camera';
import {useServices} from '../../../services/ServicesContext';
import {reportMissingCamera} from '../../../store';

/** Calls `onViewChange` with the camera view once it can capture, and with null when it unmounts. */
export function CameraPreview({isTorchOn, onViewChange, onTimeout}) {
  const dispatch = useDispatch();
  const {camera} = useServices();
  const viewRef = useRef(null);
  const [isReady, setIsReady] = useState(false);

  useTimeout(onTimeout, isReady ? null : CAMERA_TIMEOUT_MS);

  useEffect(() => {
    onViewChange(isReady ? viewRef.current : null);
    return () => onViewChange(null);
  }, [isReady, onViewChange]);

  async function handleCameraReady() {
    if (await camera.hasLens(viewRef.current)) {
      setIsReady(true);
    } else {
      dispatch(reportMissingCamera());
    }
  }

  return (
    <camera.CameraView
      ref={viewRef}
      facing="back"
      pictureSize="640x480"
      animateShutter={false}
      enableTorch={isReady && isTorchOn}
      style={StyleSheet.absoluteFill}
      onCameraReady={handleCameraReady}
      onMountError={() => dispatch(reportMissingCamera())}
    />
  );
}
