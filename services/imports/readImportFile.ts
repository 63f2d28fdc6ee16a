import { SCHEMA_VERSION } from '../../database/migrations';
import { validateDataset } from '../../database/replaceDataset';
import { ImportError } from '../../domain/imports/ImportError';
import { parseImportFile } from '../../domain/imports/parseImportFile';
import type { Dataset } from '../../types/backup';
import type { StoredFile } from '../../types/files';
import type { ImportAnswers, ParsedImport } from '../../types/imports';
import { yieldToUi } from '../yieldToUi';
import type { Services } from '../createServices';
import { getLocalToday } from '../getLocalNow';
import { isStorageFullError } from '../isStorageFullError';
import { runWithoutAutoLock } from '../lock/runWithoutAutoLock';
import { throwIfCancelled, type ImportControls } from './importHistory';

/** Returns a copy that the caller deletes, or null when the user cancels. */
export const pickImportFile = (services: Services): Promise<StoredFile | null> =>
  // No platform knows a media type for .cluedata, and Android reports several for CSV.
  runWithoutAutoLock(services, () => services.fileStore.pickFile(['*/*']));

const assertImportable = async ({ database }: Services, dataset: Dataset): Promise<void> => {
  if (dataset.schemaVersion > SCHEMA_VERSION) throw new ImportError('newerVersion');
  try {
    await database.read((sql) => validateDataset(sql, dataset));
  } catch (cause) {
    throw isStorageFullError(cause) ? cause : new ImportError('damaged', { cause });
  }
};

/** Parses and validates a file. It changes nothing. */
export const readImportFile = async (
  services: Services,
  file: StoredFile,
  answers: ImportAnswers = {},
  controls: ImportControls = {},
): Promise<ParsedImport> => {
  const source = {
    byteLength: file.byteLength,
    readRange: (offset: number, byteLength: number) =>
      services.fileStore.readByteRange(file, offset, byteLength),
  };
  const parsed = await parseImportFile(source, {
    ...answers,
    today: getLocalToday(services.clock),
    onProgress: async (fraction) => {
      controls.onProgress?.(fraction);
      await yieldToUi(services);
      throwIfCancelled(controls);
    },
  });
  if (parsed.kind === 'dataExport') await assertImportable(services, parsed.contents.dataset);
  throwIfCancelled(controls);
  return parsed;
};
