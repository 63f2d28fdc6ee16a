/** expo-sqlite and expo-file-system report SQLITE_FULL and ENOSPC only in the message. */
export const isStorageFullError = (error: unknown): boolean =>
  /disk is full|ENOSPC|no space left|enough space/i.test(String(error));
