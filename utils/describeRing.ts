import type { TFunction } from 'i18next';
import { DAYS_PER_WEEK } from '../constants/time';
import type {
  CycleRing,
  DayRing,
  EmptyRing,
  InactiveRing,
  IntervalRing,
  PackRing,
  RingMark,
  RingModel,
} from '../types/ring';
import type { LocalDate } from '../types/time';
import type { Formatter } from './createFormatter';
import { addLocalDays, countDaysBetween, getDatePart } from './localDate';
import { getSourceName } from './sourceName';

/** The three lines inside the ring. `isPhrase` marks a value that is too long for the large type. */
export type RingText = { caption: string | null; value: string; detail: string | null; isPhrase?: boolean };

export type RingTextContext = { t: TFunction; formatter: Formatter; bleedingTerm: string };

const MIN_DAYS_AS_WEEKS = 14;
const MAX_DAYS_AS_WEEKS = 120;

/** "tomorrow", a weekday within the coming week, otherwise the date. */
const formatComingDate = (date: LocalDate, today: LocalDate, { t, formatter }: RingTextContext): string => {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 1) return t('today.ring.tomorrow');
  return dayCount < DAYS_PER_WEEK
    ? formatter.formatDate(date, 'weekday')
    : formatter.formatNearDate(date, today);
};

const getDate = (ring: DayRing, dayNumber: number): LocalDate =>
  addLocalDays(ring.date, dayNumber - ring.dayNumber);

const describePack = (ring: PackRing, context: RingTextContext): RingText => {
  const { t } = context;
  const { source, dayNumber, dayCount, breakStartDay } = ring;
  const isPill = source.type === 'pill';
  const caption = isPill && !source.name ? t('today.ring.pillPack') : getSourceName(source, t);
  const value = t('today.ring.day', { dayNumber });
  const stop = source.pauses.find(({ kind, endsAt }) => kind === 'stop' && endsAt === null);
  const stopDate = stop && getDatePart(stop.startsAt);

  /** A planned stop replaces the event that it prevents. */
  const describeNextEvent = (key: 'breakStarts' | 'newPack' | 'restarts', eventDayNumber: number) => {
    const eventDate = getDate(ring, eventDayNumber);
    return stopDate && stopDate <= eventDate
      ? t('today.ring.stops', { day: formatComingDate(stopDate, ring.date, context) })
      : t(`today.ring.${key}`, { day: formatComingDate(eventDate, ring.date, context) });
  };

  if (breakStartDay === null) return { caption, value, detail: t('today.ring.ofDays', { count: dayCount }) };
  if (dayNumber < breakStartDay) {
    return { caption, value, detail: describeNextEvent('breakStarts', breakStartDay) };
  }
  return {
    caption,
    value: t('today.ring.breakDay', { dayNumber: dayNumber - breakStartDay + 1 }),
    detail: describeNextEvent(isPill ? 'newPack' : 'restarts', dayCount + 1),
    isPhrase: true,
  };
};

const describeCycleDetail = (ring: CycleRing, { t }: RingTextContext): string | null => {
  const { isInFertileWindow, estimatedStartDate, date } = ring;
  if (isInFertileWindow) return t('today.ring.inFertileWindow');
  if (!estimatedStartDate || estimatedStartDate <= date) return null;
  return t('today.ring.estimatedLength', { count: countDaysBetween(getDate(ring, 1), estimatedStartDate) });
};

const describeNextDue = ({ date, nextDueDate }: IntervalRing, { t, formatter }: RingTextContext): string => {
  const count = countDaysBetween(date, nextDueDate);
  if (count < 0) return t('doses.wasDue', { count: -count });
  if (count === 0) return t('today.ring.dueToday');
  if (count < MIN_DAYS_AS_WEEKS) return t('today.ring.nextInDays', { count });
  // Rounded down, so the text never suggests more time than there is.
  if (count <= MAX_DAYS_AS_WEEKS)
    return t('today.ring.nextInWeeks', { count: Math.floor(count / DAYS_PER_WEEK) });
  return t('today.ring.nextOn', { date: formatter.formatNearDate(nextDueDate, date) });
};

