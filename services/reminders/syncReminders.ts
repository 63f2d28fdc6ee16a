import { listDoseEventsById } from '../../database/doseEvents';
import type { PlannerInput } from '../../domain/reminders/planReminders';
import { selectPendingReminders } from '../../domain/reminders/selectPendingReminders';
import type { Reminder, ReminderPlan } from '../../types/reminder';
import type { SqlExecutor } from '../../types/sql';
import { parseOccurrenceId } from '../../utils/occurrenceId';
import { parseReminderId } from '../../utils/reminderId';
import { runAll } from '../../utils/runAll';
import { MILLISECONDS_PER_HOUR } from '../../utils/timeZone';
import type { Services } from '../createServices';
import { readWithContext } from '../doses/readOccurrences';
import { readReminderPlan } from './readReminderPlan';
import { forgetDeclinedTimeZone } from './reminderSettings';

/** Android can deliver an inexact alarm this late. Cancelling it in that time would lose the reminder. */
const MAX_DELIVERY_DELAY = MILLISECONDS_PER_HOUR;

/** Selects the reminders whose dose is recorded, snoozed or deleted. */
const readObsoleteIds = async (
  sql: SqlExecutor,
  reminderIds: string[],
  input: PlannerInput,
): Promise<Set<string>> => {
  const subjectIds = reminderIds.map((id) => parseReminderId(id).subjectId);
  const handledIds = new Set([
    ...(await listDoseEventsById(sql, subjectIds)).map(({ id }) => id),
    ...input.snoozes.map(({ occurrenceId }) => occurrenceId),
  ]);
  const sourceIds = new Set(input.histories.map(({ source }) => source.id));
  return new Set(
    reminderIds.filter((id) => {
      const { datasetId, subjectId } = parseReminderId(id);
      const { sourceId, stepId } = parseOccurrenceId(subjectId);
      return (
        datasetId !== input.datasetId ||
        handledIds.has(subjectId) ||
        (stepId !== '' && !sourceIds.has(sourceId))
      );
    }),
  );
};

const configureLabels = async ({ i18n, reminderScheduler, reminderRuntime }: Services): Promise<void> => {
  const labels = {
    done: i18n.t('notifications.done'),
    snooze: i18n.t('notifications.snooze'),
    channelName: i18n.t('notifications.channelName'),
    silentChannelName: i18n.t('notifications.silentChannelName'),
  };
  const labelsKey = JSON.stringify(labels);
  if (labelsKey === reminderRuntime.labelsKey) return;
  await reminderScheduler.configure(labels);
  reminderRuntime.labelsKey = labelsKey;
};

const saveRefillPlan = async (
  { reminderScheduler, reminderRuntime }: Services,
  plan: ReminderPlan,
): Promise<void> => {
  if (!reminderScheduler.saveRefillPlan) return;
  const planKey = [
    plan.snoozeMinutes,
    plan.cutoffAt,
    plan.keepAlive.id,
    ...plan.reminders.map(({ id }) => id),
  ].join();
  if (planKey === reminderRuntime.refillPlanKey) return;
  await reminderScheduler.saveRefillPlan(plan);
  reminderRuntime.refillPlanKey = planKey;
};

const applyPlan = async (services: Services): Promise<void> => {
  const { reminderScheduler: scheduler, reminderRuntime: runtime, clock } = services;
  const status = await scheduler.getStatus();
  const pendingIds = new Set((await scheduler.listPending()).map(({ id }) => id));
  const deliveredIds = (await scheduler.listDelivered()).map(({ id }) => id);

  const { plan, now, obsoleteIds, delayedIds } = await readWithContext(services, async (sql, context) => {
    const { plan, input } = await readReminderPlan(sql, services, context);
    const lateIds = [...pendingIds].filter((id) => {
      const delay = context.now - parseReminderId(id).fireAt;
      return delay >= 0 && delay < MAX_DELIVERY_DELAY;
    });
    const obsoleteIds = await readObsoleteIds(sql, [...deliveredIds, ...lateIds], input);
    return { plan, now: context.now, obsoleteIds, delayedIds: lateIds.filter((id) => !obsoleteIds.has(id)) };
  });

  const selected = selectPendingReminders(plan, { capacity: scheduler.capacity - delayedIds.length, now });
  const keptIds = new Set([...selected.map(({ id }) => id), ...delayedIds]);
  // Android can lose alarms that it still lists, and an alarm keeps the exactness that it was set with.
  const statusKey = JSON.stringify(status);
  const isArmed = statusKey === runtime.armedStatusKey;
  const missing =
    status.permission === 'granted' ? selected.filter(({ id }) => !isArmed || !pendingIds.has(id)) : [];
  const schedule = async (reminder: Reminder) =>
    reminder.fireAt > clock.getNow() && scheduler.schedule(reminder);

  await runAll([
    () => configureLabels(services),
    () => saveRefillPlan(services, plan),
    // Cancelling comes first, because iOS drops requests beyond its limit.
    ...[...pendingIds].filter((id) => !keptIds.has(id)).map((id) => () => scheduler.cancel(id)),
    ...deliveredIds.filter((id) => obsoleteIds.has(id)).map((id) => () => scheduler.dismiss(id)),
    ...missing
      .sort((first, second) => first.fireAt - second.fireAt)
      .map((reminder) => () => schedule(reminder)),
  ]);
  runtime.armedStatusKey = statusKey;
  if (!isArmed) services.events.emit('statusChanged');
};

const setSyncFailure = ({ reminderRuntime, events }: Services, hasSyncFailure: boolean): void => {
  if (reminderRuntime.hasSyncFailure === hasSyncFailure) return;
  reminderRuntime.hasSyncFailure = hasSyncFailure;
  events.emit('statusChanged');
};

/** Makes the pending reminders equal to the plan. After a failure it rejects, and the next call retries. */
export const syncReminders = async (services: Services): Promise<void> => {
  try {
    await applyPlan(services);
  } catch (error) {
    setSyncFailure(services, true);
    throw error;
  }
  setSyncFailure(services, false);
  await forgetDeclinedTimeZone(services);
};
