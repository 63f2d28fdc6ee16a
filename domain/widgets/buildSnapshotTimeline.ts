import type { CurrentOccurrence } from '../../types/dose';
import type { RingModel } from '../../types/ring';
import type { ScheduleContext } from '../../types/schedule';
import type { Snapshot, SnapshotItem, SnapshotTimeline } from '../../types/snapshot';
import type { Instant, LocalDate } from '../../types/time';
import { describeDueTime, describeOccurrence } from '../../utils/describeOccurrence';
import { describeRing } from '../../utils/describeRing';
import { joinParts } from '../../utils/joinParts';
import { addLocalDays, getEarlierDate, listDates } from '../../utils/localDate';
import { getSourceName } from '../../utils/sourceName';
import { isExpired } from '../doses/currentOccurrences';
import { getOfferedAt } from '../doses/deviceDay';
import { listRings, type RingInput } from '../ring/listRings';
import { getDayStartInstant } from '../schedule/context';
import { createSnapshotRing, selectRing } from './createSnapshotRing';
import { createLabels, createNotice, type NoticeReason } from './notices';
import type { SnapshotContext } from './snapshotContext';

export type SnapshotInput = {
  datasetId: string;
  appliedActionIds: string[];
  schedule: ScheduleContext;
  /** The last day of the timeline. */
  endDate: LocalDate;
  /** From the overdue ones until `endDate`, in order of due time. */
  occurrences: CurrentOccurrence[];
  ringInput: RingInput;
};

/** Ends the timeline early: the end of Premium. */
export type TimelineLimit = { endsAt: Instant; reason: NoticeReason };

const createItem = (
  occurrence: CurrentOccurrence,
  date: LocalDate,
  context: SnapshotContext,
): SnapshotItem => {
  const { t, style } = context;
  const { id: occurrenceId, source, dueDate } = occurrence;
  const dueTime = describeDueTime(occurrence, date, context);
  const shortDetail = dueDate === date ? t('widgets.surface.dueAt', { time: dueTime }) : dueTime;
  if (style === 'discreet') {
    // The label is the neutral text that the user wrote for this source's notifications.
    const title = source.reminders.label || t('widgets.surface.item');
    return { occurrenceId, title, detail: shortDetail, shortDetail };
  }
  const detail = describeOccurrence(occurrence, date, null, context);
  return { occurrenceId, title: getSourceName(source, t), detail, shortDetail };
};

const addFollowingCounts = (items: SnapshotItem[], { t }: SnapshotContext): SnapshotItem[] =>
  items.map((item, index) => {
    const count = items.length - index - 1;
    return { ...item, detail: joinParts([item.detail, count > 0 && t('widgets.surface.more', { count })]) };
  });

/** The text for when no item is left, which may be after taps that the snapshot does not know of. */
const describeFinishedDay = (
  input: SnapshotInput,
  date: LocalDate,
  ring: RingModel | null,
  context: SnapshotContext,
) => {
  const { t, formatter, style } = context;
  const { today, now } = input.schedule;
  if (!ring && input.ringInput.doses.summaries.length === 0) {
    return {
      title: t('widgets.surface.empty.title'),
      detail: t('widgets.surface.empty.detail'),
      showsCheckmark: false,
    };
  }

  const doses = input.occurrences.filter((occurrence) => {
    const isOverdueToday = date === today && occurrence.status === 'due' && occurrence.cadence === 'change';
    return (
      occurrence.date === date ||
      (isOverdueToday && occurrence.dueDate < today && !isExpired(occurrence, now))
    );
  });
  const isComplete = doses.every(
    (dose) => dose.status === 'done' || (dose.status === 'due' && !isExpired(dose, now)),
  );
  const outcomeKey = isComplete ? 'doneForToday' : 'nothingMoreDue';
  const ringDetail = ring && style === 'detailed' ? describeRing(ring, context).detail : null;
  return {
    title: t(`widgets.surface.${doses.length === 0 ? 'nothingDue' : outcomeKey}`),
    detail: ringDetail ?? formatter.formatDate(date, 'longWithWeekday'),
    showsCheckmark: doses.length > 0 && isComplete,
  };
};

