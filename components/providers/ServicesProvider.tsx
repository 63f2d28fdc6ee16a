import { useEffect, useState, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { RefreshContext } from '../../hooks/useClock';
import { ServicesContext } from '../../hooks/useServices';
import type { Services } from '../../services/createServices';
import { createRefreshStore, startRefreshing } from '../../store/refreshStore';

type Props = PropsWithChildren<{ services: Services }>;

export const ServicesProvider = ({ services, children }: Props) => {
  const [refreshStore] = useState(() => createRefreshStore(services));

  useEffect(() => startRefreshing(services, refreshStore), [services, refreshStore]);

  return (
    <ServicesContext value={services}>
      <RefreshContext value={refreshStore}>
        <I18nextProvider i18n={services.i18n}>{children}</I18nextProvider>
      </RefreshContext>
    </ServicesContext>
  );
};
