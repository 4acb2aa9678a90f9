import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AccessibilityInfo, AppState, BackHandler, Dimensions} from 'react-native';
import {App} from '../App';
import {createAppStore} from '../src/store';
import {createFakeCamera, createFakeServices, createFakeStorage} from './fakeServices';

// Longer than the double-tap interval, and than the delay before Cube Review solves.
const TAP_INTERVAL_MS = 600;

const backListeners = new Set();

const PORTRAIT = {width: 390, height: 844};
export const LANDSCAPE = {width: 844, height: 390};

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function resizeWindow(size) {
  return act(async () => Dimensions.set({window: {...size, scale: 2, fontScale: 1}}));
}

export function setAppState(state) {
  AppState.currentState = state;
  return act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)),
  );
}

/** Calls the newest listener, as Android does first. */
export function pressHardwareBack() {
  return act(async () => [...backListeners].at(-1)());
}

function addBackListener(_, listener) {
  backListeners.add(listener);
  return {remove: () => backListeners.delete(listener)};
}

/** Renders the whole app at Home, on the real store and navigator. */
export async function renderApp({
  stored,
  storage = createFakeStorage(stored),
  cameraState,
  isSystemMotionReduced = false,
  isScreenReaderEnabled = false,
} = {}) {
  AppState.currentState = 'active';
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation(addBackListener);
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isSystemMotionReduced);
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(isScreenReaderEnabled);
  await resizeWindow(PORTRAIT);
  const camera = createFakeCamera(cameraState);
  const services = createFakeServices({storage, camera});
  const store = createAppStore(storage);
  render(<App services={services} store={store} />);
  await advanceTime(0);
  return {store, services, camera, storage};
}

export function getButton(name) {
  return screen.getByRole('button', {name});
}

/** Presses without letting time pass. */
export function pressButton(name) {
  return act(async () => {
    fireEvent.press(getButton(name));
  });
}

/** Presses each button in turn, at a child's pace. */
export async function tapButtons(...names) {
  for (const name of names) {
    await pressButton(name);
    await advanceTime(TAP_INTERVAL_MS);
  }
}

export function tapControl(role, name) {
  return act(async () => fireEvent.press(screen.getByRole(role, {name})));
}

export function getGateProblem() {
  return screen.getByText(/×/).props.children;
}

export async function answerGate({offset = 0} = {}) {
  const [a, b] = getGateProblem().match(/\d+/g);
  await tapButtons(...String(a * b + offset), 'Check answer');
}
