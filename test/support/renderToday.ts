import { addSource } from '../../services/sources/addSource';
import type { SourceInput } from '../../types/source';
import { renderApp } from './renderApp';

/** Starts the app on Today with `sources`, added at `now`. The default is Tuesday, 2027-01-12, 09:41 in Berlin. */
export const renderToday = (sources: SourceInput[], options: Parameters<typeof renderApp>[0] = {}) =>
  renderApp({
    now: '2027-01-12T09:41',
    ...options,
    arrange: async (services) => {
      for (const source of sources) await addSource(services, source);
      await options.arrange?.(services);
    },
  });
