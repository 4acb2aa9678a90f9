import {screen} from '@testing-library/react-native';
import {PLAIN_STEP, SOLUTION, STEP_COUNT, openGuide} from '../../../../test/openGuide';
import {scanFaces} from '../../../../test/openScan';
import {getButton, tapButtons} from '../../../../test/renderApp';
import {SOLVED_STICKERS, applyMoves, invertMove, parseMoves} from '../../../engine';
import {selectGuide} from '../../../store';

const getSolution = store => selectGuide(store.getState()).solution;

test('acceptance 6: Fix starts a new solution from the corrected state', async () => {
  const {store} = await openGuide(PLAIN_STEP);
  await tapButtons('Fix', 'Turned the other way', 'Done');
  const madeMoves = [
    ...SOLUTION.moves.slice(0, PLAIN_STEP - 1),
    invertMove(SOLUTION.moves[PLAIN_STEP - 1]),
  ];
  const {sourceState, moves} = getSolution(store);
  expect(sourceState).toBe(applyMoves(SOLUTION.sourceState, madeMoves));
  expect(applyMoves(sourceState, moves)).toBe(SOLVED_STICKERS);
});

test('an incorrect move adds one step to the counter', async () => {
  await openGuide(PLAIN_STEP);
  await tapButtons('Fix', 'Turned twice', 'Done');
  expect(screen.getByText(`Step ${PLAIN_STEP} of ${STEP_COUNT + 1}`)).toBeOnTheScreen();
});

test('a finished stage stays finished when solving again is shorter than rejoining', async () => {
  await openGuide(PLAIN_STEP);
  await tapButtons('Fix', 'Turned the other way', 'Done');
  expect(screen.getByRole('progressbar', {name: 'White cross'})).toHaveAccessibilityValue({
    now: 100,
  });
});

test('after Step back, "Not turned yet" is the cube before the undo', async () => {
  const {store} = await openGuide(PLAIN_STEP);
  await tapButtons('Step back', 'Fix', 'Not turned yet', 'Done');
  expect(getSolution(store).sourceState).toBe(
    applyMoves(SOLUTION.sourceState, SOLUTION.moves.slice(0, PLAIN_STEP)),
  );
});

test('Cancel leaves the guide as it was', async () => {
  const {store} = await openGuide(PLAIN_STEP);
  const guide = selectGuide(store.getState());
  await tapButtons('Fix', 'Turned twice', 'Cancel');
  expect(selectGuide(store.getState())).toBe(guide);
});

test('a picture restores the color scheme that it was drawn in', async () => {
  const {store} = await openGuide(PLAIN_STEP);
  await tapButtons('Fix', 'Paint', 'More ways to paint', 'My cube’s colors are different');
  await tapButtons(
    'Right middle: red',
    'Left middle: orange',
    'Close',
    'Back',
    'Turned twice',
    'Done',
  );
  expect(selectGuide(store.getState()).colorScheme.R).toBe('red');
});

test('an unfinished correction is kept for the same step', async () => {
  await openGuide(PLAIN_STEP);
  await tapButtons('Fix', 'Turned twice', 'Cancel', 'Fix');
  expect(getButton('Turned twice')).toBeSelected();
});

test('Scan again continues from the scanned cube', async () => {
  const {store, camera} = await openGuide(PLAIN_STEP);
  const stickers = applyMoves(SOLUTION.sourceState, parseMoves("B D' L"));
  await tapButtons('Fix', 'Scan again');
  await scanFaces(camera, {stickers});
  await tapButtons('Start Guide');
  expect(getSolution(store).sourceState).toBe(stickers);
});

test('a correction to a solved cube asks the final question', async () => {
  await openGuide(PLAIN_STEP);
  await tapButtons('Fix', 'Paint', 'More ways to paint', 'Solved cube', 'Done');
  expect(screen.getByText('Is your cube solved?')).toBeOnTheScreen();
});

test.each([
  ['Scan', 'Take picture'],
  ['Paint', 'Next side'],
])('"Not yet" at the end offers %s', async (choice, expectedButton) => {
  await openGuide(STEP_COUNT);
  await tapButtons('Yes', 'Not yet', choice);
  expect(getButton(expectedButton)).toBeOnTheScreen();
});
