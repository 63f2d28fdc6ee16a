import { readJournalReminderTime, writeJournalReminderTime } from '../../database/journalReminder';
import type { ReminderRequest } from '../../types/reminder';
import type { SqlExecutor } from '../../types/sql';
import type { Instant, LocalTime, TimeZone } from '../../types/time';
import { addLocalDays, joinDateTime, listDates } from '../../utils/localDate';
import { toInstant, toLocalDate } from '../../utils/timeZone';
import type { Services } from '../createServices';

const PLANNED_DAY_COUNT = 60;

export const loadJournalReminderTime = (services: Services): Promise<LocalTime | null> =>
  services.database.read(readJournalReminderTime);

/** A `time` of null turns the daily reminder off. */
export const setJournalReminderTime = (services: Services, time: LocalTime | null): Promise<void> =>
  services.database.write((sql) => writeJournalReminderTime(sql, time));

export const listJournalReminderRequests = async (
  sql: SqlExecutor,
  now: Instant,
  zone: TimeZone,
): Promise<ReminderRequest[]> => {
  const time = await readJournalReminderTime(sql);
  if (time === null) return [];
  const today = toLocalDate(now, zone);
  return listDates({ startDate: today, endDate: addLocalDays(today, PLANNED_DAY_COUNT) })
    .map((date) => toInstant(joinDateTime(date, time), zone))
    .filter((fireAt) => fireAt > now)
    .map((fireAt) => ({ kind: 'journal', targetId: null, fireAt }));
};
