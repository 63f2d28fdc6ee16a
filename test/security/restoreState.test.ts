import { MILLISECONDS_PER_DAY } from '../../constants/time';
import { SCHEMA_VERSION } from '../../database/migrations';
import { loadBackupOverview } from '../../services/backup/loadBackupOverview';
import { openBackup } from '../../services/backup/openBackup';
import { restoreBackup } from '../../services/backup/restoreBackup';
import { runBackup } from '../../services/backup/runBackup';
import { loadOccurrences } from '../../services/doses/readOccurrences';
import { readLockSettings, setPin } from '../../services/lock/lockSettings';
import { verifyPin } from '../../services/lock/verifyPin';
import { loadProfile } from '../../services/profile';
import { synchronize } from '../../services/synchronize';
import { activatePremium } from '../support/activatePremium';
import { advanceClock } from '../support/advanceClock';
import { restartServices } from '../support/createTestServices';
import {
  ANOTHER_SYNC_CODE,
  createChangedServices,
  createNewPhone,
  downloadNewestBackup,
  PIN,
  restoreNewestBackup,
  SYNC_CODE,
  TARGET,
} from './support';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.clearAllTimers());

const TODAY = { startDate: '2027-01-12', endDate: '2027-01-12' };

describe('state outside the database', () => {
  test('a restore keeps this phone’s lock and Premium status', async () => {
    const services = await createChangedServices();
    await setPin(services, PIN);
    await activatePremium(services);
    const expectedStatus = await services.secretStore.getSecret('premiumStatus');

    await restoreNewestBackup(services);

    expect(await verifyPin(services, PIN)).toBe(true);
    expect(await services.secretStore.getSecret('premiumStatus')).toBe(expectedStatus);
  });

  test('a backup carries neither the lock nor the Premium status to another phone', async () => {
    const oldPhone = await createChangedServices();
    await setPin(oldPhone, PIN);
    await activatePremium(oldPhone);
    await runBackup(oldPhone);
    const services = createNewPhone(oldPhone);

    await restoreNewestBackup(services);

    expect(await readLockSettings(services)).toBeNull();
    expect(await services.secretStore.getSecret('premiumStatus')).toBeNull();
  });

  test('a new phone can continue the backup with the same code', async () => {
    const services = createNewPhone(await createChangedServices());

    await restoreNewestBackup(services, { backupSettings: { syncCode: SYNC_CODE, target: TARGET } });

    expect(await loadBackupOverview(services)).toMatchObject({ target: TARGET, state: 'queued' });
  });

  test('a backup that is requested during a restore holds the restored data', async () => {
    const services = await createChangedServices();
    const { contents } = await openBackup(services, await downloadNewestBackup(services), {
      syncCode: SYNC_CODE,
    });

    await Promise.all([restoreBackup(services, contents), runBackup(services)]);

    const newest = await openBackup(services, await downloadNewestBackup(services), { syncCode: SYNC_CODE });
    expect(newest.contents.createdAt).toBe(services.clock.getNow());
    expect(newest.contents.dataset.tables.profile.rows[0]).toContain('before');
  });

  test('a Done that is queued during a restore is applied to the restored data', async () => {
    const services = await createChangedServices();
    const [reminder] = services.reminderScheduler.getPending();
    const { contents } = await openBackup(services, await downloadNewestBackup(services), {
      syncCode: SYNC_CODE,
    });
    services.clock.setNow(reminder.fireAt);
    await services.reminderScheduler.pressAction(reminder.id, 'done');

    await Promise.all([restoreBackup(services, contents), synchronize(services)]);

    expect(await loadOccurrences(services, TODAY)).toMatchObject([{ status: 'done' }]);
  });
});

describe('the backups from before a restore', () => {
  const backUpDaily = async (services, dayCount: number) => {
    for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
      advanceClock(services, MILLISECONDS_PER_DAY);
      await runBackup(services);
    }
  };

  test('are kept, so that restoring the wrong one can be undone', async () => {
    const services = await createChangedServices();
    const oldBytes = await downloadNewestBackup(services);
    await runBackup(services);
    const [newestName] = services.backupTargets.listNames().sort().reverse();

    await restoreBackup(services, (await openBackup(services, oldBytes, { syncCode: SYNC_CODE })).contents);
    await runBackup(services);

    expect(services.backupTargets.listNames()).toContain(newestName);
  });

  test('are kept when an upload was running during the restore', async () => {
    const services = await createChangedServices();
    const { contents } = await openBackup(services, await downloadNewestBackup(services), {
      syncCode: SYNC_CODE,
    });
    const { directory } = services.backupTargets;
    const { writeFile } = directory;
    jest.spyOn(directory, 'writeFile').mockImplementationOnce(async (...parameters) => {
      await restoreBackup(services, contents);
      await writeFile(...parameters);
    });
    await runBackup(services);
    const names = services.backupTargets.listNames();

    await backUpDaily(services, 15);

    expect(services.backupTargets.listNames()).toEqual(expect.arrayContaining(names));
  });

  test('are not replaced by backups of the empty database that a failed recovery leaves', async () => {
    const services = await createChangedServices();
    const names = services.backupTargets.listNames();
    const contents = { createdAt: 0, dataset: { schemaVersion: SCHEMA_VERSION, tables: {} } };
    await expect(restoreBackup(services, contents, { isRecovery: true })).rejects.toThrow();

    await backUpDaily(services, 15);

    expect(services.backupTargets.listNames()).toEqual(expect.arrayContaining(names));
  });
});

describe('recovery', () => {
  const createServicesWithoutKey = async () => {
    const services = await createChangedServices();
    await setPin(services, PIN);
    await services.secretStore.deleteSecret('databaseKey');
    return restartServices(services);
  };

  test('a database without its key is replaced by the backup, and the lock stays on', async () => {
    const services = await createServicesWithoutKey();

    await restoreNewestBackup(services, { isRecovery: true });

    expect((await loadProfile(services)).pronouns).toBe('before');
    expect(await verifyPin(services, PIN)).toBe(true);
  });

  test('a wrong code keeps the unreadable database and generates no key', async () => {
    const services = await createServicesWithoutKey();

    const restoration = restoreNewestBackup(services, { isRecovery: true, syncCode: ANOTHER_SYNC_CODE });

    await expect(restoration).rejects.toMatchObject({ reason: 'wrongCode' });
    expect(await services.sqlDriver.hasDatabase()).toBe(true);
    expect(services.secretStore.listKeys()).not.toContain('databaseKey');
  });
});