/** One snapshot from the start of `date`, and another whenever an item is first offered or expires during it. */
const listDaySnapshots = (
  input: SnapshotInput,
  date: LocalDate,
  dayOffset: number,
  context: SnapshotContext,
): Snapshot[] => {
  const { schedule, occurrences, ringInput } = input;
  const dayStart = getDayStartInstant(date, schedule);
  const dayEnd = getDayStartInstant(addLocalDays(date, 1), schedule);
  const dueItems = occurrences
    .filter(({ status, dueDate }) => status === 'due' && dueDate <= date)
    .filter(
      (occurrence) => !occurrence.isProjected && !isExpired(occurrence, Math.max(dayStart, schedule.now)),
    )
    .map((occurrence) => ({
      offeredAt: getOfferedAt(occurrence, context.deviceTimeZone),
      expiresAt: occurrence.expiresAt ?? Infinity,
      item: createItem(occurrence, date, { ...context, now: Math.max(dayStart, schedule.now) }),
    }));

  const ring = selectRing(listRings(ringInput, dayOffset), dayOffset === 0, context);
  const content = {
    ring: createSnapshotRing(ring, date, context),
    ...describeFinishedDay(input, date, ring, context),
    acceptsInput: true,
  };
  const waitingContent = {
    ...content,
    title: context.t('widgets.surface.nothingMoreDue'),
    showsCheckmark: false,
  };
  const changeInstants = dueItems
    .flatMap(({ offeredAt, expiresAt }) => [offeredAt, expiresAt])
    .filter((instant) => instant > dayStart && instant < dayEnd);
  return [...new Set([dayStart, ...changeInstants])]
    .sort((first, second) => first - second)
    .map((startsAt) => {
      const items = dueItems
        .filter(({ offeredAt, expiresAt }) => offeredAt <= startsAt && startsAt < expiresAt)
        .map(({ item }) => item);
      const isWaiting = dueItems.some(({ offeredAt }) => offeredAt > startsAt);
      return {
        startsAt,
        items: addFollowingCounts(items, context),
        ...(isWaiting ? waitingContent : content),
      };
    });
};

/** A projected date depends on a Done that may still be in the queue, so the timeline ends before it. */
const getLastKnownDate = ({ occurrences, endDate, schedule }: SnapshotInput): LocalDate =>
  occurrences
    .filter(({ isProjected, dueDate }) => isProjected && dueDate > schedule.today)
    .map(({ dueDate }) => addLocalDays(dueDate, -1))
    .reduce(getEarlierDate, endDate);

/** Builds what the widgets and the watches show from today on, without the app running. */
export const buildSnapshotTimeline = (
  input: SnapshotInput,
  context: SnapshotContext,
  limit?: TimelineLimit,
): SnapshotTimeline => {
  const { datasetId, appliedActionIds, schedule } = input;
  const lastDate = getLastKnownDate(input);
  const naturalEnd: TimelineLimit = {
    endsAt: getDayStartInstant(addLocalDays(lastDate, 1), schedule),
    reason: 'outOfDate',
  };
  const end = limit && limit.endsAt < naturalEnd.endsAt ? limit : naturalEnd;

  const daySnapshots = listDates({ startDate: schedule.today, endDate: lastDate })
    .flatMap((date, dayOffset) => listDaySnapshots(input, date, dayOffset, context))
    .filter(({ startsAt }) => startsAt < end.endsAt);
  const snapshots = [...daySnapshots, createNotice(end.reason, end.endsAt, context.t)];
  return { datasetId, appliedActionIds, labels: createLabels(context.t, context.style), snapshots };
};
