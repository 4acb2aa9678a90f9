import {act, fireEvent, screen} from '@testing-library/react-native';
import {CAPTION_MOVES} from '../../../../test/captionMoves';
import {
  LANDSCAPE,
  advanceTime,
  getButton,
  pressButton,
  pressHardwareBack,
  renderApp,
  resizeWindow,
  setAppState,
  tapButtons,
} from '../../../../test/renderApp';
import {STORED_PROGRESS} from '../../../../test/storedStates';
import {SOLVED_STICKERS, getLesson} from '../../../engine';
import {selectProgress, selectRound} from '../../../store';

const RESULT_DELAY_MS = 2000;

const getCube = () => screen.getByRole('img', {name: /^Cube/});

async function openAcademy(...buttonNames) {
  const app = await renderApp({stored: {progress: STORED_PROGRESS}});
  await tapButtons('Academy', ...buttonNames);
  return app;
}

/** Turns layers through the cube's screen reader actions. */
async function turnLayers(...notations) {
  for (const actionName of notations) {
    await act(async () => fireEvent(getCube(), 'accessibilityAction', {nativeEvent: {actionName}}));
  }
}

async function followHints(count) {
  for (let index = 0; index < count; index++) {
    await tapButtons('Hint');
    const caption = Object.keys(CAPTION_MOVES).find(text =>
      screen.queryByLabelText(new RegExp(`Hint: ${text}`)),
    );
    await turnLayers(CAPTION_MOVES[caption]);
  }
  await advanceTime(RESULT_DELAY_MS);
}

test('acceptance 7: a scramble finished with 2 hints gives 2 stars and adds its points', async () => {
  const {store} = await openAcademy('Scramble', 'Easy');
  await followHints(2);
  expect(screen.getByRole('img', {name: '2 of 3 stars'})).toBeOnTheScreen();
  expect(screen.getByText('+80 points')).toBeOnTheScreen();
  expect(selectProgress(store.getState())).toMatchObject({totalPoints: 350, totalStars: 29});
});

test('passing a multiple of 100 points shows the level-up banner', async () => {
  await openAcademy('Scramble', 'Easy');
  await followHints(2);
  expect(screen.getByText('Level up! You are level 4')).toBeOnTheScreen();
});

test('the round and the open map survive resizing the window', async () => {
  const {store} = await openAcademy('Scramble', 'Hard', 'Open the Circle Map');
  await turnLayers('M');
  const round = selectRound(store.getState());
  await resizeWindow(LANDSCAPE);
  expect(selectRound(store.getState())).toBe(round);
  expect(getButton('Close the Circle Map')).toBeOnTheScreen();
});

test('a double tap on the thumbnail leaves the map open', async () => {
  await openAcademy('Free Play');
  await pressButton('Open the Circle Map');
  await pressButton('Close the Circle Map');
  expect(getButton('Close the Circle Map')).toBeOnTheScreen();
});

test('a move plays the snap effect', async () => {
  const {services} = await openAcademy('Free Play');
  await turnLayers('R');
  expect(services.sound.playSound).toHaveBeenLastCalledWith('snap');
});

describe('leaving', () => {
  test('an untouched round asks nothing', async () => {
    await openAcademy('Scramble', 'Hard', 'Back');
    expect(getButton('Free Play')).toBeOnTheScreen();
  });

  test('a started round saves nothing', async () => {
    const {storage} = await openAcademy('Scramble', 'Hard');
    await turnLayers('R');
    await tapButtons('Back', 'Leave');
    expect(getButton('Free Play')).toBeOnTheScreen();
    expect(storage.setItem).not.toHaveBeenCalled();
  });

  test('with Android Back asks first', async () => {
    await openAcademy('Scramble', 'Hard');
    await turnLayers('R');
    await pressHardwareBack();
    expect(screen.getByText('Leave this round?')).toBeOnTheScreen();
  });

  test('is declined by Android Back on the question', async () => {
    await openAcademy('Scramble', 'Hard');
    await turnLayers('R');
    await tapButtons('Back');
    await pressHardwareBack();
    expect(getButton('Hint')).toBeOnTheScreen();
  });
});

describe('a lesson', () => {
  test('without stars is marked as the next', async () => {
    await openAcademy();
    expect(getButton('Match the middle, 0 stars, next lesson')).toBeOnTheScreen();
  });

  test('returns to its start, with all stars, after Show me', async () => {
    const {store} = await openAcademy(/^The Elevator/, 'Try it');
    await turnLayers('D');
    await tapButtons('Show me');
    await advanceTime(10_000);
    expect(selectRound(store.getState())).toMatchObject({
      stickers: getLesson('rightCorner').startState,
      hintsUsed: 0,
      result: null,
    });
  });

  test('completes by another route in another orientation', async () => {
    await openAcademy(/^One little turn/, 'Try it');
    await turnLayers('y', "L'", "L'", "L'");
    await advanceTime(RESULT_DELAY_MS);
    expect(screen.getByText('You did it!')).toBeOnTheScreen();
  });

  test('leads to the following lesson with Next', async () => {
    await openAcademy(/^One little turn/, 'Try it');
    await followHints(1);
    await tapButtons('Next');
    expect(screen.getByText(/^Turn the side two times/)).toBeOnTheScreen();
  });
});

describe('Beat the Clock', () => {
  test('does not run before the first move', async () => {
    await openAcademy('Beat the Clock');
    await advanceTime(5000);
    expect(screen.getByRole('timer')).toHaveTextContent('0:00');
  });

  test('pauses in the background', async () => {
    await openAcademy('Beat the Clock');
    await turnLayers('M');
    await advanceTime(3000);
    await setAppState('background');
    await advanceTime(30_000);
    await setAppState('active');
    await advanceTime(2000);
    expect(screen.getByRole('timer')).toHaveTextContent('0:05');
  });

  test('shows a new best time on its tile', async () => {
    await openAcademy('Beat the Clock');
    await followHints(4);
    await tapButtons('Next');
    expect(screen.getByText('Best 0:01')).toBeOnTheScreen();
  });
});

describe('Free Play', () => {
  test('awards nothing for a move and its inverse', async () => {
    const {store} = await openAcademy('Free Play');
    await turnLayers('R', "R'");
    expect(store.getState().rounds).toEqual([]);
  });

  test('awards a solve after a scramble', async () => {
    const {store} = await openAcademy('Free Play', 'Scramble', 'Easy');
    await followHints(2);
    expect(store.getState().rounds).toMatchObject([{mode: 'free', stars: 2}]);
  });

  test('Reset restores the solved cube', async () => {
    const {store} = await openAcademy('Free Play', 'Scramble', 'Hard', 'Reset');
    expect(selectRound(store.getState()).stickers).toBe(SOLVED_STICKERS);
  });

  test('Hint on the solved cube offers a scramble', async () => {
    await openAcademy('Free Play', 'Hint');
    expect(screen.getByText('How mixed up?')).toBeOnTheScreen();
  });
});
