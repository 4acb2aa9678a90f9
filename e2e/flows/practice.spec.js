import {
  DEFAULT_VIEW_ANGLES,
  MAP_RINGS,
  SOLVED_STICKERS,
  applyMoves,
  getPolarPoint,
  getStickerPlane,
  parseMoves,
  projectPoint,
} from '../../src/engine';
import {getEmptyArcAngle, getViewportPoint} from '../../src/features/academy/circleMap/mapViewport';
import {STORED_PROGRESS} from '../../test/storedStates';
import {
  LANDSCAPE,
  PORTRAIT,
  expect,
  getButton,
  getVisibleText,
  openApp,
  tapButtons,
  test,
} from '../support/app';
import {instrumentPage, measureUsage} from '../support/instrumentation';
import {getVisibleStickers, readCubeStickers, readMapStickers} from '../support/pixels';
import {
  dragFinger,
  getCube,
  getMap,
  getPagePoints,
  getSwipePoints,
  sendTouch,
  swipeFinger,
  swipeMove,
  waitUntilSettled,
} from '../support/practice';

async function expectViewsAfter(page, notation) {
  const viewStickers = applyMoves(SOLVED_STICKERS, parseMoves(notation));
  await expect.poll(() => readMapStickers(page)).toBe(viewStickers);
  await expect.poll(() => readCubeStickers(page)).toBe(getVisibleStickers(viewStickers));
}

async function openSplitView(page) {
  await openApp(page, {stored: {progress: STORED_PROGRESS}});
  await tapButtons(page, 'Academy', 'Free Play', 'Open the Circle Map');
  await waitUntilSettled(page);
  await expectViewsAfter(page, '');
}

test('acceptance 8: turning the top layer moves its ring on the map', async ({page}) => {
  await openSplitView(page);
  await swipeMove(page, 'U', {length: 1});
  await expectViewsAfter(page, 'U');
});

for (const viewport of [
  PORTRAIT,
  LANDSCAPE,
  {width: 320, height: 568},
  {width: 568, height: 320},
]) {
  test(`acceptance 8: the enlarged map leaves the cube fully visible at ${viewport.width}x${viewport.height}`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await openSplitView(page);
    const map = await getMap(page).boundingBox();
    const cube = await getCube(page).boundingBox();
    const gap =
      viewport.width > viewport.height
        ? cube.x - (map.x + map.width)
        : cube.y - (map.y + map.height);
    expect(gap).toBeGreaterThanOrEqual(0);
    await expect(getCube(page)).toBeInViewport({ratio: 0.99});
  });
}

test('a drag along a ring turns a hidden layer in both views', async ({page}) => {
  await openSplitView(page);
  const ring = MAP_RINGS.find(({axis, layer}) => axis === 2 && layer === -1);
  const points = [0, 0.6].map(offset =>
    getViewportPoint(getPolarPoint(ring.center, ring.radius, getEmptyArcAngle(ring) + offset)),
  );
  await swipeFinger(page, await getPagePoints(getMap(page), points));
  await expectViewsAfter(page, "B'");
});

test('a drag beside the cube rotates both views and is no move', async ({page}) => {
  await openSplitView(page);
  await swipeFinger(
    page,
    await getPagePoints(getCube(page), [
      {x: 1, y: 0.9},
      {x: 0.7, y: 0.9},
    ]),
  );
  await expectViewsAfter(page, 'y');
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('quick swipes and Undo lose no move', async ({page}) => {
  await openSplitView(page);
  const swipes = await Promise.all(
    ['R', "M'", 'U', 'F'].map(notation => getSwipePoints(page, notation)),
  );
  for (const points of swipes) {
    await swipeFinger(page, points, 1);
  }
  await getButton(page, 'Undo').click();
  await expectViewsAfter(page, "R M' U");
});

test('a second finger does not disturb a swipe', async ({page}) => {
  await openSplitView(page);
  const [from, to] = await getSwipePoints(page, 'R');
  const [other] = await getPagePoints(getCube(page), [
    projectPoint(getStickerPlane(18).center, DEFAULT_VIEW_ANGLES),
  ]);
  await sendTouch(page, 'touchStart', [{...from, id: 1}]);
  await sendTouch(page, 'touchStart', [
    {...from, id: 1},
    {...other, id: 2},
  ]);
  await sendTouch(page, 'touchMove', [
    {...to, id: 1},
    {x: other.x + 80, y: other.y, id: 2},
  ]);
  await sendTouch(page, 'touchEnd');
  await expectViewsAfter(page, 'R');
});

test('a cancelled touch leaves no layer askew', async ({page}) => {
  await openSplitView(page);
  await dragFinger(page, await getSwipePoints(page, 'R', {length: 1}));
  await sendTouch(page, 'touchCancel');
  await expectViewsAfter(page, 'R');
});

test('rotating the phone in mid-drag makes the move once', async ({page}) => {
  await openSplitView(page);
  await dragFinger(page, await getSwipePoints(page, 'R', {length: 1}));
  await page.setViewportSize(LANDSCAPE);
  await expectViewsAfter(page, 'R');
  await sendTouch(page, 'touchEnd');
  await waitUntilSettled(page);
  await expectViewsAfter(page, 'R');
});

test('a tap on the enlarged map closes it', async ({page}) => {
  await openSplitView(page);
  await getMap(page).tap();
  await waitUntilSettled(page);
  await expect(getButton(page, 'Open the Circle Map')).toBeVisible();
});

test('a drag in progress draws frames without a React commit', async ({page}) => {
  await instrumentPage(page);
  await openSplitView(page);
  const points = await getSwipePoints(page, 'R');
  const drag = await measureUsage(page, () => dragFinger(page, points, 30));
  const release = await measureUsage(page, async () => {
    await sendTouch(page, 'touchEnd');
    await expect(getButton(page, 'Undo')).toBeEnabled();
  });
  expect(drag.drawCallCounts.length).toBeGreaterThan(10);
  expect(drag.commitCount).toBe(0);
  expect(release.commitCount).toBeGreaterThan(0);
});

test('a lesson is completed by real swipes', async ({page}) => {
  await openApp(page);
  await tapButtons(page, 'Academy', /^The Sunrise/, 'Try it');
  for (const notation of ['F', 'R', 'U', "R'", "U'", "F'"]) {
    await swipeMove(page, notation);
  }
  await expect(getVisibleText(page, 'You did it!')).toBeVisible();
  await expect(page.getByRole('img', {name: '3 of 3 stars'})).toBeVisible();
});
