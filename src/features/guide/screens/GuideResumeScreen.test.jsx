import {act, screen} from '@testing-library/react-native';
import {PLAIN_STEP, SOLUTION, STEP_COUNT, openGuide} from '../../../../test/openGuide';
import {renderApp, tapButtons} from '../../../../test/renderApp';
import {SOLVED_STICKERS, applyMoves, parseMoves} from '../../../engine';
import {fillDraft, selectGuide} from '../../../store';

const OTHER_STICKERS = applyMoves(SOLVED_STICKERS, parseMoves('R U'));

test.each([
  ['Before the turn', PLAIN_STEP + 1],
  ['After the turn', PLAIN_STEP + 2],
])('after a restart, "%s" continues at step %d', async (choice, stepNumber) => {
  const {storage} = await openGuide(PLAIN_STEP);
  await tapButtons('Yes');
  screen.unmount();
  await renderApp({storage});
  await tapButtons('Solve My Cube', 'Continue', choice);
  expect(screen.getByText(`Step ${stepNumber} of ${STEP_COUNT}`)).toBeOnTheScreen();
});

test('the editor is blank for a new cube', async () => {
  const {store} = await renderApp();
  await act(async () => store.dispatch(fillDraft(OTHER_STICKERS)));
  await tapButtons(
    'Solve My Cube',
    'Manual',
    'Done',
    'Start Guide',
    'Back',
    'Solve My Cube',
    'New cube',
    'Manual',
  );
  expect(screen.getByRole('radio', {name: 'Red, 1 of 9'})).toBeOnTheScreen();
});

test('"Neither one" continues from a corrected cube', async () => {
  await openGuide(PLAIN_STEP);
  await tapButtons('Back', 'Solve My Cube', 'Continue', 'Neither one', 'Turned twice', 'Done');
  expect(screen.getByText('Are you holding it?')).toBeOnTheScreen();
});

test.each([
  ['Keep it', SOLUTION.sourceState],
  ['Start', OTHER_STICKERS],
])('starting another guide asks first, and obeys "%s"', async (answer, expectedStickers) => {
  const {store} = await openGuide(PLAIN_STEP);
  await tapButtons('Back', 'Solve My Cube', 'New cube', 'Manual');
  await act(async () => store.dispatch(fillDraft(OTHER_STICKERS)));
  await tapButtons('Done', 'Start Guide', answer);
  expect(selectGuide(store.getState()).solution.sourceState).toBe(expectedStickers);
});
