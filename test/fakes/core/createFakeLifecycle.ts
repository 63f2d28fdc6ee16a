import type { LifecycleState } from '../../../types/dependencies/core';

export const createFakeLifecycle = () => {
  let state: LifecycleState = 'active';
  const listeners = new Set<(state: LifecycleState) => void>();
  return {
    getState: () => state,
    subscribe: (listener: (state: LifecycleState) => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setState: (nextState: LifecycleState) => {
      state = nextState;
      [...listeners].forEach((listener) => listener(state));
    },
    /** Drops all listeners, as the end of the process does. */
    removeAllListeners: () => listeners.clear(),
  };
};
