import {LinearSRGBColorSpace, WebGLRenderer} from 'three';
import {createCubeObjects} from './cubeObjects';
import './hermesPolyfills';

// three reads these members of its canvas; a phone has no DOM canvas.
function createCanvasAdapter(pixelCount) {
  return {
    width: pixelCount,
    height: pixelCount,
    style: {},
    addEventListener() {},
    removeEventListener() {},
  };
}

/** Draws scene frames into the square expo-gl context `gl`, whose side is `pixelCount`. */
export function createCubeRenderer(gl, pixelCount) {
  const {threeScene, camera, meshes, applyFrame} = createCubeObjects();
  const renderer = new WebGLRenderer({context: gl, canvas: createCanvasAdapter(pixelCount)});
  renderer.outputColorSpace = LinearSRGBColorSpace;
  renderer.setClearColor(0x000000, 0);
  let activeTextureFactories = null;

  function disposeTextures() {
    for (const {material} of Object.values(meshes)) {
      material.map?.dispose();
      material.map = null;
    }
  }

  // A texture is drawn when its mesh first shows, since most screens never need them all.
  function updateTextures(textureFactories) {
    if (textureFactories !== activeTextureFactories) {
      disposeTextures();
      activeTextureFactories = textureFactories;
    }
    for (const [name, createTexture] of Object.entries(textureFactories)) {
      if (meshes[name].visible) {
        meshes[name].material.map ??= createTexture();
      }
    }
  }

  return {
    drawFrame(frame, textureFactories) {
      applyFrame(frame);
      updateTextures(textureFactories);
      renderer.render(threeScene, camera);
      gl.endFrameEXP();
    },

    dispose() {
      disposeTextures();
      for (const mesh of Object.values(meshes)) {
        mesh.geometry.dispose();
        mesh.material.dispose();
        mesh.dispose();
      }
      renderer.dispose();
    },
  };
}
