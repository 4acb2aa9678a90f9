import seedrandom from 'seedrandom';
import {pickRandomItem} from '../../src/engine';
import {createStoredGuide} from '../../test/storedStates';
import {SCRAMBLED_STICKERS} from '../../test/syntheticScan';
import {WINDOW_SHAPES} from '../screenshots/windowShapes';
import {expect, getButton, openApp, tapButtons, test} from '../support/app';
import {installCamera} from '../support/camera';
import {resumeGuide} from '../support/guide';
import {instrumentPage, readResources} from '../support/instrumentation';
import {swipeFinger} from '../support/practice';

const ACTION_COUNT = 2000;
const ACTIONS_PER_RETURN_HOME = 100;
const MAX_ATTEMPT_COUNT = 40;
const STORED = {guide: createStoredGuide(SCRAMBLED_STICKERS, 20)};

/** Runs in the page. Returns the label and center of each enabled control that a finger can reach. */
function listReachableControls() {
  return [...document.querySelectorAll('[role=button], [role=radio], [role=switch]')].flatMap(
    element => {
      const {left, top, width, height} = element.getBoundingClientRect();
      const center = {x: left + width / 2, y: top + height / 2};
      const isReachable =
        !element.ariaDisabled && element.contains(document.elementFromPoint(center.x, center.y));
      return isReachable ? [{label: element.ariaLabel, ...center}] : [];
    },
  );
}

/** Skips the time in which a new screen ignores touches. A screen with no control is a dead end. */
async function waitForControls(page) {
  for (let count = 0; count < MAX_ATTEMPT_COUNT; count++) {
    const controls = await page.evaluate(listReachableControls);
    if (controls.length > 0) {
      return controls;
    }
    await page.clock.fastForward(500);
    await page.waitForTimeout(count * 20);
  }
  throw new Error(`no control is reachable after ${MAX_ATTEMPT_COUNT} attempts`);
}

async function pressBack(page) {
  const controls = await waitForControls(page);
  const exit = controls.findLast(({label}) => /^(Back|Cancel|Close|Leave|Home)$/.test(label));
  if (exit) {
    await page.touchscreen.tap(exit.x, exit.y);
  }
}

async function runRandomAction(page, getRandom) {
  const {width, height} = page.viewportSize();
  const getRandomPoint = () => ({x: getRandom() * width, y: getRandom() * height});
  const controls = await waitForControls(page);
  const choice = getRandom();
  if (choice < 0.7) {
    const {x, y} = pickRandomItem([...controls, getRandomPoint()], getRandom);
    await page.touchscreen.tap(x, y);
  } else if (choice < 0.92) {
    await swipeFinger(page, [getRandomPoint(), getRandomPoint()], 2);
  } else if (choice < 0.96) {
    await pressBack(page);
  } else {
    const shape = pickRandomItem(WINDOW_SHAPES, getRandom);
    await page.setViewportSize({width: shape.width, height: shape.height});
  }
}

async function returnHome(page) {
  const homeButton = getButton(page, 'Solve My Cube');
  for (let count = 0; count < MAX_ATTEMPT_COUNT && !(await homeButton.isVisible()); count++) {
    await pressBack(page);
    await page.waitForTimeout(200);
  }
  await expect(homeButton).toBeVisible();
}

test('2,000 random taps, swipes, Back presses and resizes give no error and no dead end', async ({
  page,
}) => {
  test.setTimeout(1_800_000);
  const getRandom = seedrandom(process.env.ENDURANCE_SEED ?? 'endurance');
  await page.clock.install();
  await installCamera(page);
  await page.addInitScript({path: require.resolve('seedrandom/seedrandom.min.js')});
  await openApp(page, {stored: STORED});
  await page.evaluate(() => Math.seedrandom('scrambles'));
  for (let count = 1; count <= ACTION_COUNT; count++) {
    await runRandomAction(page, getRandom);
    if (count % ACTIONS_PER_RETURN_HOME === 0) {
      await returnHome(page);
    }
  }
});

test('50 visits to the cube screens leak no GL context, timer or listener', async ({page}) => {
  test.setTimeout(900_000);
  const visits = [
    () => tapButtons(page, 'Academy', 'Beat the Clock'),
    () => resumeGuide(page),
    () =>
      tapButtons(
        page,
        'Solve My Cube',
        'New cube',
        'Manual',
        'More ways to paint',
        'Solved cube',
        'Done',
      ),
  ];
  async function runVisits(count) {
    for (let index = 0; index < count; index++) {
      await visits[index % visits.length]();
      await expect.poll(async () => (await readResources(page)).contextCount).toBeGreaterThan(0);
      while (!(await getButton(page, 'Solve My Cube').isVisible())) {
        await tapButtons(page, 'Back');
      }
    }
    await page.waitForTimeout(2000);
    return readResources(page);
  }

  await instrumentPage(page);
  await openApp(page, {stored: STORED});
  const baseline = await runVisits(visits.length);
  expect(await runVisits(50)).toEqual({...baseline, contextCount: 0});
});
