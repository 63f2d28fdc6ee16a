import { screen } from '@testing-library/react-native';
import { saveAppointment } from '../../services/care/appointments';
import { listReminderTimes } from '../support/listReminderTimes';
import { getControl, pickDateTime, press, renderApp, runInApp, typeText } from '../support/renderApp';

const addAppointmentInApp = async () => {
  const services = await renderApp({ now: '2027-01-12T09:41' });
  await press('Care', /^Appointments, /, 'Add an appointment');
  await typeText('Place or clinician', 'Endocrinology');
  await pickDateTime('Date', '2027-01-13');
  await pickDateTime('Time', '10:00');
  await press('Save');
  return services;
};

const renderWithAppointment = () =>
  renderApp({
    arrange: (services) =>
      saveAppointment(services, { label: 'Endocrinology', date: '2027-01-13', time: '10:00' }),
  });

test('an appointment tomorrow at 10:00 is reminded today at 18:00 and tomorrow at 08:00', async () => {
  const services = await addAppointmentInApp();

  expect(listReminderTimes(services)).toEqual(['2027-01-12T18:00', '2027-01-13T08:00']);
});

test('the reminders are neutral', async () => {
  const reminders = (await addAppointmentInApp()).reminderScheduler.getPending();

  expect(reminders.map(({ body }) => body)).toEqual(['Time for your reminder', 'Time for your reminder']);
  const storedText = JSON.stringify(reminders.map(({ id, title, payload }) => [id, title, payload]));
  expect(storedText).not.toMatch(/endocrinology|appointment|appt/i);
});

test('an edit replans the reminders', async () => {
  const services = await renderWithAppointment();
  await press('Endocrinology tomorrow, 10:00', 'Edit appointment');

  await pickDateTime('Date', '2027-01-15');
  await press('Save');

  expect(listReminderTimes(services)).toEqual(['2027-01-14T18:00', '2027-01-15T08:00']);
});

test('a tap on the reminder opens that appointment', async () => {
  const { reminderScheduler } = await renderWithAppointment();
  const [{ id }] = reminderScheduler.getPending();

  await runInApp(() => {
    reminderScheduler.fire(id);
    reminderScheduler.tap(id);
  });

  expect(screen.getByRole('heading', { name: 'Endocrinology' })).toBeTruthy();
  expect(getControl('Edit appointment')).toBeTruthy();
});
