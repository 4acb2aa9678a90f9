import {Canvas, Picture, Skia} from '@shopify/react-native-skia';
import {memo, useEffect, useState} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {useArtImages, useCanvasSize} from '../../../scene';
import {drawCircleMap} from './mapDrawing';

function recordEmptyPicture(recorder) {
  recorder.beginRecording();
  return recorder.finishRecordingAsPicture();
}

/** The Circle Map of `scene`, for use inside a `SceneViewport`. It redraws without React. */
export const CircleMapCanvas = memo(function CircleMapCanvas({scene}) {
  const size = useCanvasSize();
  const artImages = useArtImages();
  const [recorder] = useState(() => Skia.PictureRecorder());
  const [emptyPicture] = useState(() => recordEmptyPicture(recorder));
  const picture = useSharedValue(emptyPicture);

  useEffect(
    () =>
      scene.subscribe(frame => {
        drawCircleMap(recorder.beginRecording(), {frame, size, artImages});
        picture.set(recorder.finishRecordingAsPicture());
      }),
    [artImages, picture, recorder, scene, size],
  );

  return (
    <Canvas colorSpace="srgb" style={{width: size, height: size}}>
      <Picture picture={picture} />
    </Canvas>
  );
});
