/** Every key of the secure store. The store cannot list its items, so erasing iterates over this list. */
export const SECRET_KEYS = [
  'databaseKey',
  'premiumStatus',
  'lockSettings',
  'pinAttempts',
  'backupSettings',
] as const;

export type SecretKey = (typeof SECRET_KEYS)[number];

/** The database creates and deletes its own key. */
export const SECRET_KEYS_EXCEPT_DATABASE = SECRET_KEYS.filter((key) => key !== 'databaseKey');
