import {useEffect, useState} from 'react';
import {useStore} from 'react-redux';
import {selectIsMotionReduced} from '../../store';
import {createSceneController} from './sceneController';

/** Returns the screen's scene controller, which outlives any canvas that draws it. */
export function useSceneController() {
  const store = useStore();
  const [scene] = useState(() =>
    createSceneController({isMotionReduced: () => selectIsMotionReduced(store.getState())}),
  );
  useEffect(() => scene.stopDrawing, [scene]);
  return scene;
}
