import { NewerSchemaError } from '../../database/errors';
import { migrateDatabase } from '../../database/migrateDatabase';
import { MIGRATIONS, SCHEMA_VERSION } from '../../database/migrations';
import { loadProfile, updateProfile } from '../../services/profile';
import { createTestServices } from '../support/createTestServices';

test('a rolled-back write does not discard a concurrent write', async () => {
  const services = createTestServices();

  await Promise.allSettled([
    updateProfile(services, { pronouns: 'they/them' }),
    services.database.write(async (sql) => {
      await sql.run('DELETE FROM profile');
      throw new Error('Simulated failure');
    }),
  ]);

  expect((await loadProfile(services)).pronouns).toBe('they/them');
});

test('a write that changes no row emits no change event', async () => {
  const services = createTestServices();
  const listener = jest.fn();
  services.events.subscribe('dataChanged', listener);

  await services.database.write((sql) => sql.run('DELETE FROM profile'));

  expect(listener).not.toHaveBeenCalled();
});

test('a failed migration leaves the schema and its version unchanged', async () => {
  const { database } = createTestServices();
  const migrations = [...MIGRATIONS, 'CREATE TABLE added (id INTEGER); INVALID SQL;'];

  await expect(database.read((sql) => migrateDatabase(sql, migrations))).rejects.toThrow();

  expect(await database.read((sql) => sql.getAll('PRAGMA user_version'))).toEqual([
    { user_version: SCHEMA_VERSION },
  ]);
  expect(
    await database.read((sql) => sql.getAll("SELECT name FROM sqlite_master WHERE name = 'added'")),
  ).toEqual([]);
});

test('a database from a newer release is refused', async () => {
  const { database } = createTestServices();
  await database.write((sql) => sql.executeScript(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`));
  await database.close();

  await expect(database.open()).rejects.toThrow(NewerSchemaError);
});
