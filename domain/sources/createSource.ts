import { STEP_IDS } from '../../constants/schedule';
import type { DoseEvent, SourceHistory } from '../../types/dose';
import type { Phase, ScheduleContext } from '../../types/schedule';
import type { Source, SourceInput, SourceReminderSettings, SourceType } from '../../types/source';
import type { LocalDate } from '../../types/time';
import { addLocalDays, getDatePart, getEarlierDate, joinDateTime } from '../../utils/localDate';
import { toInstant } from '../../utils/timeZone';
import { createPastEvent } from '../doses/createDoseEvent';
import { setSupply } from '../doses/supply';
import { getDayStart } from '../schedule/context';
import { findPreviousOccurrence } from '../schedule/findOccurrences';
import { createEmptyHistory, createUnscheduledChange } from '../schedule/listOccurrences';
import { SourceError } from './errors';
import { buildPhases } from './phaseList';
import { assertValidDates, assertValidDetails, assertValidPhases } from './validateSource';

const DEFAULT_NOTICE_DAYS: Partial<Record<SourceType, number[]>> = {
  injection3m: [14],
  implant: [60, 14],
  iud: [60, 14],
};

export const getDefaultReminderSettings = (type: SourceType): SourceReminderSettings => ({
  isEnabled: true,
  label: '',
  repeatAfterMinutes: null,
  noticeDays: DEFAULT_NOTICE_DAYS[type] ?? [],
});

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

/** Returns the new source with the event of `input.lastDoneDate`. Throws a SourceError when `input` is invalid. */
export const createSource = (
  input: SourceInput,
  context: ScheduleContext,
  createId: () => string,
): SourceHistory => {
  const { lastDoneDate } = input;
  assertValidPhases(input.phases);
  assertValidDetails(input);
  assertValidDates({ lastDoneDate });
  if (lastDoneDate !== undefined && lastDoneDate > context.today) {
    throw new SourceError('invalidDate', `lastDoneDate=${lastDoneDate} is after today=${context.today}`);
  }

  const phases = buildPhases(input.phases, [], createId).map((phase, index) =>
    index === 0 ? includeFirstDueDate(phase) : phase,
  );
  const draft: Source = {
    id: createId(),
    type: input.type,
    purpose: input.purpose,
    form: input.form,
    regimen: input.regimen ?? 'n/a',
    name: input.name?.trim() ?? '',
    rxCode: input.rxCode ?? null,
    reminders: input.reminders ?? getDefaultReminderSettings(input.type),
    enabledSiteIds: input.enabledSiteIds ?? [],
    supply: null,
    supplyLowSince: null,
    surgeryDate: input.surgeryDate ?? null,
    createdAt: context.now,
    trackedFromDate: phases.map(({ startsAt }) => getDatePart(startsAt)).reduce(getEarlierDate),
    phases,
    pauses: [],
  };
  const events = lastDoneDate === undefined ? [] : [createSetupEvent(draft, lastDoneDate, context)];
  const trackedFromDate = getTrackedFromDate(draft, lastDoneDate, context);
  return {
    source: setSupply({ ...draft, trackedFromDate }, input.supply ?? null, context.now),
    events,
    latestIntervalEvent: events.find(({ intervalIndex }) => intervalIndex !== null) ?? null,
    courses: [],
  };
};
