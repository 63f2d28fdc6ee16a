import { screen } from '@testing-library/react-native';
import { loadSourceSummaries } from '../../services/sources/loadSources';
import { getControl, press, queryControls, renderApp } from '../support/renderApp';

test('a fresh installation shows an empty ring and "Add a method", without sample data', async () => {
  const services = await renderApp({
    profile: null,
    arrange: async ({ reminderScheduler }) => reminderScheduler.setPermission('undetermined'),
  });

  await press('Get started', 'Skip', 'Skip', 'Skip', 'Not now');

  expect(screen.getByLabelText('A fresh start, Your rhythm will show up here')).toBeOnTheScreen();
  expect(getControl('Add a method')).toBeOnTheScreen();
  expect(queryControls(/^Done/)).toEqual([]);
  expect(await loadSourceSummaries(services)).toEqual([]);
  expect(services.reminderScheduler.getPending()).toEqual([]);
});
