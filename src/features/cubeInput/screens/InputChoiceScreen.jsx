import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {
  Button,
  ConfirmSheet,
  PictureTile,
  Screen,
  ScreenHeader,
  TileIllustration,
} from '../../../components';
import {useNarration} from '../../../hooks';
import {activateEntryDraft, resetScan, selectCameraAccess, selectScan} from '../../../store';
import {CAMERA_NOTICES} from '../cameraNotices';
import {FIRST_EDITOR_FACE} from '../editorFaces';

export function InputChoiceScreen({navigation}) {
  const dispatch = useDispatch();
  const cameraAccess = useSelector(selectCameraAccess);
  const hasCaptures = useSelector(state => selectScan(state).captures.some(Boolean));
  const [isConfirmingScan, setIsConfirmingScan] = useState(false);
  const isScanDisabled = cameraAccess === 'denied' || cameraAccess === 'missing';
  const disabledReason = CAMERA_NOTICES[cameraAccess]?.title;

  useNarration(
    isScanDisabled
      ? `${disabledReason}. Let’s paint your cube.`
      : 'Show me your cube. Take pictures, or paint it.',
  );

  function openInputScreen(routeName, params) {
    dispatch(activateEntryDraft());
    setIsConfirmingScan(false);
    navigation.navigate(routeName, params);
  }

  function startNewScan() {
    dispatch(resetScan());
    openInputScreen('Scan');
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
            onPress={hasCaptures ? () => setIsConfirmingScan(true) : startNewScan}>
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
      sheet={
        isConfirmingScan && (
          <ConfirmSheet
            illustration="camera"
            title="Same cube as before?"
            message="If you have not turned it, we can go on from there."
            confirm={{title: 'New', icon: 'plus', onPress: startNewScan}}
            cancel={{title: 'Same', icon: 'play', onPress: () => openInputScreen('Scan')}}
            onClose={() => setIsConfirmingScan(false)}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  disabledPicture: {opacity: 0.3},
});
