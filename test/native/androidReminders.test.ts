import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createPatch } from '../../dev/fixtures/sampleSources';
import { synchronize } from '../../services/synchronize';
import { parseReminderId } from '../../utils/reminderId';
import { waitForSynchronization } from '../support/createTestServices';
import { loadDoneDates, loadJournalEntries } from '../widgets/support/setUpWidgets';
import { system } from './mockAndroidLibraries';
import { setUpAndroidPhone } from './setUpAndroidPhone';

const TAP_ACTION = 'expo.modules.notifications.actions.DEFAULT';

const listPendingRequests = () =>
  [...system.pendingRequests.values()].sort((first, second) => first.trigger.date - second.trigger.date);

const deliverNextReminder = (services) => {
  const [request] = listPendingRequests();
  services.clock.setNow(request.trigger.date);
  system.pendingRequests.delete(request.identifier);
  system.presentedRequests.set(request.identifier, request);
  return request;
};

const createResponse = (request, actionIdentifier) => ({ actionIdentifier, notification: { request } });

/** The task's payload has no `content.data`. */
const runNotificationTask = ({ identifier }, actionIdentifier) =>
  system.definedTasks.get(system.registeredTaskNames[0])({
    data: createResponse({ identifier, content: {} }, actionIdentifier),
  });

const writeQueueFile = (fileName, text) =>
  writeFileSync(join(system.sharedDirectory, 'actions', fileName), text);

