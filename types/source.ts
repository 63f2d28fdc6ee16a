import type { Pause, Phase, PhaseInput, Schedule } from './schedule';
import type { SiteId } from './site';
import type { Instant, LocalDate, LocalDateTime } from './time';

export type MethodType =
  | 'pill'
  | 'ring'
  | 'patch'
  | 'injection3m'
  | 'implant'
  | 'iud'
  | 'hrt'
  | 'testosterone'
  | 'prep'
  | 'pep'
  | 'doxypep'
  | 'other';

export type MedicationType = 'medication' | 'supplement' | 'postOp';

export type SourceType = MethodType | MedicationType;

export type SourcePurpose = 'contraception' | 'therapy' | 'prevention' | 'medication' | 'postOp';

export type Regimen = 'break' | 'extended' | 'continuous' | 'n/a';

export type DoseForm =
  | 'tablet'
  | 'capsule'
  | 'gel'
  | 'spray'
  | 'cream'
  | 'patch'
  | 'injection'
  | 'ring'
  | 'implant'
  | 'iud'
  | 'drops'
  | 'liquid'
  | 'session'
  | 'other';

export type SourceReminderSettings = {
  isEnabled: boolean;
  /** The user's own notification text. An empty string selects the neutral text. */
  label: string;
  /** The same-day repeat of a daily dose. */
  repeatAfterMinutes: number | null;
  /** Advance notices of a change, in days before it. */
  noticeDays: number[];
};

/** Counts units (tablets, patches, vials), never the amount in the dose text. */
export type Supply = {
  remainingUnits: number;
  unitsPerDose: number;
  /** The supply is low at this number of remaining doses. Null turns the refill reminder off. */
  refillAtDoseCount: number | null;
};

/** The fields that an edit replaces without starting a phase. */
export type SourceDetails = {
  type: SourceType;
  purpose: SourcePurpose;
  form: DoseForm;
  regimen: Regimen;
  /** An empty string selects the default name of the type. */
  name: string;
  rxCode: string | null;
  reminders: SourceReminderSettings;
  enabledSiteIds: SiteId[];
  supply: Supply | null;
  surgeryDate: LocalDate | null;
};

type StoredSource = SourceDetails & {
  id: string;
  createdAt: Instant;
  /** Nothing unrecorded is listed before this date. */
  trackedFromDate: LocalDate;
  supplyLowSince: Instant | null;
  /** In chronological order, without overlap. Never empty. */
  phases: Phase[];
  /** In chronological order, without overlap. */
  pauses: Pause[];
};

export type Method = StoredSource & { type: MethodType };
export type Medication = StoredSource & { type: MedicationType };

/** Anything that has doses. */
export type Source = Method | Medication;

export type SourceStatus = 'upcoming' | 'active' | 'paused' | 'stopped' | 'finished';

export type SourceInput = Pick<SourceDetails, 'type' | 'purpose' | 'form'> &
  Partial<SourceDetails> & {
    phases: PhaseInput[];
    /** The last injection, change or insertion. It is recorded as done, and a change due since then is overdue. */
    lastDoneDate?: LocalDate;
  };

export type ScheduleChange = {
  dose: string;
  schedule: Schedule;
  /** When absent, the phase keeps its end. */
  endsAt?: LocalDateTime | null;
  /** A correction only. When absent, the phase keeps its start. */
  startsAt?: LocalDateTime;
  /** A correction only. Moves the last recorded change to this date. */
  lastDoneDate?: LocalDate;
};

export type SourceUpdate = {
  details?: Partial<SourceDetails>;
  /** Applies from today and keeps the past. */
  change?: ScheduleChange;
  /** Fixes a typing mistake in the current phase, including its past. */
  correction?: ScheduleChange;
  /** Replaces the list of phases. A known phase is corrected in place, but the running one changes from today. */
  phases?: PhaseInput[];
};
