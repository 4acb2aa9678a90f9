import {STORED_PROGRESS, createStoredGuide} from '../../test/storedStates';
import {SCRAMBLED_STICKERS} from '../../test/syntheticScan';
import {answerGate, expect, getButton, openApp, tapButtons, test} from '../support/app';
import {resumeGuide} from '../support/guide';

/** Clicks the button `name`, and 150 ms later whatever is then at `widthFraction` across it. */
async function doubleTapButton(page, name, widthFraction) {
  await getButton(page, name).tap({trial: true});
  await getButton(page, name).evaluate(async (button, fraction) => {
    const {left, top, width, height} = button.getBoundingClientRect();
    button.click();
    await new Promise(resolve => setTimeout(resolve, 150));
    document
      .elementFromPoint(left + width * fraction, top + height / 2)
      .dispatchEvent(new MouseEvent('click', {bubbles: true}));
  }, widthFraction);
  await page.waitForTimeout(500);
}

test('a double tap on Reset progress does not answer its question', async ({page}) => {
  await openApp(page, {stored: {progress: STORED_PROGRESS}});
  await tapButtons(page, 'For grown-ups');
  await answerGate(page);
  await doubleTapButton(page, 'Reset progress', 0.25);
  await expect(page.getByText('Reset progress?')).toBeVisible();
});

test('a double tap that closes a lesson’s sheet takes no hint', async ({page}) => {
  await openApp(page);
  await tapButtons(page, 'Academy', /^One little turn/);
  await doubleTapButton(page, 'Try it', 0.5);
  await expect(page.getByRole('img', {name: '3 of 3 stars'})).toBeVisible();
});

test('a double tap on Fix does not confirm the uncorrected cube', async ({page}) => {
  await openApp(page, {stored: {guide: createStoredGuide(SCRAMBLED_STICKERS, 20)}});
  await resumeGuide(page);
  await doubleTapButton(page, 'Fix', 0.5);
  await expect(getButton(page, 'Not turned yet')).toBeVisible();
});
