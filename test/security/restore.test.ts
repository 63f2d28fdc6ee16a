import fc from 'fast-check';
import { MAX_BACKUP_FILE_BYTE_LENGTH } from '../../constants/backup';
import { readDataset } from '../../database/dataset';
import { MIGRATIONS, SCHEMA_VERSION } from '../../database/migrations';
import { replaceDataset } from '../../database/replaceDataset';
import { VERSION_OFFSET } from '../../domain/backup/header';
import { createBackupBytes } from '../../services/backup/createBackupBytes';
import { getBackupErrorReason } from '../../services/backup/getBackupErrorReason';
import { listBackups, openBackup, pickBackupFile } from '../../services/backup/openBackup';
import { restoreBackup } from '../../services/backup/restoreBackup';
import { saveAppointment } from '../../services/care/appointments';
import { deleteAllData } from '../../services/deleteAllData';
import { loadOccurrences } from '../../services/doses/readOccurrences';
import { completeDose } from '../../services/doses/recordDose';
import { loadProfile } from '../../services/profile';
import { synchronize } from '../../services/synchronize';
import { advanceClock } from '../support/advanceClock';
import { createTestServices } from '../support/createTestServices';
import { fillEveryColumn } from './fillEveryColumn';
import {
  addDailyMedication,
  ANOTHER_SYNC_CODE,
  createChangedServices,
  createFirstBackup,
  createNewPhone,
  downloadNewestBackup,
  dumpDatabase,
  restoreNewestBackup,
  SYNC_CODE,
  TARGET,
} from './support';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.clearAllTimers());

const TODAY = { startDate: '2027-01-12', endDate: '2027-01-12' };

const editDataset = async (services, edit) => {
  const dataset = await services.database.read(readDataset);
  edit(dataset);
  return createBackupBytes(services, { createdAt: 0, dataset }, SYNC_CODE);
};

describe('round trip', () => {
  test('back up, wipe and restore gives equal rows in every column of every table', async () => {
    const sampleArbitrary = fc.record({
      text: fc.oneof(fc.string({ unit: 'grapheme' }), fc.constant(`'); DROP TABLE profile; --"\\\n`)),
      integer: fc.integer({ min: -(2 ** 52), max: 2 ** 52 }),
      real: fc.double({ min: 0.001, max: 1e9, noNaN: true }),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(sampleArbitrary, { minLength: 1, maxLength: 3 }), async (samples) => {
        const services = createTestServices();
        await services.database.write((sql) => fillEveryColumn(sql, samples));
        const expectedRows = await dumpDatabase(services);
        expect(Object.values(expectedRows).map((rows) => rows.length)).not.toContain(0);
        expect(Object.values(expectedRows).flat().flatMap(Object.values)).not.toContain(null);
        await createFirstBackup(services);
        await deleteAllData(services);

        // The synchronization after a restore would delete the expired ones among these arbitrary rows.
        const bytes = await downloadNewestBackup(services);
        const { contents } = await openBackup(services, bytes, { syncCode: SYNC_CODE });
        await services.database.read((sql) => replaceDataset(sql, contents.dataset));

        expect(await dumpDatabase(services)).toEqual(expectedRows);
      }),
      { numRuns: 10 },
    );
  });

  test('back up, wipe and restore gives equal pending reminders', async () => {
    const medicationArbitrary = fc.record({
      time: fc.constantFrom('08:00', '12:30', '21:00'),
      isDone: fc.boolean(),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(medicationArbitrary, { minLength: 1, maxLength: 3 }), async (medications) => {
        const services = createTestServices();
        await saveAppointment(services, { date: '2027-02-01', time: '10:00', label: 'Clinic' });
        for (const { time, isDone } of medications) {
          const [occurrence] = await loadOccurrences(
            services,
            TODAY,
            await addDailyMedication(services, 'A', time),
          );
          if (isDone) await completeDose(services, occurrence.id);
        }
        await synchronize(services);
        const expectedReminders = services.reminderScheduler.getPending();
        const expectedRows = await dumpDatabase(services);
        await createFirstBackup(services);
        await deleteAllData(services);

        await restoreNewestBackup(services);

        expect(services.reminderScheduler.getPending()).toEqual(expectedReminders);
        expect(await dumpDatabase(services)).toEqual(expectedRows);
      }),
      { numRuns: 6 },
    );
  });

  test('a restore cancels the reminders of data that it replaces', async () => {
    const services = await createChangedServices();
    const expectedReminders = services.reminderScheduler.getPending();
    await addDailyMedication(services, 'Added later', '12:00');
    await synchronize(services);

    await restoreNewestBackup(services);

    expect(services.reminderScheduler.getPending()).toEqual(expectedReminders);
  });

  test('a backup from an older schema version is migrated with its rows', async () => {
    const services = await createChangedServices();
    const dataset = await services.database.read(readDataset);
    const migrations = [
      ...MIGRATIONS,
      "ALTER TABLE sources ADD added TEXT; UPDATE sources SET added = name || '!';",
    ];

    await services.database.read((sql) => replaceDataset(sql, dataset, { migrations }));

    expect((await dumpDatabase(services)).sources).toMatchObject([{ added: 'Estradiol!' }]);
  });

  test('foreign keys are enforced again after a restore', async () => {
    const services = await createChangedServices();
    await restoreNewestBackup(services);

    await services.database.write((sql) => sql.run('DELETE FROM sources'));

    expect((await dumpDatabase(services)).phases).toEqual([]);
  });
});

