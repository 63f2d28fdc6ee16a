import { useEffect, useEffectEvent, useState } from 'react';
import type { Services } from '../services/createServices';
import { useRevision } from './useClock';
import { useIsScreenFocused } from './useIsScreenFocused';
import { useServices } from './useServices';

export type Query<Data> = {
  /** Undefined until the first load ends. It keeps its value during a reload. */
  data: Data | undefined;
  hasFailed: boolean;
  /** True while `data` still belongs to earlier arguments. */
  isStale: boolean;
  reload: () => void;
};

type QueryResult<Data> = { data?: Data; hasFailed: boolean; argumentsKey?: string };

/**
 * Calls `load(services, ...args)`, and again when `args` (compared as JSON) or the stored data change.
 * A screen that is not focused reloads when it regains focus.
 */
export const useServiceQuery = <Args extends unknown[], Data>(
  load: (services: Services, ...args: Args) => Promise<Data>,
  ...args: Args
): Query<Data> => {
  const services = useServices();
  const revision = useRevision();
  const isFocused = useIsScreenFocused();
  const argumentsKey = JSON.stringify(args);
  const [reloadCount, setReloadCount] = useState(0);
  const [result, setResult] = useState<QueryResult<Data>>({ hasFailed: false });
  const loadData = useEffectEvent(() => load(services, ...args));

  useEffect(() => {
    if (!isFocused) return;
    let isCurrent = true;
    loadData().then(
      (data) => isCurrent && setResult({ data, hasFailed: false, argumentsKey }),
      (error: unknown) => {
        services.log.record('query.failed', error);
        if (isCurrent) setResult((previous) => ({ ...previous, hasFailed: true }));
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [services, argumentsKey, revision, reloadCount, isFocused]);

  return {
    data: result.data,
    hasFailed: result.hasFailed,
    isStale: result.argumentsKey !== argumentsKey,
    reload: () => setReloadCount((count) => count + 1),
  };
};
