import type { Phase, PhaseInput, Schedule } from '../../types/schedule';
import type { LocalDate, LocalDateTime } from '../../types/time';
import { getDayNumber } from '../schedule/pack';
import { getPhaseGroup, isInPeriod } from '../schedule/phases';
import { assignStepIds } from './assignStepIds';

const COMPARISON_DATE = '2000-01-01';

/** Equal for schedules that produce the same occurrences, whichever day 1 is their anchor. */
const getScheduleKey = (schedule: Schedule): string => {
  switch (schedule.kind) {
    case 'cyclic': {
      const steps = schedule.steps.map((step) => [
        step.id,
        step.firstDayNumber,
        step.lastDayNumber,
        step.time,
        step.action,
      ]);
      return JSON.stringify([
        getDayNumber(schedule, COMPARISON_DATE),
        schedule.lengthDays,
        schedule.breakStartDay,
        steps,
      ]);
    }
    case 'interval':
      return JSON.stringify([
        schedule.firstDueDate,
        schedule.time,
        schedule.unit,
        schedule.intervals,
        schedule.anchor,
      ]);
    case 'once':
      return JSON.stringify([schedule.dueDate, schedule.time]);
    case 'onDemand':
      return String(schedule.additionalDoseCount);
  }
};

export const setAnchorDate = (schedule: Schedule, anchorDate: LocalDate): Schedule =>
  schedule.kind === 'cyclic' ? { ...schedule, anchorDate } : schedule;

/** Extends the phase before each one that `shouldMerge` selects, and drops the selected phase. */
export const mergePhases = (
  phases: Phase[],
  shouldMerge: (phase: Phase, previous: Phase) => boolean,
): Phase[] => {
  const merged: Phase[] = [];
  for (const phase of phases) {
    const previous = merged.at(-1);
    if (previous?.endsAt === phase.startsAt && shouldMerge(phase, previous)) {
      merged[merged.length - 1] = { ...previous, endsAt: phase.endsAt };
    } else {
      merged.push(phase);
    }
  }
  return merged;
};

export const isEqualPhase = (first: Phase, second: Phase): boolean =>
  first.dose === second.dose && getScheduleKey(first.schedule) === getScheduleKey(second.schedule);

/** Drops the edits and restarts that change nothing. */
export const mergeEqualPhases = (phases: Phase[]): Phase[] =>
  mergePhases(phases, (phase, previous) => phase.origin !== 'planned' && isEqualPhase(phase, previous));

/** Makes a phase begin at `startsAt`, unless one already does or none contains it. */
export const splitPhases = (
  phases: Phase[],
  { startsAt, origin, id }: { startsAt: LocalDateTime; origin: Phase['origin']; id: string },
): Phase[] =>
  phases.flatMap((phase) =>
    phase.startsAt < startsAt && isInPeriod(phase, startsAt)
      ? [
          { ...phase, endsAt: startsAt },
          { ...phase, id, startsAt, origin, occurrenceId: null },
        ]
      : [phase],
  );

/** Applies `update` to `first` and to the later edits and restarts of the same planned phase. */
export const updatePhasesFrom = (phases: Phase[], first: Phase, update: (phase: Phase) => Phase): Phase[] => {
  const group = getPhaseGroup(phases, first);
  return phases.map((phase) =>
    group.includes(phase) && phase.startsAt >= first.startsAt ? update(phase) : phase,
  );
};

/** An unchanged series keeps the index that an earlier edit gave it. */
const keepIntervalIndex = (schedule: Schedule, known: Schedule | undefined): Schedule =>
  schedule.kind === 'interval' && known?.kind === 'interval' && schedule.firstDueDate === known.firstDueDate
    ? { ...schedule, firstIntervalIndex: known.firstIntervalIndex }
    : schedule;

/** Turns valid `inputs` into phases in chronological order. An input with the id of a known phase corrects it. */
export const buildPhases = (inputs: PhaseInput[], knownPhases: Phase[], createId: () => string): Phase[] => {
  const phases: Phase[] = [];
  for (const input of [...inputs].sort((first, second) => (first.startsAt < second.startsAt ? -1 : 1))) {
    const known = knownPhases.find(({ id }) => id === input.id);
    const previous = phases.at(-1);
    const replaced = knownPhases.filter((phase) => isInPeriod(phase, input.startsAt));
    const relatives = [known, ...replaced, previous].filter((phase) => phase !== undefined);
    phases.push({
      id: known?.id ?? createId(),
      startsAt: input.startsAt,
      endsAt: input.endsAt,
      dose: input.dose.trim(),
      schedule: assignStepIds(keepIntervalIndex(input.schedule, known?.schedule), relatives, createId),
      origin: known && previous?.endsAt === input.startsAt ? known.origin : 'planned',
      occurrenceId: known?.occurrenceId ?? null,
    });
  }
  return phases;
};
