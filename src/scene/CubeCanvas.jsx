import {useIsFocused} from '@react-navigation/native';
import {GLView} from 'expo-gl';
import {memo, useLayoutEffect, useMemo, useRef, useState} from 'react';
import {PixelRatio} from 'react-native';
import {STANDARD_COLOR_SCHEME} from '../engine';
import {isAppActive, useIsAppActive} from '../hooks/useIsAppActive';
import {createCubeRenderer} from './rendering/cubeRenderer';
import {getTextureFactories} from './rendering/textures';
import {useArtImages} from './rendering/useArtImages';
import {useCanvasSize} from './SceneViewport';

function GlSurface({scene, size, textureFactories}) {
  const [gl, setGl] = useState(null);
  const [drawError, setDrawError] = useState(null);
  const rendererRef = useRef(null);
  const isActive = useIsAppActive();

  // A layout effect cleans up before GLView unmounts and destroys its context.
  useLayoutEffect(() => () => rendererRef.current?.dispose(), []);

  // An inactive iOS app does not flush GL calls, so a query would block JavaScript until it resumes.
  useLayoutEffect(() => {
    if (!gl || !isActive) {
      return undefined;
    }
    return scene.subscribe(frame => {
      if (!isAppActive()) {
        return;
      }
      try {
        rendererRef.current ??= createCubeRenderer(gl, PixelRatio.getPixelSizeForLayoutSize(size));
        rendererRef.current.drawFrame(frame, textureFactories);
      } catch (error) {
        setDrawError(error);
      }
    });
  }, [gl, isActive, scene, size, textureFactories]);

  // An error in an animation frame would close the app; thrown here, it reaches the error boundary.
  if (drawError) {
    throw drawError;
  }

  return (
    <GLView
      style={{width: size, height: size}}
      onContextCreate={setGl}
      onLayout={scene.requestDraw}
    />
  );
}

/** The 3D cube of `scene`, for use inside a `SceneViewport`. */
export const CubeCanvas = memo(function CubeCanvas({scene, colorScheme = STANDARD_COLOR_SCHEME}) {
  const size = useCanvasSize();
  const artImages = useArtImages();
  const textureFactories = useMemo(
    () => getTextureFactories(colorScheme, artImages),
    [colorScheme, artImages],
  );

  // Android destroys the GL context of a covered screen, and no platform resizes one reliably.
  return (
    useIsFocused() && (
      <GlSurface key={size} scene={scene} size={size} textureFactories={textureFactories} />
    )
  );
});
