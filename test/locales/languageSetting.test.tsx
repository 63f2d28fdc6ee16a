import { screen } from '@testing-library/react-native';
import { createPill } from '../../dev/fixtures/sampleSources';
import { getControl, press } from '../support/renderApp';
import { renderToday } from '../support/renderToday';

const switchToGerman = async () => {
  const services = await renderToday([createPill('2027-01-10')]);
  await press('Settings', /^Appearance/, 'Deutsch', 'Zurück', 'Zurück');
  return services;
};

test('choosing German translates Today and its dates', async () => {
  await switchToGerman();

  expect(getControl('Erledigt, Pille')).toBeOnTheScreen();
  expect(screen.getByText('Dienstag, 12. Januar')).toBeOnTheScreen();
});

test('choosing German translates the pending reminders', async () => {
  const { reminderScheduler } = await switchToGerman();

  const doseReminders = reminderScheduler.getPending().filter(({ hasActions }) => hasActions);
  expect(new Set(doseReminders.map(({ body }) => body))).toEqual(new Set(['Zeit für deine Erinnerung']));
});
