import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import { selectPendingReminders } from '../../../domain/reminders/selectPendingReminders';
import type { Clock } from '../../../types/dependencies/core';
import type { ActionLabels, ReminderScheduler } from '../../../types/dependencies/reminders';
import type {
  NotificationPermission,
  QueuedAction,
  Reminder,
  ReminderPayload,
  ReminderPlan,
} from '../../../types/reminder';
import { formatReminderId, isReminderOfSource, parseReminderId } from '../../../utils/reminderId';
import { MILLISECONDS_PER_MINUTE } from '../../../utils/timeZone';
import type { FakeActionQueue } from './createFakeActionQueue';
import { createListenerSet } from './createListenerSet';

const IOS_CAPACITY = 64;

type SchedulerCall = { method: 'schedule' | 'cancel' | 'dismiss' | 'saveRefillPlan'; id: string | null };

const sortByTime = (reminders: Iterable<Reminder>) =>
  [...reminders].sort((first, second) => first.fireAt - second.fireAt);

/** The notification center of iOS, with the app's native refill. A reminder fires once `clock` has reached it. */
export const createFakeReminderScheduler = (
  clock: Clock,
  actionQueue: FakeActionQueue,
  capacity = IOS_CAPACITY,
) => {
  const pending = new Map<string, Reminder>();
  const delivered = new Map<string, Reminder>();
  const fired: Reminder[] = [];
  const calls: SchedulerCall[] = [];
  const openedSettings: string[] = [];
  const changeListeners = createListenerSet();
  const tapListeners = createListenerSet<ReminderPayload>();
  let permission: NotificationPermission = 'granted';
  let promptAnswer: NotificationPermission = 'granted';
  let canScheduleExactAlarms = true;
  let failure: Error | null = null;
  let labels: ActionLabels | null = null;
  let refillPlan: ReminderPlan | null = null;
  let launchTap: ReminderPayload | null = null;

  const deliver = (reminder: Reminder) => {
    pending.delete(reminder.id);
    if (permission !== 'granted') return;
    delivered.set(reminder.id, reminder);
    fired.push(reminder);
  };

  const deliverDueReminders = () => {
    const now = clock.getNow();
    sortByTime([...pending.values()].filter(({ fireAt }) => fireAt <= now)).forEach(deliver);
  };

  const afterDelivery =
    <Result>(getResult: () => Result) =>
    () => {
      deliverDueReminders();
      return getResult();
    };
  const getPending = afterDelivery(() => sortByTime(pending.values()));
  const getDelivered = afterDelivery(() => [...delivered.values()]);

  const applyCall = (call: SchedulerCall, change: () => void) => {
    deliverDueReminders();
    calls.push(call);
    change();
    changeListeners.notify();
  };

  const cancel = async (id: string) => applyCall({ method: 'cancel', id }, () => pending.delete(id));

  const fire = (id: string) => {
    deliverDueReminders();
    const reminder = pending.get(id);
    if (reminder) deliver(reminder);
    changeListeners.notify();
  };

  /** A response removes the notification. A pending reminder fires first. */
  const takeNotification = (id: string): Reminder => {
    fire(id);
    const reminder = delivered.get(id);
    if (!reminder) throw new Error(`No notification is shown with id=${id}`);
    delivered.delete(id);
    changeListeners.notify();
    return reminder;
  };

  const refillPending = async (plan: ReminderPlan, action: QueuedAction, reminder: Reminder) => {
    const now = clock.getNow();
    const actions = [
      ...(await actionQueue.list()).map(({ content }) => content as QueuedAction | null),
      action,
    ];
    const completedOccurrenceIds = actions.flatMap((queued) =>
      queued?.type === 'done' ? [queued.occurrenceId] : [],
    );
    if (action.type === 'snooze') {
      const fireAt = now + plan.snoozeMinutes * MILLISECONDS_PER_MINUTE;
      const id = formatReminderId({ ...parseReminderId(reminder.id), fireAt });
      refillPlan = { ...plan, reminders: [{ ...reminder, id, fireAt, kind: 'snooze' }, ...plan.reminders] };
    }
    pending.clear();
    for (const selected of selectPendingReminders(refillPlan ?? plan, {
      capacity,
      now,
      completedOccurrenceIds,
    })) {
      pending.set(selected.id, selected);
    }
  };

  const scheduler = {
    capacity,
    configure: async (newLabels) => void (labels = newLabels),
    schedule: async (reminder) => {
      if (permission !== 'granted') return 'denied';
      applyCall({ method: 'schedule', id: reminder.id }, () => {
        if (failure) throw failure;
        if (!labels) throw new Error('schedule was called before configure');
        if (!pending.has(reminder.id) && pending.size >= capacity) {
          throw new RangeError(`pendingCount=${pending.size} has reached capacity=${capacity}`);
        }
        pending.set(reminder.id, reminder);
      });
      return 'scheduled';
    },
    cancel,
    cancelForSource: async (sourceId) => {
      for (const { id } of getPending()) if (isReminderOfSource(id, sourceId)) await cancel(id);
    },
    listPending: async () => getPending(),
    listDelivered: async () => getDelivered(),
    dismiss: async (id) => applyCall({ method: 'dismiss', id }, () => delivered.delete(id)),
    saveRefillPlan: async (plan) =>
      applyCall({ method: 'saveRefillPlan', id: null }, () => (refillPlan = plan)),
    getStatus: async () => ({ permission, canScheduleExactAlarms }),
    requestPermission: async () => {
      // The system asks only once.
      if (permission === 'undetermined') permission = promptAnswer;
      changeListeners.notify();
      return permission;
    },
    openSettings: async (page) => void openedSettings.push(page),
    subscribeToTaps: (listener) => {
      const payload = launchTap;
      launchTap = null;
      if (payload) listener(payload);
      return tapListeners.subscribe(listener);
    },
  } satisfies ReminderScheduler;

  return {
    ...scheduler,
    getPending,
    getDelivered,
    getFired: afterDelivery(() => [...fired]),
    getCalls: () => [...calls],
    getLabels: () => labels,
    getRefillPlan: () => refillPlan,
    getOpenedSettings: () => [...openedSettings],
    setPermission: (value: NotificationPermission) => {
      deliverDueReminders();
      permission = value;
      changeListeners.notify();
    },
    setPromptAnswer: (value: NotificationPermission) => void (promptAnswer = value),
    setExactAlarms: (value: boolean) => void (canScheduleExactAlarms = value),
    /** Makes `schedule` reject with `error`, until it is set to null. */
    setFailure: (error: Error | null) => void (failure = error),
    /** Delivers a pending reminder now, without moving the clock. */
    fire,
    tap: (id: string) => {
      const { payload } = takeNotification(id);
      if (tapListeners.isEmpty()) launchTap = payload;
      tapListeners.notify(payload);
    },
    pressAction: async (id: string, type: 'done' | 'snooze') => {
      const reminder = takeNotification(id);
      if (!reminder.hasActions) throw new Error(`The notification with id=${id} offers no actions`);
      const { datasetId, subjectId: occurrenceId } = parseReminderId(id);
      const action = {
        actionId: bytesToHex(randomBytes(12)),
        datasetId,
        tappedAt: clock.getNow(),
        type,
        occurrenceId,
      };
      if (refillPlan) await refillPending(refillPlan, action, reminder);
      await actionQueue.append(action);
      changeListeners.notify();
    },
    subscribeToChanges: changeListeners.subscribe,
    /** Simulates the end of the process. */
    removeAllListeners: tapListeners.clear,
  };
};
