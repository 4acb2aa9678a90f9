import {createFakeCamera} from '../../test/fakeServices';
import {SCRAMBLED_STICKERS, createFaceImage} from '../../test/syntheticScan';
import {SCAN_STEPS} from '../engine';

const pixels = createFaceImage(SCRAMBLED_STICKERS, SCAN_STEPS[0], {size: 30});

test.each([
  ['success', {pixels}, 'fulfilled'],
  ['a decoding failure', {pixels: null}, 'rejected'],
  ['a timeout', {pixels, captureDelayMs: 9000}, 'rejected'],
])('no image file remains after %s', async (_, state, expectedStatus) => {
  const camera = createFakeCamera(state);
  const capture = Promise.allSettled([camera.service.captureFaceSamples(camera.view)]);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await capture).toMatchObject([{status: expectedStatus}]);
  expect(camera).toMatchObject({captureCount: 1, files: new Map()});
});
