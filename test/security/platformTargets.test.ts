// The native modules are replaced by stand-ins written from their source. This does not show that a phone agrees.
import { createBackupStore } from '../../adapters/security/createBackupStore';
import { createICloudDirectory } from '../../adapters/security/createICloudDirectory';
import { createPickedDirectory, pickDirectoryTarget } from '../../adapters/security/createPickedDirectory';
import { BACKUP_TIMEOUT_MILLISECONDS } from '../../constants/backup';
import { formatBackupFileName } from '../../domain/backup/fileName';
import { nativeState, resetNativeState } from '../fakes/security/nativeStorageModules';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock(
  'expo-file-system',
  () => jest.requireActual('../fakes/security/nativeStorageModules').fileSystemModule,
);
jest.mock(
  'react-native-cloud-storage',
  () => jest.requireActual('../fakes/security/nativeStorageModules').cloudStorageModule,
);

const BLOB = { installationId: 'abc123', createdAt: 1_799_743_260_000, bytes: Uint8Array.of(1, 2, 255) };
const NAME = formatBackupFileName(BLOB);
const openICloud = () => createBackupStore(createICloudDirectory());
const openPickedDirectory = () => createBackupStore(createPickedDirectory('content://provider/tree/1'));

beforeEach(resetNativeState);
afterEach(() => jest.useRealTimers());

test.each([
  ['iCloud', openICloud],
  ['a picked directory', openPickedDirectory],
])('%s stores, lists, returns and deletes a backup without leaving a file', async (_name, openStore) => {
  const store = openStore();

  await store.put(BLOB);
  expect(await store.lastBackupAt()).toBe(BLOB.createdAt);
  expect(await store.get(BLOB)).toEqual(BLOB.bytes);

  await store.delete(BLOB);
  expect([...nativeState.localFiles.keys(), ...nativeState.cloudFiles.keys()]).toEqual([]);
});

test.each([
  ['iCloudUnavailable', openICloud],
  ['directoryMissing', openPickedDirectory],
])('an unavailable target is reported as %s', async (reason, openStore) => {
  nativeState.isAvailable = false;

  await expect(openStore().listBackups()).rejects.toMatchObject({ reason });
});

describe('an iCloud file that is not downloaded', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    nativeState.cloudFiles.set(`.${NAME}.icloud`, new Uint8Array());
  });

  test('is listed under its own name', async () => {
    expect(await openICloud().lastBackupAt()).toBe(BLOB.createdAt);
  });

  test('is returned once it has arrived', async () => {
    setTimeout(() => nativeState.cloudFiles.set(NAME, BLOB.bytes), 2000);

    const [bytes] = await Promise.all([openICloud().get(BLOB), jest.advanceTimersByTimeAsync(3000)]);

    expect(nativeState.requestedDownloads).toEqual([NAME]);
    expect(bytes).toEqual(BLOB.bytes);
  });

  test('times out when it does not arrive', async () => {
    const result = openICloud()
      .get(BLOB)
      .catch((error) => error.reason);

    await jest.advanceTimersByTimeAsync(BACKUP_TIMEOUT_MILLISECONDS);

    expect(await result).toBe('timeout');
  });
});

describe('a picked directory', () => {
  test('that is full keeps no partial file', async () => {
    nativeState.isFull = true;

    await expect(openPickedDirectory().put(BLOB)).rejects.toMatchObject({ reason: 'storageFull' });

    expect(nativeState.localFiles.size).toBe(0);
  });

  test('whose listing order changes deletes nothing', async () => {
    const directory = createPickedDirectory('content://provider/tree/1');
    await directory.writeFile('holiday.jpg', Uint8Array.of(1));
    await directory.writeFile(NAME, BLOB.bytes);
    nativeState.onListing = () => (nativeState.localFiles = new Map([...nativeState.localFiles].reverse()));

    await expect(directory.deleteFile(NAME)).rejects.toMatchObject({ reason: 'unreachable' });

    expect(nativeState.localFiles.size).toBe(2);
  });

  test('is null when the picker is cancelled', async () => {
    expect(await pickDirectoryTarget()).toBeNull();
  });
});
