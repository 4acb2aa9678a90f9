import {test as baseTest, expect} from '@playwright/test';

export {expect};

export const PORTRAIT = {width: 390, height: 844};
export const LANDSCAPE = {width: 844, height: 390};

// Slightly longer than the interval in which the app ignores a second tap.
const DOUBLE_TAP_WAIT_MS = 550;

/** Playwright's `test`, failing on any uncaught exception or logged error in the page. */
export const test = baseTest.extend({
  page: async ({page}, runTest) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack || error.message));
    page.on('console', message => message.type() === 'error' && errors.push(message.text()));
    // Hermes lacks these built-ins, so the flows run without them too.
    await page.addInitScript(() => {
      delete window.FinalizationRegistry;
      delete Array.prototype.toSorted;
    });
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export function getButton(page, name) {
  return page.getByRole('button', {name, exact: true});
}

export function getVisibleText(page, text) {
  return page.getByText(text).filter({visible: true});
}

export async function tapButtons(page, ...names) {
  for (const name of names) {
    await getButton(page, name).tap();
  }
}

/** Taps a button that ignores the second tap of a double tap. */
export async function tapGuardedButton(page, name) {
  await getButton(page, name).waitFor();
  await page.evaluate(
    delayMs => new Promise(resolve => setTimeout(resolve, delayMs)),
    DOUBLE_TAP_WAIT_MS,
  );
  await tapButtons(page, name);
}

/** Opens Home. `stored` maps slice names to their state at first launch; `query` goes to the dev entry. */
export async function openApp(page, {stored = {}, query = {}} = {}) {
  await page.addInitScript(slices => {
    for (const [name, state] of Object.entries(slices)) {
      const key = `twistling.v1.${name}`;
      localStorage.setItem(key, localStorage.getItem(key) ?? JSON.stringify(state));
    }
  }, stored);
  await page.goto(`/?${new URLSearchParams(query)}`);
  await getButton(page, 'Solve My Cube').waitFor();
}

export async function answerGate(page, {offset = 0} = {}) {
  const [a, b] = (await getVisibleText(page, /×/).textContent()).match(/\d+/g);
  await tapButtons(page, ...String(a * b + offset), 'Check answer');
}
