import {expect, openApp, test} from '../support/app';
import {ACADEMY_SCENARIOS} from './academyScenarios';
import {GUIDE_SCENARIOS} from './guideScenarios';
import {INPUT_SCENARIOS} from './inputScenarios';
import {findLayoutProblems} from './layoutAudit';
import {PARENT_SCENARIOS} from './parentScenarios';
import {WINDOW_SHAPES} from './windowShapes';

const SCENARIOS = {
  ...INPUT_SCENARIOS,
  ...GUIDE_SCENARIOS,
  ...ACADEMY_SCENARIOS,
  ...PARENT_SCENARIOS,
};
const FONT_SCALES = [1, 1.3];
const SETTLE_MS = 500;

for (const {width, height, ...windowQuery} of WINDOW_SHAPES) {
  for (const fontScale of FONT_SCALES) {
    const shapeName = `${width}x${height}-text${fontScale * 100}`;

    test.describe(shapeName, () => {
      test.use({viewport: {width, height}});

      for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
        test(scenarioName, async ({page}) => {
          await runScenario({
            page,
            launchApp: ({stored, query} = {}) =>
              openApp(page, {stored, query: {...windowQuery, fontScale, ...query}}),
            async captureScreen(stateName, delayMs = SETTLE_MS) {
              await page.waitForTimeout(delayMs);
              await page.screenshot({path: `screenshots/${shapeName}/${stateName}.png`});
              expect
                .soft(await page.evaluate(findLayoutProblems, windowQuery), stateName)
                .toEqual([]);
            },
          });
        });
      }
    });
  }
}
