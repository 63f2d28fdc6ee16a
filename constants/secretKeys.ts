/** Every key of the secure store. The store cannot list its items, so erasing iterates over this list. */
export const SECRET_KEYS = ['databaseKey', 'premiumStatus'] as const;

export type SecretKey = (typeof SECRET_KEYS)[number];
