import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { Database } from '@signalapp/sqlcipher';
import { DatabaseKeyMissingError } from '../../database/errors';
import { loadProfile, updateProfile } from '../../services/profile';
import { createTestServices, restartServices } from '../support/createTestServices';

const MARKER = 'plaintext-marker';

const createClosedDatabase = async () => {
  const services = createTestServices();
  await updateProfile(services, { bleedingTerm: MARKER });
  return restartServices(services);
};

test('the database and its write-ahead log hold no plaintext', async () => {
  const services = createTestServices();

  await updateProfile(services, { bleedingTerm: MARKER });

  const directory = dirname(services.sqlDriver.filePath);
  const contents = readdirSync(directory).map((name) => readFileSync(join(directory, name), 'latin1'));
  expect(contents.join('')).not.toMatch(/plaintext-marker|SQLite format|CREATE TABLE/);
});

test('the database reopens with its key', async () => {
  const services = await createClosedDatabase();

  expect((await loadProfile(services)).bleedingTerm).toBe(MARKER);
});

test('the database does not open without a key', async () => {
  const services = await createClosedDatabase();

  const database = new Database(services.sqlDriver.filePath);

  expect(() => database.exec('SELECT * FROM profile')).toThrow(/not a database/);
  database.close();
});

test('a wrong key is rejected and leaves the file unchanged', async () => {
  const services = await createClosedDatabase();
  const expectedBytes = readFileSync(services.sqlDriver.filePath);
  await services.secretStore.setSecret('databaseKey', 'ab'.repeat(32));

  await expect(services.database.open()).rejects.toThrow(/not a database/);

  expect(readFileSync(services.sqlDriver.filePath).equals(expectedBytes)).toBe(true);
});

test('a lost key is not replaced while the database exists', async () => {
  const services = await createClosedDatabase();
  await services.secretStore.deleteSecret('databaseKey');

  await expect(services.database.open()).rejects.toThrow(DatabaseKeyMissingError);

  expect(services.secretStore.listKeys()).toEqual([]);
});

test('secrets from an earlier installation are cleared when no database exists', async () => {
  const services = createTestServices();
  await services.secretStore.setSecret('premiumStatus', 'stale');

  await services.database.open();

  expect(services.secretStore.listKeys()).toEqual(['databaseKey']);
});
