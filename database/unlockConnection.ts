import type { SqlConnection } from '../types/sql';

/** Keys a new SQLCipher connection. Closes it and throws when the key or the build is wrong. */
export const unlockConnection = async (connection: SqlConnection, keyHex: string): Promise<void> => {
  try {
    if (!/^[0-9a-f]{64}$/.test(keyHex)) throw new Error('keyHex must be 64 hexadecimal digits');
    await connection.executeScript(`PRAGMA key = "x'${keyHex}'"`);
    // Plain SQLite ignores PRAGMA key and would store plaintext.
    const cipherVersionRows = await connection.getAll('PRAGMA cipher_version');
    if (cipherVersionRows.length === 0)
      throw new Error('PRAGMA cipher_version returned no row: SQLCipher is not linked');
    // The first read fails when the key is wrong.
    await connection.getAll('SELECT count(*) FROM sqlite_master');
    // synchronous = FULL makes a commit durable before the screen confirms it.
    await connection.executeScript('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  } catch (error) {
    await connection.close();
    throw error;
  }
};
