import sharp from 'sharp';
import {
  COLOR_NAMES,
  DEFAULT_VIEW_ANGLES,
  MAP_REST_POSITIONS,
  STANDARD_COLOR_SCHEME,
  getArrows,
  getFaceByColor,
  parseMove,
  projectPlanePoint,
} from '../../src/engine';
import {getViewportPoint} from '../../src/features/academy/circleMap/mapViewport';
import {CAPTION_MOVES} from '../../test/captionMoves';
import {expect, tapButtons} from './app';

const DRAG_STEP_COUNT = 6;
const SETTLE_MS = 450;

// Beside the dot that marks a center, in map coordinates.
const MAP_SAMPLE_OFFSET = 0.06;

const STICKER_RGB = {
  white: [255, 255, 255],
  yellow: [255, 231, 74],
  blue: [47, 107, 238],
  green: [18, 184, 134],
  red: [217, 37, 53],
  orange: [255, 138, 20],
};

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
  await swipeFinger(page, await getSwipePoints(page, notation, options));
}

/** Taps Hint and swipes one quarter turn of what it says. */
export async function followHint(page, options) {
  await tapButtons(page, 'Hint');
  await expect(getCube(page)).toHaveAccessibleName(/Hint:/);
  const [, caption] = (await getCube(page).getAttribute('aria-label')).match(/Hint: ([^,.]+)/);
  await swipeMove(page, CAPTION_MOVES[caption], options);
}

function findNearestColor(rgb) {
  const distances = COLOR_NAMES.map(name =>
    Math.hypot(...STICKER_RGB[name].map((value, channel) => value - rgb[channel])),
  );
  return COLOR_NAMES[distances.indexOf(Math.min(...distances))];
}

/** Returns the face letters of the colors on screen at the viewport points of `locator`. */
export async function readStickers(locator, viewportPoints) {
  const points = await getPagePoints(locator, viewportPoints);
  const screenshot = await locator.page().screenshot({scale: 'css'});
  const {data, info} = await sharp(screenshot).raw().toBuffer({resolveWithObject: true});
  return points
    .map(({x, y}) => data.subarray((Math.floor(y) * info.width + Math.floor(x)) * info.channels))
    .map(rgb => getFaceByColor(STANDARD_COLOR_SCHEME, findNearestColor(rgb)))
    .join('');
}

export function readMapStickers(page) {
  return readStickers(
    getMap(page),
    MAP_REST_POSITIONS.map(({x, y}) => getViewportPoint({x: x + MAP_SAMPLE_OFFSET, y})),
  );
}
