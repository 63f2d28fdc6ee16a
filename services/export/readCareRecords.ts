import { listAppointmentsInRange, readAppointment } from '../../database/appointments';
import { listCheckupHistory, listLatestCheckups } from '../../database/checkups';
import { listLabReportsInRange } from '../../database/labReports';
import { listQuestions } from '../../database/questions';
import { listSources } from '../../database/sources';
import { countOpenQuestions } from '../../domain/care/describe';
import { isSectionIncluded, isSourceIncluded, redactAppointment } from '../../domain/export/redact';
import type { Appointment, LabReportDetail } from '../../types/care';
import type { Clock } from '../../types/dependencies/core';
import type { ExportOptions, ReportCheckup, ReportData, ReportQuestions } from '../../types/export';
import type { SqlExecutor } from '../../types/sql';
import type { DateRange } from '../../types/time';
import { getDatePart, isDateInRange } from '../../utils/localDate';
import { getUpcomingThreshold, readUpcomingAppointments } from '../care/appointments';
import { readLabReportDetails } from '../care/readLabReportDetails';

const NO_QUESTIONS: ReportQuestions = { visit: null, questions: [], leftOpen: null };

const readQuestions = async (
  sql: SqlExecutor,
  clock: Clock,
  options: ExportOptions,
  appointments: Appointment[],
): Promise<ReportQuestions> => {
  const visit = options.appointmentId
    ? await readAppointment(sql, options.appointmentId)
    : ((await readUpcomingAppointments(sql, clock, 1))[0] ?? null);
  const waitingQuestions = (await listQuestions(sql, null)).filter(({ isAsked }) => !isAsked);
  const threshold = getUpcomingThreshold(clock);
  const earlierVisit = appointments
    .filter((other) => other.id !== visit?.id && other.at <= threshold && countOpenQuestions(other) > 0)
    .at(-1);
  return {
    visit: visit && redactAppointment(visit, options),
    questions: [...(visit?.questions ?? []), ...waitingQuestions],
    leftOpen: earlierVisit
      ? {
          date: getDatePart(earlierVisit.at),
          questions: earlierVisit.questions.filter(({ isAsked }) => !isAsked),
        }
      : null,
  };
};

/** The series with a result or a next date in `range`. A result from outside `range` is never shown. */
const readCheckups = async (sql: SqlExecutor, range: DateRange): Promise<ReportCheckup[]> => {
  const checkups: ReportCheckup[] = [];
  for (const { type, name, nextDate } of await listLatestCheckups(sql)) {
    const history = await listCheckupHistory(sql, { type, name }, { range });
    if (history.length > 0 || (nextDate && isDateInRange(nextDate, range))) {
      checkups.push({ type, name, nextDate, history });
    }
  }
  return checkups;
};

/** The time since the last dose names its source, so it is given only for the sources that are included. */
const readLabReports = async (sql: SqlExecutor, options: ExportOptions): Promise<LabReportDetail[]> => {
  const sources = (await listSources(sql)).filter((source) => isSourceIncluded(options, source));
  return readLabReportDetails(sql, await listLabReportsInRange(sql, options), sources);
};

export const readCareRecords = async (
  sql: SqlExecutor,
  clock: Clock,
  options: ExportOptions,
): Promise<Pick<ReportData, 'questions' | 'labReports' | 'checkups' | 'appointments'>> => {
  const appointments = (await listAppointmentsInRange(sql, options)).map((appointment) =>
    redactAppointment(appointment, options),
  );
  return {
    questions: isSectionIncluded(options, 'questions')
      ? await readQuestions(sql, clock, options, appointments)
      : NO_QUESTIONS,
    labReports: isSectionIncluded(options, 'labs') ? await readLabReports(sql, options) : [],
    checkups: isSectionIncluded(options, 'checkups') ? await readCheckups(sql, options) : [],
    appointments: isSectionIncluded(options, 'appointments') ? appointments : [],
  };
};
