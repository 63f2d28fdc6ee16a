import { readDatasetId, readReminderSettings } from '../../database/reminderSettings';
import { listFutureSnoozes } from '../../database/snoozes';
import { listSources } from '../../database/sources';
import { planReminders, type PlannerInput } from '../../domain/reminders/planReminders';
import type { ReminderPlan } from '../../types/reminder';
import type { ScheduleContext } from '../../types/schedule';
import type { SqlExecutor } from '../../types/sql';
import { listCareReminderRequests } from '../care/listCareReminderRequests';
import type { Services } from '../createServices';
import { readCurrentHistories } from '../doses/readHistory';
import { listJournalReminderRequests } from '../journal/journalReminder';

const REFILL_PLAN_LENGTH = 128;

export const readReminderPlan = async (
  sql: SqlExecutor,
  { clock, i18n, reminderScheduler }: Services,
  context: ScheduleContext,
): Promise<{ plan: ReminderPlan; input: PlannerInput }> => {
  const style = await readReminderSettings(sql);
  const { capacity } = reminderScheduler;
  // Appointments and the journal follow the clock of the place where the user is.
  const deviceTimeZone = clock.getTimeZone();
  const input: PlannerInput = {
    datasetId: await readDatasetId(sql),
    histories: await readCurrentHistories(sql, await listSources(sql), context),
    snoozes: await listFutureSnoozes(sql, context.now),
    requests: [
      ...(await listCareReminderRequests(sql, context.now, deviceTimeZone)),
      ...(await listJournalReminderRequests(sql, context.now, deviceTimeZone)),
    ],
    style,
    texts: {
      title: i18n.t('notifications.title'),
      body: i18n.t(`notifications.texts.${style.textId}`),
      notice: i18n.t('notifications.notice'),
      keepAlive: i18n.t('notifications.keepAlive'),
    },
    capacity,
    maxCount: reminderScheduler.saveRefillPlan ? Math.max(capacity, REFILL_PLAN_LENGTH) : capacity,
  };
  return { plan: planReminders(input, context), input };
};
