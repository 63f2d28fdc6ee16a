import {
  deleteCheckupRow,
  listCheckupHistory,
  listLatestCheckups,
  readCheckup,
  upsertCheckup,
} from '../../database/checkups';
import { checkupSchema } from '../../domain/care/schemas';
import type { Checkup, CheckupInput, CheckupSeries, CheckupSeriesKey } from '../../types/care';
import type { SqlExecutor } from '../../types/sql';
import type { Services } from '../createServices';
import { getLocalNow } from '../getLocalNow';

/** By next date. Series without one come last. */
export const readCheckupSeries = async (sql: SqlExecutor): Promise<CheckupSeries[]> => {
  const series: CheckupSeries[] = [];
  for (const latest of await listLatestCheckups(sql)) {
    const [lastDone = null] = latest.date ? [latest] : await listCheckupHistory(sql, latest, 1);
    series.push({ type: latest.type, name: latest.name, latest, lastDone });
  }
  return series;
};

export const loadCheckupSeries = (services: Services): Promise<CheckupSeries[]> =>
  services.database.read(readCheckupSeries);

export const loadCheckupHistory = (
  services: Services,
  key: CheckupSeriesKey,
  limit: number,
): Promise<Checkup[]> => services.database.read((sql) => listCheckupHistory(sql, key, limit));

export const loadCheckup = (services: Services, id: string): Promise<Checkup | null> =>
  services.database.read((sql) => readCheckup(sql, id));

/** Adds a record, or edits the one with `checkupId`. */
export const saveCheckup = async (
  services: Services,
  input: CheckupInput,
  checkupId = services.createId(),
): Promise<string> => {
  const checkup = checkupSchema.validateSync(input);
  await services.database.write((sql) => upsertCheckup(sql, checkupId, checkup, getLocalNow(services.clock)));
  return checkupId;
};

export const deleteCheckup = async (services: Services, id: string): Promise<void> => {
  await services.database.write((sql) => deleteCheckupRow(sql, id));
};
