import {screen} from '@testing-library/react-native';
import {renderApp, tapButtons} from '../../test/renderApp';
import {STORED_PROGRESS} from '../../test/storedStates';

test('a screen that throws leads Home with progress kept', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const {services} = await renderApp({stored: {progress: STORED_PROGRESS}});
  services.narration.speakText.mockImplementationOnce(() => {
    throw new Error('speakText failed');
  });
  await tapButtons('Solve My Cube');
  expect(screen.getByText('Oops, we got dizzy!')).toBeOnTheScreen();
  await tapButtons('Home');
  expect(screen.getByRole('img', {name: 'Total stars: 27'})).toBeOnTheScreen();
});
