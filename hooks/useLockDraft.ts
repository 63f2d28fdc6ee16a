import { NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useState } from 'react';
import { useServices } from './useServices';

const useDraftKey = (name: string): string => `${useContext(NavigationRouteContext)?.key}/${name}`;

/** Returns what `useSaveDraftOnLock` kept under `name` for this route, as of the first render. */
export const useLockDraft = <Value>(name: string): { value: Value } | undefined => {
  const { drafts } = useServices().lockRuntime;
  const key = useDraftKey(name);
  const [draft] = useState(() => (drafts.has(key) ? { value: drafts.get(key) as Value } : undefined));
  return draft;
};

/** Keeps the result of `getValue` in memory from locking until the caller is mounted again. */
export const useSaveDraftOnLock = (name: string, getValue: () => unknown): void => {
  const { drafts, store } = useServices().lockRuntime;
  const key = useDraftKey(name);
  const readValue = useEffectEvent(getValue);

  useEffect(() => {
    drafts.delete(key);
    return store.subscribe((state, previousState) => {
      if (state.isLocked && !previousState.isLocked) drafts.set(key, readValue());
    });
  }, [drafts, store, key]);
};
