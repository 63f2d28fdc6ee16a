import type { CheckupSeriesKey } from '../../types/care';
import type { ExportOptions } from '../../types/export';
import type { LocalDate } from '../../types/time';

export type CareRoutes = {
  Appointments: undefined;
  /** Without `appointmentId`, it is the form for a new one, which the other parameters fill in. */
  Appointment: { appointmentId?: string; date?: LocalDate; label?: string; checkupId?: string } | undefined;
  AppointmentEditor: { appointmentId: string };
  AppointmentNotes: { appointmentId: string };
  Checkups: undefined;
  CheckupDetail: CheckupSeriesKey;
  CheckupForm: ({ checkupId?: string } & Partial<CheckupSeriesKey>) | undefined;
  Labs: undefined;
  LabTest: { test: string };
  LabForm: { reportId?: string } | undefined;
  Export: { appointmentId?: string } | undefined;
  ExportPreview: ExportOptions;
};
