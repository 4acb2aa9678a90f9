import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from '../../../components';
import {importRepaintedStickers, selectCameraAccess} from '../../../store';
import {CAMERA_NOTICES} from '../cameraNotices';
import {CameraNotice} from '../components/CameraNotice';
import {FaceScanner} from '../components/FaceScanner';
import {useFaceCapture} from '../hooks/useFaceCapture';

export function ScanScreen({navigation}) {
  const dispatch = useDispatch();
  const cameraAccess = useSelector(selectCameraAccess);
  const faceCapture = useFaceCapture();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const {problem} = faceCapture;

  useFocusEffect(useCallback(() => dispatch(importRepaintedStickers()), [dispatch]));

  function retryWithTorch() {
    setIsTorchOn(true);
    faceCapture.clearProblem();
  }

  if (cameraAccess !== 'granted') {
    return (
      <CameraNotice notice={CAMERA_NOTICES[cameraAccess]}>
        {cameraAccess !== 'missing' && (
          <Button
            title="Ask a grown-up"
            icon="lock"
            onPress={() => navigation.navigate('ParentalGate', {targetRoute: 'CameraAccess'})}
          />
        )}
      </CameraNotice>
    );
  }

  if (problem) {
    return (
      <CameraNotice notice={CAMERA_NOTICES[problem.name]}>
        {problem.name === 'tooDark' && !isTorchOn ? (
          <Button title="Turn on the light" icon="bolt" onPress={retryWithTorch} />
        ) : (
          <Button title="Try again" icon="camera" onPress={faceCapture.clearProblem} />
        )}
        {problem.name === 'duplicateFace' && (
          <Button
            title="It is a new side"
            icon="check"
            variant="secondary"
            onPress={() => faceCapture.reviewSamples(problem.samples)}
          />
        )}
      </CameraNotice>
    );
  }

  return (
    <FaceScanner
      faceCapture={faceCapture}
      isTorchOn={isTorchOn}
      onToggleTorch={() => setIsTorchOn(!isTorchOn)}
    />
  );
}
