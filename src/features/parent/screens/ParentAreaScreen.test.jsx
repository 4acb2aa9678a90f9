import {act, fireEvent, screen} from '@testing-library/react-native';
import {openParentArea} from '../../../../test/openParentArea';
import {getButton, tapButtons, tapControl} from '../../../../test/renderApp';
import {STORED_PROGRESS, createStoredRound} from '../../../../test/storedStates';
import {SCRAMBLED_STICKERS} from '../../../../test/syntheticScan';
import {DEFAULT_PROGRESS, fillDraft} from '../../../store';

function fireSliderEvent(label, eventName, value) {
  return act(async () => fireEvent(screen.getByLabelText(label), eventName, value));
}

async function showFirstGuideStep(store) {
  await act(async () => store.dispatch(fillDraft(SCRAMBLED_STICKERS)));
  await tapButtons('Back', 'Solve My Cube', 'Manual', 'Done', 'Start Guide', 'Ready');
}

test('with narration off the guide is not spoken', async () => {
  const {store, services} = await openParentArea();
  await tapControl('switch', 'Narration');
  await showFirstGuideStep(store);
  expect(services.narration.speakText).not.toHaveBeenCalled();
});

test('releasing the volume slider speaks a sample at that volume', async () => {
  const {services} = await openParentArea();
  await fireSliderEvent('Narration volume', 'slidingComplete', 0.3);
  expect(services.narration.speakText).toHaveBeenCalledWith('Right side up. Great job!', 0.3);
});

test('with sound effects on a guide step plays the turn effect', async () => {
  const {store, services} = await openParentArea();
  await showFirstGuideStep(store);
  expect(services.sound.playSound).toHaveBeenCalledWith('turn');
});

test('with sound effects off a guide step is silent', async () => {
  const {store, services} = await openParentArea();
  await tapControl('switch', 'Sound effects');
  await showFirstGuideStep(store);
  expect(services.sound.playSound).not.toHaveBeenCalled();
});

test('a guide starts at the chosen guide speed', async () => {
  const {store} = await openParentArea();
  await fireSliderEvent('Guide speed', 'valueChange', 0.5);
  await showFirstGuideStep(store);
  expect(getButton('Pace: slow')).toBeOnTheScreen();
});

test('with Reduce Motion on a celebration has no confetti', async () => {
  await openParentArea();
  await tapControl('radio', 'Reduce Motion: On');
  await tapButtons(
    'Back',
    'Solve My Cube',
    'Manual',
    'More ways to paint',
    'Solved cube',
    'Done',
    'Start Guide',
  );
  expect(screen.getByText('Already solved!')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Confetti')).toBeNull();
});

describe('Reset progress', () => {
  const stored = {
    progress: STORED_PROGRESS,
    rounds: [createStoredRound()],
    settings: {theme: 'fruits'},
  };

  test('says what is lost', async () => {
    await openParentArea(stored);
    await tapButtons('Reset progress');
    expect(screen.getByText(/^Level 3, 27 stars, all points/)).toBeOnTheScreen();
  });

  test('erases progress and rounds, and keeps settings', async () => {
    const {store} = await openParentArea(stored);
    await tapButtons('Reset progress', 'Reset');
    expect(store.getState()).toMatchObject({
      progress: DEFAULT_PROGRESS,
      rounds: [],
      settings: {theme: 'fruits'},
    });
  });

  test('changes nothing when declined', async () => {
    const {store} = await openParentArea(stored);
    await tapButtons('Reset progress', 'Keep');
    expect(store.getState().progress).toEqual(STORED_PROGRESS);
  });
});

describe('About', () => {
  test('shows the version', async () => {
    await openParentArea();
    await tapButtons('About');
    expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
  });

  test('opens a link in the system browser', async () => {
    const {services} = await openParentArea();
    await tapButtons('About');
    await tapControl('link', 'World Cube Association');
    expect(services.links.openURL).toHaveBeenCalledWith('https://www.worldcubeassociation.org');
  });

  test('says so when no browser opens a link', async () => {
    const {services} = await openParentArea();
    services.links.openURL.mockRejectedValue(new Error('no handler for url'));
    await tapButtons('About');
    await tapControl('link', 'World Cube Association');
    expect(screen.getByText(/^No browser could open/)).toBeOnTheScreen();
  });
});
