import { STEP_IDS } from '../../constants/schedule';
import type { DoseDetails, DoseEvent, DoseOutcome, DoseSlot } from '../../types/dose';
import type { ScheduleContext } from '../../types/schedule';
import type { Instant } from '../../types/time';
import { toLocalDate } from '../../utils/timeZone';
import { getDueFields, toSlot } from '../schedule/createOccurrence';
import { isWithinGracePeriod } from '../schedule/isWithinGracePeriod';

export type Outcome = Partial<DoseDetails> &
  ({ status: 'done'; doneAt: Instant } | { status: Exclude<DoseOutcome, 'done'> });

export const isFirstOfCourse = (slot: DoseSlot): slot is DoseSlot & { courseId: string } =>
  slot.courseId !== null && slot.stepId === STEP_IDS.firstOnDemand;

export const createDoseEvent = (slot: DoseSlot, outcome: Outcome, context: ScheduleContext): DoseEvent => {
  const event: DoseEvent = {
    ...toSlot(slot),
    date: slot.dueDate,
    status: outcome.status,
    doneAt: null,
    updatedAt: context.now,
    site: null,
    durationMinutes: null,
    note: outcome.note ?? '',
    supplyUnits: 0,
    isAnchorConfirmed: true,
  };
  if (outcome.status !== 'done') return event;

  const { doneAt, site = null, durationMinutes = null } = outcome;
  const date = slot.cadence === 'daily' ? slot.dueDate : toLocalDate(doneAt, context.timeZone);
  const isOnTime = date === slot.dueDate || isWithinGracePeriod(slot.dueAt, doneAt);
  // The first dose of a course has no schedule: it is due when it is taken.
  const dueFields = isFirstOfCourse(slot) ? getDueFields(doneAt, context) : {};
  return { ...event, ...dueFields, date, doneAt, site, durationMinutes, isAnchorConfirmed: isOnTime };
};

/** Creates the record of a change that happened before the user entered it. It takes no supply and raises no question. */
export const createPastEvent = (slot: DoseSlot, doneAt: Instant, context: ScheduleContext): DoseEvent => {
  const pastDoneAt = Math.min(doneAt, context.now);
  const event = createDoseEvent(slot, { status: 'done', doneAt: pastDoneAt }, context);
  return { ...event, updatedAt: pastDoneAt, isAnchorConfirmed: true };
};
