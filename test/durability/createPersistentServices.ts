import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createServices } from '../../services/createServices';
import { createFakeSecretStore, type ItemStorage } from '../fakes/core/createFakeStores';
import { createNodeDependencies } from '../support/createNodeDependencies';

/** Like a keychain, it replaces an item atomically. */
const createFileStorage = (directory: string): ItemStorage => {
  mkdirSync(directory, { recursive: true });
  const getPath = (key: string) => join(directory, key);
  return {
    getItem: (key) => (existsSync(getPath(key)) ? readFileSync(getPath(key), 'utf8') : null),
    setItem: (key, value) => {
      writeFileSync(`${directory}.tmp`, value);
      renameSync(`${directory}.tmp`, getPath(key));
    },
    removeItem: (key) => rmSync(getPath(key), { force: true }),
    listKeys: () => readdirSync(directory),
  };
};

/** Services whose database and secrets are files in `directory`, so that they outlive the process. */
export const createPersistentServices = (directory: string) => {
  const dependencies = {
    ...createNodeDependencies(join(directory, 'rondel.db')),
    secretStore: createFakeSecretStore(createFileStorage(join(directory, 'secrets'))),
  };
  return { ...createServices(dependencies), ...dependencies };
};

export type PersistentServices = ReturnType<typeof createPersistentServices>;
