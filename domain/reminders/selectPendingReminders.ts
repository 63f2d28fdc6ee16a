import type { Reminder, ReminderPlan } from '../../types/reminder';
import type { Instant } from '../../types/time';
import { formatReminderId, parseReminderId } from '../../utils/reminderId';

type Selection = { capacity: number; now: Instant; completedOccurrenceIds?: string[] };

const moveReminder = (reminder: Reminder, fireAt: Instant): Reminder => ({
  ...reminder,
  fireAt,
  id: formatReminderId({ ...parseReminderId(reminder.id), fireAt }),
});

/**
 * Returns at most `capacity` reminders of `plan`. When any is left out, the last slot holds the keep-alive
 * reminder, at the time of the first one left out. The iOS module makes the same selection after a Done.
 */
export const selectPendingReminders = (
  plan: ReminderPlan,
  { capacity, now, completedOccurrenceIds = [] }: Selection,
): Reminder[] => {
  const candidates = plan.reminders.filter(
    ({ fireAt, payload }) => fireAt > now && !completedOccurrenceIds.includes(payload.id ?? ''),
  );
  if (candidates.length <= capacity && plan.cutoffAt === null) return candidates;

  const omittedTimes = candidates.slice(capacity - 1).map(({ fireAt }) => fireAt);
  const cutoffAt = Math.min(plan.cutoffAt ?? Infinity, ...omittedTimes);
  const selected = candidates.slice(0, capacity - 1);
  return cutoffAt > now ? [...selected, moveReminder(plan.keepAlive, cutoffAt)] : selected;
};
