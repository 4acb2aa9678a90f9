import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {CubeNet, ScenePanel, Screen, ScreenHeader} from '../../../components';
import {STICKER_GEOMETRY, getCenterIndex} from '../../../engine';
import {CubeCanvas, SceneViewport, createOrbitTracker, useSceneController} from '../../../scene';
import {reopenCapture, selectDraftCube, selectIsScanComplete} from '../../../store';
import {REVIEW_OUTCOMES} from '../components/ReviewOutcomes';
import {selectFlaggedIndexes, selectReviewStatus} from '../draftSelectors';
import {FIRST_EDITOR_FACE} from '../editorFaces';

export function ReviewScreen({navigation}) {
  const dispatch = useDispatch();
  const cube = useSelector(selectDraftCube);
  const status = useSelector(selectReviewStatus);
  const flaggedIndexes = useSelector(selectFlaggedIndexes);
  const isScanComplete = useSelector(selectIsScanComplete);
  const scene = useSceneController();
  const [touchTracker] = useState(() => createOrbitTracker(scene));
  const ReviewOutcome = REVIEW_OUTCOMES[status];

  useEffect(
    () => scene.updateFrame({viewStickers: cube.stickers, markedIndexes: flaggedIndexes}),
    [cube.stickers, flaggedIndexes, scene],
  );

  function openFace(face) {
    if (cube.scan && isScanComplete) {
      dispatch(reopenCapture(cube.scan.sources[getCenterIndex(face)].captureIndex));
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

  return (
    <Screen
      stackedFlex={[1, status === 'invalid' ? 1.7 : 1.15]}
      header={<ScreenHeader title="Your cube" />}
      primary={
        <ScenePanel>
          <SceneViewport label="Your cube. Drag to look around." touchTracker={touchTracker}>
            <CubeCanvas scene={scene} colorScheme={cube.colorScheme} />
          </SceneViewport>
        </ScenePanel>
      }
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
          <ReviewOutcome cube={cube} onEdit={openEditor} onOpenFace={openFace} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  net: {flex: 1, minHeight: 140},
});
