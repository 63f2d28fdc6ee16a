import { BACKUP_DEBOUNCE_MILLISECONDS } from '../../constants/backup';
import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_WEEK } from '../../constants/time';
import { changeBackupTarget, disableBackup } from '../../services/backup/backupSettings';
import { loadBackupOverview } from '../../services/backup/loadBackupOverview';
import { runBackup } from '../../services/backup/runBackup';
import { updateProfile } from '../../services/profile';
import { startServices } from '../../services/startServices';
import { synchronize } from '../../services/synchronize';
import { synchronizeHeadless } from '../../services/synchronizeHeadless';
import { advanceClock } from '../support/advanceClock';
import { restartServices, waitForSynchronization } from '../support/createTestServices';
import { addDailyMedication, createBackedUpServices, downloadNewestBackup, dumpDatabase } from './support';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.clearAllTimers());

const startApp = async (services) => {
  await startServices(services);
  await waitForSynchronization(services);
  return services;
};

const changeData = async (services, pronouns = 'they/them') => {
  await updateProfile(services, { pronouns });
  await waitForSynchronization(services);
};

const waitForBackup = async (services, milliseconds = BACKUP_DEBOUNCE_MILLISECONDS) => {
  await jest.advanceTimersByTimeAsync(milliseconds);
  await services.backupRuntime.uploadQueue(async () => {});
};

const countFiles = (services) => services.backupTargets.listNames().length;

describe('schedule', () => {
  test('changes in quick succession lead to one backup', async () => {
    const services = await startApp(await createBackedUpServices());
    await waitForBackup(services);
    const writeFile = jest.spyOn(services.backupTargets.directory, 'writeFile');

    for (const pronouns of ['she/her', 'he/him', 'they/them']) {
      await changeData(services, pronouns);
      await waitForBackup(services, BACKUP_DEBOUNCE_MILLISECONDS - 1);
    }
    await waitForBackup(services);

    expect(writeFile).toHaveBeenCalledTimes(1);
    expect((await loadBackupOverview(services)).state).toBe('upToDate');
  });

  test('a start without a change writes no backup', async () => {
    const previousServices = await startApp(await createBackedUpServices());
    await waitForBackup(previousServices);
    const writeFile = jest.spyOn(previousServices.backupTargets.directory, 'writeFile');

    await waitForBackup(await startApp(await restartServices(previousServices)));

    expect(writeFile).not.toHaveBeenCalled();
  });

  test('a start a day after the last backup replaces files that the target has lost', async () => {
    const services = await createBackedUpServices();
    await services.backupTargets.directory.deleteFile(services.backupTargets.listNames()[0]);
    advanceClock(services, MILLISECONDS_PER_DAY);

    await waitForBackup(await startApp(await restartServices(services)));

    expect(countFiles(services)).toBe(1);
  });

  test('a change in the background is backed up without the debounce', async () => {
    const services = await startApp(await createBackedUpServices());
    services.lifecycle.setState('background');

    await changeData(services);
    await waitForBackup(services, 0);

    expect((await loadBackupOverview(services)).state).toBe('upToDate');
  });

  test('leaving the app starts a scheduled backup at once', async () => {
    const services = await startApp(await createBackedUpServices());
    await changeData(services);

    services.lifecycle.setState('background');
    await waitForBackup(services, 0);

    expect((await loadBackupOverview(services)).state).toBe('upToDate');
  });

  test('a change by a headless task is still due in the next process', async () => {
    const services = await restartServices(await createBackedUpServices());
    await updateProfile(services, { pronouns: 'he/him' });
    await synchronizeHeadless(services);

    expect((await loadBackupOverview(await restartServices(services))).state).toBe('queued');
  });

  test('a change during an upload leaves another backup due', async () => {
    const services = await createBackedUpServices();
    const { directory } = services.backupTargets;
    const { writeFile } = directory;
    directory.writeFile = async (name, bytes) => {
      await changeData(services);
      await writeFile(name, bytes);
    };

    await runBackup(services);

    expect((await loadBackupOverview(services)).state).toBe('queued');
  });

  test('a target that never answers delays no reminder', async () => {
    const services = await createBackedUpServices();
    services.backupTargets.directory.listNames = () => new Promise(() => {});
    void runBackup(services);

    await addDailyMedication(services);
    await synchronize(services);

    expect(services.reminderScheduler.getPending()).not.toEqual([]);
  });

  test('nothing is written after backup is turned off', async () => {
    const services = await startApp(await createBackedUpServices());
    await changeData(services);

    await disableBackup(services);
    await waitForBackup(services);

    expect(countFiles(services)).toBe(1);
    expect(services.secretStore.listKeys()).not.toContain('backupSettings');
  });

  test('without a target, a change writes nothing', async () => {
    const services = await startApp(await createBackedUpServices());
    await changeBackupTarget(services, null);

    await changeData(services);
    await waitForBackup(services);

    expect(countFiles(services)).toBe(1);
  });
});

