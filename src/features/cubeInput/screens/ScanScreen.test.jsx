import {screen} from '@testing-library/react-native';
import {captureFace, openScan, scanFaces} from '../../../../test/openScan';
import {
  LANDSCAPE,
  advanceTime,
  getButton,
  pressButton,
  renderApp,
  resizeWindow,
  tapButtons,
} from '../../../../test/renderApp';
import {
  LIGHTINGS,
  MIRRORED_COLOR_SCHEME,
  SCRAMBLED_STICKERS,
  WHITE_OPPOSITE_BLUE_COLOR_SCHEME,
  createRedOrangeBlends,
  rollOrientation,
} from '../../../../test/syntheticScan';
import {SCAN_STEPS, SOLVED_STICKERS, applyMoves, parseMoves} from '../../../engine';
import {selectDraftCube} from '../../../store';

const DARKNESS = {...LIGHTINGS.daylight, tint: [0.03, 0.03, 0.03]};
const CONFUSED_BLENDS = createRedOrangeBlends({redIndex: 20, orangeIndex: 28, fraction: 0.55});

test('six accepted faces give the cube', async () => {
  const {camera, store} = await openScan();
  await scanFaces(camera);
  expect(selectDraftCube(store.getState()).stickers).toBe(SCRAMBLED_STICKERS);
});

test('a scan writes nothing to storage', async () => {
  const {camera, storage} = await openScan();
  await scanFaces(camera);
  expect(storage.setItem).not.toHaveBeenCalled();
});

test('a tap in face review cycles the color', async () => {
  const {camera} = await openScan();
  await captureFace(camera, SCAN_STEPS[0], {stickers: SOLVED_STICKERS});
  await tapButtons('Square, row 1, column 1: white');
  expect(getButton('Square, row 1, column 1: yellow')).toBeOnTheScreen();
});

test('face review flags a sticker of low confidence', async () => {
  const {camera} = await openScan();
  await scanFaces(camera, {orientations: [SCAN_STEPS[0]]});
  await captureFace(camera, SCAN_STEPS[1], {blends: {20: {colorName: 'orange', fraction: 0.45}}});
  expect(getButton(/^Square, row 1, column 3: \w+, check this one/)).toBeOnTheScreen();
});

test('the second tap of a double tap on Accept takes no picture', async () => {
  const {camera} = await openScan();
  await captureFace(camera, SCAN_STEPS[0]);
  await pressButton('Accept');
  await tapButtons('Take picture');
  expect(camera.captureCount).toBe(1);
});

test('retaking an earlier face keeps the others', async () => {
  const {camera} = await openScan();
  await scanFaces(camera, {orientations: SCAN_STEPS.slice(0, 3)});
  await tapButtons('Side 1, done', 'Retake');
  await scanFaces(camera, {orientations: [SCAN_STEPS[0]]});
  expect(screen.getByText('Side 4 of 6')).toBeOnTheScreen();
});

test('a face reopens from Cube Review', async () => {
  const {camera} = await openScan();
  await scanFaces(camera);
  await tapButtons(/^Flat cube, red side, row 1, column 1/);
  expect(getButton('Square, row 2, column 2: red')).toBeOnTheScreen();
});

test('a sticker repainted after the scan survives accepting a face again', async () => {
  const {camera} = await openScan();
  await scanFaces(camera, {stickers: SOLVED_STICKERS});
  await tapButtons(
    'Change colors',
    /^Flat cube, blue side, row 2, column 2/,
    /^Blue side, row 1, column 1/,
    'Back',
    'Accept',
  );
  expect(getButton(/^Flat cube, blue side, row 1, column 1: white/)).toBeOnTheScreen();
});

test.each([
  ['Same', 'Side 2 of 6'],
  ['New', 'Side 1 of 6'],
])('returning to a started scan with "%s" shows %s', async (answer, title) => {
  const {camera} = await openScan();
  await scanFaces(camera, {orientations: [SCAN_STEPS[0]]});
  await tapButtons('Back', 'Scan', answer);
  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('a scan survives resizing the window', async () => {
  const {camera, store} = await openScan();
  await captureFace(camera, SCAN_STEPS[0]);
  await resizeWindow(LANDSCAPE);
  await tapButtons('Accept');
  await scanFaces(camera, {orientations: SCAN_STEPS.slice(1)});
  expect(selectDraftCube(store.getState()).stickers).toBe(SCRAMBLED_STICKERS);
});

test('a dark picture offers the torch', async () => {
  const {camera} = await openScan();
  await captureFace(camera, SCAN_STEPS[0], {lighting: DARKNESS});
  await tapButtons('Turn on the light');
  expect(screen.getByLabelText('Camera, torch on')).toBeOnTheScreen();
});

test('the same side shown twice is named', async () => {
  const {camera} = await openScan();
  await scanFaces(camera, {orientations: [SCAN_STEPS[0]]});
  await captureFace(camera, SCAN_STEPS[0]);
  expect(screen.getByText('We have seen that side')).toBeOnTheScreen();
});

test('a camera that never becomes ready times out', async () => {
  await openScan({mountEvent: null});
  await advanceTime(8000);
  expect(screen.getByText('The camera did not answer')).toBeOnTheScreen();
});

test('a failed capture offers Manual', async () => {
  await openScan();
  await tapButtons('Take picture', 'Manual');
  expect(screen.getByText('Paint your cube')).toBeOnTheScreen();
});

test('no image remains when the screen is left during a capture', async () => {
  const {camera} = await openScan({captureDelayMs: 3000});
  await captureFace(camera, SCAN_STEPS[0]);
  await tapButtons('Back');
  await advanceTime(3000);
  expect(camera).toMatchObject({captureCount: 1, files: new Map()});
});

test('a launch deletes images that an earlier run left', async () => {
  const {camera} = await renderApp({
    cameraState: {files: new Map([['file:///cache/Camera/0.jpg', null]])},
  });
  expect(camera.files.size).toBe(0);
});

test('Review says that a sideways face was turned to fit', async () => {
  const {camera} = await openScan();
  await scanFaces(camera, {orientations: SCAN_STEPS.with(2, rollOrientation(SCAN_STEPS[2], 1))});
  expect(screen.getByText(/The red side was turned to fit/)).toBeOnTheScreen();
});

test('Start Guide waits until each repaired sticker is confirmed', async () => {
  const {camera} = await openScan();
  await scanFaces(camera, {blends: CONFUSED_BLENDS});
  await tapButtons('Check squares', 'Yes');
  expect(screen.queryByText('Start Guide')).toBeNull();
  await tapButtons('Yes');
  expect(getButton('Start Guide')).toBeEnabled();
});

test('Start Guide waits until an ambiguous scan is confirmed', async () => {
  const {camera} = await openScan();
  await scanFaces(camera, {
    stickers: applyMoves(SOLVED_STICKERS, parseMoves('U')),
    colorScheme: MIRRORED_COLOR_SCHEME,
  });
  expect(screen.queryByText('Start Guide')).toBeNull();
  await tapButtons('It matches');
  expect(getButton('Start Guide')).toBeEnabled();
});

test('the guide names the true colors of another color scheme', async () => {
  const {camera} = await openScan();
  await scanFaces(camera, {colorScheme: WHITE_OPPOSITE_BLUE_COLOR_SCHEME});
  await tapButtons('Start Guide');
  expect(screen.getByText('Blue on top')).toBeOnTheScreen();
});
