import sharp from 'sharp';
import {SCAN_STEPS} from '../../src/engine';
import {createFaceImage} from '../../test/syntheticScan';
import {tapGuardedButton} from './app';

const FRAME = {width: 640, height: 480};
const FACE_SIZE = Math.round(FRAME.height * 0.72);

/** Grants the camera, and feeds expo-camera from a canvas that `showImage` draws on. */
export async function installCamera(page) {
  await page.context().grantPermissions(['camera']);
  await page.addInitScript(frame => {
    const canvas = Object.assign(document.createElement('canvas'), frame);
    const context = canvas.getContext('2d');
    setInterval(() => {
      const image = window.cameraImage;
      context.fillStyle = '#4a453e';
      context.fillRect(0, 0, frame.width, frame.height);
      if (image) {
        context.drawImage(
          image,
          (frame.width - image.width) / 2,
          (frame.height - image.height) / 2,
        );
      }
    }, 100);
    navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
  }, FRAME);
}

/** Holds `image`, a sharp instance, in the camera's grid. */
export async function showImage(page, image) {
  const png = await image.resize(FACE_SIZE, FACE_SIZE).png().toBuffer();
  await page.evaluate(async base64 => {
    const element = Object.assign(new Image(), {src: `data:image/png;base64,${base64}`});
    await element.decode();
    window.cameraImage = element;
  }, png.toString('base64'));
  // The third frame from now is certain to have been drawn with the new image.
  await page.locator('video').evaluate(async video => {
    for (let frameIndex = 0; frameIndex < 3; frameIndex++) {
      await new Promise(resolve => video.requestVideoFrameCallback(resolve));
    }
  });
}

export function createStepImage(stickers, stepIndex, options) {
  const {data, width, height} = createFaceImage(stickers, SCAN_STEPS[stepIndex], options);
  return sharp(data, {raw: {width, height, channels: 4}});
}

export async function captureImage(page, image) {
  await showImage(page, image);
  await tapGuardedButton(page, 'Take picture');
}

export async function scanFaces(
  page,
  stickers,
  {stepIndexes = SCAN_STEPS.keys(), ...imageOptions} = {},
) {
  for (const stepIndex of stepIndexes) {
    await captureImage(page, createStepImage(stickers, stepIndex, imageOptions));
    await tapGuardedButton(page, 'Accept');
  }
}
