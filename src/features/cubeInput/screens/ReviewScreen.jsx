import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {CubeNet, Screen, ScreenHeader} from '../../../components';
import {STICKER_GEOMETRY, getCenterIndex} from '../../../engine';
import {
  confirmFaceRotations,
  openScanStep,
  selectDraftCube,
  selectGuide,
  selectIsFixDraft,
  selectIsScanComplete,
} from '../../../store';
import {ReplaceGuideSheet} from '../components/ReplaceGuideSheet';
import {ReviewCube} from '../components/ReviewCube';
import {ReviewOutcome} from '../components/ReviewOutcome';
import {StickerConfirmationSheet} from '../components/StickerConfirmationSheet';
import {selectFlaggedIndexes, selectReviewStatus} from '../draftSelectors';
import {FIRST_EDITOR_FACE} from '../editorFaces';
import {useDraftSolution} from '../hooks/useDraftSolution';
import {useGuideLauncher} from '../hooks/useGuideLauncher';
import {getReviewMessage} from '../reviewMessages';

export function ReviewScreen({navigation}) {
  const dispatch = useDispatch();
  const cube = useSelector(selectDraftCube);
  const status = useSelector(selectReviewStatus);
  const flaggedIndexes = useSelector(selectFlaggedIndexes);
  const isScanComplete = useSelector(selectIsScanComplete);
  const hasOtherGuide = useSelector(
    state => selectGuide(state) !== null && !selectIsFixDraft(state),
  );
  const solution = useDraftSolution();
  const {launchGuide} = useGuideLauncher();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);

  function openFace(face) {
    if (cube.scan && isScanComplete) {
      dispatch(openScanStep(cube.scan.sources[getCenterIndex(face)].captureIndex));
      navigation.popTo('Scan');
    } else {
      navigation.popTo('Editor', {face});
    }
  }

  function openEditor() {
    navigation.popTo('Editor', {
      face: STICKER_GEOMETRY[flaggedIndexes[0]]?.face ?? FIRST_EDITOR_FACE,
    });
  }

  function requestGuide() {
    if (hasOtherGuide && solution.moves.length > 0) {
      setSheetName('replaceGuide');
    } else {
      launchGuide(solution);
    }
  }

  const editAction = {label: 'Change colors', icon: 'palette', onPress: openEditor};
  const statusActions = {
    invalid: {action: {title: 'Check colors', icon: 'palette', onPress: openEditor}},
    ambiguous: {
      action: {
        title: 'Retake',
        icon: 'camera',
        onPress: () => openFace(cube.scan.ambiguousFaces[0]),
      },
      secondaryAction: {
        title: 'It matches',
        icon: 'check',
        onPress: () => dispatch(confirmFaceRotations()),
      },
    },
    unconfirmed: {
      action: {
        title: 'Check squares',
        icon: 'magnifying-glass',
        onPress: () => setSheetName('confirmSticker'),
      },
      secondaryAction: editAction,
    },
    valid: {
      action: {
        title: 'Start Guide',
        icon: 'play',
        variant: 'confirm',
        isBusy: solution === null,
        onPress: requestGuide,
      },
      secondaryAction: cube.scan && editAction,
    },
  };
  const sheets = {
    confirmSticker: status === 'unconfirmed' && (
      <StickerConfirmationSheet
        stickerIndex={cube.scan.unconfirmedIndexes[0]}
        onClose={closeSheet}
      />
    ),
    replaceGuide: (
      <ReplaceGuideSheet onReplace={() => launchGuide(solution)} onClose={closeSheet} />
    ),
  };

  return (
    <Screen
      defersPanes
      stackedFlex={[1, status === 'invalid' ? 1.7 : 1.15]}
      header={<ScreenHeader title="Your cube" />}
      primary={<ReviewCube cube={cube} flaggedIndexes={flaggedIndexes} />}
      secondary={
        <>
          <View style={styles.net}>
            <CubeNet
              stickers={cube.stickers}
              colorScheme={cube.colorScheme}
              flaggedIndexes={flaggedIndexes}
              onPressSticker={index => openFace(STICKER_GEOMETRY[index].face)}
            />
          </View>
          <ReviewOutcome
            message={getReviewMessage({status, cube, solution})}
            {...statusActions[status]}
          />
        </>
      }
      sheet={sheets[sheetName]}
    />
  );
}

const styles = StyleSheet.create({
  net: {flex: 1, minHeight: 140},
});
