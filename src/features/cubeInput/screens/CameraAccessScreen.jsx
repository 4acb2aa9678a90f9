import {useEffect, useEffectEvent} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from '../../../components';
import {useServices} from '../../../services/ServicesContext';
import {selectCameraAccess, selectCanAskForCamera, setCameraPermission} from '../../../store';
import {CameraNotice} from '../components/CameraNotice';

const NOTICE = {
  illustration: 'key',
  title: 'Allow camera access',
  message: 'Twistling reads the cube’s colors on this device and deletes each picture at once.',
};

/** The gate's target: it opens the system prompt, or system settings once no prompt is left. */
export function CameraAccessScreen({navigation}) {
  const dispatch = useDispatch();
  const {camera, links} = useServices();
  const cameraAccess = useSelector(selectCameraAccess);
  const canAskAgain = useSelector(selectCanAskForCamera);

  async function requestAccess() {
    if (canAskAgain) {
      dispatch(setCameraPermission(await camera.requestPermission()));
    } else {
      await links.openSettings();
    }
  }

  const handleMount = useEffectEvent(requestAccess);
  useEffect(() => {
    handleMount();
  }, []);

  useEffect(() => {
    if (cameraAccess === 'granted') {
      navigation.popTo('Scan');
    }
  }, [cameraAccess, navigation]);

  return (
    <CameraNotice notice={NOTICE}>
      <Button
        title={canAskAgain ? 'Allow camera' : 'Open Settings'}
        icon={canAskAgain ? 'camera' : 'gear'}
        onPress={requestAccess}
      />
    </CameraNotice>
  );
}
