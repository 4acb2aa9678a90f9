import {screen} from '@testing-library/react-native';
import {useKeepAwake} from 'expo-keep-awake';
import {AccessibilityInfo} from 'react-native';
import {CAPTION_MOVES} from '../../../../test/captionMoves';
import {
  PLAIN_STEP,
  SOLUTION,
  STEP_COUNT,
  findStepNumber,
  openGuide,
} from '../../../../test/openGuide';
import {
  LANDSCAPE,
  advanceTime,
  getButton,
  pressButton,
  resizeWindow,
  setAppState,
  tapButtons,
} from '../../../../test/renderApp';
import {applyMoves, invertMove, parseMove} from '../../../engine';
import {selectGuide, selectGuideStep, selectSettings} from '../../../store';

const STEP_BEFORE_ROTATION = findStepNumber(
  (move, nextMove) => move.frontFace !== nextMove.frontFace,
);
const LAST_CROSS_STEP = findStepNumber((_, nextMove) => nextMove.stage !== 'cross');

const getCounter = stepNumber => screen.getByText(`Step ${stepNumber} of ${STEP_COUNT}`);
const getCaption = () => Object.keys(CAPTION_MOVES).find(caption => screen.queryByText(caption));

test('acceptance 5: back twice and forward once from step 5 gives step 4', async () => {
  const {store} = await openGuide(5);
  await tapButtons('Step back', 'Step back', 'Step forward');
  expect(getCounter(4)).toBeOnTheScreen();
  expect(selectGuideStep(store.getState()).stickers).toBe(
    applyMoves(SOLUTION.sourceState, SOLUTION.moves.slice(0, 4)),
  );
});

test('Step back shows the inverse of the move that was made', async () => {
  await openGuide(PLAIN_STEP);
  const move = parseMove(CAPTION_MOVES[getCaption()]);
  await tapButtons('Step back');
  expect(parseMove(CAPTION_MOVES[getCaption()])).toEqual(invertMove(move));
});

test('Step back from an unconfirmed rotation asks for no move', async () => {
  await openGuide(STEP_BEFORE_ROTATION);
  await tapButtons('Step forward', 'Step back');
  expect(screen.getByText('Hold your cube like this')).toBeOnTheScreen();
});

test('a half turn has a "2 times" badge', async () => {
  await openGuide(findStepNumber(move => move.turns === 2));
  expect(screen.getByText('2 times')).toBeOnTheScreen();
});

test('Ready after a rotation shows the move of the same step', async () => {
  await openGuide(STEP_BEFORE_ROTATION);
  await tapButtons('Step forward');
  expect(getCaption()).toMatch(/^Spin the cube/);
  await tapButtons('Ready');
  expect(getCounter(STEP_BEFORE_ROTATION + 1)).toBeOnTheScreen();
  expect(screen.getByText('Did your cube match?')).toBeOnTheScreen();
});

test('Step forward past a rotation still asks for the move that it skipped', async () => {
  await openGuide(STEP_BEFORE_ROTATION);
  await tapButtons('Step forward', 'Step forward');
  expect(getCounter(STEP_BEFORE_ROTATION + 2)).toBeOnTheScreen();
  expect(screen.getByText(/^(Right|Left|Top|Bottom|Front) .*\. Then: /)).toBeOnTheScreen();
});

test('Yes ignores a second tap within 500 ms', async () => {
  await openGuide(PLAIN_STEP);
  await pressButton('Yes');
  await advanceTime(499);
  await pressButton('Yes');
  expect(getCounter(PLAIN_STEP + 1)).toBeOnTheScreen();
});

test('the step survives resizing the window', async () => {
  await openGuide(5);
  await resizeWindow(LANDSCAPE);
  expect(getCounter(5)).toBeOnTheScreen();
});

test('the screen stays awake', async () => {
  await openGuide(1);
  expect(useKeepAwake).toHaveBeenCalled();
});

test('only the final Yes clears the guide', async () => {
  const {store} = await openGuide(STEP_COUNT);
  await tapButtons('Yes');
  expect(selectGuide(store.getState())).not.toBeNull();
  await tapButtons('Yes');
  expect(selectGuide(store.getState())).toBeNull();
});

