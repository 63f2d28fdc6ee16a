import type { KeyValueStore, SecretStore } from '../../../types/dependencies/core';

/** The subset of the Web Storage API that the stores need, so the preview can back them with localStorage. */
export type ItemStorage = {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
  listKeys(): string[];
};

export const createMemoryStorage = (): ItemStorage => {
  const items = new Map<string, string>();
  return {
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => void items.set(key, value),
    removeItem: (key) => void items.delete(key),
    listKeys: () => [...items.keys()],
  };
};

export const createFakeSecretStore = (
  storage = createMemoryStorage(),
): SecretStore & Pick<ItemStorage, 'listKeys'> => ({
  getSecret: async (key) => storage.getItem(key),
  setSecret: async (key, value) => storage.setItem(key, value),
  deleteSecret: async (key) => storage.removeItem(key),
  listKeys: storage.listKeys,
});

export const createFakeKeyValueStore = (
  storage = createMemoryStorage(),
): KeyValueStore & Pick<ItemStorage, 'listKeys'> => ({
  getItem: async (key) => storage.getItem(key),
  setItem: async (key, value) => storage.setItem(key, value),
  removeItem: async (key) => storage.removeItem(key),
  clear: async () => storage.listKeys().forEach(storage.removeItem),
  listKeys: storage.listKeys,
});
