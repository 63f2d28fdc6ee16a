import { readDataset } from '../../database/dataset';
import { migrateDatabase } from '../../database/migrateDatabase';
import { MIGRATIONS } from '../../database/migrations';
import { restoreBackup } from '../../services/backup/restoreBackup';
import { loadOccurrences } from '../../services/doses/readOccurrences';
import { completeDose } from '../../services/doses/recordDose';
import { isStorageFullError } from '../../services/isStorageFullError';
import { addJournalEntry } from '../../services/journal/journalEntries';
import { addSource } from '../../services/sources/addSource';
import { createTestServices, restartServices, type TestServices } from '../support/createTestServices';
import { createMedication } from '../support/sourceInputs';
import { setFreePageCount } from './setFreePageCount';

const TODAY = '2027-01-12';
/** Needs new pages, whatever room the existing ones have. */
const LONG_NOTE = 'A long note. '.repeat(1000);

const createFullServices = async () => {
  const services = createTestServices();
  const supply = { remainingUnits: 30, unitsPerDose: 1, refillAtDoseCount: null };
  await addSource(services, { ...createMedication(TODAY), supply });
  await addJournalEntry(services, { note: 'Saved earlier' });
  await setFreePageCount(services, 0);
  return services;
};

const OPERATIONS = {
  'a journal entry': (services: TestServices) =>
    addJournalEntry(services, { note: LONG_NOTE, tags: ['work'] }),
  'a Done that takes from the supply': async (services: TestServices) => {
    const [occurrence] = await loadOccurrences(services, { startDate: TODAY, endDate: TODAY });
    await completeDose(services, occurrence.id, { note: LONG_NOTE });
  },
  'a migration': ({ database }: TestServices) =>
    database.read((sql) =>
      migrateDatabase(sql, [...MIGRATIONS, 'DELETE FROM journal_entries; CREATE TABLE added (id INTEGER);']),
    ),
  'a restore': async (services: TestServices) => {
    const otherServices = createTestServices();
    await addJournalEntry(otherServices, { note: LONG_NOTE });
    await restoreBackup(services, { createdAt: 0, dataset: await otherServices.database.read(readDataset) });
  },
};

describe.each(Object.entries(OPERATIONS))('%s on a full disk', (_name, runOperation) => {
  test('fails with an error that is recognized as full storage', async () => {
    const error = await runOperation(await createFullServices()).catch((reason) => reason);

    expect(isStorageFullError(error)).toBe(true);
  });

  test('leaves all data unchanged', async () => {
    const services = await createFullServices();
    const expectedDataset = await services.database.read(readDataset);

    await expect(runOperation(services)).rejects.toThrow();

    expect(await (await restartServices(services)).database.read(readDataset)).toEqual(expectedDataset);
  });

  test('succeeds without a restart once there is space', async () => {
    const services = await createFullServices();
    const previousDataset = await services.database.read(readDataset);
    await expect(runOperation(services)).rejects.toThrow();

    await setFreePageCount(services, 1000);
    await runOperation(services);

    expect(await services.database.read(readDataset)).not.toEqual(previousDataset);
  });
});
