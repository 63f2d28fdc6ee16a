import { screen } from '@testing-library/react-native';
import { createDailyMedication, createPill } from '../../dev/fixtures/sampleSources';
import { synchronize } from '../../services/synchronize';
import type { TestServices } from '../support/createTestServices';
import { getControl, press, runInApp, setAppTime } from '../support/renderApp';
import { renderToday } from '../support/renderToday';

const SOURCES = [
  createPill('2027-01-10', { time: '20:00' }),
  createDailyMedication('Iron', '2027-01-12', '21:00'),
];

const tapFirstReminder = ({ reminderScheduler }: TestServices) => {
  const [reminder] = [...reminderScheduler.getDelivered(), ...reminderScheduler.getPending()];
  reminderScheduler.tap(reminder.id);
};

test('a tap on a dose notification opens that dose on Today, from any screen', async () => {
  const services = await renderToday(SOURCES);
  await press('Routine', 'Settings');
  await setAppTime(services, '2027-01-12T20:01');

  await runInApp(() => tapFirstReminder(services));

  expect(screen.getByText('Due: Today, 20:00')).toBeOnTheScreen();
  await press('Mark as done');
  expect(getControl('Today')).toBeSelected();
  expect(getControl('Pill, Done at 20:01')).toBeOnTheScreen();
  expect(getControl('Done, Iron')).toBeOnTheScreen();
});

test('a tap that launches the app opens the dose', async () => {
  await renderToday(SOURCES, {
    arrange: async (services) => {
      await synchronize(services);
      tapFirstReminder(services);
    },
  });

  expect(screen.getByText('Due: Today, 20:00')).toBeOnTheScreen();
});
