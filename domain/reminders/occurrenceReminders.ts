import type { CurrentOccurrence, Occurrence } from '../../types/dose';
import type { Reminder, ReminderKind } from '../../types/reminder';
import type { ScheduleContext } from '../../types/schedule';
import type { Instant } from '../../types/time';
import { addLocalDays, joinDateTime } from '../../utils/localDate';
import { MILLISECONDS_PER_MINUTE, toInstant } from '../../utils/timeZone';
import { isExpired } from '../doses/currentOccurrences';
import { getPackDay } from '../schedule/pack';
import { isPaused } from '../schedule/phases';

/** A reminder without its id and text. A pinned one keeps its slot however many others come before it. */
export type ReminderDraft = Pick<
  Reminder,
  'sourceId' | 'fireAt' | 'kind' | 'repeatIndex' | 'hasActions' | 'payload'
> & {
  label: string;
  isPinned: boolean;
};

const FOLLOW_UP_DAYS = [1, 2];
const RESTART_REPEAT_MINUTES = 60;

export const createDraft = (
  fields: Pick<ReminderDraft, 'kind' | 'fireAt'> & Partial<ReminderDraft>,
): ReminderDraft => ({
  sourceId: null,
  repeatIndex: 0,
  hasActions: false,
  payload: { id: null, route: 'today' },
  label: '',
  isPinned: true,
  ...fields,
});

export const createDoseDraft = (
  { id, source }: Occurrence,
  { kind, fireAt, repeatIndex = 0 }: { kind: ReminderKind; fireAt: Instant; repeatIndex?: number },
): ReminderDraft => ({
  sourceId: source.id,
  kind,
  fireAt,
  repeatIndex,
  hasActions: kind !== 'notice',
  payload: { id, route: 'today' },
  label: kind === 'notice' ? '' : source.reminders.label.trim(),
  isPinned: false,
});

/** The due time of `occurrence` on the day `dayCount` days after its due date. */
export const getTimeAfterDays = (
  { dueDate, dueTime }: Occurrence,
  dayCount: number,
  context: ScheduleContext,
): Instant => toInstant(joinDateTime(addLocalDays(dueDate, dayCount), dueTime), context.timeZone);

const isFirstPillAfterBreak = ({ source, action, dueDate }: Occurrence): boolean => {
  if (source.type !== 'pill' || action !== 'dose') return false;
  const previousDate = addLocalDays(dueDate, -1);
  return (
    isPaused(source, joinDateTime(previousDate, '23:59')) ||
    getPackDay(source, previousDate)?.isBreak === true
  );
};

const listChangeDrafts = (occurrence: Occurrence, context: ScheduleContext): ReminderDraft[] => [
  ...occurrence.source.reminders.noticeDays.map((dayCount) =>
    createDoseDraft(occurrence, { kind: 'notice', fireAt: getTimeAfterDays(occurrence, -dayCount, context) }),
  ),
  createDoseDraft(occurrence, { kind: 'change', fireAt: occurrence.dueAt }),
  ...FOLLOW_UP_DAYS.map((dayCount) =>
    createDoseDraft(occurrence, {
      kind: 'followup',
      fireAt: getTimeAfterDays(occurrence, dayCount, context),
      repeatIndex: dayCount,
    }),
  ),
];

const listDailyDrafts = (occurrence: Occurrence): ReminderDraft[] => {
  const draft = createDoseDraft(occurrence, { kind: 'dose', fireAt: occurrence.dueAt });
  const repeatMinutes =
    occurrence.source.reminders.repeatAfterMinutes ??
    (isFirstPillAfterBreak(occurrence) ? RESTART_REPEAT_MINUTES : null);
  if (repeatMinutes === null) return [draft];
  const fireAt = occurrence.dueAt + repeatMinutes * MILLISECONDS_PER_MINUTE;
  return [draft, createDoseDraft(occurrence, { kind: 'repeat', fireAt, repeatIndex: 1 })];
};

/** The future reminders of an unrecorded occurrence. None fires after it has expired. */
export const listOccurrenceDrafts = (
  occurrence: CurrentOccurrence,
  context: ScheduleContext,
): ReminderDraft[] =>
  (occurrence.cadence === 'change'
    ? listChangeDrafts(occurrence, context)
    : listDailyDrafts(occurrence)
  ).filter(({ fireAt }) => fireAt > context.now && !isExpired(occurrence, fireAt));
