import {useEffect, useState} from 'react';
import {ScenePanel} from '../../../components';
import {CubeCanvas, SceneViewport, createOrbitTracker, useSceneController} from '../../../scene';

export function ReviewCube({cube: {stickers, colorScheme}, flaggedIndexes}) {
  const scene = useSceneController();
  const [touchTracker] = useState(() => createOrbitTracker(scene));

  useEffect(
    () => scene.updateFrame({viewStickers: stickers, markedIndexes: flaggedIndexes}),
    [flaggedIndexes, scene, stickers],
  );

  return (
    <ScenePanel>
      <SceneViewport label="Your cube. Drag to look around." touchTracker={touchTracker}>
        <CubeCanvas scene={scene} colorScheme={colorScheme} />
      </SceneViewport>
    </ScenePanel>
  );
}
