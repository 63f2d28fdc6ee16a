// With WEBDAV_TEST_URL set, as by test/support/withApacheWebDav.sh, these tests use that server.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { v2 as webdav } from 'webdav-server';
import { createBackupStore } from '../../adapters/security/createBackupStore';
import { createWebDavDirectory } from '../../adapters/security/createWebDavDirectory';
import { MAX_BACKUP_FILE_BYTE_LENGTH } from '../../constants/backup';
import { saveBackupSettings } from '../../services/backup/backupSettings';
import { runBackup } from '../../services/backup/runBackup';
import { loadProfile, updateProfile } from '../../services/profile';
import { createTestServices } from '../support/createTestServices';
import { restoreNewestBackup, SYNC_CODE } from './support';

const CREDENTIALS = { username: 'tester', password: 'test-password' };
const BYTES = Uint8Array.from({ length: 70_000 }, (_, index) => index % 256);
const BLOB = { installationId: 'abc123', createdAt: 1_799_743_260_000, bytes: BYTES };

const servers = [];
let rootUrl = process.env.WEBDAV_TEST_URL;

const startServer = async (handleRequest) => {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  servers.push(server);
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}/`;
};

const startWebDavServer = () => {
  const userManager = new webdav.SimpleUserManager();
  userManager.addUser(CREDENTIALS.username, CREDENTIALS.password, true);
  const server = new webdav.WebDAVServer({
    requireAuthentification: true,
    httpAuthentication: new webdav.HTTPBasicAuthentication(userManager, 'test'),
  });
  return startServer((request, response) => server.executeRequest(request, response));
};

const openStore = (url, changes = {}, timeoutMilliseconds?) =>
  createBackupStore(
    createWebDavDirectory({ kind: 'webDav', url, ...CREDENTIALS, ...changes }, timeoutMilliseconds),
  );

const createDirectory = async () => {
  const url = `${rootUrl}My%20backups%20${randomUUID()}/`;
  const authorization = `Basic ${btoa(`${CREDENTIALS.username}:${CREDENTIALS.password}`)}`;
  expect((await fetch(url, { method: 'MKCOL', headers: { authorization } })).status).toBe(201);
  return url;
};

beforeAll(async () => {
  rootUrl ??= await startWebDavServer();
});

afterAll(() => servers.forEach((server) => server.close().closeAllConnections()));

test('a request forbids caching', async () => {
  const cacheControlHeaders = [];
  const url = await startServer((request, response) => {
    cacheControlHeaders.push(request.headers['cache-control']);
    response.end();
  });

  await openStore(url).get(BLOB);

  expect(cacheControlHeaders).toEqual(['no-store']);
});

describe('a real WebDAV server', () => {
  test('get returns the bytes that put wrote', async () => {
    const store = openStore(await createDirectory());

    await store.put(BLOB);

    expect(await store.get(BLOB)).toEqual(BYTES);
  });

  test('listBackups lists only backup files, the newest first', async () => {
    const url = await createDirectory();
    const store = openStore(url);
    await createWebDavDirectory({ kind: 'webDav', url, ...CREDENTIALS }).writeFile('notes.txt', BYTES);
    await store.put(BLOB);
    await store.put({ ...BLOB, createdAt: BLOB.createdAt + 1 });

    expect(await store.listBackups()).toEqual([
      { installationId: 'abc123', createdAt: BLOB.createdAt + 1 },
      { installationId: 'abc123', createdAt: BLOB.createdAt },
    ]);
    expect(await store.lastBackupAt()).toBe(BLOB.createdAt + 1);
  });

  test('delete removes a file, and accepts one that is already gone', async () => {
    const store = openStore(await createDirectory());
    await store.put(BLOB);

    await store.delete(BLOB);
    await store.delete(BLOB);

    expect(await store.lastBackupAt()).toBeNull();
  });

  test('a wrong password is reported as unauthorized', async () => {
    const store = openStore(await createDirectory(), { password: 'wrong' });

    await expect(store.listBackups()).rejects.toMatchObject({ reason: 'unauthorized' });
    await expect(store.put(BLOB)).rejects.toMatchObject({ reason: 'unauthorized' });
  });

  test('a missing directory is reported as such', async () => {
    const store = openStore(`${rootUrl}missing/`);

    await expect(store.listBackups()).rejects.toMatchObject({ reason: 'directoryMissing' });
    await expect(store.put(BLOB)).rejects.toMatchObject({ reason: 'directoryMissing' });
  });

  test('a missing file is reported as such', async () => {
    await expect(openStore(await createDirectory()).get(BLOB)).rejects.toMatchObject({
      reason: 'fileMissing',
    });
  });

  test('a backup from one phone restores on another', async () => {
    const url = await createDirectory();
    const overrides = { backupTargets: { openStore: () => openStore(url) } };
    const [oldPhone, newPhone] = [createTestServices({ overrides }), createTestServices({ overrides })];
    await updateProfile(oldPhone, { pronouns: 'xe/xem' });
    await saveBackupSettings(oldPhone, {
      syncCode: SYNC_CODE,
      target: { kind: 'webDav', url, ...CREDENTIALS },
    });
    await runBackup(oldPhone);

    await restoreNewestBackup(newPhone);

    expect((await loadProfile(newPhone)).pronouns).toBe('xe/xem');
  });
});

describe('a server with a fixed answer', () => {
  test.each([
    [507, 'storageFull'],
    [413, 'storageFull'],
    [403, 'refused'],
    [404, 'directoryMissing'],
    [405, 'notWebDav'],
    [503, 'unreachable'],
  ])('status %i on PUT is reported as %s', async (status, reason) => {
    const url = await startServer((request, response) =>
      request.resume().on('end', () => response.writeHead(status).end()),
    );

    await expect(openStore(url).put(BLOB)).rejects.toMatchObject({ reason });
  });

  test('a web page instead of a listing is reported as not WebDAV', async () => {
    const url = await startServer((_request, response) => response.end('<html>Sign in</html>'));

    await expect(openStore(url).listBackups()).rejects.toMatchObject({ reason: 'notWebDav' });
  });

  test('a redirect is not followed', async () => {
    const handleRedirectedRequest = jest.fn((_request, response) => response.end());
    const location = await startServer(handleRedirectedRequest);
    const url = await startServer((_request, response) => response.writeHead(307, { location }).end());

    await expect(openStore(url).listBackups()).rejects.toMatchObject({ reason: 'notWebDav' });

    expect(handleRedirectedRequest).not.toHaveBeenCalled();
  });

  test.each([
    ['never answers', () => {}],
    ['stops in the middle of a file', (_request, response) => response.write('RONDEL')],
  ])('a server that %s times out', async (_description, handleRequest) => {
    const store = openStore(await startServer(handleRequest), {}, 50);

    await expect(store.get(BLOB)).rejects.toMatchObject({ reason: 'timeout' });
  });

  test('a dropped connection is reported as unreachable', async () => {
    const url = await startServer((request) => request.destroy());

    await expect(openStore(url).listBackups()).rejects.toMatchObject({ reason: 'unreachable' });
  });

  test.each([
    [
      'announced',
      (response) => response.writeHead(200, { 'Content-Length': MAX_BACKUP_FILE_BYTE_LENGTH + 1 }).write('R'),
    ],
    ['streamed', (response) => response.write(Buffer.alloc(MAX_BACKUP_FILE_BYTE_LENGTH + 1))],
  ])('an oversized file that is %s is refused before its end', async (_description, respond) => {
    const url = await startServer((_request, response) => respond(response));

    await expect(openStore(url).get(BLOB)).rejects.toMatchObject({ reason: 'tooLarge' });
  });

  test('a password with a colon and an umlaut is sent as UTF-8', async () => {
    let authorization;
    const url = await startServer((request, response) => {
      authorization = request.headers.authorization;
      response.writeHead(207).end();
    });

    await openStore(url, { password: 'grü:n' }).listBackups();

    expect(authorization).toBe(`Basic ${Buffer.from('tester:grü:n').toString('base64')}`);
  });
});
