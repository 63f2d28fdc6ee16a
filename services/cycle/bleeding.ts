import { deleteCycleDays, insertCycleDays, listCycleDays, readCycleDay } from '../../database/cycleDays';
import type { BleedingLevel, CompletedCycle, CycleDay } from '../../types/cycle';
import type { DateRange, LocalDate } from '../../types/time';
import type { Services } from '../createServices';
import { getLocalToday } from '../getLocalNow';
import { assertLoggableDate } from '../journal/errors';
import { readCycleOverview } from './readCycleOverview';

/** A `bleeding` of null removes the day. Without `isMenstrual`, a recorded day keeps its value. */
export type BleedingEdit = { date: LocalDate; bleeding: BleedingLevel | null; isMenstrual?: boolean };

export type BleedingChange = {
  dates: LocalDate[];
  previousDays: CycleDay[];
  /** The cycle to ask about, when this change raised the question. */
  newGap: CompletedCycle | null;
};

export const loadCycleDay = (services: Services, date: LocalDate): Promise<CycleDay | null> =>
  services.database.read((sql) => readCycleDay(sql, date));

export const loadCycleDays = (services: Services, range: DateRange): Promise<CycleDay[]> =>
  services.database.read((sql) => listCycleDays(sql, range));

/** Applies all edits in one transaction. `undoBleedingChange` reverses the result. */
export const saveBleeding = (services: Services, edits: BleedingEdit[]): Promise<BleedingChange> =>
  services.database.write(async (sql) => {
    const today = getLocalToday(services.clock);
    const previousGap = (await readCycleOverview(sql, today)).suspectedGap;
    const previousDays: CycleDay[] = [];
    const days: CycleDay[] = [];
    for (const { date, bleeding, isMenstrual } of edits) {
      const previousDay = await readCycleDay(sql, date);
      // After travel to the west, a recorded day can lie after today. It stays editable.
      if (previousDay) previousDays.push(previousDay);
      else assertLoggableDate(date, today);
      if (bleeding === null) continue;
      days.push({
        date,
        bleeding,
        isMenstrual: isMenstrual ?? previousDay?.isMenstrual ?? true,
        importId: null,
      });
    }
    const dates = edits.map((edit) => edit.date);
    await deleteCycleDays(sql, dates);
    await insertCycleDays(sql, days);
    const gap = (await readCycleOverview(sql, today)).suspectedGap;
    return { dates, previousDays, newGap: gap?.startDate === previousGap?.startDate ? null : gap };
  });

export const undoBleedingChange = (services: Services, change: BleedingChange): Promise<void> =>
  services.database.write(async (sql) => {
    await deleteCycleDays(sql, change.dates);
    await insertCycleDays(sql, change.previousDays);
  });
