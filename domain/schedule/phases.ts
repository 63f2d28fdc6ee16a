import type { DayCount } from '../../types/dose';
import type { Pause, Period, Phase } from '../../types/schedule';
import type { Source, SourceStatus } from '../../types/source';
import type { DateRange, LocalDate, LocalDateTime } from '../../types/time';
import {
  countDaysBetween,
  getDatePart,
  getEarlierDate,
  getLaterDate,
  getTimePart,
} from '../../utils/localDate';

export const hasEnded = ({ endsAt }: Period, dateTime: LocalDateTime): boolean =>
  endsAt !== null && endsAt <= dateTime;

export const isInPeriod = (period: Period, dateTime: LocalDateTime): boolean =>
  period.startsAt <= dateTime && !hasEnded(period, dateTime);

/** The dates of `range` that `period` touches. `startDate` is after `endDate` when there are none. */
export const clampToPeriod = (range: DateRange, { startsAt, endsAt }: Period): DateRange => ({
  startDate: getLaterDate(range.startDate, getDatePart(startsAt)),
  endDate: endsAt === null ? range.endDate : getEarlierDate(range.endDate, getDatePart(endsAt)),
});

export const isPaused = (source: Source, dateTime: LocalDateTime): boolean =>
  source.pauses.some((pause) => isInPeriod(pause, dateTime));

/** The pause at `dateTime`, else the next one. */
export const findOpenPause = (source: Source, dateTime: LocalDateTime): Pause | null =>
  source.pauses.find((pause) => !hasEnded(pause, dateTime)) ?? null;

/** The phase at `dateTime`, else the next one, else the last one. */
export const getCurrentPhase = ({ id, phases }: Source, dateTime: LocalDateTime): Phase => {
  const phase = phases.find((candidate) => !hasEnded(candidate, dateTime)) ?? phases.at(-1);
  if (!phase) throw new Error(`The source with id=${id} has no phase`);
  return phase;
};

export const getSourceStatus = (source: Source, dateTime: LocalDateTime): SourceStatus => {
  const pause = findOpenPause(source, dateTime);
  const phase = getCurrentPhase(source, dateTime);
  const isInPause = pause !== null && isInPeriod(pause, dateTime);
  if (isInPause && pause.kind === 'stop') return 'stopped';
  if (hasEnded(phase, dateTime)) return 'finished';
  if (isInPause) return 'paused';
  return phase.startsAt > dateTime ? 'upcoming' : 'active';
};

/** Groups each planned phase with the edits and restarts that continue it. */
const groupPhases = (phases: Phase[]): Phase[][] => {
  const groups: Phase[][] = [];
  for (const phase of phases) {
    const group = groups.at(-1);
    if (group && phase.origin !== 'planned') group.push(phase);
    else groups.push([phase]);
  }
  return groups;
};

export const getPhasePosition = (
  source: Source,
  phase: Phase,
): { phaseNumber: number; phaseCount: number } => {
  const groups = groupPhases(source.phases);
  const index = groups.findIndex((group) => group.some(({ id }) => id === phase.id));
  return { phaseNumber: index + 1, phaseCount: groups.length };
};

/** The planned phase that `phase` belongs to, with its edits and restarts. */
export const getPhaseGroup = (phases: Phase[], phase: Phase): Phase[] =>
  groupPhases(phases).find((group) => group.some(({ id }) => id === phase.id)) ?? [phase];

export const getPlannedPeriod = (source: Source, phase: Phase): Period => {
  const group = getPhaseGroup(source.phases, phase);
  return { startsAt: (group[0] ?? phase).startsAt, endsAt: (group.at(-1) ?? phase).endsAt };
};

/** Each day of a course begins at the time of its start: 28 days from an evening end on the 29th date. */
export const getCourseDay = (period: Period, dateTime: LocalDateTime): DayCount | null => {
  if (period.endsAt === null || !isInPeriod(period, dateTime)) return null;
  const startTime = getTimePart(period.startsAt);
  const countDatesUntil = (end: LocalDateTime) =>
    countDaysBetween(getDatePart(period.startsAt), getDatePart(end));
  return {
    dayNumber: countDatesUntil(dateTime) + (getTimePart(dateTime) >= startTime ? 1 : 0),
    dayCount: countDatesUntil(period.endsAt) + (getTimePart(period.endsAt) > startTime ? 1 : 0),
  };
};

/** `date`, or the earlier date after which the phases of `source` produce nothing. */
export const clampToLastActiveDate = ({ phases, pauses }: Source, date: LocalDate): LocalDate => {
  const lastPause = pauses.at(-1);
  const ends = [phases.at(-1)?.endsAt, lastPause?.endsAt === null ? lastPause.startsAt : null];
  return ends.reduce<LocalDate>(
    (result, end) => (end ? getEarlierDate(result, getDatePart(end)) : result),
    date,
  );
};