const describeInactive = (ring: InactiveRing, context: RingTextContext): RingText => {
  const { t, formatter } = context;
  const { source, reason, date, startDate } = ring;
  const text =
    reason === 'upcoming'
      ? {
          value: t('today.startsIn', { count: countDaysBetween(date, startDate) }),
          detail: formatter.formatDate(startDate, 'shortWithWeekday'),
        }
      : {
          value: t('today.ring.onBreak'),
          detail: t('today.ring.restarts', { day: formatComingDate(startDate, date, context) }),
        };
  return { ...text, caption: getSourceName(source, t), isPhrase: true };
};

const describeEmpty = ({ hasSources, doneCount, doseCount }: EmptyRing, t: TFunction): RingText => {
  if (doseCount > 0) {
    return {
      caption: null,
      value: t('today.ring.doneCount', { doneCount, doseCount }),
      detail: t('today.ring.doneToday'),
    };
  }
  const key = hasSources ? 'nothingDue' : 'empty';
  return {
    caption: null,
    value: t(`today.ring.${key}.value`),
    detail: t(`today.ring.${key}.detail`),
    isPhrase: true,
  };
};

export const describeRing = (ring: RingModel, context: RingTextContext): RingText => {
  const { t } = context;
  switch (ring.kind) {
    case 'empty':
      return describeEmpty(ring, t);
    case 'inactive':
      return describeInactive(ring, context);
    case 'pack':
      return describePack(ring, context);
    case 'hotFlashes': {
      const count = ring.times.length;
      return { caption: null, value: String(count), detail: t('today.ring.hotFlashes', { count }) };
    }
    case 'cycle':
      return {
        caption: t('today.ring.cycle'),
        value: t('today.ring.day', { dayNumber: ring.dayNumber }),
        detail: describeCycleDetail(ring, context),
      };
    case 'interval':
    case 'course':
      return {
        caption: getSourceName(ring.source, t),
        value: t('today.ring.day', { dayNumber: ring.dayNumber }),
        detail:
          ring.kind === 'course'
            ? t('today.ring.ofDays', { count: ring.dayCount })
            : describeNextDue(ring, context),
      };
  }
};

const SPOKEN_MARKS = ['estimatedBleeding', 'fertile', 'ovulation'] as const satisfies RingMark[];

const describeSpans = (ring: DayRing, { t, formatter, bleedingTerm }: RingTextContext): string[] => {
  const formatDay = (dayNumber: number) => formatter.formatDate(getDate(ring, dayNumber), 'long');
  const notDoneCount = ring.spans.filter(
    (span) => span.mark === 'notDone' && span.lastDayNumber < ring.dayNumber,
  ).length;
  const estimates = SPOKEN_MARKS.flatMap((mark) => {
    const span = ring.spans.find((candidate) => candidate.mark === mark);
    if (!span) return [];
    const dates = { startDate: formatDay(span.firstDayNumber), endDate: formatDay(span.lastDayNumber) };
    return [t(`today.ring.spoken.${mark}`, { term: bleedingTerm, ...dates })];
  });
  return notDoneCount > 0
    ? [t('today.ring.spoken.notDone', { count: notDoneCount }), ...estimates]
    : estimates;
};

/** The ring's text, followed by what only its drawing shows. */
export const getSpokenRingText = (ring: RingModel, context: RingTextContext): string => {
  const { caption, value, detail } = describeRing(ring, context);
  const drawnFacts = 'spans' in ring ? describeSpans(ring, context) : [];
  const times = ring.kind === 'hotFlashes' ? ring.times.map(context.formatter.formatTime) : [];
  return [caption, value, detail, ...drawnFacts, ...times].filter(Boolean).join(', ');
};
