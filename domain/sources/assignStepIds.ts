import { MINUTES_PER_DAY } from '../../constants/time';
import type { CyclicSchedule, DoseAction, Phase, Schedule, ScheduleStep } from '../../types/schedule';
import type { LocalDate } from '../../types/time';
import { getMinuteOfDay } from '../../utils/localDate';
import { listScheduleTimes } from '../../utils/scheduleShape';
import { getDayNumber } from '../schedule/pack';

/** What the matching compares. `timeIndex` is the position of the step's time among the schedule's times. */
type StepTraits = { step: ScheduleStep; action: DoseAction; isOnDate: boolean; timeIndex: number };

const listStepTraits = (schedule: CyclicSchedule, date: LocalDate | undefined): StepTraits[] => {
  const times = listScheduleTimes(schedule);
  const dayNumber = date === undefined ? 0 : getDayNumber(schedule, date);
  return schedule.steps.map((step) => ({
    step,
    action: step.action === 'apply' ? 'replace' : step.action,
    isOnDate: step.firstDayNumber <= dayNumber && dayNumber <= step.lastDayNumber,
    timeIndex: times.indexOf(step.time),
  }));
};

/** With as many times as before, a moved time keeps its position in the day. Otherwise the nearest time matches. */
const getTimeDistance = (edited: StepTraits, known: StepTraits, hasSameTimeCount: boolean): number => {
  const minuteCount = Math.abs(getMinuteOfDay(edited.step.time) - getMinuteOfDay(known.step.time));
  return hasSameTimeCount && minuteCount > 0 ? 1 + Math.abs(edited.timeIndex - known.timeIndex) : minuteCount;
};

/** Prefers the same action, then two steps on the date of the edit, then the same day. It outweighs any time. */
const getDayDistance = (edited: StepTraits, known: StepTraits): number =>
  MINUTES_PER_DAY *
  ((edited.action === known.action ? 0 : 4) +
    (edited.isOnDate && known.isOnDate ? 0 : 2) +
    (edited.step.firstDayNumber === known.step.firstDayNumber ? 0 : 1));

/** Every pair of a step of `schedule` and an id of `knownSchedule`, the best match first. */
const listMatches = (
  schedule: CyclicSchedule,
  knownSchedule: CyclicSchedule,
  date: LocalDate | undefined,
) => {
  const hasSameTimeCount = listScheduleTimes(schedule).length === listScheduleTimes(knownSchedule).length;
  const knownTraits = listStepTraits(knownSchedule, date);
  return listStepTraits(schedule, date)
    .flatMap((edited) =>
      knownTraits.map((known) => ({
        step: edited.step,
        id: known.step.id,
        distance: getDayDistance(edited, known) + getTimeDistance(edited, known, hasSameTimeCount),
      })),
    )
    .sort((first, second) => first.distance - second.distance);
};

/**
 * Gives each step the id of the step that it continues, so that an edit never makes a completed dose due again.
 * `knownPhases` is in order of preference: an earlier phase only lends ids that the first has no match for.
 * `editDate` is the date on which `schedule` takes over from them.
 */
export const assignStepIds = (
  schedule: Schedule,
  knownPhases: Phase[],
  createId: () => string,
  editDate?: LocalDate,
): Schedule => {
  if (schedule.kind !== 'cyclic') return schedule;
  const ids = new Map<ScheduleStep, string>();
  for (const { schedule: knownSchedule } of knownPhases) {
    if (knownSchedule.kind !== 'cyclic') continue;
    for (const { step, id } of listMatches(schedule, knownSchedule, editDate)) {
      if (!ids.has(step) && ![...ids.values()].includes(id)) ids.set(step, id);
    }
  }
  return { ...schedule, steps: schedule.steps.map((step) => ({ ...step, id: ids.get(step) ?? createId() })) };
};
