import { readDataset } from '../../database/dataset';
import { migrateDatabase } from '../../database/migrateDatabase';
import { MIGRATIONS } from '../../database/migrations';
import { restoreBackup } from '../../services/backup/restoreBackup';
import { loadOccurrences } from '../../services/doses/readOccurrences';
import { completeDose } from '../../services/doses/recordDose';
import { addJournalEntry } from '../../services/journal/journalEntries';
import { addLocalDays } from '../../utils/localDate';
import type { PersistentServices } from './createPersistentServices';

/** Repeats one operation until the process is killed. It calls `confirm` where a screen would show success. */
type Workload = (services: PersistentServices, confirm: (value: string | number) => void) => Promise<void>;

export const START_DATE = '2027-01-12';
export const TAGS = ['first', 'second'];

const writeRecords: Workload = async (services, confirm) => {
  const [{ lastDate }] = await services.database.read((sql) =>
    sql.getAll('SELECT max(date) AS lastDate FROM dose_events'),
  );
  for (let date = addLocalDays(lastDate ?? START_DATE, 1); ; date = addLocalDays(date, 1)) {
    services.clock.setLocalTime(`${date}T08:00`);
    const [occurrence] = await loadOccurrences(services, { startDate: date, endDate: date });
    await completeDose(services, occurrence.id);
    confirm(occurrence.id);
    confirm((await addJournalEntry(services, { mood: 3, tags: TAGS })).id);
  }
};

/** The first start: the key is stored, the file is created and every migration runs. */
const createDatabase: Workload = async ({ database }, confirm) => {
  for (;;) {
    await database.erase();
    await database.open();
    confirm('created');
  }
};

/** Stands in for a later migration. It changes the schema, and adds 1 to `created_at` of every entry. */
const UPGRADE_SCRIPT = `
  CREATE TABLE copied_entries AS SELECT * FROM journal_entries;
  DELETE FROM journal_entries;
  UPDATE copied_entries SET created_at = created_at + 1;
  INSERT INTO journal_entries SELECT * FROM copied_entries;
  DROP TABLE copied_entries;`;

/** Opens the file without migrating it, because the upgrades take it beyond the app's schema version. */
export const openConnection = async ({ sqlDriver, secretStore }: PersistentServices) =>
  sqlDriver.openConnection(await secretStore.getSecret('databaseKey'));

const upgradeDatabase: Workload = async (services, confirm) => {
  const connection = await openConnection(services);
  const [{ user_version: storedVersion }] = await connection.getAll('PRAGMA user_version');
  for (let upgradeCount = storedVersion - MIGRATIONS.length + 1; ; upgradeCount++) {
    await migrateDatabase(connection, [...MIGRATIONS, ...Array(upgradeCount).fill(UPGRADE_SCRIPT)]);
    confirm(upgradeCount);
  }
};

/** Each restore adds 1 to `created_at` of every entry. */
const restoreBackups: Workload = async (services, confirm) => {
  const dataset = await services.database.read(readDataset);
  const { columns, rows } = dataset.tables.journal_entries;
  const columnIndex = columns.indexOf('created_at');
  for (let revision = Number(rows[0][columnIndex]) + 1; ; revision++) {
    for (const row of rows) row[columnIndex] = revision;
    await restoreBackup(services, { createdAt: services.clock.getNow(), dataset });
    confirm(revision);
  }
};

export const WORKLOADS = { writeRecords, createDatabase, upgradeDatabase, restoreBackups };
