import { saveAppointment } from '../../services/care/appointments';
import { setJournalReminderTime } from '../../services/journal/journalReminder';
import { snoozeDose } from '../../services/reminders/snoozeDose';
import { addSource } from '../../services/sources/addSource';
import { addLocalDays, listDates } from '../../utils/localDate';
import { createTestServices, restartServices } from '../support/createTestServices';
import { formatFireTimes, setUpSource, syncFireTimes, syncPending } from '../support/doseQueries';
import {
  createContinuousPill,
  createInjection,
  createInterval,
  createIud,
  createMedication,
  createPatch,
  createPill,
  createReminderSettings,
  createTestosterone,
} from '../support/sourceInputs';

const START = '2027-01-04';
const NOW = '2027-01-04T07:00';
const SIX_TIMES = ['06:00', '09:00', '12:00', '15:00', '18:00', '21:00'];

describe('changes', () => {
  test('an unticked patch is reminded on the next two days and not on the third', async () => {
    const { services } = await setUpSource(NOW, createPatch(START));

    expect((await syncFireTimes(services)).slice(0, 4)).toEqual([
      '2027-01-04T20:00',
      '2027-01-05T20:00',
      '2027-01-06T20:00',
      '2027-01-11T20:00',
    ]);
  });

  test("follow-ups stop at the source's next occurrence", async () => {
    const { services } = await setUpSource(NOW, createTestosterone(createInterval(START, [2])));

    const kinds = (await syncPending(services)).slice(0, 4).map(({ kind }) => kind);

    expect(kinds).toEqual(['change', 'followup', 'change', 'followup']);
  });

  test('an injection keeps its reminders beside two daily medications when the app is never opened', async () => {
    const { services, sourceId } = await setUpSource('2027-01-04T12:00', createInjection(START));
    await addSource(services, createMedication(START, ['08:00']));
    await addSource(services, createMedication(START, ['20:00']));
    await syncPending(services);

    services.clock.setLocalTime('2027-12-31T00:00');

    const fired = services.reminderScheduler.getFired().filter((reminder) => reminder.sourceId === sourceId);
    expect(formatFireTimes(fired)).toEqual([
      '2027-03-15T09:00',
      '2027-03-29T09:00',
      '2027-03-30T09:00',
      '2027-03-31T09:00',
    ]);
  });

  test('an IUD gets notices without Done, 60 and 14 days ahead', async () => {
    const { services } = await setUpSource(NOW, createIud('2026-03-01', '2031-03-01'));

    const pending = await syncPending(services);

    expect(formatFireTimes(pending).map((time) => time.slice(0, 10))).toEqual([
      '2030-12-31',
      '2031-02-15',
      '2031-03-01',
      '2031-03-02',
      '2031-03-03',
    ]);
    expect(pending.map(({ hasActions }) => hasActions)).toEqual([false, false, true, true, true]);
  });

  test('the user is asked to open the app before the successor of a dose that counts from its real date', async () => {
    const { services } = await setUpSource(
      NOW,
      createTestosterone(createInterval(START, [7], { anchor: 'completionDate' })),
    );
    const [first] = await syncPending(services);
    services.clock.setLocalTime('2027-01-04T09:05');

    await services.reminderScheduler.pressAction(first.id, 'done');

    const pending = services.reminderScheduler.getPending();
    expect(pending).toMatchObject([
      { body: 'Open the app to keep your reminders coming', hasActions: false },
    ]);
    expect(formatFireTimes(pending)).toEqual(['2027-01-10T09:00']);
  });
});

