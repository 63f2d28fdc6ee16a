import { createContext } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { RefreshState } from '../store/refreshStore';
import type { Instant, LocalDate } from '../types/time';
import { useRequiredContext } from './useRequiredContext';

export const RefreshContext = createContext<StoreApi<RefreshState> | null>(null);

const useRefreshStore = <Value>(selector: (state: RefreshState) => Value): Value =>
  useStore(useRequiredContext(RefreshContext, 'ServicesProvider'), selector);

/** Updates every minute and after every change. */
export const useNow = (): Instant => useRefreshStore((state) => state.now);

/** The date in the device's zone. */
export const useToday = (): LocalDate => useRefreshStore((state) => state.today);

export const useRevision = (): number => useRefreshStore((state) => state.revision);
