import { PEP_COURSE_DAYS, type Preset } from '../../constants/presets';
import type { CyclicSchedule, Period, Phase, PhaseInput, Schedule } from '../../types/schedule';
import type { PhaseValues, Rhythm } from '../../types/sourceForm';
import type { LocalDate, LocalDateTime, LocalTime } from '../../types/time';
import {
  addLocalDays,
  createLocalTime,
  getDatePart,
  getLaterDate,
  getMinuteOfDay,
  getTimePart,
  joinDateTime,
} from '../../utils/localDate';
import {
  getIntervalCounts,
  getRhythm,
  getStepDayRange,
  listScheduleTimes,
  listScheduleWeekdays,
} from '../../utils/scheduleShape';
import { getDayStart } from '../schedule/context';
import { buildSchedule, type SourceKind } from './buildSchedule';

export const MIDNIGHT: LocalTime = '00:00';

/** In the order in which "Add a time" offers them. */
const SUGGESTED_TIMES = ['08:00', '20:00', '14:00', '11:00', '17:00', '22:00', '06:00', '12:00', '18:00'];

export const getUnusedTime = (times: readonly LocalTime[]): LocalTime =>
  SUGGESTED_TIMES.find((time) => !times.includes(time)) ?? MIDNIGHT;

export const isCourseRhythm = (rhythm: Rhythm | null): boolean =>
  rhythm === 'dailyCourse' || rhythm === 'twiceDailyCourse';

export const isPackRhythm = (rhythm: Rhythm | null): rhythm is 'break' | 'extended' | 'continuous' =>
  rhythm === 'break' || rhythm === 'extended' || rhythm === 'continuous';

/** The time of the first dose, and the time 12 hours later for a course of two doses a day. */
export const listCourseTimes = (firstTime: LocalTime): LocalTime[] => {
  const minuteOfDay = getMinuteOfDay(firstTime);
  return [firstTime, createLocalTime((Math.floor(minuteOfDay / 60) + 12) % 24, minuteOfDay % 60)];
};

/** The fields that follow from the first dose of a 28-day course. */
export const getCourseValues = (startDate: LocalDate, startTime: LocalTime) => ({
  startDate,
  startTime,
  lastDate: addLocalDays(startDate, PEP_COURSE_DAYS),
  endTime: startTime,
});

export const createPhaseValues = (preset: Preset, localNow: LocalDateTime): PhaseValues => {
  const today = getDatePart(localNow);
  const time = getTimePart(localNow);
  return {
    phaseId: null,
    rhythm: preset.rhythms.length === 1 ? (preset.rhythms[0] ?? null) : null,
    dose: '',
    times: [getUnusedTime([])],
    startDate: today,
    startTime: MIDNIGHT,
    lastDate: null,
    endTime: null,
    anchorDate: null,
    activeDays: 21,
    breakDays: 7,
    hasPlacebo: false,
    extendedDays: 91,
    continuousDays: 28,
    weekdays: [],
    intervalCount: 2,
    intervalUnit: 'day',
    firstIntervalCount: null,
    intervalAnchor: preset.form === 'injection' ? null : 'dueDate',
    cycleDays: 28,
    firstDayNumber: 15,
    lastDayNumber: 26,
    ...preset.defaults,
    ...(preset.type === 'pep' && { ...getCourseValues(today, time), times: listCourseTimes(time) }),
  };
};

/** A copy of `previous` that starts after it. A cycle or an interval keeps counting from the same date. */
export const createNextPhaseValues = (previous: PhaseValues, today: LocalDate): PhaseValues => ({
  ...previous,
  phaseId: null,
  startDate: addLocalDays(previous.lastDate ?? getLaterDate(previous.startDate, today), 1),
  startTime: MIDNIGHT,
  lastDate: null,
  endTime: null,
  anchorDate:
    previous.rhythm === 'sequence' || previous.rhythm === 'interval'
      ? (previous.anchorDate ?? previous.startDate)
      : null,
});

/**
 * Another interval counted from an inherited date would put the first dose of a new phase on an arbitrary day,
 * so that phase then counts from its own start.
 */
export const applyPhaseChanges = (phase: PhaseValues, changes: Partial<PhaseValues>): PhaseValues => {
  const changed = { ...phase, ...changes };
  const isAnchorInherited =
    phase.phaseId === null && phase.anchorDate !== null && phase.anchorDate < phase.startDate;
  const lengthFields = ['intervalCount', 'intervalUnit', 'cycleDays'] as const;
  const isLengthChanged = lengthFields.some((field) => changed[field] !== phase[field]);
  return isAnchorInherited && isLengthChanged ? { ...changed, anchorDate: null } : changed;
};

