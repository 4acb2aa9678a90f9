import {SCAN_STEPS} from '../src/engine';
import {renderApp, tapButtons} from './renderApp';
import {SCRAMBLED_STICKERS, createFaceImage} from './syntheticScan';

export async function openScan(cameraState) {
  const app = await renderApp({cameraState});
  await tapButtons('Solve My Cube', 'Scan');
  return app;
}

export async function captureFace(
  camera,
  orientation,
  {stickers = SCRAMBLED_STICKERS, ...imageOptions} = {},
) {
  camera.pixels = createFaceImage(stickers, orientation, {size: 45, ...imageOptions});
  await tapButtons('Take picture');
}

export async function scanFaces(camera, {orientations = SCAN_STEPS, ...options} = {}) {
  for (const orientation of orientations) {
    await captureFace(camera, orientation, options);
    await tapButtons('Accept');
  }
}
