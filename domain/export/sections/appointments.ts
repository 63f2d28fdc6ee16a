import type { ReportData } from '../../../types/export';
import { getAppointmentLabel } from '../../care/describe';
import {
  renderDetail,
  renderLine,
  renderOmission,
  renderSection,
  renderTable,
  renderUserText,
  type ReportContext,
} from '../elements';
import type { Markup } from '../html';
import { describeVisitTime, renderQuestionList } from './questions';

const MAX_APPOINTMENT_COUNT = 24;

export const renderAppointments = ({ appointments }: ReportData, context: ReportContext): Markup | null => {
  if (appointments.length === 0) return null;
  const { t } = context;
  const table = renderTable(
    [{ widthPercent: 30 }, { widthPercent: 70 }],
    appointments
      .slice(-MAX_APPOINTMENT_COUNT)
      .reverse()
      .map((appointment) => [
        [
          renderUserText(getAppointmentLabel(appointment, t)),
          renderDetail(describeVisitTime(appointment, context)),
        ],
        [
          renderQuestionList(appointment.questions),
          appointment.discussed && renderLine(renderUserText(appointment.discussed)),
        ],
      ]),
  );
  return renderSection(t('report.sections.appointments'), [
    table,
    renderOmission(appointments.length, MAX_APPOINTMENT_COUNT, context),
  ]);
};