describe('scheduling', () => {
  test('a dose reminder is a date trigger on a registered channel, with the Done and Snooze actions', async () => {
    await setUpAndroidPhone();

    const [{ content, trigger }] = listPendingRequests();

    expect(trigger).toMatchObject({ type: 'date', date: Date.parse('2027-01-12T21:00+01:00') });
    expect(system.channels.has(trigger.channelId)).toBe(true);
    expect(system.categories.get(content.categoryIdentifier).map(({ buttonTitle }) => buttonTitle)).toEqual([
      'Done',
      'Snooze',
    ]);
  });

  test('the actions neither open the app nor authenticate, so a watch can mirror them', async () => {
    await setUpAndroidPhone();

    const options = [...system.categories.values()].flat().map((action) => action.options);

    expect(options).toEqual(Array(2).fill({ opensAppToForeground: false, isAuthenticationRequired: false }));
  });

  test('the data of a notification is an id and a route', async () => {
    await setUpAndroidPhone();

    expect(Object.keys(listPendingRequests()[0].content.data)).toEqual(['id', 'route']);
  });

  test('nothing is scheduled without permission', async () => {
    system.permission = { status: 'denied', granted: false, canAskAgain: false };

    await setUpAndroidPhone();

    expect(listPendingRequests()).toEqual([]);
  });

  test.each([
    [
      'before the first prompt on Android 13',
      { status: 'denied', granted: false, canAskAgain: true },
      'undetermined',
    ],
    ['after a final refusal', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
    [
      'with notifications turned off in the settings',
      { status: 'denied', granted: true, canAskAgain: true },
      'denied',
    ],
  ])('the permission %s is reported correctly', async (_situation, permission, expected) => {
    const services = await setUpAndroidPhone();
    system.permission = permission;

    expect((await services.reminderScheduler.getStatus()).permission).toBe(expected);
  });

  test('the status reports that exact alarms are not allowed', async () => {
    const services = await setUpAndroidPhone();
    system.canScheduleExactAlarms = false;

    expect((await services.reminderScheduler.getStatus()).canScheduleExactAlarms).toBe(false);
  });
});

describe('actions with the app killed', () => {
  test('Done completes the dose and dismisses the notification', async () => {
    const services = await setUpAndroidPhone();

    await runNotificationTask(deliverNextReminder(services), 'done');

    expect(await loadDoneDates(services)).toEqual(['2027-01-12']);
    expect(system.presentedRequests.size).toBe(0);
  });

  test('Done cancels the follow-ups of a change', async () => {
    const services = await setUpAndroidPhone({ sources: [createPatch('2027-01-12')] });
    const request = deliverNextReminder(services);
    const listFollowUps = () =>
      listPendingRequests().filter(
        ({ identifier }) => parseReminderId(identifier).subjectId === request.content.data.id,
      );
    expect(listFollowUps()).toHaveLength(2);

    await runNotificationTask(request, 'done');

    expect(listFollowUps()).toEqual([]);
  });

  test('Done that reaches both the task and the listener is applied as one action', async () => {
    const services = await setUpAndroidPhone();
    const request = deliverNextReminder(services);

    await runNotificationTask(request, 'done');
    system.responseListeners.forEach((listener) => listener(createResponse(request, 'done')));
    await new Promise(setImmediate);
    await waitForSynchronization(services);

    expect(services.watchLink.getTimeline().appliedActionIds).toHaveLength(1);
  });

  test('Done stays queued while the database cannot be written, and is applied afterwards', async () => {
    const services = await setUpAndroidPhone();
    const write = jest.spyOn(services.database, 'write').mockRejectedValue(new Error('SQLITE_FULL'));
    await runNotificationTask(deliverNextReminder(services), 'done');
    expect(await loadDoneDates(services)).toEqual([]);

    write.mockRestore();
    await synchronize(services);

    expect(await loadDoneDates(services)).toEqual(['2027-01-12']);
  });

  test('the notification stays when its Done cannot be queued', async () => {
    const services = await setUpAndroidPhone();
    jest.spyOn(services.actionQueue, 'append').mockRejectedValue(new Error('ENOSPC'));

    await runNotificationTask(deliverNextReminder(services), 'done');

    expect(system.presentedRequests.size).toBe(1);
  });

  test('Snooze schedules the same dose again', async () => {
    const services = await setUpAndroidPhone();
    const request = deliverNextReminder(services);

    await runNotificationTask(request, 'snooze');

    expect(listPendingRequests()[0].content.data.id).toBe(request.content.data.id);
  });
});

describe('files that Kotlin writes', () => {
  const createMoodJson = (services) => {
    const { datasetId } = services.watchLink.getTimeline();
    return JSON.stringify({
      actionId: 'a',
      datasetId,
      tappedAt: services.clock.getNow(),
      type: 'mood',
      value: 2,
    });
  };

  test('the synchronization task applies a watch action beside a truncated file', async () => {
    const services = await setUpAndroidPhone();
    writeQueueFile('truncated.json', '{"actionId":');
    writeQueueFile('valid.json', createMoodJson(services));

    await system.headlessTasks.get('RondelSynchronize')();

    expect(await loadJournalEntries(services)).toMatchObject([{ mood: 2 }]);
    expect(await services.actionQueue.list()).toEqual([]);
  });

  test('a file that is still being written is not listed', async () => {
    const services = await setUpAndroidPhone();

    writeQueueFile('partial.tmp', '{"actionId":');

    expect(await services.actionQueue.list()).toEqual([]);
  });
});

describe('taps', () => {
  test('the tap that started the app reaches the first subscriber only', async () => {
    const services = await setUpAndroidPhone();
    const request = deliverNextReminder(services);
    system.lastResponse = createResponse(request, TAP_ACTION);
    const [firstListener, secondListener] = [jest.fn(), jest.fn()];

    services.reminderScheduler.subscribeToTaps(firstListener);
    services.reminderScheduler.subscribeToTaps(secondListener);

    expect(firstListener.mock.calls).toEqual([[{ id: request.content.data.id, route: 'today' }]]);
    expect(secondListener).not.toHaveBeenCalled();
  });

  test('an earlier Done is not reported as a tap', async () => {
    const services = await setUpAndroidPhone();
    system.lastResponse = createResponse(deliverNextReminder(services), 'done');
    const listener = jest.fn();

    services.reminderScheduler.subscribeToTaps(listener);

    expect(listener).not.toHaveBeenCalled();
  });
});
