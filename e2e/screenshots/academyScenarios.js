import {STORED_PROGRESS} from '../../test/storedStates';
import {getButton, tapButtons} from '../support/app';
import {followHint, swipeMove} from '../support/practice';

export const ACADEMY_SCENARIOS = {
  async practice({page, launchApp, captureScreen}) {
    await launchApp();
    await tapButtons(page, 'Academy', 'Scramble');
    await captureScreen('academy-scramble-choice');
    await tapButtons(page, 'Medium');
    await captureScreen('practice-swipe-cue', 900);
    await tapButtons(page, 'Open the Circle Map');
    await captureScreen('practice-map-cue', 900);
    await swipeMove(page, "E'");
    await tapButtons(page, 'Hint');
    await captureScreen('practice-map-hint');
    await tapButtons(page, 'Back');
    await captureScreen('practice-leave');
  },

  async freePlay({page, launchApp, captureScreen}) {
    await launchApp({stored: {progress: STORED_PROGRESS}});
    await captureScreen('home');
    await tapButtons(page, 'Themes');
    await page.getByRole('radio', {name: 'Animals'}).tap();
    await captureScreen('themes');
    await tapButtons(page, 'Back', 'Academy', 'Free Play', 'Open the Circle Map');
    await captureScreen('practice-free-play', 1000);
  },

  async clock({page, launchApp, captureScreen}) {
    await launchApp({stored: {progress: STORED_PROGRESS}});
    await tapButtons(page, 'Academy');
    await captureScreen('academy');
    await tapButtons(page, 'Beat the Clock');
    await followHint(page);
    await captureScreen('practice-clock', 1200);
    await followHint(page);
    await followHint(page);
    await followHint(page);
    await getButton(page, 'Again').waitFor();
    await captureScreen('result-level-up', 1200);
  },

  async errorBoundary({page, launchApp, captureScreen}) {
    await launchApp();
    // The error that this scenario provokes is logged, and is no failure.
    page.removeAllListeners('console');
    await page.evaluate(() => {
      WebGL2RenderingContext.prototype.createProgram = null;
    });
    await tapButtons(page, 'Solve My Cube', 'Manual', 'More ways to paint', 'Solved cube', 'Done');
    await getButton(page, 'Home').waitFor();
    await captureScreen('error');
  },

  async lesson({page, launchApp, captureScreen}) {
    await launchApp();
    await tapButtons(page, 'Academy', /^The Elevator/);
    await captureScreen('lesson-intro');
    await tapButtons(page, 'Try it');
    await captureScreen('lesson', 3400);
    for (const notation of ['R', 'U', "R'"]) {
      await swipeMove(page, notation);
    }
    await getButton(page, 'Again').waitFor();
    await captureScreen('result', 2000);
  },
};
