import { readFirstRecordDate } from '../../database/firstRecordDate';
import { listSources } from '../../database/sources';
import type { Source } from '../../types/source';
import type { LocalDate } from '../../types/time';
import type { Services } from '../createServices';

export type ExportSetup = { firstRecordDate: LocalDate | null; sources: Source[] };

export const loadExportSetup = (services: Services): Promise<ExportSetup> =>
  services.database.read(async (sql) => ({
    firstRecordDate: await readFirstRecordDate(sql),
    sources: await listSources(sql),
  }));
