import {DEFAULT_VIEW_ANGLES, getArrows, parseMove, projectPlanePoint} from '../../src/engine';
import {CAPTION_MOVES} from '../../test/captionMoves';
import {expect, tapButtons} from './app';

const DRAG_STEP_COUNT = 6;
const SETTLE_MS = 550;

// Chromium takes a release in motion as a fling, and spends the next tap on stopping it.
const REST_BEFORE_RELEASE_MS = 120;

const sessions = new WeakMap();

export const getCube = page => page.getByRole('img', {name: /^Cube/});
export const getMap = page => page.getByRole('img', {name: 'Circle Map'});

export function waitUntilSettled(page) {
  return page.waitForTimeout(SETTLE_MS);
}

/** Sends a real touch event: 'touchStart', 'touchMove', 'touchEnd' or 'touchCancel'. */
export async function sendTouch(page, type, touchPoints = []) {
  if (!sessions.has(page)) {
    sessions.set(page, await page.context().newCDPSession(page));
  }
  await sessions.get(page).send('Input.dispatchTouchEvent', {type, touchPoints});
}

/** Puts a finger down at `from` and moves it to `to` without lifting it. */
export async function dragFinger(page, [from, to], stepCount = DRAG_STEP_COUNT) {
  await sendTouch(page, 'touchStart', [from]);
  for (let step = 1; step <= stepCount; step++) {
    const fraction = step / stepCount;
    await sendTouch(page, 'touchMove', [
      {x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction},
    ]);
  }
}

export async function swipeFinger(page, points, stepCount) {
  await dragFinger(page, points, stepCount);
  await sendTouch(page, 'touchEnd');
}

/** Converts points of the square viewport inside `locator` to page coordinates. */
export async function getPagePoints(locator, viewportPoints) {
  const box = await locator.boundingBox();
  const size = Math.min(box.width, box.height);
  return viewportPoints.map(({x, y}) => ({
    x: box.x + box.width / 2 + (x - 0.5) * size,
    y: box.y + box.height / 2 + (y - 0.5) * size,
  }));
}

/** Returns the ends of a swipe of `length` stickers that makes the quarter turn `notation`. */
export function getSwipePoints(
  page,
  notation,
  {length = 2, viewAngles = DEFAULT_VIEW_ANGLES} = {},
) {
  const {plane} = getArrows(parseMove(notation), viewAngles).findLast(
    ({shape}) => shape === 'straight',
  );
  return getPagePoints(
    getCube(page),
    [-1, length - 1].map(x => projectPlanePoint(plane, [x, 0], viewAngles)),
  );
}

export async function swipeMove(page, notation, options) {
  // A trial click touches nothing; it waits until the cube can be touched.
  await getCube(page).click({trial: true});
  await dragFinger(page, await getSwipePoints(page, notation, options));
  await page.waitForTimeout(REST_BEFORE_RELEASE_MS);
  await sendTouch(page, 'touchEnd');
}

/** Taps Hint and swipes one quarter turn of what it says. */
export async function followHint(page, options) {
  await tapButtons(page, 'Hint');
  await expect(getCube(page)).toHaveAccessibleName(/Hint:/);
  const [, caption] = (await getCube(page).getAttribute('aria-label')).match(/Hint: ([^,.]+)/);
  await swipeMove(page, CAPTION_MOVES[caption], options);
}
