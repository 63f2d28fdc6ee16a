import type { Appointment, CheckupSeriesKey, CompletedCheckup, LabReportDetail, Question } from './care';
import type { BleedingEstimate, Cycle, CycleDay, FertileWindow } from './cycle';
import type { Occurrence } from './dose';
import type { HotFlash, JournalEntry } from './journal';
import type { Profile } from './profile';
import type { Source, SourceStatus } from './source';
import type { DateRange, LocalDate } from './time';

/** In the order of the document. */
export const EXPORT_SECTIONS = [
  'pronouns',
  'questions',
  'routine',
  'cycle',
  'symptoms',
  'hotFlashes',
  'labs',
  'checkups',
  'appointments',
] as const;
export type ExportSection = (typeof EXPORT_SECTIONS)[number];

export type ExportOptions = DateRange & {
  includeNotes: boolean;
  includeSex: boolean;
  excludedSections: ExportSection[];
  excludedSourceIds: string[];
  /** Sources taken around sex that the user chose to name although `includeSex` is false. */
  disclosedSourceIds: string[];
  /** The visit whose questions come first. Null selects the next one. */
  appointmentId: string | null;
};

export type ReportQuestions = {
  visit: Appointment | null;
  /** Those of `visit`, then those that wait for a visit. */
  questions: Question[];
  /** The open questions of the period's latest other visit that has any. */
  leftOpen: { date: LocalDate; questions: Question[] } | null;
};

export type ReportSource = {
  source: Source;
  status: SourceStatus;
  lastChangeDate: LocalDate | null;
  nextChangeDate: LocalDate | null;
  /** Recorded doses, and unrecorded ones whose day has passed. */
  occurrences: Occurrence[];
  /** Whether on-demand doses are left out because they would reveal sex. */
  hasHiddenDoses: boolean;
};

export type ReportCycles = {
  /** Empty when the profile hides the cycle. */
  cycles: Cycle[];
  estimate: BleedingEstimate | null;
  fertileWindow: FertileWindow | null;
  days: CycleDay[];
};

/** `history` holds the records of the period, latest first. */
export type ReportCheckup = CheckupSeriesKey & { nextDate: LocalDate | null; history: CompletedCheckup[] };

/**
 * Everything that the document shows. What the options leave out is already absent, so no section can print it.
 * Lists are in chronological order, except `labReports`, which is latest first.
 */
export type ReportData = {
  range: DateRange;
  today: LocalDate;
  profile: Pick<Profile, 'pronouns' | 'bleedingTerm'>;
  questions: ReportQuestions;
  sources: ReportSource[];
  cycle: ReportCycles;
  entries: JournalEntry[];
  hotFlashes: HotFlash[];
  labReports: LabReportDetail[];
  checkups: ReportCheckup[];
  appointments: Appointment[];
};
