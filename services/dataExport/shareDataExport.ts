import { readDataset } from '../../database/dataset';
import { formatCsvExport, formatJsonExport } from '../../domain/dataExport/formatDataExport';
import type { Services } from '../createServices';
import { getLocalToday } from '../getLocalNow';
import { runWithoutAutoLock } from '../lock/runWithoutAutoLock';

export type DataExportFormat = 'json' | 'csv';

/** The receiver may read the file after the share sheet closes, so it stays in the cache until the next start. */
export const shareDataExport = async (services: Services, format: DataExportFormat): Promise<void> => {
  const { clock, fileStore } = services;
  const dataset = await services.database.read(readDataset);
  const { extension, mimeType, contents } =
    format === 'json'
      ? {
          extension: 'json',
          mimeType: 'application/json',
          contents: formatJsonExport({ createdAt: clock.getNow(), dataset }),
        }
      : { extension: 'zip', mimeType: 'application/zip', contents: formatCsvExport(dataset) };
  const file = await fileStore.writeTemporaryFile(`rondel-${getLocalToday(clock)}.${extension}`, contents);
  await runWithoutAutoLock(services, () => fileStore.shareFile(file, mimeType));
};
