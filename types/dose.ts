import type { DoseAction, PackDay, Pause, Phase } from './schedule';
import type { SiteId } from './site';
import type { Source, SourceStatus } from './source';
import type { Instant, LocalDate, LocalTime, TimeZone } from './time';

export type DoseOutcome = 'done' | 'skipped' | 'missed';
export type DoseStatus = 'due' | DoseOutcome;

/** A `daily` dose expires after its day. A `change` (ring, patch, injection, device) stays due until superseded. */
export type DoseCadence = 'daily' | 'change' | 'onDemand';

/** What an occurrence and its recorded outcome share. Dates and times are in the reminder time zone. */
export type DoseSlot = {
  /** The occurrence id. */
  id: string;
  sourceId: string;
  stepId: string;
  dueDate: LocalDate;
  dueTime: LocalTime;
  dueAt: Instant;
  /** The date it is listed on: the real date of a completed change or on-demand dose, otherwise `dueDate`. */
  date: LocalDate;
  action: DoseAction;
  cadence: DoseCadence;
  dose: string;
  /** The position in an interval schedule, counted from 0. */
  intervalIndex: number | null;
  /** The on-demand course that it belongs to. */
  courseId: string | null;
};

export type DoseDetails = { site: SiteId | null; durationMinutes: number | null; note: string };

/** A recorded outcome. An occurrence without one is due. */
export type DoseEvent = DoseSlot &
  DoseDetails & {
    status: DoseOutcome;
    doneAt: Instant | null;
    updatedAt: Instant;
    /** The units taken from the supply, which Undo returns. */
    supplyUnits: number;
    /** Whether "Keep my change day" or "Start again" has been answered. */
    isAnchorConfirmed: boolean;
  };

export type Occurrence = DoseSlot & {
  source: Source;
  status: DoseStatus;
  event: DoseEvent | null;
  /** The date assumes that an earlier dose is completed on time. It cannot be recorded and has no reminder. */
  isProjected: boolean;
};

/** `expiresAt` ends the time in which it is today's item. It is null for a change that nothing supersedes yet. */
export type CurrentOccurrence = Occurrence & { expiresAt: Instant | null };

/** The doses that one on-demand start, or one one-off reminder, produces. */
export type DoseCourse = {
  id: string;
  sourceId: string;
  /** The time of the one-off reminder for the first dose. */
  remindAt: Instant | null;
  /** The time at which the first dose was taken. */
  startedAt: Instant | null;
  additionalDoseCount: number;
};

/** A source with the records that decide its occurrences in some date range. */
export type SourceHistory = {
  source: Source;
  events: DoseEvent[];
  latestIntervalEvent: DoseEvent | null;
  courses: DoseCourse[];
};

export type DayCount = { dayNumber: number; dayCount: number };

export type SourceSummary = {
  source: Source;
  status: SourceStatus;
  /** The current phase, else the next one, else the last one. */
  phase: Phase;
  /** Counts planned phases only: "phase 2 of 3". */
  phaseNumber: number;
  phaseCount: number;
  /** The date on which an upcoming or paused source starts or restarts. */
  startDate: LocalDate | null;
  /** The current pause, else a planned one. */
  pause: Pause | null;
  /** Null unless the source is active on a cyclic schedule longer than one day. */
  pack: PackDay | null;
  /** The position between the last and the next change. The day of the last change is day 1. */
  interval: DayCount | null;
  /** The position in a phase that has an end: "Day 9 of 28". */
  course: DayCount | null;
  surgeryWeek: number | null;
  lastDone: DoseEvent | null;
  /** The recorded date, else the scheduled date of the last change before the source was added. */
  lastChangeDate: LocalDate | null;
  /** The overdue change, else the next one. */
  nextChange: Occurrence | null;
  /** The first unrecorded occurrence that is current or in the future. */
  nextOccurrence: Occurrence | null;
  remainingDoseCount: number | null;
  isSupplyLow: boolean;
  /** Whether an on-demand course is running, so that "Add a day" applies. */
  canAddDay: boolean;
  oneOffReminderAt: Instant | null;
};

export type PhaseChange = { source: Source; phase: Phase; previousPhase: Phase; date: LocalDate };

/** A Done from a notification, widget or watch that arrived after its dose had expired. */
export type StaleDoneNotice = { id: string; source: Source; dueDate: LocalDate; tappedAt: Instant };

export type TimeZoneQuestion = {
  reminderTimeZone: TimeZone;
  deviceTimeZone: TimeZone;
  /** The time of the next dose in the reminder zone, and the same instant on the device's clock. */
  reminderTime: LocalTime;
  deviceTime: LocalTime;
};

export type DoseOverview = {
  today: LocalDate;
  timeZone: TimeZone;
  summaries: SourceSummary[];
  /** Today's items in order of due time, including recorded ones, last night's dose and overdue changes. */
  upNext: Occurrence[];
  /** Doses of yesterday and of earlier today that expired without a record. */
  unrecorded: Occurrence[];
  /** Ring or patch changes completed on another day: "Keep my change day" or "Start again". */
  anchorQuestions: Occurrence[];
  /** Completed implant or IUD changes that need the next replacement date or a removal. */
  deviceQuestions: Occurrence[];
  /** Planned phases that start today or tomorrow. */
  phaseChanges: PhaseChange[];
  staleDoneNotices: StaleDoneNotice[];
  timeZoneQuestion: TimeZoneQuestion | null;
};
