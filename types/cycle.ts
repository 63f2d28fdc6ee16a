import type { DateRange, LocalDate } from './time';

export type BleedingLevel = 'spotting' | 'light' | 'medium' | 'heavy';

/** A day with bleeding. A day without bleeding has no record. */
export type CycleDay = {
  date: LocalDate;
  bleeding: BleedingLevel;
  /** False for bleeding that is shown but never starts a cycle, such as after a procedure. */
  isMenstrual: boolean;
  /** Null for a day that the user logged or edited. */
  importId: string | null;
};

/** The user's correction of a derived cycle start. */
export type CycleStartOverride = { date: LocalDate; kind: 'forced' | 'removed' };

/** A `kept` cycle counts and raises no question. An `excluded` one does not count. */
export type CycleReviewStatus = 'kept' | 'excluded';

/** Applies to the cycle start nearest to `startDate`, so it survives a start that moves by a few days. */
export type CycleReview = { startDate: LocalDate; status: CycleReviewStatus; importId: string | null };

/** Derived from cycle days, overrides and reviews. Never stored. */
export type Cycle = {
  startDate: LocalDate;
  /** Null for the cycle in progress. */
  lengthDays: number | null;
  /** From the start to the last day of its bleeding. 0 for a forced start without bleeding. */
  bleedingLengthDays: number;
  reviewStatus: CycleReviewStatus | null;
};

export type CompletedCycle = Cycle & { lengthDays: number };

export type BleedingEstimate = {
  /** `default`: fewer than two completed cycles, so 28 days. `break`: the third day of a contraceptive's break. */
  basis: 'history' | 'default' | 'break';
  /** The estimated first day. It stays in place once it has passed. */
  date: LocalDate;
  /** Null on the `break` basis. */
  likelyRange: DateRange | null;
  /** The days to draw as estimated, starting at `date`. */
  bleedingRange: DateRange;
};

export type FertileWindow = DateRange & { ovulationDate: LocalDate; isFromTest: boolean };

export type CurrentCycle = {
  startDate: LocalDate;
  /** The start date is day 1. It keeps counting past the estimate. */
  dayNumber: number;
  /** The estimated length. Null while estimates are paused or follow a break. */
  estimatedLengthDays: number | null;
  /** The recorded bleeding from the start until today. */
  days: CycleDay[];
};

/** The profile is already applied: what must be hidden is null. */
export type CycleOverview = {
  /** `hidden`: cycle features are off, or menopause. `needsStart`: nothing to estimate from. */
  status: 'hidden' | 'paused' | 'needsStart' | 'estimated';
  /** Null when hidden or without a start. */
  currentCycle: CurrentCycle | null;
  /** Not null exactly when the status is `estimated`. */
  estimate: BleedingEstimate | null;
  /** Only when trying to conceive. */
  fertileWindow: FertileWindow | null;
  /** The latest counted cycle that probably holds an unlogged bleeding and has no answer yet. */
  suspectedGap: CompletedCycle | null;
};
