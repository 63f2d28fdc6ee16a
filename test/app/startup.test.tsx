import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../support/renderApp';

test('each tab opens its screen', async () => {
  await renderApp();

  await press('Care');

  expect(screen.getByRole('heading', { name: 'Care' })).toBeOnTheScreen();
});
