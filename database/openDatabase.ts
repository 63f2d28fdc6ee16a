import { bytesToHex } from '@noble/hashes/utils.js';
import { SECRET_KEYS } from '../constants/secretKeys';
import type { CoreDependencies } from '../types/dependencies/core';
import type { SqlConnection } from '../types/sql';
import { DatabaseKeyMissingError } from './errors';
import { migrateDatabase } from './migrateDatabase';

export type DatabaseDependencies = Pick<CoreDependencies, 'sqlDriver' | 'secretStore' | 'getRandomBytes'>;

const KEY_BYTE_LENGTH = 32;

const createKey = async ({ secretStore, getRandomBytes }: DatabaseDependencies): Promise<string> => {
  // The iOS keychain survives a reinstall, so secrets without a database are stale.
  for (const secretKey of SECRET_KEYS) await secretStore.deleteSecret(secretKey);
  const keyHex = bytesToHex(getRandomBytes(KEY_BYTE_LENGTH));
  await secretStore.setSecret('databaseKey', keyHex);
  return keyHex;
};

const readKey = async ({ secretStore }: DatabaseDependencies): Promise<string> => {
  const keyHex = await secretStore.getSecret('databaseKey');
  if (keyHex === null) throw new DatabaseKeyMissingError();
  return keyHex;
};

/** Opens and migrates the database. A key is generated only when no database exists. */
export const openDatabase = async (dependencies: DatabaseDependencies): Promise<SqlConnection> => {
  const { sqlDriver } = dependencies;
  const keyHex = (await sqlDriver.hasDatabase())
    ? await readKey(dependencies)
    : await createKey(dependencies);
  const connection = await sqlDriver.openConnection(keyHex);
  try {
    await migrateDatabase(connection);
    await connection.executeScript('PRAGMA foreign_keys = ON');
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
};
