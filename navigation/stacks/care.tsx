import { AppointmentScreen } from '../../screens/Appointment';
import { AppointmentEditorScreen } from '../../screens/AppointmentEditor';
import { AppointmentNotesScreen } from '../../screens/AppointmentNotes';
import { AppointmentsScreen } from '../../screens/Appointments';
import { CheckupDetailScreen } from '../../screens/CheckupDetail';
import { CheckupFormScreen } from '../../screens/CheckupForm';
import { CheckupsScreen } from '../../screens/Checkups';
import { ExportScreen } from '../../screens/Export';
import { ExportPreviewScreen } from '../../screens/ExportPreview';
import { LabFormScreen } from '../../screens/LabForm';
import { LabsScreen } from '../../screens/Labs';
import { LabTestScreen } from '../../screens/LabTest';
import type { ScreenMap } from '../routes';
import type { CareRoutes } from '../routes/care';

export const CARE_SCREENS: ScreenMap<CareRoutes> = {
  Appointments: AppointmentsScreen,
  Appointment: AppointmentScreen,
  AppointmentEditor: AppointmentEditorScreen,
  AppointmentNotes: AppointmentNotesScreen,
  Checkups: CheckupsScreen,
  CheckupDetail: CheckupDetailScreen,
  CheckupForm: CheckupFormScreen,
  Labs: LabsScreen,
  LabTest: LabTestScreen,
  LabForm: LabFormScreen,
  Export: ExportScreen,
  ExportPreview: ExportPreviewScreen,
};
