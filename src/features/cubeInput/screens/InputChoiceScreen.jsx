import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button, PictureTile, Screen, ScreenHeader, TileIllustration} from '../../../components';
import {useNarration} from '../../../hooks';
import {activateEntryDraft, openScan, selectCameraAccess} from '../../../store';
import {CAMERA_NOTICES} from '../cameraNotices';
import {FIRST_EDITOR_FACE} from '../editorFaces';

export function InputChoiceScreen({navigation}) {
  const dispatch = useDispatch();
  const cameraAccess = useSelector(selectCameraAccess);
  const isScanDisabled = cameraAccess === 'denied' || cameraAccess === 'missing';
  const disabledReason = CAMERA_NOTICES[cameraAccess]?.title;

  useNarration(
    isScanDisabled
      ? `${disabledReason}. Let’s paint your cube.`
      : 'Show me your cube. Take pictures, or paint it.',
  );

  function openInputScreen(routeName, params) {
    dispatch(activateEntryDraft());
    dispatch(openScan());
    navigation.navigate(routeName, params);
  }

  return (
    <Screen
      stackedFlex={[cameraAccess === 'denied' ? 1.45 : 1.2, 1]}
      header={<ScreenHeader title="Show me your cube" />}
      primary={
        <>
          <PictureTile
            color={isScanDisabled ? 'neutral' : 'blue'}
            title="Scan"
            titleVariant="display"
            subtitle={isScanDisabled ? disabledReason : 'Take six pictures'}
            isDisabled={isScanDisabled}
            disabledOpacity={1}
            onPress={() => openInputScreen('Scan')}>
            <TileIllustration name="camera" style={isScanDisabled && styles.disabledPicture} />
          </PictureTile>
          {cameraAccess === 'denied' && (
            <Button
              title="Ask a grown-up"
              icon="lock"
              variant="secondary"
              onPress={() => openInputScreen('ParentalGate', {targetRoute: 'CameraAccess'})}
            />
          )}
        </>
      }
      secondary={
        <PictureTile
          color="orange"
          title="Manual"
          titleVariant="display"
          subtitle="Paint the colors yourself"
          onPress={() => openInputScreen('Editor', {face: FIRST_EDITOR_FACE})}>
          <TileIllustration name="palette" />
        </PictureTile>
      }
    />
  );
}

const styles = StyleSheet.create({
  disabledPicture: {opacity: 0.3},
});
