import {act, screen} from '@testing-library/react-native';
import {STEP_COUNT} from '../../../../test/openGuide';
import {
  LANDSCAPE,
  getButton,
  pressButton,
  renderApp,
  resizeWindow,
  tapButtons,
  tapControl,
} from '../../../../test/renderApp';
import {SCRAMBLED_STICKERS, twistPiece} from '../../../../test/syntheticScan';
import {EDGE_SLOTS, SOLVED_STICKERS, swapStickers} from '../../../engine';
import {fillDraft} from '../../../store';

const TOP_LEFT_CELL = /^Blue side, row 1, column 1/;

async function openEditor(stickers) {
  const {store} = await renderApp();
  await tapButtons('Solve My Cube', 'Manual');
  if (stickers) {
    await act(async () => store.dispatch(fillDraft(stickers)));
  }
}

async function paintCell(color, cellLabel) {
  await tapControl('radio', new RegExp(`^${color}`));
  await tapButtons(cellLabel);
}

test('acceptance 1: a solved cube is valid and the guide shows "Already solved!"', async () => {
  await openEditor();
  await tapButtons('More ways to paint', 'Solved cube', 'Done');
  expect(screen.getByText('Your cube looks great!')).toBeOnTheScreen();
  await tapButtons('Start Guide');
  expect(screen.getByText('Already solved!')).toBeOnTheScreen();
});

test('acceptance 2: Done with 10 red stickers shows the message and highlights the counts', async () => {
  await openEditor(SOLVED_STICKERS);
  await paintCell('Red', TOP_LEFT_CELL);
  await tapButtons('Done');
  expect(screen.getByText('Too many red squares')).toBeOnTheScreen();
  expect(screen.getByRole('radio', {name: 'Red, 10 of 9, check this count'})).toBeOnTheScreen();
  expect(screen.getByRole('radio', {name: 'Blue, 8 of 9, check this count'})).toBeOnTheScreen();
});

test('acceptance 3: Review names a twisted corner', async () => {
  await openEditor(SOLVED_STICKERS);
  await paintCell('Red', /^Blue side, row 1, column 3/);
  await tapButtons('Next side');
  await paintCell('Yellow', /^Red side, row 1, column 1/);
  await tapButtons(/^Flat cube, yellow side, row 2, column 2/);
  await paintCell('Blue', /^Yellow side, row 3, column 3/);
  await tapButtons('Done');
  expect(screen.getByText('One corner looks twisted — check it!')).toBeOnTheScreen();
});

test.each([
  [/^Some colors look mixed up/, swapStickers(SOLVED_STICKERS, 0, 27)],
  [/^Two pieces look the same/, swapStickers(SOLVED_STICKERS, 19, 16)],
  [/^Grown-ups: .* upside down/, twistPiece(SOLVED_STICKERS, EDGE_SLOTS[0])],
  [/^Grown-ups: .* swap them/, swapStickers(SOLVED_STICKERS, 19, 10)],
])('Review explains %s', async (message, stickers) => {
  await openEditor(stickers);
  await tapButtons('Done');
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('the editor flags the stickers that Review located', async () => {
  await openEditor(swapStickers(SOLVED_STICKERS, 0, 27));
  await tapButtons('Done', 'Check colors');
  expect(getButton('Yellow side, row 1, column 1: white, check this one')).toBeOnTheScreen();
});

test('Review shows a thinking state before the solver runs', async () => {
  await openEditor(SCRAMBLED_STICKERS);
  await pressButton('Done');
  expect(screen.getByText('Let me think…')).toBeOnTheScreen();
});

test('Review shows the step count of a valid cube', async () => {
  await openEditor(SCRAMBLED_STICKERS);
  await tapButtons('Done');
  expect(screen.getByText(`We can solve it in ${STEP_COUNT} steps.`)).toBeOnTheScreen();
});

test('Done with empty stickers says so', async () => {
  await openEditor();
  await tapButtons('Done');
  expect(screen.getByText('Some squares are still empty')).toBeOnTheScreen();
});

test('a center cannot be painted', async () => {
  await openEditor();
  await paintCell('Red', /^Blue side, row 2, column 2/);
  expect(getButton('Blue side, row 2, column 2: blue')).toBeOnTheScreen();
});

test('a tap on an empty cell of the net paints it', async () => {
  await openEditor();
  await paintCell('Red', /^Flat cube, green side, row 1, column 1/);
  expect(getButton('Green side, row 1, column 1: red')).toBeOnTheScreen();
});

test('a tap that opens another face of the net keeps its painted sticker', async () => {
  await openEditor(SOLVED_STICKERS);
  await paintCell('Red', /^Flat cube, green side, row 1, column 1/);
  expect(getButton('Green side, row 1, column 1: green')).toBeOnTheScreen();
});

test('one Undo reverts a sticker that was tapped twice', async () => {
  await openEditor();
  await paintCell('Red', TOP_LEFT_CELL);
  await tapButtons(TOP_LEFT_CELL, 'Undo');
  expect(getButton('Blue side, row 1, column 1: empty')).toBeOnTheScreen();
});

test.each([
  ['undoing Start over', () => tapButtons('More ways to paint', 'Start over', 'Undo')],
  ['undoing a solved fill', () => tapButtons('More ways to paint', 'Solved cube', 'Undo')],
  ['leaving and returning', () => tapButtons('Back', 'Back', 'Solve My Cube', 'Manual')],
  ['resizing the window', () => resizeWindow(LANDSCAPE)],
])('painted stickers survive %s', async (_, interruptWork) => {
  await openEditor();
  await paintCell('Red', TOP_LEFT_CELL);
  await interruptWork();
  expect(getButton('Blue side, row 1, column 1: red')).toBeOnTheScreen();
});

test('swapping two centers keeps the color of a painted sticker', async () => {
  await openEditor();
  await paintCell('Blue', TOP_LEFT_CELL);
  await tapButtons(
    'More ways to paint',
    'My cube’s colors are different',
    'Front middle: blue',
    'Top middle: yellow',
    'That’s my cube',
  );
  expect(getButton('Yellow side, row 1, column 1: blue')).toBeOnTheScreen();
});
