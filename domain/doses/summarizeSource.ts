import { MAX_ADDITIONAL_DOSE_COUNT } from '../../constants/schedule';
import { DAYS_PER_WEEK } from '../../constants/time';
import type { DayCount, DoseEvent, Occurrence, SourceHistory, SourceSummary } from '../../types/dose';
import type { ScheduleContext } from '../../types/schedule';
import type { Source } from '../../types/source';
import type { LocalDate } from '../../types/time';
import { addLocalDays, countDaysBetween, getDatePart, getLaterDate } from '../../utils/localDate';
import { findPreviousOccurrence } from '../schedule/findOccurrences';
import { createEmptyHistory } from '../schedule/listOccurrences';
import { findExtendableCourse } from '../schedule/onDemandOccurrences';
import { getPackDay } from '../schedule/pack';
import {
  findOpenPause,
  getCourseDay,
  getCurrentPhase,
  getPhasePosition,
  getPlannedPeriod,
  getSourceStatus,
} from '../schedule/phases';
import { isFirstOfCourse } from './createDoseEvent';
import { listUpcomingOccurrences } from './currentOccurrences';
import { countRemainingDoses, isSupplyLow } from './supply';

/** The last change that the schedule placed before `source` was added. Rolling and one-time schedules imply none. */
const findAssumedChangeDate = (source: Source, context: ScheduleContext): LocalDate | null => {
  const phases = source.phases.filter(
    ({ schedule }) =>
      schedule.kind === 'cyclic' || (schedule.kind === 'interval' && schedule.anchor === 'dueDate'),
  );
  const [firstPhase] = phases;
  if (!firstPhase) return null;
  const history = createEmptyHistory({
    ...source,
    phases,
    trackedFromDate: getDatePart(firstPhase.startsAt),
  });
  const previous = findPreviousOccurrence(history, addLocalDays(source.trackedFromDate, -1), context);
  return previous?.cadence === 'change' ? previous.dueDate : null;
};

const getLastChangeDate = (source: Source, lastDone: DoseEvent | null, context: ScheduleContext) => {
  if (!lastDone) return findAssumedChangeDate(source, context);
  return lastDone.cadence === 'change' ? lastDone.date : null;
};

const getInterval = (
  lastDate: LocalDate | null,
  next: Occurrence | null,
  today: LocalDate,
): DayCount | null =>
  lastDate !== null && next !== null && next.dueDate > lastDate
    ? { dayNumber: countDaysBetween(lastDate, today) + 1, dayCount: countDaysBetween(lastDate, next.dueDate) }
    : null;

/** Week 1 begins on the day of the surgery. */
const getSurgeryWeek = ({ surgeryDate }: Source, today: LocalDate): number | null =>
  surgeryDate !== null && surgeryDate <= today
    ? Math.floor(countDaysBetween(surgeryDate, today) / DAYS_PER_WEEK) + 1
    : null;

const getStartDate = ({ status, phase, pause }: Pick<SourceSummary, 'status' | 'phase' | 'pause'>) => {
  if (status === 'upcoming') return getDatePart(phase.startsAt);
  return status === 'paused' && pause?.endsAt
    ? getDatePart(getLaterDate(pause.endsAt, phase.startsAt))
    : null;
};

/** The unrecorded first dose of an on-demand course, which is a one-off reminder. */
export const findOneOffReminder = (history: SourceHistory, context: ScheduleContext): Occurrence | null =>
  listUpcomingOccurrences(history, MAX_ADDITIONAL_DOSE_COUNT + 1, context).find(isFirstOfCourse) ?? null;

export const summarizeSource = (
  history: SourceHistory,
  lastDone: DoseEvent | null,
  context: ScheduleContext,
): SourceSummary => {
  const { source } = history;
  const { localNow, today } = context;
  const status = getSourceStatus(source, localNow);
  const phase = getCurrentPhase(source, localNow);
  const pause = findOpenPause(source, localNow);
  const isActive = status === 'active';
  const isOnDemand = isActive && phase.schedule.kind === 'onDemand';
  const [nextOccurrence = null] = listUpcomingOccurrences(history, 1, context);
  const nextChange = nextOccurrence?.cadence === 'change' ? nextOccurrence : null;
  const lastChangeDate = getLastChangeDate(source, lastDone, context);
  return {
    source,
    status,
    phase,
    ...getPhasePosition(source, phase),
    startDate: getStartDate({ status, phase, pause }),
    pause,
    pack: isActive ? getPackDay(source, today) : null,
    interval: isActive ? getInterval(lastChangeDate, nextChange, today) : null,
    course: isActive ? getCourseDay(getPlannedPeriod(source, phase), localNow) : null,
    surgeryWeek: getSurgeryWeek(source, today),
    lastDone,
    lastChangeDate,
    nextChange,
    nextOccurrence,
    remainingDoseCount: source.supply && countRemainingDoses(source.supply),
    isSupplyLow: isSupplyLow(source.supply),
    canAddDay: isOnDemand && findExtendableCourse(history, context.now) !== null,
    oneOffReminderAt: isOnDemand ? (findOneOffReminder(history, context)?.dueAt ?? null) : null,
  };
};
