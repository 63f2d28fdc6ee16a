import { completeDose } from '../../services/doses/recordDose';
import { clearReminders } from '../../services/reminders/clearReminders';
import { updateNotificationStyle } from '../../services/reminders/reminderSettings';
import { loadReminderStatus, requestNotificationPermission } from '../../services/reminders/reminderStatus';
import { addSource } from '../../services/sources/addSource';
import { startServices } from '../../services/startServices';
import { synchronize } from '../../services/synchronize';
import { createFakeReminderScheduler } from '../fakes/reminders/createFakeReminderScheduler';
import { restartServices, waitForSynchronization, type TestServices } from '../support/createTestServices';
import { setUpSource, syncPending } from '../support/doseQueries';
import { createMedication, createPill, createReminderSettings } from '../support/sourceInputs';

const START = '2027-01-04';
const NOW = '2027-01-04T07:00';
const setUpPill = () => setUpSource(NOW, createPill(START));

const listCallsOfSync = async (services: TestServices) => {
  const callCount = services.reminderScheduler.getCalls().length;
  await syncPending(services);
  return services.reminderScheduler.getCalls().slice(callCount);
};

const countScheduleCalls = async (services: TestServices) =>
  (await listCallsOfSync(services)).filter(({ method }) => method === 'schedule').length;

describe('syncReminders', () => {
  test('a second sync without a change makes no scheduler call', async () => {
    const { services } = await setUpPill();
    await syncPending(services);

    expect(await listCallsOfSync(services)).toEqual([]);
  });

  test('the first sync after a start re-arms everything', async () => {
    const { services } = await setUpPill();
    await syncPending(services);

    expect(await countScheduleCalls(await restartServices(services))).toBe(64);
  });

  test('granting exact alarms re-arms everything', async () => {
    const { services } = await setUpPill();
    services.reminderScheduler.setExactAlarms(false);
    await syncPending(services);

    services.reminderScheduler.setExactAlarms(true);

    expect(await countScheduleCalls(services)).toBe(64);
  });

  test('without permission nothing is queued', async () => {
    const { services } = await setUpPill();
    services.reminderScheduler.setPermission('denied');

    expect(await syncPending(services)).toEqual([]);
    expect(await loadReminderStatus(services)).toMatchObject({ permission: 'denied', hasSyncFailure: false });
  });

  test('a permission granted later triggers a sync', async () => {
    const { services } = await setUpPill();
    services.reminderScheduler.setPermission('undetermined');
    await startServices(services);
    await waitForSynchronization(services);

    await requestNotificationPermission(services);
    await waitForSynchronization(services);

    expect(services.reminderScheduler.getPending()).toHaveLength(64);
  });

  test('a failed schedule call is logged and shown', async () => {
    const { services } = await setUpPill();
    services.reminderScheduler.setFailure(new Error('Scheduling failed'));

    await synchronize(services);

    expect(await services.log.listEntries()).toMatchObject([{ eventName: 'syncReminders.failed' }]);
    expect((await loadReminderStatus(services)).hasSyncFailure).toBe(true);
  });

  test('a failed schedule call is retried at the next start', async () => {
    const { services } = await setUpPill();
    services.reminderScheduler.setFailure(new Error('Scheduling failed'));
    await synchronize(services);
    services.reminderScheduler.setFailure(null);

    const restarted = await restartServices(services);
    await startServices(restarted);
    await waitForSynchronization(restarted);

    expect(restarted.reminderScheduler.getPending()).toHaveLength(64);
  });

  test('one failed call does not hold back the other reminders', async () => {
    const { services } = await setUpPill();
    jest.spyOn(services.reminderScheduler, 'schedule').mockRejectedValueOnce(new Error('Scheduling failed'));

    await synchronize(services);

    expect(services.reminderScheduler.getPending()).toHaveLength(63);
  });

  test('clearReminders leaves nothing outside the database', async () => {
    const { services } = await setUpPill();
    const { reminderScheduler: scheduler } = services;
    const [first, second] = await syncPending(services);
    scheduler.fire(first.id);
    await scheduler.pressAction(second.id, 'snooze');

    await clearReminders(services);

    expect([scheduler.getPending(), scheduler.getDelivered(), await services.actionQueue.list()]).toEqual([
      [],
      [],
      [],
    ]);
    expect(scheduler.getRefillPlan()).toBeNull();
  });
});

describe('on Android', () => {
  /** The scheduler's own clock stands still, as when the system holds back an inexact alarm. */
  const setUpAndroid = async () => {
    const setup = await setUpSource(NOW, createMedication(START, ['08:00', '14:00', '20:00']));
    const { clock, actionQueue } = setup.services;
    const startedAt = clock.getNow();
    const scheduler = createFakeReminderScheduler({ ...clock, getNow: () => startedAt }, actionQueue, 400);
    const services = {
      ...setup.services,
      reminderScheduler: { ...scheduler, saveRefillPlan: undefined },
    } as unknown as TestServices;
    return { ...setup, services };
  };

  test('400 reminders are pending at most', async () => {
    const { services } = await setUpAndroid();

    const pending = await syncPending(services);

    expect(pending).toHaveLength(400);
    expect(pending[399].kind).toBe('keepAlive');
  });

  test('a sync keeps an alarm that the system delivers late', async () => {
    const { services } = await setUpAndroid();
    const [first] = await syncPending(services);

    services.clock.setLocalTime('2027-01-04T08:10');

    expect((await syncPending(services))[0].id).toBe(first.id);
  });

  test('Done cancels an alarm that the system delivers late', async () => {
    const { services } = await setUpAndroid();
    const [first, second] = await syncPending(services);
    services.clock.setLocalTime('2027-01-04T08:10');

    await completeDose(services, first.payload.id!);

    expect((await syncPending(services))[0].id).toBe(second.id);
  });
});

describe('notification content', () => {
  test('the text is neutral, and the payload holds only an id and a route', async () => {
    const { services, getOccurrence } = await setUpPill();

    const [reminder] = await syncPending(services);

    expect(reminder).toMatchObject({ title: 'Rondel', body: 'Time for your reminder' });
    expect(reminder.payload).toEqual({ id: (await getOccurrence(START)).id, route: 'today' });
  });

  test("the user's label tells two sources at the same time apart", async () => {
    const { services } = await setUpSource(NOW, createMedication(START));
    await addSource(services, {
      ...createMedication(START),
      reminders: createReminderSettings({ label: 'Water the plants' }),
    });

    const bodies = (await syncPending(services)).slice(0, 2).map(({ body }) => body);

    expect(bodies.sort()).toEqual(['Time for your reminder', 'Water the plants']);
  });

  test('a new style replaces every pending reminder', async () => {
    const { services } = await setUpPill();
    await syncPending(services);

    await updateNotificationStyle(services, { textId: 'moment', hasSound: false });

    const doses = (await syncPending(services)).filter(({ hasActions }) => hasActions);
    expect(new Set(doses.map(({ body, hasSound }) => `${body} ${hasSound}`))).toEqual(
      new Set(['Take a moment false']),
    );
  });
});
