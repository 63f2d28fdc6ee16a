import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LockOptions } from '../../types/lock';
import type { Instant } from '../../types/time';
import { createSerialQueue, type SerialQueue } from '../../utils/createSerialQueue';

export type LockState = {
  /** Null while the lock is off. */
  options: LockOptions | null;
  isLocked: boolean;
  /** True while the lock is on and the app is not in the foreground. */
  isCovered: boolean;
  /** Set while an action waits for the PIN. */
  answerPinRequest: ((isConfirmed: boolean) => void) | null;
};

type LockRuntime = {
  store: StoreApi<LockState>;
  /** Serializes PIN checks, so that concurrent attempts are all counted. */
  attemptQueue: SerialQueue;
  /** While a picker that the app opened is shown, the app does not lock before this time. */
  exemptUntil: Instant;
  /** Unsaved input of the screens that the lock unmounted, by key. It is never written to storage. */
  drafts: Map<string, unknown>;
};

/** In-memory state that lives as long as the process. It is locked until `startLock` has read the settings. */
export const createLockRuntime = (): LockRuntime => ({
  store: createStore<LockState>(() => ({
    options: null,
    isLocked: true,
    isCovered: false,
    answerPinRequest: null,
  })),
  attemptQueue: createSerialQueue(),
  exemptUntil: 0,
  drafts: new Map(),
});
