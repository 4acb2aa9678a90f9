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
    }
  }

  function replaceTextures(textureFactories) {
    disposeTextures();
    for (const [name, createTexture] of Object.entries(textureFactories)) {
      meshes[name].material.map = createTexture();
      // Rendering an empty mesh once compiles its shader, so the first arrow does not stall a turn.
      meshes[name].visible = true;
    }
    activeTextureFactories = textureFactories;
  }

  return {
    drawFrame(frame, textureFactories) {
      applyFrame(frame);
      if (textureFactories !== activeTextureFactories) {
        replaceTextures(textureFactories);
      }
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
