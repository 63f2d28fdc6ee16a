import { listLatestCheckups } from '../../database/checkups';
import { readLastLabDate } from '../../database/labReports';
import { listQuestions } from '../../database/questions';
import type { Appointment, Checkup } from '../../types/care';
import type { LocalDate } from '../../types/time';
import type { Services } from '../createServices';
import { readUpcomingAppointments } from './appointments';

export type CareOverview = {
  upcoming: Appointment[];
  waitingQuestionCount: number;
  /** The checkup with the earliest next date, unless it has an appointment. */
  nextCheckup: Checkup | null;
  lastLabDate: LocalDate | null;
};

export const loadCareOverview = (services: Services): Promise<CareOverview> =>
  services.database.read(async (sql) => {
    const checkups = await listLatestCheckups(sql);
    return {
      upcoming: await readUpcomingAppointments(sql, services.clock),
      waitingQuestionCount: (await listQuestions(sql, null)).filter(({ isAsked }) => !isAsked).length,
      nextCheckup: checkups.find(({ nextDate, appointment }) => nextDate && !appointment) ?? null,
      lastLabDate: await readLastLabDate(sql),
    };
  });
