import type { ItemStorage } from '../../test/fakes/core/createFakeStores';

/** A namespace in localStorage, for stand-in state that survives a reload. */
export const createBrowserStorage = (namespace: string): ItemStorage => {
  const prefix = `${namespace}:`;
  return {
    getItem: (key) => localStorage.getItem(prefix + key),
    setItem: (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: (key) => localStorage.removeItem(prefix + key),
    listKeys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
};
