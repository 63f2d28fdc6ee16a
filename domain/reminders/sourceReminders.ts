import type { CurrentOccurrence, SourceHistory } from '../../types/dose';
import type { Snooze } from '../../types/reminder';
import type { ScheduleContext } from '../../types/schedule';
import type { Source } from '../../types/source';
import type { Instant, LocalDate } from '../../types/time';
import { addLocalDays, joinDateTime } from '../../utils/localDate';
import { toInstant, toLocalDate } from '../../utils/timeZone';
import { addExpiry, getCurrentStartDate, isExpired } from '../doses/currentOccurrences';
import { countRemainingDoses, usesSupply } from '../doses/supply';
import { findNextOccurrences } from '../schedule/findOccurrences';
import { listTimeline } from '../schedule/listOccurrences';
import { getSourceStatus } from '../schedule/phases';
import {
  createDoseDraft,
  createDraft,
  getTimeAfterDays,
  listOccurrenceDrafts,
  type ReminderDraft,
} from './occurrenceReminders';

const REFILL_TIME = '10:00';

/** `cutoffAt` is the time of the source's first reminder that `drafts` leaves out. */
export type SourceDrafts = { drafts: ReminderDraft[]; cutoffAt: Instant };

const listSnoozeDrafts = (open: CurrentOccurrence[], snoozes: Snooze[]): ReminderDraft[] =>
  snoozes.flatMap(({ occurrenceId, fireAt }) => {
    const occurrence = open.find(({ id }) => id === occurrenceId);
    if (!occurrence) return [];
    const draft = createDoseDraft(occurrence, { kind: 'snooze', fireAt });
    return [{ ...draft, hasActions: !isExpired(occurrence, fireAt), isPinned: true }];
  });

/** The time at which the supply became low, or will if every dose in `upcoming` is taken. */
const getLowSupplyTime = (
  { supply, supplyLowSince }: Source,
  upcoming: CurrentOccurrence[],
): Instant | null => {
  if (supplyLowSince !== null || !supply || supply.refillAtDoseCount === null) return supplyLowSince;
  return (
    upcoming.filter(usesSupply)[countRemainingDoses(supply) - supply.refillAtDoseCount - 1]?.dueAt ?? null
  );
};

const listRefillDrafts = (
  source: Source,
  upcoming: CurrentOccurrence[],
  context: ScheduleContext,
): ReminderDraft[] => {
  const lowAt = getLowSupplyTime(source, upcoming);
  const status = getSourceStatus(source, context.localNow);
  if (lowAt === null || status === 'stopped' || status === 'finished') return [];
  const getRefillTime = (date: LocalDate) => toInstant(joinDateTime(date, REFILL_TIME), context.timeZone);
  const lowDate = toLocalDate(lowAt, context.timeZone);
  const fireAt = getRefillTime(addLocalDays(lowDate, getRefillTime(lowDate) > lowAt ? 0 : 1));
  return [
    createDraft({ kind: 'refill', fireAt, sourceId: source.id, payload: { id: source.id, route: 'item' } }),
  ];
};

/**
 * A dose that counts from the real date of the one before it can be planned only while the app runs, and on iOS
 * a Done does not start the app. So the user is asked to open it, a day before that dose's first reminder.
 */
const listSuccessorDrafts = (open: CurrentOccurrence[], context: ScheduleContext): ReminderDraft[] => {
  const index = open.findIndex(({ isProjected }) => isProjected);
  const successor = open[index];
  if (!successor) return [];
  const earliestAt = Math.max(context.now, open[index - 1]?.dueAt ?? 0);
  const leadDays = [Math.max(0, ...successor.source.reminders.noticeDays) + 1, 1];
  const leadTimes = leadDays.map((dayCount) => getTimeAfterDays(successor, -dayCount, context));
  return [
    createDraft({
      kind: 'keepAlive',
      fireAt: leadTimes.find((time) => time > earliestAt) ?? successor.dueAt,
    }),
  ];
};

/** Lists the reminders of the doses up to `endDate`, and those of the next change however late it is. */
export const listSourceDrafts = (
  history: SourceHistory,
  { endDate, snoozes }: { endDate: LocalDate; snoozes: Snooze[] },
  context: ScheduleContext,
): SourceDrafts => {
  const { source } = history;
  const timeline = listTimeline(
    history,
    { startDate: getCurrentStartDate(history, context), endDate },
    context,
  );
  // Two more: the next change can be the first of them, and the one after it marks the cutoff.
  const later = findNextOccurrences(history, { startDate: addLocalDays(endDate, 1), count: 2 }, context);
  const open = addExpiry([...timeline, ...later], context).filter(({ status }) => status === 'due');
  const upcoming = open.filter((occurrence) => !isExpired(occurrence, context.now));
  const drafts = [...listSnoozeDrafts(open, snoozes), ...listRefillDrafts(source, upcoming, context)];
  if (!source.reminders.isEnabled) return { drafts, cutoffAt: Infinity };

  drafts.push(...listSuccessorDrafts(upcoming, context));
  const nextChange = upcoming.find(({ cadence, dueAt }) => cadence === 'change' && dueAt > context.now);
  let cutoffAt = Infinity;
  for (const occurrence of upcoming.filter(({ isProjected }) => !isProjected)) {
    const { cadence, dueAt, dueDate } = occurrence;
    const isPinned =
      occurrence === nextChange || cadence === 'onDemand' || (cadence === 'change' && dueAt <= context.now);
    for (const draft of listOccurrenceDrafts(occurrence, context)) {
      if (isPinned) drafts.push({ ...draft, isPinned });
      else if (dueDate <= endDate) drafts.push(draft);
      else cutoffAt = Math.min(cutoffAt, draft.fireAt);
    }
  }
  return { drafts, cutoffAt };
};
