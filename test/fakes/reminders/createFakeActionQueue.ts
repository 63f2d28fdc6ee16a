import type { ActionQueue, QueueEntry } from '../../../types/dependencies/reminders';
import { createListenerSet } from './createListenerSet';

export const createFakeActionQueue = () => {
  const listeners = createListenerSet();
  let entries: QueueEntry[] = [];
  let appendedCount = 0;

  /** Unlike the interface, it accepts malformed content, as a file written by native code can be. */
  const append = async (content: unknown) => {
    appendedCount += 1;
    entries.push({ entryId: `entry-${appendedCount}`, content });
    listeners.notify();
  };

  const queue = {
    append,
    list: async () => [...entries],
    acknowledge: async (entryIds) => {
      entries = entries.filter(({ entryId }) => !entryIds.includes(entryId));
    },
    subscribe: listeners.subscribe,
  } satisfies ActionQueue;

  return { ...queue, removeAllListeners: listeners.clear };
};

export type FakeActionQueue = ReturnType<typeof createFakeActionQueue>;
