export type Emitter<EventName extends string> = {
  emit(eventName: EventName): void;
  /** Returns the function that removes `listener`. */
  subscribe(eventName: EventName, listener: () => void): () => void;
};

export const createEmitter = <EventName extends string>(): Emitter<EventName> => {
  const subscriptions = new Set<{ eventName: EventName; listener: () => void }>();
  return {
    emit: (eventName) => {
      for (const subscription of [...subscriptions]) {
        if (subscription.eventName === eventName) subscription.listener();
      }
    },
    subscribe: (eventName, listener) => {
      const subscription = { eventName, listener };
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },
  };
};
