import { encodeSyncCode } from '../../domain/backup/syncCode';
import { saveBackupSettings } from '../../services/backup/backupSettings';
import { downloadBackup, listBackups, openBackup } from '../../services/backup/openBackup';
import { restoreBackup } from '../../services/backup/restoreBackup';
import { runBackup } from '../../services/backup/runBackup';
import type { Services } from '../../services/createServices';
import { updateProfile } from '../../services/profile';
import { addSource } from '../../services/sources/addSource';
import { synchronize } from '../../services/synchronize';
import type { SqlExecutor } from '../../types/sql';
import { advanceClock } from '../support/advanceClock';
import { createTestServices } from '../support/createTestServices';
import { createMedication } from '../support/sourceInputs';

export const PIN = '135790';
export const WRONG_PIN = '000000';
export const SYNC_CODE = encodeSyncCode(new Uint8Array(16).fill(7));
export const ANOTHER_SYNC_CODE = encodeSyncCode(new Uint8Array(16).fill(8));
export const TARGET = { kind: 'iCloud' } as const;

export const addDailyMedication = (services: Services, name = 'Estradiol', time = '21:00') =>
  addSource(services, { ...createMedication('2027-01-12', [time], '2 mg'), name });

export const enableBackup = (services: Services, syncCode = SYNC_CODE) =>
  saveBackupSettings(services, { syncCode, target: TARGET });

export const createFirstBackup = async (services: Services, syncCode = SYNC_CODE) => {
  await enableBackup(services, syncCode);
  expect(await runBackup(services)).toBeNull();
};

export const createBackedUpServices = async (options = {}) => {
  const services = createTestServices(options);
  await updateProfile(services, { isOnboarded: true, bleedingTerm: 'plaintext-marker' });
  await createFirstBackup(services);
  return services;
};

/** A phone whose data has changed since its backup. */
export const createChangedServices = async () => {
  const services = createTestServices();
  await updateProfile(services, { isOnboarded: true, pronouns: 'before' });
  await addDailyMedication(services);
  await createFirstBackup(services);
  advanceClock(services, 60_000);
  await updateProfile(services, { pronouns: 'after' });
  await synchronize(services);
  return services;
};

export const createNewPhone = ({ backupTargets }) => createTestServices({ overrides: { backupTargets } });

export const downloadNewestBackup = async (services: Services) =>
  downloadBackup(services, TARGET, (await listBackups(services, TARGET))[0]);

export const restoreNewestBackup = async (services: Services, options = {}) => {
  const bytes = await downloadNewestBackup(services);
  const { contents } = await openBackup(services, bytes, { syncCode: SYNC_CODE, ...options });
  await restoreBackup(services, contents, options);
};

export const listTables = (sql: SqlExecutor) =>
  sql.getAll<{ name: string; sql: string }>(
    "SELECT name, sql FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite%' ORDER BY rowid",
  );

/** Reads every row without the code under test. */
export const dumpDatabase = ({ database }: Services) =>
  database.read(async (sql) => {
    const rowsByTable: Record<string, object[]> = {};
    for (const { name } of await listTables(sql))
      rowsByTable[name] = await sql.getAll(`SELECT * FROM ${name}`);
    return rowsByTable;
  });
