export const createListenerSet = <Value = void>() => {
  const listeners = new Set<(value: Value) => void>();
  return {
    isEmpty: () => listeners.size === 0,
    notify: (value: Value) => [...listeners].forEach((listener) => listener(value)),
    clear: () => listeners.clear(),
    subscribe: (listener: (value: Value) => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
};