const readCyclicValues = (schedule: CyclicSchedule, rhythm: Rhythm): Partial<PhaseValues> => {
  const { lengthDays, breakStartDay = 1, steps } = schedule;
  switch (rhythm) {
    case 'break':
      return {
        activeDays: breakStartDay - 1,
        breakDays: lengthDays - breakStartDay + 1,
        hasPlacebo: steps.some((step) => step.action === 'placebo'),
      };
    case 'extended':
      return { extendedDays: lengthDays };
    case 'continuous':
      return { continuousDays: lengthDays };
    case 'weekdays':
      return { weekdays: listScheduleWeekdays(schedule) };
    case 'sequence':
      return { cycleDays: lengthDays, ...getStepDayRange(schedule) };
    default:
      return {};
  }
};

const readScheduleValues = (schedule: Schedule, rhythm: Rhythm): Partial<PhaseValues> => {
  const times = listScheduleTimes(schedule);
  switch (schedule.kind) {
    case 'cyclic':
      return { times, anchorDate: schedule.anchorDate, ...readCyclicValues(schedule, rhythm) };
    case 'interval':
      return {
        times,
        anchorDate: schedule.firstDueDate,
        intervalAnchor: schedule.anchor,
        ...getIntervalCounts(schedule),
      };
    case 'once':
      return { times, anchorDate: schedule.dueDate };
    case 'onDemand':
      return {};
  }
};

export const getLastDate = (endsAt: LocalDateTime): LocalDate =>
  getTimePart(endsAt) === MIDNIGHT ? addLocalDays(getDatePart(endsAt), -1) : getDatePart(endsAt);

/** The inverse of `buildPhase`. `allPhases` are the phases of the same source. */
export const readPhaseValues = (phase: Phase, allPhases: readonly Period[], preset: Preset): PhaseValues => {
  const { startsAt, endsAt, schedule } = phase;
  const rhythm = getRhythm(schedule, preset.type);
  const hasOwnEnd = endsAt !== null && !allPhases.some((other) => other.startsAt === endsAt);
  const values: PhaseValues = {
    ...createPhaseValues(preset, startsAt),
    phaseId: phase.id,
    rhythm,
    dose: phase.dose,
    startTime: getTimePart(startsAt),
    lastDate: hasOwnEnd ? getLastDate(endsAt) : null,
    endTime: hasOwnEnd && getTimePart(endsAt) !== MIDNIGHT ? getTimePart(endsAt) : null,
    ...readScheduleValues(schedule, rhythm),
  };
  if (rhythm === 'dailyCourse') values.times = values.times.flatMap(listCourseTimes);
  // The time of the first dose comes first, because a course of one dose a day uses only that one.
  if (rhythm === 'twiceDailyCourse' && values.times[1] === values.startTime) values.times.reverse();
  if (rhythm !== 'once' && values.anchorDate === values.startDate) values.anchorDate = null;
  return values;
};

export const getPhaseStart = ({ startDate, startTime }: PhaseValues): LocalDateTime =>
  joinDateTime(startDate, startTime);

const getPhaseEnd = (values: PhaseValues, allStarts: readonly LocalDateTime[]): LocalDateTime | null => {
  const { lastDate, endTime } = values;
  if (lastDate === null) return allStarts.filter((start) => start > getPhaseStart(values)).sort()[0] ?? null;
  return endTime === null ? getDayStart(addLocalDays(lastDate, 1)) : joinDateTime(lastDate, endTime);
};

/** Returns null until the schedule is complete. `allStarts` are the starts of all phases of the source. */
export const buildPhase = (
  values: PhaseValues,
  kind: SourceKind,
  allStarts: readonly LocalDateTime[],
): PhaseInput | null => {
  const schedule = buildSchedule(values, kind);
  if (schedule === null) return null;
  return {
    id: values.phaseId ?? undefined,
    startsAt: getPhaseStart(values),
    endsAt: getPhaseEnd(values, allStarts),
    dose: values.dose.trim(),
    schedule,
  };
};

/** In chronological order. Returns null until every schedule is complete. */
export const buildPhases = (phaseValues: readonly PhaseValues[], kind: SourceKind): PhaseInput[] | null => {
  const allStarts = phaseValues.map(getPhaseStart);
  const phases = phaseValues.map((values) => buildPhase(values, kind, allStarts));
  if (!phases.every((phase) => phase !== null)) return null;
  return phases.sort((first, second) => first.startsAt.localeCompare(second.startsAt));
};
