import { screen } from '@testing-library/react-native';
import { createPatch } from '../../dev/fixtures/sampleSources';
import { listReminderTimes } from '../support/listReminderTimes';
import { getControl, press, setAppTime } from '../support/renderApp';
import { renderToday } from '../support/renderToday';

const renderDuePatchChange = () => renderToday([createPatch('2027-01-05')]);

test('an unticked patch change is reminded on the next two days and not on the third', async () => {
  const services = await renderDuePatchChange();

  for (const date of ['2027-01-13', '2027-01-14', '2027-01-15']) await setAppTime(services, `${date}T23:00`);

  expect(listReminderTimes(services, services.reminderScheduler.getFired())).toEqual([
    '2027-01-12T20:00',
    '2027-01-13T20:00',
    '2027-01-14T20:00',
  ]);
  expect(getControl('Done, Patch')).toBeOnTheScreen();
  expect(screen.getByText('Was due 3 days ago · Change')).toBeOnTheScreen();
});

test('Done cancels the follow-ups', async () => {
  const services = await renderDuePatchChange();

  await press('Done, Patch');

  expect(listReminderTimes(services)[0]).toBe('2027-01-19T20:00');
});
