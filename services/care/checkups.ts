import {
  deleteCheckupRow,
  listCheckupHistory,
  listLatestCheckups,
  readCheckup,
  readLatestCheckup,
  upsertCheckup,
} from '../../database/checkups';
import { checkupSchema } from '../../domain/care/schemas';
import type {
  Checkup,
  CheckupInput,
  CheckupSeries,
  CheckupSeriesKey,
  CompletedCheckup,
} from '../../types/care';
import type { SqlExecutor } from '../../types/sql';
import type { Services } from '../createServices';
import { getLocalNow } from '../getLocalNow';

/** By next date. Series without one come last. */
const readCheckupSeries = async (sql: SqlExecutor): Promise<CheckupSeries[]> => {
  const series: CheckupSeries[] = [];
  for (const latest of await listLatestCheckups(sql)) {
    const [lastDone = null] = latest.date ? [latest] : await listCheckupHistory(sql, latest, { limit: 1 });
    series.push({ type: latest.type, name: latest.name, latest, lastDone });
  }
  return series;
};

export const loadCheckupSeries = (services: Services): Promise<CheckupSeries[]> =>
  services.database.read(readCheckupSeries);

export const loadCheckupDetail = (
  services: Services,
  key: CheckupSeriesKey,
  limit: number,
): Promise<{ latest: Checkup | null; history: CompletedCheckup[] }> =>
  services.database.read(async (sql) => ({
    latest: await readLatestCheckup(sql, key),
    history: await listCheckupHistory(sql, key, { limit }),
  }));

export const loadCheckup = (services: Services, id: string): Promise<Checkup | null> =>
  services.database.read((sql) => readCheckup(sql, id));

/** Adds a record, or edits the one with `checkupId`. */
export const saveCheckup = async (
  services: Services,
  input: CheckupInput,
  checkupId = services.createId(),
): Promise<string> => {
  const values = checkupSchema.validateSync(input);
  const checkup = { ...values, result: values.date ? values.result : '' };
  await services.database.write((sql) => upsertCheckup(sql, checkupId, checkup, getLocalNow(services.clock)));
  return checkupId;
};

export const deleteCheckup = async (services: Services, id: string): Promise<void> => {
  await services.database.write((sql) => deleteCheckupRow(sql, id));
};
