import { DAYS_PER_WEEK } from '../../constants/time';
import type { CycleOverview } from '../../types/cycle';
import type { DoseOverview, Occurrence, SourceSummary } from '../../types/dose';
import type { CourseRing, EmptyRing, InactiveRing, IntervalRing, RingModel } from '../../types/ring';
import type { LocalDate, LocalTime } from '../../types/time';
import { addLocalDays, countDaysBetween } from '../../utils/localDate';
import { createCycleRing } from './createCycleRing';
import { createPackRing } from './createPackRing';
import { getRingTone } from './getRingTone';

export type RingInput = {
  doses: Pick<DoseOverview, 'today' | 'summaries' | 'upNext'>;
  /** From the start of each current pack until today. */
  packOccurrences: Occurrence[];
  cycle: CycleOverview;
  /** Null unless the life stage is menopause. */
  hotFlashTimes: LocalTime[] | null;
};

const isContraceptive = ({ source }: SourceSummary): boolean => source.purpose === 'contraception';

/** Chosen weekdays repeat weekly too, but they are no pack. */
export const hasPackRing = (summary: SourceSummary): boolean =>
  summary.phase.schedule.kind === 'cyclic' &&
  (isContraceptive(summary) ||
    (summary.source.purpose === 'therapy' && summary.phase.schedule.lengthDays > DAYS_PER_WEEK));

const createInactiveRing = (summary: SourceSummary, date: LocalDate): InactiveRing | null => {
  const { source, status, pause, startDate } = summary;
  if (!startDate || startDate <= date) return null;
  if (status === 'upcoming') return { kind: 'inactive', source, reason: 'upcoming', date, startDate };
  const isOnBreak = status === 'paused' && pause?.kind === 'break';
  return isOnBreak ? { kind: 'inactive', source, reason: 'break', date, startDate } : null;
};

const createProgress = ({ source }: SourceSummary, date: LocalDate, dayNumber: number, dayCount: number) => ({
  source,
  date,
  dayNumber,
  dayCount,
  tone: getRingTone(source),
  spans: [{ firstDayNumber: 1, lastDayNumber: Math.min(dayNumber, dayCount), mark: 'done' as const }],
});

const createIntervalRing = (summary: SourceSummary, date: LocalDate): IntervalRing | null => {
  const { source, status, lastChangeDate, nextChange } = summary;
  if (status !== 'active' || !lastChangeDate || !nextChange) return null;
  if (source.purpose === 'medication' && source.form !== 'injection') return null;

  const dayNumber = countDaysBetween(lastChangeDate, date) + 1;
  const dayCount = Math.max(1, countDaysBetween(lastChangeDate, nextChange.dueDate));
  return {
    kind: 'interval',
    nextDueDate: nextChange.dueDate,
    ...createProgress(summary, date, dayNumber, dayCount),
  };
};

const createCourseRing = (summary: SourceSummary, date: LocalDate, dayOffset: number): CourseRing | null => {
  const { source, status, course } = summary;
  if (source.type !== 'pep' || status !== 'active' || !course) return null;
  const dayNumber = course.dayNumber + dayOffset;
  if (dayNumber > course.dayCount) return null;
  const progress = createProgress(summary, date, dayNumber, course.dayCount);
  // The dots count days. They do not claim that every dose was taken.
  return { kind: 'course', ...progress, spans: progress.spans.map((span) => ({ ...span, mark: 'elapsed' })) };
};

const createEmptyRing = ({ summaries, upNext }: RingInput['doses'], dayOffset: number): EmptyRing => {
  const occurrences = dayOffset === 0 ? upNext : [];
  return {
    kind: 'empty',
    hasSources: summaries.length > 0,
    doneCount: occurrences.filter(({ status }) => status === 'done').length,
    doseCount: occurrences.length,
  };
};

/**
 * Lists the rings that apply, the default one first: hot flashes, contraceptive packs, the cycle, then therapy.
 * `dayOffset` selects a later day, for a widget's timeline.
 */
export const listRings = (input: RingInput, dayOffset = 0): [RingModel, ...RingModel[]] => {
  const { doses, packOccurrences, cycle, hotFlashTimes } = input;
  const date = addLocalDays(doses.today, dayOffset);

  const createSourceRing = (summary: SourceSummary): RingModel | null => {
    const packRing = hasPackRing(summary)
      ? createPackRing(summary.source, date, packOccurrences, cycle)
      : null;
    const inactiveRing = isContraceptive(summary) ? createInactiveRing(summary, date) : null;
    return (
      packRing ??
      inactiveRing ??
      createCourseRing(summary, date, dayOffset) ??
      createIntervalRing(summary, date)
    );
  };

  const isContraceptivePack = (ring: RingModel): boolean =>
    ring.kind === 'inactive' || (ring.kind === 'pack' && ring.source.purpose === 'contraception');

  const sourceRings = doses.summaries.map(createSourceRing).filter((ring) => ring !== null);
  const [firstRing, ...otherRings] = [
    hotFlashTimes && { kind: 'hotFlashes' as const, times: dayOffset === 0 ? hotFlashTimes : [] },
    ...sourceRings.filter(isContraceptivePack),
    createCycleRing(cycle, dayOffset),
    ...sourceRings.filter((ring) => !isContraceptivePack(ring)),
  ].filter((ring) => ring !== null);

  return [firstRing ?? createEmptyRing(doses, dayOffset), ...otherRings];
};
