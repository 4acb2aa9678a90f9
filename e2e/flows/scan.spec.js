import {LIGHTINGS, SCRAMBLED_STICKERS} from '../../test/syntheticScan';
import {
  SOLVED_STICKERS,
  applyMoves,
  getGuideOrientation,
  getViewStickers,
  parseMoves,
} from '../../src/engine';
import {expect, getVisibleText, openApp, tapButtons, tapGuardedButton, test} from '../support/app';
import {installCamera, scanFaces} from '../support/camera';
import {followCaptions, readFrontFace} from '../support/guide';
import {getVisibleStickers, readCubeStickers} from '../support/pixels';
import {followHint} from '../support/practice';

/** Takes the browser offline and serves the app's own files from disk, as a phone does. */
async function goOffline(context, baseURL) {
  await context.setOffline(true);
  await context.route(`${baseURL}/**`, route => {
    const {pathname} = new URL(route.request().url());
    return route.fulfill({
      path: `dev/build${pathname === '/' ? '/index.html' : decodeURIComponent(pathname)}`,
    });
  });
}

test('six faces scanned under a warm lamp reach the guide', async ({page}) => {
  await installCamera(page);
  await openApp(page);
  await tapButtons(page, 'Solve My Cube', 'Scan');
  await scanFaces(page, SCRAMBLED_STICKERS, {lighting: LIGHTINGS.warmLamp});
  await tapButtons(page, 'Start Guide');
  const viewStickers = getViewStickers(
    SCRAMBLED_STICKERS,
    getGuideOrientation(await readFrontFace(page)),
  );
  await expect.poll(() => readCubeStickers(page)).toBe(getVisibleStickers(viewStickers));
});

test('acceptance 11: scan, solve and a round work offline, and progress survives a restart', async ({
  page,
  context,
  baseURL,
}) => {
  const stickers = applyMoves(SOLVED_STICKERS, parseMoves("R U2 B' L"));
  const requestedUrls = [];
  context.on('request', request => requestedUrls.push(request.url()));
  await goOffline(context, baseURL);
  await installCamera(page);
  await openApp(page);

  await tapButtons(page, 'Solve My Cube', 'Scan');
  await scanFaces(page, stickers);
  await tapButtons(page, 'Start Guide');
  expect((await followCaptions(page, stickers)).isSolved()).toBe(true);
  await tapGuardedButton(page, 'Yes');

  await tapButtons(page, 'Home', 'Academy', 'Scramble', 'Easy');
  await followHint(page);
  await followHint(page);
  await expect(getVisibleText(page, 'You did it!')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('img', {name: 'Total stars: 2'})).toBeVisible();
  expect(requestedUrls.filter(url => new URL(url).origin !== baseURL)).toEqual([]);
});
