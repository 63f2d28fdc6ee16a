import type { TFunction } from 'i18next';
import type { DayCount, DoseEvent, Occurrence } from '../types/dose';
import type { Instant, LocalDate, TimeZone } from '../types/time';
import type { Formatter } from './createFormatter';
import { joinParts } from './joinParts';
import { getRelativeDayName } from './getRelativeDayName';
import { countDaysBetween, getTimePart } from './localDate';
import { toLocalDate, toLocalDateTime } from './timeZone';

/** Instants are shown in the device's zone, so that they match the clock that the user sees. */
export type DoseTextContext = { t: TFunction; formatter: Formatter; deviceTimeZone: TimeZone; now: Instant };

const formatInstantTime = (instant: Instant, { formatter, deviceTimeZone }: DoseTextContext): string =>
  formatter.formatTime(getTimePart(toLocalDateTime(instant, deviceTimeZone)));

/** "Today", "Yesterday", "Tomorrow" or the date. */
export const formatRelativeDate = (
  date: LocalDate,
  today: LocalDate,
  { t, formatter }: DoseTextContext,
): string => getRelativeDayName(date, today, t) ?? formatter.formatNearDate(date, today);

export const formatInstant = (instant: Instant, context: DoseTextContext): string => {
  const { deviceTimeZone, now } = context;
  const date = formatRelativeDate(
    toLocalDate(instant, deviceTimeZone),
    toLocalDate(now, deviceTimeZone),
    context,
  );
  return `${date}, ${formatInstantTime(instant, context)}`;
};

/** Null for a plain dose or session, which the source's name already describes. */
export const getActionLabel = ({ action, source }: Occurrence, t: TFunction): string | null => {
  if (action === 'dose' || action === 'session') return null;
  if (action === 'placebo') return t('doses.placebo');
  if (source.form === 'ring') return t(`doses.ringActions.${action}`);
  if (source.form === 'patch') return t(`doses.patchActions.${action}`);
  return source.form === 'implant' || source.form === 'iud' ? t(`doses.deviceActions.${action}`) : null;
};

export const describeStepPosition = (
  occurrence: Occurrence,
  position: DayCount | null,
  t: TFunction,
): string | null => {
  if (!position || occurrence.cadence !== 'daily') return null;
  return t(occurrence.source.type === 'pill' ? 'doses.packPosition' : 'doses.dayPosition', position);
};

const describeRecord = (occurrence: Occurrence, event: DoseEvent, context: DoseTextContext): string => {
  const { t, formatter, deviceTimeZone } = context;
  const { site, durationMinutes, doneAt, status } = event;
  if (doneAt === null)
    return joinParts([formatInstantTime(occurrence.dueAt, context), t(`doses.statuses.${status}`)]);

  const details = joinParts([
    getActionLabel(occurrence, t),
    occurrence.dose,
    site && t(`sites.names.${site}`),
    durationMinutes !== null && t('doses.minutes', { minutes: durationMinutes }),
  ]);
  const doneDate = toLocalDate(doneAt, deviceTimeZone);
  const key = doneDate === occurrence.date ? 'doneAt' : 'doneOn';
  return t(`doses.${key}.${details === '' ? 'alone' : 'afterDetails'}`, {
    details,
    date: formatter.formatNearDate(doneDate, occurrence.date),
    time: formatInstantTime(doneAt, context),
  });
};

export const describeDueTime = (
  occurrence: Occurrence,
  today: LocalDate,
  context: DoseTextContext,
): string => {
  const count = countDaysBetween(occurrence.dueDate, today);
  if (count <= 0) return formatInstantTime(occurrence.dueAt, context);
  return occurrence.cadence === 'change'
    ? context.t('doses.wasDue', { count })
    : formatInstant(occurrence.dueAt, context);
};

/** The second line of a dose card. `today` is in the reminder zone; `position` is such as "17 of 21". */
export const describeOccurrence = (
  occurrence: Occurrence,
  today: LocalDate,
  position: string | null,
  context: DoseTextContext,
): string => {
  if (occurrence.event) return describeRecord(occurrence, occurrence.event, context);
  return joinParts([
    describeDueTime(occurrence, today, context),
    getActionLabel(occurrence, context.t),
    occurrence.dose,
    position,
    occurrence.isProjected && context.t('doses.projected'),
  ]);
};
