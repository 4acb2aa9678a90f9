import {screen} from '@testing-library/react-native';
import {
  answerGate,
  getButton,
  getGateProblem,
  renderApp,
  tapButtons,
} from '../../../../test/renderApp';

beforeEach(async () => {
  await renderApp();
  await tapButtons('For grown-ups');
});

test('acceptance 10: an incorrect product gives a new problem and the settings stay closed', async () => {
  const problem = getGateProblem();
  await answerGate({offset: 1});
  expect(getGateProblem()).not.toBe(problem);
  expect(screen.queryByText('Parent Area')).toBeNull();
});

test('the correct product opens the Parent Area', async () => {
  await answerGate();
  expect(screen.getByText('Parent Area')).toBeOnTheScreen();
});

test('Back from the target skips the gate', async () => {
  await answerGate();
  await tapButtons('Back');
  expect(getButton('Solve My Cube')).toBeOnTheScreen();
});

test('the gate asks again at the next visit', async () => {
  await answerGate();
  await tapButtons('Back', 'For grown-ups');
  expect(screen.getByText('Ask a grown-up to answer this')).toBeOnTheScreen();
});

test('Delete removes the last digit', async () => {
  await tapButtons('4', '2', 'Delete');
  expect(screen.getByLabelText('Answer: 4')).toBeOnTheScreen();
});
