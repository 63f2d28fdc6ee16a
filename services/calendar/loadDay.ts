import { listAppointmentsInRange } from '../../database/appointments';
import { readCycleDay } from '../../database/cycleDays';
import { listHotFlashes } from '../../database/hotFlashes';
import { listJournalEntries } from '../../database/journalEntries';
import { readProfile } from '../../database/profile';
import { isCycleShown } from '../../domain/cycle/buildCycleOverview';
import type { CalendarDay } from '../../types/calendar';
import type { Appointment } from '../../types/care';
import type { CycleDay } from '../../types/cycle';
import type { Occurrence } from '../../types/dose';
import type { HotFlash, JournalEntry } from '../../types/journal';
import type { ScheduleContext } from '../../types/schedule';
import type { SqlExecutor } from '../../types/sql';
import type { LocalDate } from '../../types/time';
import { countDaysBetween } from '../../utils/localDate';
import type { Services } from '../createServices';
import { readCycleStartDate } from '../cycle/listCycles';
import { readOccurrences, readScheduleContext } from '../doses/readOccurrences';
import { getLocalToday } from '../getLocalNow';
import { readCalendarDays } from './loadMonth';

export type DayRecords = {
  date: LocalDate;
  calendarDay: CalendarDay | null;
  /** Null in the future, before the first start, and when the profile hides the cycle. */
  cycleDayNumber: number | null;
  context: ScheduleContext;
  occurrences: Occurrence[];
  appointments: Appointment[];
  cycleDay: CycleDay | null;
  entries: JournalEntry[];
  hotFlashes: HotFlash[];
};

const readCycleDayNumber = async (
  sql: SqlExecutor,
  date: LocalDate,
  today: LocalDate,
): Promise<number | null> => {
  if (date > today || !isCycleShown(await readProfile(sql))) return null;
  const startDate = await readCycleStartDate(sql, date);
  return startDate === null ? null : countDaysBetween(startDate, date) + 1;
};

export const loadDay = (services: Services, date: LocalDate): Promise<DayRecords> =>
  services.database.read(async (sql) => {
    const range = { startDate: date, endDate: date };
    const context = await readScheduleContext(sql, services.clock);
    return {
      date,
      calendarDay: (await readCalendarDays(sql, range, services.clock))[0] ?? null,
      cycleDayNumber: await readCycleDayNumber(sql, date, getLocalToday(services.clock)),
      context,
      occurrences: await readOccurrences(sql, range, context),
      appointments: await listAppointmentsInRange(sql, range),
      cycleDay: await readCycleDay(sql, date),
      entries: await listJournalEntries(sql, range),
      hotFlashes: await listHotFlashes(sql, range),
    };
  });