test('the celebration leads Home', async () => {
  await openGuide(STEP_COUNT);
  await tapButtons('Yes', 'Yes', 'Home');
  expect(screen.getByText('One turn at a time')).toBeOnTheScreen();
});

describe('Play', () => {
  test.each([
    [0.5, 7300],
    [1, 3650],
    [2, 1825],
  ])('at guideSpeed %d advances a quarter turn after %d ms', async (guideSpeed, durationMs) => {
    await openGuide(PLAIN_STEP, {playbackSpeed: guideSpeed});
    await pressButton('Play');
    await advanceTime(durationMs - 1);
    expect(getCounter(PLAIN_STEP)).toBeOnTheScreen();
    await advanceTime(1);
    expect(getCounter(PLAIN_STEP + 1)).toBeOnTheScreen();
  });

  test('ignores a Yes that comes just after it advanced', async () => {
    await openGuide(PLAIN_STEP);
    await pressButton('Play');
    await advanceTime(3650);
    await pressButton('Yes');
    expect(getCounter(PLAIN_STEP + 1)).toBeOnTheScreen();
  });

  test('passes a rotation without a tap', async () => {
    await openGuide(STEP_BEFORE_ROTATION);
    await tapButtons('Step forward', 'Play');
    await advanceTime(7000);
    expect(screen.getByText('Did your cube match?')).toBeOnTheScreen();
  });

  test('waits at the end of a stage', async () => {
    await openGuide(LAST_CROSS_STEP);
    await tapButtons('Play');
    await advanceTime(7000);
    await advanceTime(60_000);
    expect(screen.getByText('White cross done!')).toBeOnTheScreen();
  });

  test.each([
    ['Pause', () => tapButtons('Pause')],
    ['the background', () => setAppState('background')],
  ])('stops on %s', async (_, interruptPlayback) => {
    await openGuide(PLAIN_STEP);
    await tapButtons('Play');
    await interruptPlayback();
    await advanceTime(7000);
    expect(getCounter(PLAIN_STEP)).toBeOnTheScreen();
  });

  test('the pace button leaves the setting alone', async () => {
    const {store} = await openGuide(1);
    await tapButtons('Pace: medium');
    expect(getButton('Pace: fast')).toBeOnTheScreen();
    expect(selectSettings(store.getState()).guideSpeed).toBe(1);
  });
});

describe('narration', () => {
  test('speaks the caption at narrationVolume', async () => {
    const {services} = await openGuide(PLAIN_STEP, {settings: {narrationVolume: 0.4}});
    expect(services.narration.speakText).toHaveBeenLastCalledWith(`${getCaption()}.`, 0.4);
  });

  test('repeats on Show again', async () => {
    const {services} = await openGuide(PLAIN_STEP);
    services.narration.speakText.mockClear();
    await tapButtons('Show again');
    expect(services.narration.speakText).toHaveBeenCalledTimes(1);
  });

  test('stops in the background', async () => {
    const {services} = await openGuide(PLAIN_STEP);
    services.narration.stopSpeech.mockClear();
    await setAppState('background');
    expect(services.narration.stopSpeech).toHaveBeenCalled();
  });

  test('goes to a screen reader in place of the app’s own voice', async () => {
    const {services} = await openGuide(PLAIN_STEP, {isScreenReaderEnabled: true});
    expect(services.narration.speakText).not.toHaveBeenCalled();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(`${getCaption()}.`);
  });
});

test.each([
  [null, true, 1],
  [null, false, 0],
  [true, false, 1],
  [false, true, 0],
])(
  'reduceMotion %s with the system setting %s shows %d before picture',
  async (reduceMotion, isSystemMotionReduced, count) => {
    await openGuide(PLAIN_STEP, {settings: {reduceMotion}, isSystemMotionReduced});
    expect(screen.queryAllByRole('img', {name: /^Before, with an arrow/})).toHaveLength(count);
  },
);
