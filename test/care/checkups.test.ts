import { deleteAppointment, saveAppointment } from '../../services/care/appointments';
import { deleteCheckup, loadCheckupSeries, saveCheckup } from '../../services/care/checkups';
import { syncReminders } from '../../services/reminders/syncReminders';
import { addSource } from '../../services/sources/addSource';
import { toLocalDateTime } from '../../utils/timeZone';
import { createTestServices } from '../support/createTestServices';
import { createDailySchedule } from '../support/sourceInputs';

const addCheckup = (services, fields, id) =>
  saveCheckup(
    services,
    { type: 'sti', name: '', date: '2026-12-01', result: '', nextDate: null, ...fields },
    id,
  );

const syncAndListTimes = async (services, kind = 'checkup') => {
  await syncReminders(services);
  return services.reminderScheduler
    .getPending()
    .filter((reminder) => reminder.kind === kind)
    .map(({ fireAt }) => toLocalDateTime(fireAt, 'Europe/Berlin'));
};

const bookCheckup = (services, checkupId) =>
  saveAppointment(services, { label: '', date: '2027-03-04', time: '10:00' }, { checkupId });

test('a newer result replaces the next date of the one before', async () => {
  const services = createTestServices();
  await addCheckup(services, { nextDate: '2027-03-01' });

  await addCheckup(services, { date: '2027-01-10', nextDate: '2027-04-10' });

  expect(await syncAndListTimes(services)).toEqual(['2027-04-10T09:00']);
});

test('an older result that is entered later keeps the next date', async () => {
  const services = createTestServices();
  await addCheckup(services, { nextDate: '2027-03-01' });

  await addCheckup(services, { date: '2025-05-01', nextDate: '2027-05-01' });

  expect(await syncAndListTimes(services)).toEqual(['2027-03-01T09:00']);
});

test('deleting the newest result restores the earlier next date', async () => {
  const services = createTestServices();
  await addCheckup(services, { nextDate: '2027-03-01' });
  const newestId = await addCheckup(services, { date: '2027-01-10' });

  await deleteCheckup(services, newestId);

  expect(await syncAndListTimes(services)).toEqual(['2027-03-01T09:00']);
});

test('two vaccines keep separate next dates', async () => {
  const services = createTestServices();

  await addCheckup(services, { type: 'vaccination', name: 'HPV', nextDate: '2027-02-01' });
  await addCheckup(services, {
    type: 'vaccination',
    name: 'Mpox',
    date: '2027-01-05',
    nextDate: '2027-02-02',
  });

  expect(await syncAndListTimes(services)).toEqual(['2027-02-01T09:00', '2027-02-02T09:00']);
});

test('a name in another letter case continues the series', async () => {
  const services = createTestServices();

  await addCheckup(services, { type: 'other', name: 'Dentist' });
  await addCheckup(services, { type: 'other', name: 'dentist ', date: '2027-01-05' });

  expect(await loadCheckupSeries(services)).toHaveLength(1);
});

test('a plan is shown with the last result before it', async () => {
  const services = createTestServices();
  await addCheckup(services, { date: null, nextDate: '2027-03-01' });

  await addCheckup(services, { result: 'Negative' });

  expect(await loadCheckupSeries(services)).toMatchObject([
    { latest: { nextDate: '2027-03-01' }, lastDone: { result: 'Negative' } },
  ]);
});

test('a checkup that takes place replaces its plan', async () => {
  const services = createTestServices();
  await addCheckup(services, { date: null, nextDate: '2027-03-01' });

  await addCheckup(services, { date: '2027-01-12' });

  expect(await syncAndListTimes(services)).toEqual([]);
});

test('an appointment replaces the reminder of the next date', async () => {
  const services = createTestServices();

  await bookCheckup(services, await addCheckup(services, { nextDate: '2027-03-01' }));

  expect(await syncAndListTimes(services)).toEqual([]);
});

test('deleting the appointment restores the reminder', async () => {
  const services = createTestServices();
  const appointmentId = await bookCheckup(services, await addCheckup(services, { nextDate: '2027-03-01' }));

  await deleteAppointment(services, appointmentId);

  expect(await syncAndListTimes(services)).toEqual(['2027-03-01T09:00']);
});

test('a changed next date is reminded although the old one was booked', async () => {
  const services = createTestServices();
  const checkupId = await addCheckup(services, { nextDate: '2027-03-01' });
  await bookCheckup(services, checkupId);

  await addCheckup(services, { nextDate: '2027-09-01' }, checkupId);

  expect(await syncAndListTimes(services)).toEqual(['2027-09-01T09:00']);
});

test.each([
  [{ type: 'other' }, 'nameRequired'],
  [{ date: null }, 'nextDateRequired'],
  [{ nextDate: '2026-12-01' }, 'nextDateTooEarly'],
])('%j is rejected with %s', async (fields, message) => {
  await expect(addCheckup(createTestServices(), fields)).rejects.toThrow(message);
});

test('distant appointments and checkups keep their slots beside 30 doses a day', async () => {
  const services = createTestServices();
  for (let index = 0; index < 10; index++) {
    const schedule = createDailySchedule('2027-01-12', ['08:00', '14:00', '20:00']);
    const phases = [{ startsAt: '2027-01-12T00:00', endsAt: null, dose: '', schedule }];
    await addSource(services, { type: 'medication', purpose: 'medication', form: 'tablet', phases });
  }

  await saveAppointment(services, { label: '', date: '2027-11-10', time: '10:00' });
  await addCheckup(services, { nextDate: '2031-12-01' });

  expect(await syncAndListTimes(services, 'appt')).toEqual(['2027-11-09T18:00', '2027-11-10T08:00']);
  expect(await syncAndListTimes(services)).toEqual(['2031-12-01T09:00']);
  expect(services.reminderScheduler.getPending()).toHaveLength(services.reminderScheduler.capacity);
});
