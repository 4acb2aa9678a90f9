import {act, screen} from '@testing-library/react-native';
import {Image} from 'react-native-svg';
import {SOLUTION} from '../../../../test/openGuide';
import {renderApp, tapButtons, tapControl} from '../../../../test/renderApp';
import {fillDraft, selectGuide} from '../../../store';

async function chooseFruits() {
  await tapButtons('Themes');
  await tapControl('radio', 'Fruits');
  await tapButtons('Back');
}

test('acceptance 9: fruits change the display, and not the validity or the solution', async () => {
  const {store} = await renderApp();
  expect(screen.UNSAFE_queryAllByType(Image)).toHaveLength(0);
  await chooseFruits();
  expect(screen.UNSAFE_queryAllByType(Image)).toHaveLength(27);
  await act(async () => store.dispatch(fillDraft(SOLUTION.sourceState)));
  await tapButtons('Solve My Cube', 'Manual', 'Done', 'Start Guide');
  expect(selectGuide(store.getState()).solution.moves).toEqual(SOLUTION.moves);
});

test('the theme survives a restart', async () => {
  const {storage} = await renderApp();
  await chooseFruits();
  screen.unmount();
  await renderApp({storage});
  await tapButtons('Themes');
  expect(screen.getByRole('radio', {name: 'Fruits'})).toBeChecked();
});
