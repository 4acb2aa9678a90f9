import {STORED_PROGRESS} from '../../test/storedStates';
import {answerGate, tapButtons} from '../support/app';

const STORE_RESPONSE_MS = 1100;

export const PARENT_SCENARIOS = {
  async parentArea({page, launchApp, captureScreen}) {
    await launchApp({stored: {progress: STORED_PROGRESS}});
    await tapButtons(page, 'For grown-ups', '9');
    await captureScreen('parent-gate');
    await tapButtons(page, 'Check answer');
    await answerGate(page);
    await captureScreen('parent-area');
    await tapButtons(page, 'Reset progress');
    await captureScreen('parent-reset');
    await tapButtons(page, 'Keep', 'About');
    await captureScreen('parent-about');
    await tapButtons(page, 'Back', 'Tip jar');
    await captureScreen('tip-loading', 100);
    await captureScreen('tip-price', STORE_RESPONSE_MS);
    await tapButtons(page, /^Leave a/);
    await captureScreen('tip-purchasing', 100);
  },

  async tipResults({page, launchApp, captureScreen}) {
    for (const tipStore of ['purchased', 'cancelled', 'pending', 'failed']) {
      await launchApp({query: {tipStore}});
      await tapButtons(page, 'For grown-ups');
      await answerGate(page);
      await tapButtons(page, 'Tip jar', /^Leave a/);
      await captureScreen(`tip-${tipStore}`, STORE_RESPONSE_MS);
    }
  },
};
