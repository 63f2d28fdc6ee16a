import type { Emitter } from '../../utils/createEmitter';
import { createSerialQueue, type SerialQueue } from '../../utils/createSerialQueue';

type BackupRuntime = {
  /** Serializes uploads. It is separate from the synchronization queue, so a slow server delays no reminder. */
  uploadQueue: SerialQueue;
  isRunning: boolean;
  debounceTimer: ReturnType<typeof setTimeout> | null;
  /** True from a change until `recordDataChange` has stored it. */
  hasUnrecordedChange: boolean;
};

/** In-memory state that lives as long as the process. */
export const createBackupRuntime = (events: Pick<Emitter<'dataChanged'>, 'subscribe'>): BackupRuntime => {
  const runtime: BackupRuntime = {
    uploadQueue: createSerialQueue(),
    isRunning: false,
    debounceTimer: null,
    hasUnrecordedChange: false,
  };
  events.subscribe('dataChanged', () => void (runtime.hasUnrecordedChange = true));
  return runtime;
};

export const cancelScheduledBackup = (runtime: BackupRuntime): void => {
  if (runtime.debounceTimer !== null) clearTimeout(runtime.debounceTimer);
  runtime.debounceTimer = null;
};
