import type { Source } from './source';
import type { Instant, LocalDate, LocalDateTime, LocalTime, TimeZone } from './time';

export type Question = {
  id: string;
  /** Null while the question waits for a visit to be added. */
  appointmentId: string | null;
  text: string;
  isAsked: boolean;
};

export type Appointment = {
  id: string;
  /** The time on the clinic's clock. It does not move when the device changes zone. */
  at: LocalDateTime;
  label: string;
  /** In the user's order. */
  questions: Question[];
  discussed: string;
};

export type AppointmentInput = { label: string; date: LocalDate; time: LocalTime };

export const CHECKUP_TYPES = [
  'cervical',
  'breast',
  'prostate',
  'skin',
  'bowel',
  'vaccination',
  'sti',
  'other',
] as const;
export type CheckupType = (typeof CHECKUP_TYPES)[number];

/** Identifies a series. The name separates series of one type, such as two vaccines, and ignores letter case. */
export type CheckupSeriesKey = { type: CheckupType; name: string };

export type CheckupInput = CheckupSeriesKey & {
  /** Null when the record only plans a first checkup. */
  date: LocalDate | null;
  result: string;
  nextDate: LocalDate | null;
};

export type Checkup = CheckupInput & {
  id: string;
  /** The appointment booked for `nextDate`. */
  appointment: Pick<Appointment, 'id' | 'at'> | null;
};

export type CompletedCheckup = Checkup & { date: LocalDate };

export type CheckupSeries = CheckupSeriesKey & {
  /** The record whose next date applies. */
  latest: Checkup;
  lastDone: Checkup | null;
};

export type LabSource = 'manual' | 'scan';

/** Text exactly as printed. An absent unit or range is an empty string. */
export type LabRow = { test: string; value: string; unit: string; range: string };

export type LabReportInput = { date: LocalDate; drawTime: LocalTime | null; rows: LabRow[] };

export type LabResult = LabRow & { id: string; reportId: string; date: LocalDate; source: LabSource };

export type LabReport = {
  id: string;
  date: LocalDate;
  drawTime: LocalTime | null;
  /** The zone of `drawTime`: the device's when the report was first saved. */
  timeZone: TimeZone;
  source: LabSource;
  results: LabResult[];
};

export type LabTest = { latest: LabResult; resultCount: number };

/** The time from the last recorded dose of a hormone to a blood draw. */
export type DoseGap = { source: Source; doneAt: Instant; elapsedMinutes: number };

export type LabReportDetail = LabReport & { doseGaps: DoseGap[] };
