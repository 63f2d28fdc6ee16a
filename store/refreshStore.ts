import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../services/createServices';
import { getLocalToday } from '../services/getLocalNow';
import type { Instant, LocalDate } from '../types/time';
import { MILLISECONDS_PER_MINUTE } from '../utils/timeZone';

export type RefreshState = {
  now: Instant;
  today: LocalDate;
  /** Increases whenever loaded data may be out of date. */
  revision: number;
};

const readClock = ({ clock }: Services) => ({ now: clock.getNow(), today: getLocalToday(clock) });

export const createRefreshStore = (services: Services): StoreApi<RefreshState> =>
  createStore(() => ({ ...readClock(services), revision: 0 }));

/** Updates `store` on each change, each full minute and each return to the foreground. Returns the stop function. */
export const startRefreshing = (services: Services, store: StoreApi<RefreshState>): (() => void) => {
  let timer: ReturnType<typeof setTimeout>;

  const invalidateQueries = () =>
    store.setState(({ revision }) => ({ ...readClock(services), revision: revision + 1 }));

  const scheduleTick = () => {
    timer = setTimeout(
      () => {
        const clockState = readClock(services);
        if (clockState.today === store.getState().today) store.setState(clockState);
        else invalidateQueries();
        scheduleTick();
      },
      MILLISECONDS_PER_MINUTE - (services.clock.getNow() % MILLISECONDS_PER_MINUTE),
    );
  };

  scheduleTick();
  const unsubscribers = [
    services.events.subscribe('dataChanged', invalidateQueries),
    services.events.subscribe('statusChanged', invalidateQueries),
    services.lifecycle.subscribe((state) => state === 'active' && invalidateQueries()),
  ];
  return () => {
    clearTimeout(timer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
};