describe('daily doses', () => {
  test('a reminder in the past is skipped', async () => {
    const { services } = await setUpSource('2027-01-04T08:00', createMedication(START));

    expect((await syncFireTimes(services))[0]).toBe('2027-01-05T08:00');
  });

  test('only the first pill after the break is repeated by default', async () => {
    const { services } = await setUpSource(NOW, createPill(START));

    const repeats = (await syncPending(services)).filter(({ kind }) => kind === 'repeat');

    expect(formatFireTimes(repeats)).toEqual(['2027-02-01T22:00', '2027-03-01T22:00']);
  });

  test('a repeat that would fire after the next dose is left out', async () => {
    const reminders = createReminderSettings({ repeatAfterMinutes: 120 });
    const { services } = await setUpSource(NOW, {
      ...createMedication(START, ['08:00', '09:00']),
      reminders,
    });

    expect((await syncFireTimes(services)).slice(0, 3)).toEqual([
      '2027-01-04T08:00',
      '2027-01-04T09:00',
      '2027-01-04T11:00',
    ]);
  });

  test('a source with reminders turned off has none', async () => {
    const { services } = await setUpSource(NOW, {
      ...createPill(START),
      reminders: createReminderSettings({ isEnabled: false }),
    });

    expect(await syncPending(services)).toEqual([]);
  });

  test('a snooze survives a sync and a restart', async () => {
    const { services, getOccurrence } = await setUpSource('2027-01-04T08:01', createMedication(START));
    await snoozeDose(services, (await getOccurrence(START)).id);
    await syncPending(services);

    const restarted = await restartServices(services);

    expect((await syncFireTimes(restarted))[0]).toBe('2027-01-04T08:16');
  });

  test('Done cancels a snooze', async () => {
    const { services, getOccurrence, completeAt } = await setUpSource(
      '2027-01-04T08:01',
      createMedication(START),
    );
    await snoozeDose(services, (await getOccurrence(START)).id);

    await completeAt('2027-01-04T08:05');

    expect((await syncFireTimes(services))[0]).toBe('2027-01-05T08:00');
  });
});

describe('the limit', () => {
  test('a 21+7 user who never opens the app is reminded on every pill day for 60 days', async () => {
    const { services } = await setUpSource(NOW, createPill(START));
    await syncPending(services);
    const dates = listDates({ startDate: START, endDate: addLocalDays(START, 59) });

    services.clock.setLocalTime(`${dates[59]}T23:59`);

    const fired = services.reminderScheduler.getFired().filter(({ kind }) => kind === 'dose');
    expect(formatFireTimes(fired)).toEqual(
      dates.filter((_, index) => index % 28 < 21).map((date) => `${date}T21:00`),
    );
  });

  test('the 64th slot asks to open the app, at the time of the first dose that did not fit', async () => {
    const { services } = await setUpSource(NOW, createContinuousPill(START));

    const pending = await syncPending(services);

    expect(pending).toHaveLength(64);
    expect(pending[63]).toMatchObject({ kind: 'keepAlive', hasActions: false });
    expect(formatFireTimes(pending)[63]).toBe(`${addLocalDays(START, 63)}T21:00`);
  });

  test('Done in each notification keeps the reminders coming beyond the limit without the app', async () => {
    const { services } = await setUpSource(NOW, createContinuousPill(START));
    const { reminderScheduler: scheduler, clock } = services;
    await syncPending(services);

    for (let dayIndex = 0; dayIndex < 120; dayIndex += 1) {
      clock.setLocalTime(`${addLocalDays(START, dayIndex)}T21:01`);
      await scheduler.pressAction(scheduler.getDelivered()[0].id, 'done');
    }

    expect(scheduler.getFired().map(({ kind }) => kind)).toEqual(Array(120).fill('dose'));
  });

  test('a distant appointment keeps its slots beside many daily doses', async () => {
    const { services } = await setUpSource(NOW, createMedication(START, SIX_TIMES));
    await saveAppointment(services, { label: 'Clinic', date: '2027-11-10', time: '10:00' });

    const pending = await syncPending(services);

    expect(formatFireTimes(pending.filter(({ kind }) => kind === 'appt'))).toEqual([
      '2027-11-09T18:00',
      '2027-11-10T08:00',
    ]);
  });

  test('many appointments leave slots for the next doses', async () => {
    const { services } = await setUpSource(NOW, createContinuousPill(START));
    for (const date of listDates({ startDate: '2027-06-01', endDate: '2027-07-15' })) {
      await saveAppointment(services, { label: 'Clinic', date, time: '10:00' });
    }

    const pending = await syncPending(services);

    expect(pending.filter(({ kind }) => kind === 'dose')).toHaveLength(15);
  });

  test('the last journal reminder is followed by a request to open the app', async () => {
    const services = createTestServices({ now: NOW });
    await setJournalReminderTime(services, '20:00');

    const pending = await syncPending(services);

    expect(pending.slice(-2)).toMatchObject([{ payload: { route: 'journal' } }, { kind: 'keepAlive' }]);
  });
});
