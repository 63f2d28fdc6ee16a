import type { LocalDate } from '../../types/time';

export type CareRoutes = {
  Appointment: { appointmentId?: string; date?: LocalDate } | undefined;
  Checkups: undefined;
  LabForm: undefined;
};
