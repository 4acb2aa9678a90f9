import {solveCube} from '../../src/engine';
import {createStoredGuide} from '../../test/storedStates';
import {SCRAMBLED_STICKERS} from '../../test/syntheticScan';
import {tapButtons, tapGuardedButton} from '../support/app';
import {resumeGuide} from '../support/guide';

const TURN_MS = 1800;
const {moves} = solveCube(SCRAMBLED_STICKERS);

function createGuideAtMove(isMatch) {
  return createStoredGuide(SCRAMBLED_STICKERS, moves.findIndex(isMatch) + 1);
}

export const GUIDE_SCENARIOS = {
  async guideFix({page, launchApp, captureScreen}) {
    await launchApp({
      stored: {guide: createGuideAtMove(move => move.algorithmId === 'cornerInsert')},
    });
    await tapButtons(page, 'Solve My Cube');
    await captureScreen('guide-resume');
    await tapButtons(page, 'Continue');
    await captureScreen('guide-resume-choice');
    await tapGuardedButton(page, 'Before the turn');
    await captureScreen('guide-move', TURN_MS);
    await tapButtons(page, 'Fix', 'Turned the other way');
    await captureScreen('guide-fix');
    await tapButtons(page, 'Done');
    await captureScreen('guide-hold', 1200);
  },

  async guideRotation({page, launchApp, captureScreen}) {
    await launchApp({
      stored: {
        guide: createGuideAtMove((move, index) => move.frontFace !== moves[index + 1].frontFace),
      },
    });
    await resumeGuide(page);
    await tapButtons(page, 'Step forward');
    await captureScreen('guide-spin', 2 * TURN_MS);
    await tapButtons(page, 'Step forward');
    await captureScreen('guide-skipped-turn');
  },

  async guideStageEnd({page, launchApp, captureScreen}) {
    await launchApp({
      stored: {guide: createGuideAtMove((move, index) => move.stage !== moves[index + 1].stage)},
    });
    await resumeGuide(page);
    await tapGuardedButton(page, 'Yes');
    await captureScreen('guide-stage-end', 1200);
  },

  async guideReduceMotion({page, launchApp, captureScreen}) {
    await launchApp({
      stored: {guide: createGuideAtMove(move => move.turns === 2), settings: {reduceMotion: true}},
    });
    await resumeGuide(page);
    await captureScreen('guide-reduce-motion');
  },

  async guideEnd({page, launchApp, captureScreen}) {
    await launchApp({
      stored: {
        guide: createStoredGuide(SCRAMBLED_STICKERS, moves.length),
        settings: {theme: 'animals'},
      },
    });
    await resumeGuide(page);
    await tapGuardedButton(page, 'Yes');
    await captureScreen('guide-final-check');
    await tapButtons(page, 'Not yet');
    await captureScreen('guide-not-yet');
    await tapButtons(page, 'Close', 'Yes');
    await captureScreen('guide-celebration', 1500);
  },
};
