import type { LabResult } from './care';
import type { CompletedCycle } from './cycle';
import type { Source } from './source';
import type { DateRange, LocalDate } from './time';

export const INSIGHT_SPANS = ['threeMonths', 'sixMonths', 'year', 'all'] as const;
export type InsightSpan = (typeof INSIGHT_SPANS)[number];

export type DaySpread = { minDays: number; maxDays: number };

export type CycleSummary =
  | { status: 'insufficient'; missingCount: number }
  | {
      status: 'ready';
      /** Oldest first. */
      cycles: CompletedCycle[];
      meanLengthDays: number;
      usualLength: DaySpread;
      /** Null when no cycle has a recorded bleeding. */
      usualBleeding: DaySpread | null;
    };

/** Something that repeats. Each repetition is the list of its dates. */
export type Rhythm = {
  kind: 'cycle' | 'pack' | 'injection';
  source: Source | null;
  repetitions: LocalDate[][];
};

export type SignalSubject = { kind: 'bodySign'; name: string } | { kind: 'lowMood' | 'goodMood' | 'pain' };

export type Signal = {
  subject: SignalSubject;
  dates: Set<LocalDate>;
  /** The dates on which it could have been logged, for a signal that people log without a reason. */
  baselineDates?: Set<LocalDate>;
};

/** Consecutive days, `offset` days after the start of a repetition or directly before its end. */
export type DayWindow = { anchor: 'start' | 'end'; offset: number; length: number };

export type Pattern = {
  subject: SignalSubject;
  rhythm: Pick<Rhythm, 'kind' | 'source'>;
  window: DayWindow;
  /** The repetitions with the signal in the window, out of `repetitionCount`. */
  matchCount: number;
  repetitionCount: number;
  /** For each day of a typical repetition, aligned at the window's anchor: how many had the signal. */
  days: { matchCount: number; repetitionCount: number }[];
};

export type PatternSummary = {
  patterns: Pattern[];
  /** The rhythm with the most logged repetitions. Null when there is none. */
  rhythmKind: Rhythm['kind'] | null;
  missingCount: number;
};

/** Bucket 0 ends on the range's last date, and higher indexes lie earlier. */
export type BucketTotal = { bucketIndex: number; total: number; dayCount: number; firstDate: LocalDate };

export type JournalDaySummary = {
  date: LocalDate;
  minMood: number | null;
  maxMood: number | null;
  maxPain: number | null;
};

export type TrendKind = 'mood' | 'pain' | 'hotFlashes';

export type TrendPoint = DateRange & { value: number; dayCount: number };

export type Trend = {
  kind: TrendKind;
  /** Oldest first. Each value is a mean of daily values. */
  points: TrendPoint[];
  mean: number;
  dayCount: number;
  /** The days that have to be logged before the trend is drawn. */
  missingCount: number;
};

export type DoseChange = {
  date: LocalDate;
  source: Source;
  kind: 'started' | 'changed' | 'stopped';
  dose: string;
  previousDose: string;
};

/** A missing limit is an open end. */
export type NumericRange = { min: number | null; max: number | null };

export type LabPoint = { result: LabResult; value: number; range: NumericRange | null };

/** One test in one unit, oldest first. */
export type LabSeries = { test: string; unit: string; points: LabPoint[]; unreadResults: LabResult[] };

export type Insights = {
  range: DateRange;
  /** Null when cycles are hidden or do not apply. */
  cycles: CycleSummary | null;
  patterns: PatternSummary;
  trends: Trend[];
  doseChanges: DoseChange[];
  labs: LabSeries[];
};
