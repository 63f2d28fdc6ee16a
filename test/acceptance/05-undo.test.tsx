import { screen } from '@testing-library/react-native';
import { createPill } from '../../dev/fixtures/sampleSources';
import { listReminderTimes } from '../support/listReminderTimes';
import { advanceTimers, getControl, press, queryControls } from '../support/renderApp';
import { renderToday } from '../support/renderToday';

test('the Undo toast disappears after 5 seconds and the dose stays done', async () => {
  await renderToday([createPill('2027-01-10')]);
  await press('Done, Pill');

  await advanceTimers(4999);
  expect(getControl('Undo')).toBeOnTheScreen();
  await advanceTimers(1);

  expect(queryControls('Undo')).toEqual([]);
  expect(screen.getByText('Done at 09:41')).toBeOnTheScreen();
});

test('Undo within 5 seconds makes the dose due again and restores its reminder', async () => {
  const services = await renderToday([createPill('2027-01-10')]);
  await press('Done, Pill');
  expect(listReminderTimes(services)).not.toContain('2027-01-12T21:00');

  await advanceTimers(4000);
  await press('Undo');

  expect(getControl('Done, Pill')).toBeOnTheScreen();
  expect(listReminderTimes(services)).toContain('2027-01-12T21:00');
});
