import { REVIEW_TOLERANCE_DAYS } from '../../constants/cycle';
import { deleteCycleDays, insertCycleDays, listCycleDays, readCycleDay } from '../../database/cycleDays';
import {
  deleteCycleStartOverride,
  listCycleStartOverrides,
  writeCycleStartOverride,
} from '../../database/cycleStartOverrides';
import { listObsoleteOverrides } from '../../domain/cycle/listObsoleteOverrides';
import type { BleedingLevel, CompletedCycle, CycleDay, CycleStartOverride } from '../../types/cycle';
import type { SqlExecutor } from '../../types/sql';
import type { DateRange, LocalDate } from '../../types/time';
import { addLocalDays } from '../../utils/localDate';
import type { Services } from '../createServices';
import { getLocalToday } from '../getLocalNow';
import { assertLoggableDate } from '../journal/errors';
import { readCycleOverview } from './readCycleOverview';

/** A `bleeding` of null removes the day. Without `isMenstrual`, a recorded day keeps its value. */
export type BleedingEdit = { date: LocalDate; bleeding: BleedingLevel | null; isMenstrual?: boolean };

export type BleedingChange = {
  dates: LocalDate[];
  previousDays: CycleDay[];
  deletedOverrides: CycleStartOverride[];
  /** The cycle to ask about, when this change raised the question. */
  newGap: CompletedCycle | null;
};

export const loadCycleDay = (services: Services, date: LocalDate): Promise<CycleDay | null> =>
  services.database.read((sql) => readCycleDay(sql, date));

export const loadCycleDays = (services: Services, range: DateRange): Promise<CycleDay[]> =>
  services.database.read((sql) => listCycleDays(sql, range));

/** Replaces `dates` with `days`. Deletes and returns the corrected starts that lose their bleeding. */
const replaceCycleDays = async (
  sql: SqlExecutor,
  dates: LocalDate[],
  days: CycleDay[],
): Promise<CycleStartOverride[]> => {
  const sortedDates = [...dates].sort();
  const [firstDate, lastDate] = [sortedDates[0], sortedDates.at(-1)];
  if (firstDate === undefined || lastDate === undefined) return [];
  const getRange = (marginDays: number) => ({
    startDate: addLocalDays(firstDate, -marginDays),
    endDate: addLocalDays(lastDate, marginDays),
  });
  const overrides = await listCycleStartOverrides(sql, getRange(REVIEW_TOLERANCE_DAYS));
  const dayRange = getRange(2 * REVIEW_TOLERANCE_DAYS);
  const daysBeforeEdit = await listCycleDays(sql, dayRange);
  await deleteCycleDays(sql, dates);
  await insertCycleDays(sql, days);
  const obsoleteOverrides = listObsoleteOverrides(
    overrides,
    daysBeforeEdit,
    await listCycleDays(sql, dayRange),
  );
  for (const { date } of obsoleteOverrides) await deleteCycleStartOverride(sql, date);
  return obsoleteOverrides;
};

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
    const deletedOverrides = await replaceCycleDays(sql, dates, days);
    const gap = (await readCycleOverview(sql, today)).suspectedGap;
    return {
      dates,
      previousDays,
      deletedOverrides,
      newGap: gap?.startDate === previousGap?.startDate ? null : gap,
    };
  });

export const undoBleedingChange = (services: Services, change: BleedingChange): Promise<void> =>
  services.database.write(async (sql) => {
    await deleteCycleDays(sql, change.dates);
    await insertCycleDays(sql, change.previousDays);
    for (const override of change.deletedOverrides) await writeCycleStartOverride(sql, override);
  });
