// A second, day-by-day model of the rules. It shares no code with domain/ or utils/.
import { DateTime } from 'luxon';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;
const LOOKBACK_DAYS = 70;
const LOOKAHEAD_DAYS = 7;

/** A day is the number of days since 1970-01-01. */
export const toDay = (date: string) => Date.parse(date) / DAY;
export const toDate = (day: number) => new Date(day * DAY).toISOString().slice(0, 10);
export const getDayAt = (instant: number, zone: string) =>
  toDay(DateTime.fromMillis(instant, { zone }).toISODate()!);
export const getMinuteAt = (instant: number, zone: string) =>
  DateTime.fromMillis(instant, { zone }).toFormat("yyyy-MM-dd'T'HH:mm");

const instants = new Map<string, number>();
export const getInstant = (day: number, time: string, zone: string) => {
  const key = `${day} ${time} ${zone}`;
  if (!instants.has(key)) {
    const candidates = DateTime.fromISO(`${toDate(day)}T${time}`, { zone }).getPossibleOffsets();
    instants.set(key, Math.min(...candidates.map((candidate) => candidate.toMillis())));
  }
  return instants.get(key)!;
};

export type Model = {
  id: string;
  isChange: boolean;
  /** The number of doses on `day`, which is `dayIndex` days after the anchor. */
  countDoses: (dayIndex: number, day: number) => number;
  /** Each entry applies from its day on. */
  anchors: { fromDay: number; anchorDay: number }[];
  times: { fromDay: number; times: string[] }[];
  addedDay: number;
  pauses: { from: string; untilDay: number }[];
  /** The bounds of a course, as local date-times. */
  course?: { from: string; until: string };
  /** The one open dose of a schedule that counts from the real date, or of a device. */
  rolling?: { dueDay: number; intervalDays: number };
  /** The open doses of an on-demand course. */
  onDemandTimes?: number[];
  noticeDays: number[];
  isBreakDay?: (dayIndex: number) => boolean;
  isPill: boolean;
  /** A recorded dose keeps its due time when the reminder zone changes. */
  recordedDueTimes: Map<string, number>;
  snoozes: { key: string; fireAt: number }[];
};

export type Dose = { model: Model; key: string; day: number; time: string; dueAt: number; expiresAt: number };
export type ExpectedReminder = { dose: Dose; kind: string; fireAt: number };

const findEntry = <Entry extends { fromDay: number }>(entries: Entry[], day: number) =>
  entries.findLast(({ fromDay }) => fromDay <= day) ?? entries[0];

export const getTimes = (model: Model, day: number) => findEntry(model.times, day).times;
export const getAnchorDay = (model: Model, day: number) => findEntry(model.anchors, day).anchorDay;

export const isPausedAt = (model: Model, day: number, time: string) =>
  model.pauses.some(({ from, untilDay }) => day < untilDay && from <= `${toDate(day)}T${time}`);

const listDosesOn = (model: Model, day: number, zone: string) => {
  const dayIndex = day - getAnchorDay(model, day);
  const { rolling, course } = model;
  const doseCount = rolling
    ? Number(day === rolling.dueDay)
    : dayIndex < 0
      ? 0
      : model.countDoses(dayIndex, day);
  if (doseCount === 0 || day < model.addedDay) return [];
  return getTimes(model, day)
    .slice(0, doseCount)
    .map((time, index) => ({ model, key: `${day}#${index}`, day, time, dueAt: getInstant(day, time, zone) }))
    .filter(({ time }) => !isPausedAt(model, day, time))
    .filter(
      ({ time }) =>
        !course || (course.from <= `${toDate(day)}T${time}` && `${toDate(day)}T${time}` < course.until),
    );
};

const listScheduledDoses = (model: Model, today: number, zone: string) => {
  if (model.onDemandTimes) {
    return model.onDemandTimes.map((dueAt) => {
      const time = getMinuteAt(dueAt, zone).slice(11);
      return { model, key: String(dueAt), day: getDayAt(dueAt, zone), time, dueAt };
    });
  }
  if (model.rolling) return listDosesOn(model, model.rolling.dueDay, zone);
  const firstDay = today - (model.isChange ? LOOKBACK_DAYS : 4);
  return Array.from({ length: today + LOOKAHEAD_DAYS - firstDay }, (_, offset) =>
    listDosesOn(model, firstDay + offset, zone),
  ).flat();
};

/** The unrecorded doses around `today`. */
export const listOpenDoses = (model: Model, today: number, zone: string): Dose[] =>
  listScheduledDoses(model, today, zone)
    .map((dose) => ({ ...dose, dueAt: model.recordedDueTimes.get(dose.key) ?? dose.dueAt }))
    .sort((first, second) => first.dueAt - second.dueAt)
    .map((dose, index, doses) => {
      const next = doses[index + 1];
      const endDay = model.isChange ? next?.day : dose.day + 1;
      const dayEnd =
        endDay === undefined ? Infinity : Math.max(getInstant(endDay, '00:00', zone), dose.dueAt + 6 * HOUR);
      const pause = model.pauses.find(({ from }) => from > `${toDate(dose.day)}T${dose.time}`);
      const pausedAt = pause
        ? getInstant(toDay(pause.from.slice(0, 10)), pause.from.slice(11), zone)
        : Infinity;
      return { ...dose, expiresAt: Math.min(dayEnd, next?.dueAt ?? Infinity, pausedAt) };
    })
    .filter(({ key }) => !model.recordedDueTimes.has(key));

const isFirstPill = ({ model, day }: Dose) => {
  const previousIndex = day - 1 - getAnchorDay(model, day - 1);
  const isAfterBreak = previousIndex >= 0 && model.isBreakDay?.(previousIndex);
  return (
    model.isPill &&
    !model.isBreakDay?.(day - getAnchorDay(model, day)) &&
    (isAfterBreak || isPausedAt(model, day - 1, '23:59'))
  );
};

export const listExpectedReminders = (dose: Dose, zone: string): ExpectedReminder[] => {
  const { model, day, time, dueAt } = dose;
  const createOnDay = (kind: string, dayCount: number) => ({
    dose,
    kind,
    fireAt: getInstant(day + dayCount, time, zone),
  });
  const scheduled = model.isChange
    ? [
        ...model.noticeDays.map((dayCount) => createOnDay('notice', -dayCount)),
        createOnDay('change', 0),
        createOnDay('followup', 1),
        createOnDay('followup', 2),
      ]
    : [
        { dose, kind: 'dose', fireAt: dueAt },
        ...(isFirstPill(dose) ? [{ dose, kind: 'repeat', fireAt: dueAt + HOUR }] : []),
      ];
  const snoozes = model.snoozes
    .filter(({ key }) => key === dose.key)
    .map(({ fireAt }) => ({ dose, kind: 'snooze', fireAt }));
  return [...scheduled.filter(({ fireAt }) => fireAt < dose.expiresAt), ...snoozes];
};
