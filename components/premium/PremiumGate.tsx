import type { PropsWithChildren, ReactNode } from 'react';
import { usePremium } from '../../hooks/usePremium';
import type { PremiumFeature } from '../../types/billing';
import { QueryView } from '../QueryView';
import { PremiumStatusBanner } from './PremiumStatusBanner';
import { PremiumUpsell } from './PremiumUpsell';

type Props = PropsWithChildren<{
  feature: PremiumFeature;
  /** Shown below the upsell: the free way to do the same job. */
  freeAlternative?: ReactNode;
}>;

/** Mounts `children` while Premium is active, and the feature's upsell otherwise. It belongs in a screen's panel. */
export const PremiumGate = ({ feature, freeAlternative, children }: Props) => (
  <QueryView query={usePremium()}>
    {(premium) =>
      premium.isActive ? (
        children
      ) : (
        <>
          <PremiumStatusBanner premium={premium} />
          <PremiumUpsell feature={feature} />
          {freeAlternative}
        </>
      )
    }
  </QueryView>
);
