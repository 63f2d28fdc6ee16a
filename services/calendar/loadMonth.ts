import { listAppointmentsInRange } from '../../database/appointments';
import { listCycleDays } from '../../database/cycleDays';
import { listHotFlashes } from '../../database/hotFlashes';
import { listJournalEntryDates } from '../../database/journalEntries';
import { listSources } from '../../database/sources';
import { buildCalendarDays } from '../../domain/calendar/buildCalendarDays';
import { listBreaks } from '../../domain/cycle/listBreaks';
import type { CalendarDay } from '../../types/calendar';
import type { Clock } from '../../types/dependencies/core';
import type { SqlExecutor } from '../../types/sql';
import type { DateRange, LocalMonth } from '../../types/time';
import { getDatePart, getMonthRange } from '../../utils/localDate';
import type { Services } from '../createServices';
import { readCycleOverview } from '../cycle/readCycleOverview';
import { readOccurrencesOfSources, readScheduleContext } from '../doses/readOccurrences';
import { getLocalToday } from '../getLocalNow';

export const readCalendarDays = async (
  sql: SqlExecutor,
  range: DateRange,
  clock: Clock,
): Promise<CalendarDay[]> => {
  const today = getLocalToday(clock);
  const sources = await listSources(sql);
  const appointments = await listAppointmentsInRange(sql, range);
  const hotFlashes = await listHotFlashes(sql, range);
  return buildCalendarDays(range, {
    today,
    overview: await readCycleOverview(sql, today, sources),
    cycleDays: await listCycleDays(sql, range),
    breaks: listBreaks(sources, range),
    occurrences: await readOccurrencesOfSources(sql, sources, range, await readScheduleContext(sql, clock)),
    appointmentDates: appointments.map(({ at }) => getDatePart(at)),
    entryDates: [...(await listJournalEntryDates(sql, range)), ...hotFlashes.map(({ date }) => date)],
  });
};

/** One item for each day of `month`. */
export const loadMonth = (services: Services, month: LocalMonth): Promise<CalendarDay[]> =>
  services.database.read((sql) => readCalendarDays(sql, getMonthRange(month), services.clock));
