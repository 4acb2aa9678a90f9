import seedrandom from 'seedrandom';
import {applyMoves, getGuideOrientation, getViewStickers, pickRandomItem} from '../../src/engine';
import {createStoredGuide} from '../../test/storedStates';
import {SCRAMBLED_STICKERS} from '../../test/syntheticScan';
import {
  answerGate,
  expect,
  getButton,
  getVisibleText,
  openApp,
  tapButtons,
  tapGuardedButton,
  test,
} from '../support/app';
import {paintCube} from '../support/editor';
import {followCaptions, readFrontFace, readStepNumber, resumeGuide} from '../support/guide';
import {instrumentPage, measureUsage} from '../support/instrumentation';
import {getVisibleStickers, readCubeStickers} from '../support/pixels';

const GUIDE = createStoredGuide(SCRAMBLED_STICKERS, 20);

async function expectCubeAtStep(page, stepNumber) {
  if (await getVisibleText(page, /^Spin the cube/).isVisible()) {
    await tapGuardedButton(page, 'Ready');
  }
  const stickers = applyMoves(SCRAMBLED_STICKERS, GUIDE.solution.moves.slice(0, stepNumber));
  const viewStickers = getViewStickers(stickers, getGuideOrientation(await readFrontFace(page)));
  expect(await readStepNumber(page)).toBe(stepNumber);
  await expect.poll(() => readCubeStickers(page)).toBe(getVisibleStickers(viewStickers));
}

test('a painted cube is solved by following only the captions', async ({page}) => {
  await openApp(page);
  await tapButtons(page, 'Solve My Cube', 'Manual');
  await paintCube(page, SCRAMBLED_STICKERS);
  await tapButtons(page, 'Done', 'Start Guide');
  const cube = await followCaptions(page, SCRAMBLED_STICKERS);
  await tapGuardedButton(page, 'Yes');
  await expect(getVisibleText(page, 'You solved it!')).toBeVisible();
  expect(cube.isSolved()).toBe(true);
});

test('a reload continues at the same step with the same cube', async ({page}) => {
  await openApp(page, {stored: {guide: GUIDE}});
  await resumeGuide(page);
  await tapButtons(page, 'Step forward', 'Step forward', 'Step forward');
  await page.reload();
  await resumeGuide(page);
  await expectCubeAtStep(page, 23);
});

test('thirty rapid mixed taps leave the counter and the cube in agreement', async ({page}) => {
  const getRandom = seedrandom('rapid taps');
  const labels = [
    'Step back',
    'Step forward',
    'Show again',
    /^(Play|Pause)$/,
    /^Pace/,
    /^(Yes|Ready|Keep going)$/,
  ];
  await openApp(page, {stored: {guide: GUIDE}});
  await resumeGuide(page);
  await getButton(page, 'Play').tap({trial: true});
  const boxes = await Promise.all(labels.map(label => getButton(page, label).boundingBox()));
  for (let count = 0; count < 29; count++) {
    const {x, y, width, height} = pickRandomItem(boxes, getRandom);
    await page.touchscreen.tap(x + width / 2, y + height / 2);
  }
  await tapButtons(page, 'Step forward');
  await expectCubeAtStep(page, await readStepNumber(page));
});

test('a guide frame takes at most 12 draw calls', async ({page}) => {
  await instrumentPage(page);
  await openApp(page, {stored: {guide: GUIDE}});
  const {drawCallCounts} = await measureUsage(page, async () => {
    await resumeGuide(page);
    await expectCubeAtStep(page, 20);
  });
  expect(Math.min(...drawCallCounts)).toBeGreaterThanOrEqual(7);
  expect(Math.max(...drawCallCounts)).toBeLessThanOrEqual(12);
});

test('acceptance 12: with Reduce Motion the guide plays static arrows and no animation', async ({
  page,
}) => {
  await instrumentPage(page);
  await openApp(page, {stored: {guide: GUIDE}});
  await tapButtons(page, 'For grown-ups');
  await answerGate(page);
  await page.getByRole('radio', {name: 'Reduce Motion: On'}).tap();
  await tapButtons(page, 'Back');
  await resumeGuide(page);
  const {drawCallCounts} = await measureUsage(page, async () => {
    await tapButtons(page, 'Play');
    await expect.poll(() => readStepNumber(page)).toBeGreaterThan(20);
  });
  expect(drawCallCounts).toEqual([]);
  await expect(page.getByRole('img', {name: /^Before, with an arrow/})).toBeVisible();
  await expect(page.getByRole('img', {name: 'After'})).toBeVisible();
});
