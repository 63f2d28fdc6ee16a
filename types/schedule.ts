import type { Instant, LocalDate, LocalDateTime, LocalTime, TimeZone } from './time';

export type DoseAction = 'dose' | 'placebo' | 'session' | 'apply' | 'replace' | 'remove';

/** Day numbers are 1-based and inclusive. The id survives an edit of the time or the dose. */
export type ScheduleStep = {
  id: string;
  firstDayNumber: number;
  lastDayNumber: number;
  time: LocalTime;
  action: DoseAction;
};

export type CyclicSchedule = {
  kind: 'cyclic';
  /** Any date that is day 1. */
  anchorDate: LocalDate;
  lengthDays: number;
  steps: ScheduleStep[];
  breakStartDay?: number;
};

export type IntervalSchedule = {
  kind: 'interval';
  firstDueDate: LocalDate;
  time: LocalTime;
  unit: 'day' | 'month';
  /** The last interval repeats. */
  intervals: number[];
  anchor: 'dueDate' | 'completionDate';
  /** The index in `intervals` of the interval that follows `firstDueDate`. Set by an edit; 0 when absent. */
  firstIntervalIndex?: number;
};

export type OnceSchedule = { kind: 'once'; dueDate: LocalDate; time: LocalTime };

/** The additional doses follow the first one at intervals of 24 elapsed hours. */
export type OnDemandSchedule = { kind: 'onDemand'; additionalDoseCount: number };

export type Schedule = CyclicSchedule | IntervalSchedule | OnceSchedule | OnDemandSchedule;

/** `endsAt` is exclusive. */
export type Period = { startsAt: LocalDateTime; endsAt: LocalDateTime | null };

export type PhaseInput = Period & { id?: string; dose: string; schedule: Schedule };

export type Phase = PhaseInput & {
  id: string;
  /** The user entered a `planned` phase. An `edit` or a `restart` (new pack or device) continues the one before it. */
  origin: 'planned' | 'edit' | 'restart';
  /** The occurrence whose Undo removes this phase. */
  occurrenceId: string | null;
};

/** A period in which nothing is due. It overlays the phases, so planned phases survive it. */
export type Pause = Period & {
  id: string;
  kind: 'pause' | 'break' | 'stop';
  /** Whether a new pack starts on the date of `endsAt`. */
  startsNewPack: boolean;
  removalDate: LocalDate | null;
  /** The occurrence whose Undo removes this pause. */
  occurrenceId: string | null;
};

/** `today` is the date of `now` in `timeZone`, which is the reminder time zone. */
export type ScheduleContext = { now: Instant; localNow: LocalDateTime; today: LocalDate; timeZone: TimeZone };

export type PackDay = {
  dayNumber: number;
  lengthDays: number;
  packStartDate: LocalDate;
  breakStartDay: number | null;
  isBreak: boolean;
};

export type PhaseIssue = {
  phaseIndex: number;
  field: 'startsAt' | 'endsAt' | 'schedule';
  code:
    | 'noPhase'
    | 'overlap'
    | 'endBeforeStart'
    | 'invalidDate'
    | 'invalidTime'
    | 'invalidInterval'
    | 'invalidLength'
    | 'invalidDayNumber'
    | 'invalidDoseCount'
    | 'noStep'
    | 'duplicateTime';
};
