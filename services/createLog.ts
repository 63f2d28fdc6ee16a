import type { Clock, KeyValueStore } from '../types/dependencies/core';
import type { Instant } from '../types/time';
import { createSerialQueue } from '../utils/createSerialQueue';

export type LogEntry = { at: Instant; eventName: string; errorName?: string };

export type Log = {
  /** `eventName` is a constant. Only the error's name is kept, because a message can contain health data. */
  record(eventName: string, error?: unknown): void;
  listEntries(): Promise<LogEntry[]>;
  clear(): Promise<void>;
};

export const MAX_LOG_ENTRY_COUNT = 200;
const STORAGE_KEY = 'log';

export const createLog = (keyValueStore: KeyValueStore, clock: Clock): Log => {
  const enqueue = createSerialQueue();
  const readEntries = async () =>
    JSON.parse((await keyValueStore.getItem(STORAGE_KEY)) ?? '[]') as LogEntry[];

  return {
    record: (eventName, error) => {
      const entry = {
        at: clock.getNow(),
        eventName,
        errorName: error instanceof Error ? error.name : undefined,
      };
      enqueue(async () => {
        const entries = [...(await readEntries()), entry].slice(-MAX_LOG_ENTRY_COUNT);
        await keyValueStore.setItem(STORAGE_KEY, JSON.stringify(entries));
      }).catch(() => undefined); // A failure of the log has nowhere to be reported.
    },
    listEntries: () => enqueue(readEntries),
    clear: () => enqueue(() => keyValueStore.removeItem(STORAGE_KEY)),
  };
};
