import { useEffect } from 'react';
import { getPremiumState, isPremiumActive, type PremiumState } from '../domain/premium/premiumStatus';
import { loadPremiumStatus } from '../services/premium/loadPremiumStatus';
import { refreshPremiumStatus } from '../services/premium/subscription';
import type { PremiumStatus } from '../types/billing';
import { useNow } from './useClock';
import { useServiceQuery, type Query } from './useServiceQuery';
import { useServices } from './useServices';

export type Premium = PremiumStatus & { isActive: boolean; state: PremiumState };

/** The last confirmed status at once, and the store's current one as soon as it answers. */
export const usePremium = (): Query<Premium> => {
  const services = useServices();
  const now = useNow();
  const { data: status, ...query } = useServiceQuery(loadPremiumStatus);

  useEffect(() => void refreshPremiumStatus(services), [services]);

  return {
    ...query,
    data: status && {
      ...status,
      isActive: isPremiumActive(status, now),
      state: getPremiumState(status, now),
    },
  };
};
