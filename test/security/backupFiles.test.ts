import { MILLISECONDS_PER_DAY } from '../../constants/time';
import { formatBackupFileName } from '../../domain/backup/fileName';
import { changeBackupTarget, disableBackup } from '../../services/backup/backupSettings';
import { loadBackupOverview } from '../../services/backup/loadBackupOverview';
import { listBackups, openBackup } from '../../services/backup/openBackup';
import { runBackup } from '../../services/backup/runBackup';
import { shareBackupFile } from '../../services/backup/shareBackupFile';
import { advanceClock } from '../support/advanceClock';
import { createTestServices } from '../support/createTestServices';
import {
  ANOTHER_SYNC_CODE,
  createBackedUpServices,
  createFirstBackup,
  downloadNewestBackup,
  SYNC_CODE,
  TARGET,
} from './support';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.clearAllTimers());

describe('pruning', () => {
  const backUpDaily = async (services, dayCount) => {
    for (let day = 0; day < dayCount; day++) {
      advanceClock(services, MILLISECONDS_PER_DAY);
      await runBackup(services);
    }
  };

  test('daily backups keep the newest, one a day old and one a week old', async () => {
    const services = await createBackedUpServices();

    await backUpDaily(services, 7);

    const now = services.clock.getNow();
    const files = await listBackups(services, TARGET);
    expect(files.map(({ createdAt }) => (now - createdAt) / MILLISECONDS_PER_DAY)).toEqual([0, 1, 7]);
  });

  test('the files of another installation and unrelated files are never deleted', async () => {
    const { backupTargets } = await createBackedUpServices();
    await backupTargets.directory.writeFile('holiday.jpg', Uint8Array.of(1));
    const expectedNames = backupTargets.listNames();
    const services = await createBackedUpServices({ overrides: { backupTargets } });

    await backUpDaily(services, 20);

    expect(backupTargets.listNames()).toEqual(expect.arrayContaining(expectedNames));
  });

  test('the files of an earlier sync code are never deleted', async () => {
    const services = await createBackedUpServices();
    const [expectedName] = services.backupTargets.listNames();
    await disableBackup(services);
    await createFirstBackup(services, ANOTHER_SYNC_CODE);

    await backUpDaily(services, 20);

    expect(services.backupTargets.listNames()).toContain(expectedName);
  });

  test('the remains of an interrupted upload are deleted instead of retained', async () => {
    const services = await createBackedUpServices();
    const [{ installationId, createdAt }] = await listBackups(services, TARGET);
    const partialName = formatBackupFileName({ installationId, createdAt: createdAt + 1 });
    await services.backupTargets.directory.writeFile(partialName, Uint8Array.of(1));

    await backUpDaily(services, 2);

    expect(services.backupTargets.listNames()).not.toContain(partialName);
  });

  test('a failure to prune does not fail the backup', async () => {
    const services = await createBackedUpServices();
    services.backupTargets.directory.deleteFile = () => Promise.reject(new Error('simulated'));

    await backUpDaily(services, 4);

    expect((await loadBackupOverview(services)).failureReason).toBeNull();
  });
});

test('a backup file holds no plaintext', async () => {
  const bytes = await downloadNewestBackup(await createBackedUpServices());

  expect(Buffer.from(bytes).toString('latin1')).not.toMatch(/plaintext-marker|profile|schemaVersion/);
});

test('the sync code and the password are not in unencrypted storage', async () => {
  const services = await createBackedUpServices();
  await changeBackupTarget(services, {
    kind: 'webDav',
    url: 'https://dav.example/',
    username: 'a',
    password: 'b-secret',
  });
  await runBackup(services);

  const values = await Promise.all(services.keyValueStore.listKeys().map(services.keyValueStore.getItem));

  expect(values.join()).not.toMatch(new RegExp(`${SYNC_CODE}|b-secret|dav.example`));
});

test('a shared file opens on another phone', async () => {
  const services = await createBackedUpServices();

  await shareBackupFile(services);

  const [{ bytes }] = services.fileStore.sharedFiles;
  const { contents } = await openBackup(createTestServices(), bytes, { syncCode: SYNC_CODE });
  expect(contents.dataset.tables.profile.rows[0]).toContain('plaintext-marker');
});
