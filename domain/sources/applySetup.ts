import { STEP_IDS } from '../../constants/schedule';
import type { DoseEvent, SourceHistory } from '../../types/dose';
import type { Phase, ScheduleContext } from '../../types/schedule';
import type { Source } from '../../types/source';
import type { LocalDate } from '../../types/time';
import { addLocalDays, getDatePart, getEarlierDate, joinDateTime } from '../../utils/localDate';
import { toInstant } from '../../utils/timeZone';
import { createPastEvent } from '../doses/createDoseEvent';
import { getDayStart } from '../schedule/context';
import { findPreviousOccurrence } from '../schedule/findOccurrences';
import { createEmptyHistory, createUnscheduledChange } from '../schedule/listOccurrences';
import { SourceError } from './errors';
import { assertValidDates } from './validateSource';

const includeFirstDueDate = (phase: Phase): Phase => {
  const { schedule } = phase;
  if (schedule.kind !== 'interval' || getDatePart(phase.startsAt) <= schedule.firstDueDate) return phase;
  return { ...phase, startsAt: getDayStart(schedule.firstDueDate) };
};

const findLastChange = (source: Source, endDate: LocalDate, context: ScheduleContext) => {
  const previous = findPreviousOccurrence(createEmptyHistory(source), endDate, context);
  return previous?.cadence === 'change' ? previous : null;
};

const createSetupEvent = (source: Source, doneDate: LocalDate, context: ScheduleContext): DoseEvent => {
  const isDevice = source.form === 'implant' || source.form === 'iud';
  const fields = {
    stepId: STEP_IDS.setup,
    dueDate: doneDate,
    action: isDevice ? ('apply' as const) : undefined,
  };
  const slot = findLastChange(source, doneDate, context) ?? createUnscheduledChange(source, fields, context);
  return createPastEvent(slot, toInstant(joinDateTime(doneDate, slot.dueTime), context.timeZone), context);
};

/** Tracking starts today, or on the last past change when the input says that it is still open. */
const getTrackedFromDate = (
  source: Source,
  lastDoneDate: LocalDate | undefined,
  context: ScheduleContext,
) => {
  const change = findLastChange(source, addLocalDays(context.today, -1), context);
  if (!change) return context.today;
  const isOpen = lastDoneDate === undefined ? change.intervalIndex === 0 : change.dueDate > lastDoneDate;
  return isOpen ? change.dueDate : context.today;
};

export const assertValidLastDoneDate = (
  lastDoneDate: LocalDate | undefined,
  { today }: ScheduleContext,
): void => {
  assertValidDates({ lastDoneDate });
  if (lastDoneDate !== undefined && lastDoneDate > today) {
    throw new SourceError('invalidDate', `lastDoneDate=${lastDoneDate} is after today=${today}`);
  }
};

/** Returns the history of a source whose only record is the change on `lastDoneDate`, if there is one. */
export const applySetup = (
  source: Source,
  lastDoneDate: LocalDate | undefined,
  context: ScheduleContext,
): SourceHistory => {
  assertValidLastDoneDate(lastDoneDate, context);
  const phases = source.phases.map((phase, index) => (index === 0 ? includeFirstDueDate(phase) : phase));
  const firstDate = phases.map(({ startsAt }) => getDatePart(startsAt)).reduce(getEarlierDate);
  const draft = { ...source, phases, trackedFromDate: firstDate };
  const events = lastDoneDate === undefined ? [] : [createSetupEvent(draft, lastDoneDate, context)];
  const trackedFromDate = getEarlierDate(
    source.trackedFromDate,
    getTrackedFromDate(draft, lastDoneDate, context),
  );
  return {
    source: { ...draft, trackedFromDate },
    events,
    latestIntervalEvent: events.find(({ intervalIndex }) => intervalIndex !== null) ?? null,
    courses: [],
  };
};
