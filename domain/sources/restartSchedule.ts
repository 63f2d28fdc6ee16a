import type { DoseEvent } from '../../types/dose';
import type { Phase, Schedule, ScheduleContext } from '../../types/schedule';
import type { Source } from '../../types/source';
import type { LocalDate, LocalDateTime } from '../../types/time';
import { addLocalDays, countDaysBetween, getDatePart } from '../../utils/localDate';
import { getDayStart } from '../schedule/context';
import { findOpenPause, getCurrentPhase, hasEnded } from '../schedule/phases';
import { SourceError } from './errors';
import { mergeEqualPhases, mergePhases, setAnchorDate, splitPhases, updatePhasesFrom } from './phaseList';

type Restart = {
  startsAt: LocalDateTime;
  updateSchedule: (schedule: Schedule) => Schedule;
  occurrenceId?: string;
};

const restartPhases = (
  source: Source,
  { startsAt, updateSchedule, occurrenceId }: Restart,
  createId: () => string,
): Source => {
  const phases = splitPhases(source.phases, { startsAt, origin: 'restart', id: createId() });
  const first = getCurrentPhase({ ...source, phases }, startsAt);
  if (hasEnded(first, startsAt)) return source;
  const updated = updatePhasesFrom(phases, first, (phase) => ({
    ...phase,
    schedule: updateSchedule(phase.schedule),
    occurrenceId: phase === first ? (occurrenceId ?? null) : phase.occurrenceId,
  }));
  return { ...source, phases: mergeEqualPhases(updated) };
};

export const startPackOn = (source: Source, date: LocalDate, createId: () => string): Source =>
  restartPhases(
    source,
    { startsAt: getDayStart(date), updateSchedule: (schedule) => setAnchorDate(schedule, date) },
    createId,
  );

export const dropPlannedRestarts = (source: Source, context: ScheduleContext): Source => ({
  ...source,
  phases: mergePhases(
    source.phases,
    (phase) => phase.origin === 'restart' && phase.startsAt > context.localNow,
  ),
});

/** Plans the new pack that follows the current or planned pause. */
const planRestartAfterPause = (source: Source, context: ScheduleContext, createId: () => string): Source => {
  const pause = findOpenPause(source, context.localNow);
  return pause?.startsNewPack && pause.endsAt
    ? startPackOn(source, getDatePart(pause.endsAt), createId)
    : source;
};

export const hasPack = (source: Source, context: ScheduleContext): boolean => {
  const { schedule } = getCurrentPhase(source, context.localNow);
  return schedule.kind === 'cyclic' && schedule.lengthDays > 1;
};

/** Makes `startDate` day 1. It replaces an earlier choice of a future date. */
export const restartPackOn = (
  source: Source,
  startDate: LocalDate,
  context: ScheduleContext,
  createId: () => string,
): Source => {
  if (!hasPack(source, context)) throw new SourceError('noPack', `sourceId=${source.id}`);
  const [first, ...laterPhases] = source.phases;
  const startsAt = getDayStart(startDate);
  const isFirstStartMoved =
    first !== undefined &&
    !hasEnded(first, startsAt) &&
    (first.startsAt > context.localNow || first.startsAt > startsAt);
  const moved = isFirstStartMoved ? { ...source, phases: [{ ...first, startsAt }, ...laterPhases] } : source;
  return planRestartAfterPause(
    startPackOn(dropPlannedRestarts(moved, context), startDate, createId),
    context,
    createId,
  );
};

const shiftAnchor = (schedule: Schedule, dayCount: number): Schedule =>
  schedule.kind === 'cyclic'
    ? setAnchorDate(schedule, addLocalDays(schedule.anchorDate, dayCount))
    : schedule;

/**
 * The days by which "Start again" moves the cycle, so that the step of `event` falls on the date it was done.
 * Before a break, a late change becomes day 1 instead: the days without a patch must not count as weeks worn.
 */
const getRestartShiftDays = (schedule: Schedule, { stepId, dueDate, date }: DoseEvent): number => {
  const delayDays = countDaysBetween(dueDate, date);
  if (schedule.kind !== 'cyclic' || schedule.breakStartDay === undefined || delayDays <= 0) return delayDays;
  const step = schedule.steps.find(({ id }) => id === stepId);
  return delayDays + (step ? step.firstDayNumber - 1 : 0);
};

export const restartFromChange = (
  source: Source,
  event: DoseEvent,
  context: ScheduleContext,
  createId: () => string,
): Source => {
  const restart = {
    startsAt: getDayStart(event.date),
    updateSchedule: (schedule: Schedule) => shiftAnchor(schedule, getRestartShiftDays(schedule, event)),
    occurrenceId: event.id,
  };
  return planRestartAfterPause(
    restartPhases(dropPlannedRestarts(source, context), restart, createId),
    context,
    createId,
  );
};

const setDueDate = (schedule: Schedule, dueDate: LocalDate): Schedule =>
  schedule.kind === 'once' ? { ...schedule, dueDate } : schedule;

export const restartDevice = (
  source: Source,
  { event, nextDueDate }: { event: DoseEvent; nextDueDate: LocalDate },
  context: ScheduleContext,
  createId: () => string,
): Source => {
  const updateSchedule = (schedule: Schedule) => setDueDate(schedule, nextDueDate);
  return restartPhases(
    source,
    { startsAt: getDayStart(context.today), updateSchedule, occurrenceId: event.id },
    createId,
  );
};

const revertRestart = (phases: Phase[], event: DoseEvent): Phase[] => {
  const first = phases.find(({ occurrenceId }) => occurrenceId === event.id);
  if (!first) return phases;
  // A later restart has its own date, and so have the edits after it.
  const laterRestart = phases.find(
    ({ origin, startsAt }) => origin === 'restart' && startsAt > first.startsAt,
  );
  const reverted = updatePhasesFrom(phases, first, (phase) => {
    if (laterRestart && phase.startsAt >= laterRestart.startsAt) return phase;
    const schedule = shiftAnchor(
      setDueDate(phase.schedule, event.dueDate),
      -getRestartShiftDays(phase.schedule, event),
    );
    return { ...phase, schedule, occurrenceId: null };
  });
  return mergeEqualPhases(reverted);
};

export const hasEffectOnSchedule = ({ phases, pauses }: Source, event: DoseEvent): boolean =>
  [...phases, ...pauses].some(({ occurrenceId }) => occurrenceId === event.id);

/** Reverts the restart or the stop that followed from `event`. */
export const revertEffectOnSchedule = (source: Source, event: DoseEvent): Source => ({
  ...source,
  phases: revertRestart(source.phases, event),
  pauses: source.pauses.filter(({ occurrenceId }) => occurrenceId !== event.id),
});
