import type { Phase, Schedule, ScheduleStep } from '../../types/schedule';
import { getMinuteOfDay } from '../../utils/localDate';

const MINUTES_PER_DAY = 1440;

/** Prefers the same action, then the same day, then the nearest time. */
const getDistance = (step: ScheduleStep, knownStep: ScheduleStep): number =>
  (step.action === knownStep.action ? 0 : 2 * MINUTES_PER_DAY) +
  (step.firstDayNumber === knownStep.firstDayNumber ? 0 : MINUTES_PER_DAY) +
  Math.abs(getMinuteOfDay(step.time) - getMinuteOfDay(knownStep.time));

/**
 * Gives each step the id of the step that it continues, so that an edit never makes a completed dose due again.
 * `knownPhases` is in order of preference: an earlier phase only lends ids that the first has no match for.
 */
export const assignStepIds = (schedule: Schedule, knownPhases: Phase[], createId: () => string): Schedule => {
  if (schedule.kind !== 'cyclic') return schedule;
  const ids = new Map<ScheduleStep, string>();
  for (const { schedule: known } of knownPhases) {
    const knownSteps = known.kind === 'cyclic' ? known.steps : [];
    const pairs = schedule.steps
      .flatMap((step) =>
        knownSteps.map((knownStep) => ({ step, id: knownStep.id, distance: getDistance(step, knownStep) })),
      )
      .sort((first, second) => first.distance - second.distance);
    for (const { step, id } of pairs) {
      if (!ids.has(step) && ![...ids.values()].includes(id)) ids.set(step, id);
    }
  }
  return { ...schedule, steps: schedule.steps.map((step) => ({ ...step, id: ids.get(step) ?? createId() })) };
};
