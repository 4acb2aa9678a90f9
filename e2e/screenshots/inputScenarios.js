import {
  CORNER_SLOTS,
  SOLVED_STICKERS,
  applyMoves,
  parseMoves,
  replaceSticker,
  swapStickers,
} from '../../src/engine';
import {createStoredGuide} from '../../test/storedStates';
import {
  MIRRORED_COLOR_SCHEME,
  SCRAMBLED_STICKERS,
  createRedOrangeBlends,
  twistPiece,
} from '../../test/syntheticScan';
import {answerGate, tapButtons, tapGuardedButton} from '../support/app';
import {
  captureImage,
  createStepImage,
  installCamera,
  scanFaces,
  showImage,
} from '../support/camera';
import {paintCube} from '../support/editor';

export const INPUT_SCENARIOS = {
  async editor({page, launchApp, captureScreen}) {
    const stickers = swapStickers(SCRAMBLED_STICKERS, 18, 6);
    await launchApp();
    await captureScreen('home-first-launch');
    await tapButtons(page, 'Solve My Cube');
    await captureScreen('input-choice');
    await tapButtons(page, 'Manual');
    await paintCube(page, replaceSticker(stickers, 20, '.'));
    await captureScreen('editor');
    await tapButtons(page, 'Done');
    await captureScreen('editor-counts');
    await paintCube(page, replaceSticker('.'.repeat(54), 20, stickers[20]));
    await tapButtons(page, 'Done');
    await captureScreen('review-mixed-up');
    await tapButtons(page, 'Check colors');
    await captureScreen('editor-flagged');
    await tapButtons(page, 'More ways to paint');
    await captureScreen('editor-tools');
    await tapButtons(page, 'My cube’s colors are different', 'Front middle: blue');
    await captureScreen('editor-color-scheme');
    await tapButtons(page, 'Close', 'More ways to paint', 'Solved cube', 'Done', 'Start Guide');
    await captureScreen('guide-already-solved', 3000);
  },

  async scan({page, launchApp, captureScreen}) {
    await installCamera(page);
    await launchApp({stored: {guide: createStoredGuide(SCRAMBLED_STICKERS, 3)}});
    await tapButtons(page, 'Solve My Cube', 'New cube', 'Scan');
    await showImage(page, createStepImage(SCRAMBLED_STICKERS, 0));
    await captureScreen('scan-first-face');
    await captureImage(page, createStepImage(SCRAMBLED_STICKERS, 0).linear(0.03));
    await captureScreen('scan-too-dark');
    await tapButtons(page, 'Turn on the light');
    await captureImage(page, createStepImage(SCRAMBLED_STICKERS, 0));
    await captureScreen('scan-face-review');
    await tapGuardedButton(page, 'Accept');
    await captureScreen('scan-second-face');
    await tapGuardedButton(page, 'Take picture');
    await captureScreen('scan-duplicate');
    await tapButtons(page, 'Back', 'Scan');
    await captureScreen('scan-continue');
    await tapButtons(page, 'Same');
    await scanFaces(page, SCRAMBLED_STICKERS, {stepIndexes: [1, 2, 3, 4, 5]});
    await captureScreen('review-valid', 1500);
    await tapButtons(page, 'Start Guide');
    await captureScreen('review-replace-guide');
  },

  async repairedScan({page, launchApp, captureScreen}) {
    await installCamera(page);
    await launchApp();
    await tapButtons(page, 'Solve My Cube', 'Scan');
    await scanFaces(page, SCRAMBLED_STICKERS, {
      blends: createRedOrangeBlends({redIndex: 20, orangeIndex: 28, fraction: 0.55}),
    });
    await captureScreen('review-unconfirmed', 1000);
    await tapButtons(page, 'Check squares');
    await captureScreen('review-confirm-sticker');
  },

  async ambiguousScan({page, launchApp, captureScreen}) {
    await installCamera(page);
    await launchApp();
    await tapButtons(page, 'Solve My Cube', 'Scan');
    await scanFaces(page, applyMoves(SOLVED_STICKERS, parseMoves('U')), {
      colorScheme: MIRRORED_COLOR_SCHEME,
    });
    await captureScreen('review-ambiguous', 1000);
    await tapButtons(page, 'It matches');
    await captureScreen('review-thinking', 0);
  },

  async twistedCorner({page, launchApp, captureScreen}) {
    await launchApp({stored: {settings: {theme: 'fruits'}}});
    await tapButtons(page, 'Solve My Cube', 'Manual');
    await paintCube(page, twistPiece(SCRAMBLED_STICKERS, CORNER_SLOTS[3]));
    await captureScreen('editor-fruits');
    await tapButtons(page, 'Done');
    await captureScreen('review-twisted', 1000);
  },

  async cameraPermission({page, launchApp, captureScreen}) {
    await launchApp();
    await tapButtons(page, 'Solve My Cube', 'Scan');
    await captureScreen('scan-permission');
    await tapButtons(page, 'Ask a grown-up');
    await answerGate(page);
    await captureScreen('scan-camera-access');
    await tapButtons(page, 'Back');
    await captureScreen('scan-denied');
    await tapButtons(page, 'Back');
    await captureScreen('input-choice-denied');
  },

  async cameraFailure({page, launchApp, captureScreen}) {
    await installCamera(page);
    await launchApp();
    await page.evaluate(() => {
      navigator.mediaDevices.getUserMedia = () => new Promise(() => {});
    });
    await tapButtons(page, 'Solve My Cube', 'Scan');
    await captureScreen('scan-timed-out', 8500);
    await page.evaluate(() => {
      navigator.mediaDevices.getUserMedia = () =>
        Promise.reject(new DOMException('', 'NotFoundError'));
    });
    await tapButtons(page, 'Try again');
    await captureScreen('scan-no-camera');
  },
};
