import { listCycleDays } from '../../database/cycleDays';
import { readProfile } from '../../database/profile';
import { listSources } from '../../database/sources';
import { isCycleShown } from '../../domain/cycle/buildCycleOverview';
import { isSectionIncluded, isSourceIncluded } from '../../domain/export/redact';
import type { ExportOptions, ReportCycles } from '../../types/export';
import type { SqlExecutor } from '../../types/sql';
import type { LocalDate } from '../../types/time';
import { isDateInRange } from '../../utils/localDate';
import { listCycles } from '../cycle/listCycles';
import { readCycleOverview } from '../cycle/readCycleOverview';

const NO_CYCLES: ReportCycles = { cycles: [], estimate: null, fertileWindow: null, days: [] };

/** An estimate from a break would reveal a contraceptive that the user left out. */
const isContraceptiveExcluded = async (sql: SqlExecutor, options: ExportOptions): Promise<boolean> =>
  (await listSources(sql)).some(
    (source) => source.purpose === 'contraception' && !isSourceIncluded(options, source),
  );

/** Where the profile hides the cycle, only the recorded bleeding remains. Estimates need a period that includes today. */
export const readReportCycles = async (
  sql: SqlExecutor,
  options: ExportOptions,
  today: LocalDate,
): Promise<ReportCycles> => {
  if (!isSectionIncluded(options, 'cycle')) return NO_CYCLES;
  const days = await listCycleDays(sql, options);
  if (!isCycleShown(await readProfile(sql))) return { ...NO_CYCLES, days };

  const cycles = (await listCycles(sql, options)).filter(({ startDate }) =>
    isDateInRange(startDate, options),
  );
  if (!isDateInRange(today, options)) return { ...NO_CYCLES, days, cycles };

  const { estimate, fertileWindow } = await readCycleOverview(sql, today);
  const isEstimateHidden = estimate?.basis === 'break' && (await isContraceptiveExcluded(sql, options));
  return { days, cycles, fertileWindow, estimate: isEstimateHidden ? null : estimate };
};