describe('refusal', () => {
  const flipByte = (bytes, index) => bytes.with(index, bytes[index] ^ 1);

  test.each([
    ['a truncated file', 'damaged', (_services, bytes) => bytes.slice(0, -20)],
    ['a flipped byte', 'damaged', (_services, bytes) => flipByte(bytes, 100)],
    ['a newer format version', 'newerVersion', (_services, bytes) => bytes.with(VERSION_OFFSET, 2)],
    ['an oversized file', 'tooLarge', () => new Uint8Array(MAX_BACKUP_FILE_BYTE_LENGTH + 1)],
    ['another kind of file', 'notBackup', () => new TextEncoder().encode('%PDF-1.7')],
    ['an empty file', 'notBackup', () => new Uint8Array()],
    [
      'a newer schema',
      'newerVersion',
      (services) => editDataset(services, (set) => (set.schemaVersion = SCHEMA_VERSION + 1)),
    ],
    [
      'a missing table',
      'damaged',
      (services) => editDataset(services, ({ tables }) => delete tables.snoozes),
    ],
    [
      'an unknown column',
      'damaged',
      (services) => editDataset(services, ({ tables }) => (tables.profile.columns[1] = 'x") --')),
    ],
    [
      'a violated constraint',
      'damaged',
      (services) => editDataset(services, ({ tables }) => (tables.profile.rows[0][0] = 2)),
    ],
    [
      'a row without its parent',
      'damaged',
      (services) => editDataset(services, ({ tables }) => (tables.sources.rows = [])),
    ],
  ])('%s is refused as %s and changes nothing', async (_description, expectedReason, createBytes) => {
    const services = await createChangedServices();
    const goodBytes = await downloadNewestBackup(services);
    const expectedRows = await dumpDatabase(services);
    services.fileStore.setNextPick('picked', await createBytes(services, goodBytes));

    const reason = await pickBackupFile(services)
      .then((bytes) => openBackup(services, bytes, { syncCode: SYNC_CODE }))
      .catch(getBackupErrorReason);

    expect(reason).toBe(expectedReason);
    expect(await dumpDatabase(services)).toEqual(expectedRows);
    expect(await downloadNewestBackup(services)).toEqual(goodBytes);
    expect(services.fileStore.listUris()).toEqual([]);
  });

  test('a wrong sync code changes nothing', async () => {
    const services = await createChangedServices();
    const expectedRows = await dumpDatabase(services);

    const restoration = restoreNewestBackup(services, { syncCode: ANOTHER_SYNC_CODE });

    await expect(restoration).rejects.toMatchObject({ reason: 'wrongCode' });
    expect(await dumpDatabase(services)).toEqual(expectedRows);
  });

  test('a target that returns a backup made with another key is reported as a wrong code', async () => {
    const services = await createChangedServices();
    services.backupTargets.setBehavior('anotherKey');

    await expect(restoreNewestBackup(services)).rejects.toMatchObject({ reason: 'wrongCode' });
  });

  test('a failure of any statement of the replacement leaves every row unchanged', async () => {
    const services = await createChangedServices();
    const { contents } = await openBackup(services, await downloadNewestBackup(services), {
      syncCode: SYNC_CODE,
    });
    const expectedRows = await dumpDatabase(services);
    const connection = await services.database.read(async (sql) => sql);
    const { run } = connection;

    let failingIndex = 0;
    for (; ; failingIndex++) {
      let statementIndex = 0;
      connection.run = (...args) =>
        statementIndex++ === failingIndex ? Promise.reject(new Error('simulated')) : run(...args);
      const hasFailed = await restoreBackup(services, contents).then(
        () => false,
        () => true,
      );
      if (!hasFailed) break;
      expect(await dumpDatabase(services)).toEqual(expectedRows);
    }

    expect(failingIndex).toBeGreaterThan(Object.keys(expectedRows).length);
  });
});

describe('confirmation', () => {
  test('opening a backup reports both dates and changes nothing', async () => {
    const services = await createChangedServices();
    const now = services.clock.getNow();

    const opened = await openBackup(services, await downloadNewestBackup(services), { syncCode: SYNC_CODE });

    expect([opened.contents.createdAt, opened.localChangedAt]).toEqual([now - 60_000, now]);
    expect((await loadProfile(services)).pronouns).toBe('after');
  });

  test('the backups of every installation are listed, the newest first', async () => {
    const oldPhone = await createChangedServices();
    const services = createNewPhone(oldPhone);
    await services.database.open();
    advanceClock(services, 1000);
    await createFirstBackup(services);

    const files = await listBackups(services, TARGET);

    expect(files.map((file) => file.isFromThisInstallation)).toEqual([true, false]);
  });
});
