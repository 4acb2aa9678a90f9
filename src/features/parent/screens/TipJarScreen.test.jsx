import {act, fireEvent, screen} from '@testing-library/react-native';
import {openParentArea} from '../../../../test/openParentArea';
import {advanceTime, getButton, pressButton} from '../../../../test/renderApp';

const BUY_LABEL = 'Leave a $1.99 tip';
const UNAVAILABLE = 'Tips unavailable right now.';
const RESPONSE_MS = 700;

async function pressAndAwaitStore(label) {
  await pressButton(label);
  await advanceTime(RESPONSE_MS);
}

async function openTipJar(behavior) {
  const app = await openParentArea();
  app.services.tipStore.setBehavior(behavior);
  await pressAndAwaitStore('Tip jar');
  return app;
}

test.each([
  ['purchased', 'Thank you!'],
  ['cancelled', 'No tip was sent'],
  ['pending', 'Waiting for approval'],
  ['failed', UNAVAILABLE],
])('the result %s shows "%s"', async (behavior, title) => {
  await openTipJar(behavior);
  await pressAndAwaitStore(BUY_LABEL);
  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('an unreachable store is unavailable', async () => {
  await openTipJar('unreachable');
  expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
});

test('loading turns into unavailable after 8 seconds', async () => {
  await openTipJar('hang');
  await advanceTime(7999 - RESPONSE_MS);
  expect(screen.getByText('Opening the tip jar')).toBeOnTheScreen();
  await advanceTime(1);
  expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
});

test('Try again loads the price once the store is back', async () => {
  const {services} = await openTipJar('unreachable');
  services.tipStore.setBehavior('purchased');
  await pressAndAwaitStore('Try again');
  expect(getButton(BUY_LABEL)).toBeEnabled();
});

test('no timeout runs while the purchase sheet is open', async () => {
  const {services} = await openTipJar('purchased');
  jest.spyOn(services.tipStore, 'buy').mockReturnValue(new Promise(() => {}));
  await pressButton(BUY_LABEL);
  await advanceTime(120_000);
  expect(screen.getByText('Over to the store')).toBeOnTheScreen();
});

test('a double tap buys once', async () => {
  const {services} = await openTipJar('purchased');
  const buy = jest.spyOn(services.tipStore, 'buy');
  const button = getButton(BUY_LABEL);
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(buy).toHaveBeenCalledTimes(1);
});

test('a tip changes nothing in the app', async () => {
  const {store} = await openTipJar('purchased');
  const state = store.getState();
  await pressAndAwaitStore(BUY_LABEL);
  expect(store.getState()).toBe(state);
});

test('the store is not asked for the product before the tip jar opens', async () => {
  const {services} = await openParentArea();
  expect(services.tipStore.getProduct).not.toHaveBeenCalled();
});