describe('failure', () => {
  test.each(['timeout', 'refused', 'unauthorized', 'storageFull', 'directoryMissing'])(
    '%s leaves the backup queued, with its reason and the last date',
    async (reason) => {
      const services = await createBackedUpServices();
      const lastBackupAt = services.clock.getNow();
      advanceClock(services, MILLISECONDS_PER_DAY);
      services.backupTargets.setBehavior(reason);

      await runBackup(services);

      expect(await loadBackupOverview(services)).toMatchObject({
        state: 'queued',
        failureReason: reason,
        lastBackupAt,
      });
    },
  );

  test('a failed backup is retried at the next start', async () => {
    const previousServices = await createBackedUpServices();
    previousServices.backupTargets.setBehavior('timeout');
    await runBackup(previousServices);
    previousServices.backupTargets.setBehavior('succeed');

    const services = await startApp(await restartServices(previousServices));
    await waitForBackup(services);

    expect(await loadBackupOverview(services)).toMatchObject({ state: 'upToDate', failureReason: null });
  });

  test('the week of failures counts from the first one', async () => {
    const services = await createBackedUpServices();
    services.backupTargets.setBehavior('unreachable');
    await runBackup(services);

    advanceClock(services, MILLISECONDS_PER_WEEK - 1);
    await runBackup(services);
    expect((await loadBackupOverview(services)).isFailingForWeek).toBe(false);
    advanceClock(services, 1);
    expect((await loadBackupOverview(services)).isFailingForWeek).toBe(true);
  });

  test.each([
    ['listing', (services) => [services.backupTargets.directory, 'listNames']],
    ['reading the database', (services) => [services.database, 'read']],
    ['encrypting', (services) => [services.cipher, 'encrypt']],
    ['writing', (services) => [services.backupTargets.directory, 'writeFile']],
    ['reading back', (services) => [services.backupTargets.directory, 'readFile']],
  ])('a failure while %s changes neither the data nor the last good backup', async (_step, getMethod) => {
    const services = await createBackedUpServices();
    const [goodName] = services.backupTargets.listNames();
    const expectedBytes = await downloadNewestBackup(services);
    await changeData(services);
    const expectedRows = await dumpDatabase(services);
    jest.spyOn(...getMethod(services)).mockRejectedValueOnce(new Error('simulated'));

    expect(await runBackup(services)).toBe('unknown');

    expect(await services.backupTargets.directory.readFile(goodName)).toEqual(expectedBytes);
    expect(await dumpDatabase(services)).toEqual(expectedRows);
  });

  test('a file that reads back differently is deleted', async () => {
    const services = await createBackedUpServices();
    const expectedNames = services.backupTargets.listNames();
    services.backupTargets.setBehavior('anotherKey');

    expect(await runBackup(services)).toBe('verificationFailed');

    expect(services.backupTargets.listNames()).toEqual(expectedNames);
  });
});
