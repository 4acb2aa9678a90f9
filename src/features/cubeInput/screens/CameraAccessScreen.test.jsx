import {screen} from '@testing-library/react-native';
import {openScan} from '../../../../test/openScan';
import {
  answerGate,
  getButton,
  renderApp,
  setAppState,
  tapButtons,
} from '../../../../test/renderApp';

const UNDETERMINED = {status: 'undetermined', canAskAgain: true};
const BLOCKED = {status: 'denied', canAskAgain: false};

async function openGateForSettings() {
  const app = await renderApp({cameraState: {permission: BLOCKED}});
  await tapButtons('Solve My Cube', 'Ask a grown-up');
  return app;
}

test('acceptance 4: after the permission is denied, Scan is disabled and Manual works', async () => {
  await openScan({permission: UNDETERMINED, promptResult: BLOCKED});
  await tapButtons('Ask a grown-up');
  await answerGate();
  await tapButtons('Back', 'Back');
  expect(getButton('Scan')).toBeDisabled();
  expect(screen.getByText('The camera is turned off')).toBeOnTheScreen();
  await tapButtons('Manual');
  expect(screen.getByText('Paint your cube')).toBeOnTheScreen();
});

test('an incorrect gate answer shows no permission prompt', async () => {
  const {camera} = await openScan({permission: UNDETERMINED});
  await tapButtons('Ask a grown-up');
  await answerGate({offset: 1});
  expect(camera.promptCount).toBe(0);
});

test('granting the permission opens the camera', async () => {
  await openScan({permission: UNDETERMINED});
  await tapButtons('Ask a grown-up');
  await answerGate();
  expect(screen.getByText('Side 1 of 6')).toBeOnTheScreen();
});

test('system settings open only after the gate', async () => {
  const {services} = await openGateForSettings();
  expect(services.links.openSettings).not.toHaveBeenCalled();
  await answerGate();
  expect(services.links.openSettings).toHaveBeenCalledTimes(1);
});

test('access granted in system settings is noticed on return', async () => {
  const {camera} = await openGateForSettings();
  await answerGate();
  await setAppState('background');
  camera.permission = {status: 'granted', canAskAgain: true};
  await setAppState('active');
  expect(screen.getByText('Side 1 of 6')).toBeOnTheScreen();
});

test.each([
  ['a mount error', {mountEvent: 'onMountError'}],
  ['an empty lens list', {lenses: []}],
])('%s disables Scan with the reason', async (_, cameraState) => {
  await openScan(cameraState);
  await tapButtons('Back');
  expect(getButton('Scan')).toBeDisabled();
  expect(screen.getByText('No camera was found')).toBeOnTheScreen();
});
