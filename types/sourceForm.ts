import type { IntervalSchedule } from './schedule';
import type { SiteId } from './site';
import type { DoseForm, SourceReminderSettings } from './source';
import type { LocalDate, LocalTime, Weekday } from './time';

/** The shape of a schedule as the user chooses it. */
export type Rhythm =
  | 'break'
  | 'extended'
  | 'continuous'
  | 'daily'
  | 'weekdays'
  | 'interval'
  | 'sequence'
  | 'once'
  | 'asNeeded'
  | 'twoOneOne'
  | 'dailyCourse'
  | 'twiceDailyCourse';

export type IntervalUnit = 'day' | 'week' | 'month';

/** The fields of every rhythm, so that trying another rhythm loses nothing that was typed. */
export type PhaseValues = {
  phaseId: string | null;
  rhythm: Rhythm | null;
  dose: string;
  times: LocalTime[];
  startDate: LocalDate;
  startTime: LocalTime;
  /** Inclusive. When null, the phase ends where the next one starts. */
  lastDate: LocalDate | null;
  /** The time on `lastDate` at which the phase ends. Null is the end of that day. */
  endTime: LocalTime | null;
  /** Day 1 of a cycle, or the first due date. Null selects `startDate`. */
  anchorDate: LocalDate | null;
  activeDays: number;
  breakDays: number;
  hasPlacebo: boolean;
  extendedDays: number;
  continuousDays: number;
  weekdays: Weekday[];
  intervalCount: number;
  intervalUnit: IntervalUnit;
  /** Null when the first interval equals the later ones. */
  firstIntervalCount: number | null;
  intervalAnchor: IntervalSchedule['anchor'] | null;
  cycleDays: number;
  firstDayNumber: number;
  lastDayNumber: number;
};

export type SourceFormValues = {
  name: string;
  form: DoseForm;
  surgeryDate: LocalDate | null;
  phases: [PhaseValues, ...PhaseValues[]];
  /** "Today is day N" as typed. It is kept so that a number outside the cycle is rejected, not wrapped. */
  typedDayNumber: number | null;
  /** Whether the start date of an interval is the last dose, not the next one. */
  isStartDone: boolean;
  /** The answer about the latest ring or patch change that fell due before setup. */
  isLatestChangeDone: boolean | null;
  /** The insertion of a device, or the corrected date of the last change. */
  lastDoneDate: LocalDate | null;
  isCorrection: boolean;
  reminders: SourceReminderSettings;
  enabledSiteIds: SiteId[];
  hasSupply: boolean;
  remainingUnits: string;
  unitsPerDose: string;
  hasRefillReminder: boolean;
  refillAtDoseCount: number;
};

export type FormStep = 'details' | 'rhythm' | 'start' | 'phases' | 'reminders';

/** The part of a saved source that the form edits. */
export type SourceSection = 'schedule' | 'phases' | 'details' | 'reminders';
