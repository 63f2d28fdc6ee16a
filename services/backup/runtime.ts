/** In-memory state that lives as long as the process. */
export const createBackupRuntime = () => ({});
