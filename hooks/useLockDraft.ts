import { NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useState } from 'react';
import { useServices } from './useServices';

/**
 * Keeps the result of `getValue` in memory when the lock unmounts the caller, and returns it on the next mount
 * of the same route. `name` must be unique within the screen.
 */
export const useLockDraft = <Value>(name: string, getValue: () => Value): Value | undefined => {
  const { lockRuntime } = useServices();
  const key = `${useContext(NavigationRouteContext)?.key}/${name}`;
  const [draft] = useState(() => lockRuntime.drafts.get(key) as Value | undefined);
  const readValue = useEffectEvent(getValue);

  useEffect(() => {
    lockRuntime.drafts.delete(key);
    return lockRuntime.store.subscribe((state, previousState) => {
      if (state.isLocked && !previousState.isLocked) lockRuntime.drafts.set(key, readValue());
    });
  }, [lockRuntime, key]);

  return draft;
};
