import { useFonts } from 'expo-font';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useServices } from '../hooks/useServices';
import { DatabaseErrorScreen } from '../screens/DatabaseError';
import { startServices } from '../services/startServices';
import { FONT_ASSETS } from '../theme/fonts';

type Startup = { status: 'pending' } | { status: 'ready' } | { status: 'failed'; error: unknown };

/** Shows its children once the fonts are loaded and the database is open. */
export const StartupGate = ({ children }: PropsWithChildren) => {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [startup, setStartup] = useState<Startup>({ status: 'pending' });
  const isPending = startup.status === 'pending';

  useEffect(() => {
    if (!isPending) return;
    startServices(services).then(
      () => setStartup({ status: 'ready' }),
      (error: unknown) => {
        services.log.record('startServices.failed', error);
        setStartup({ status: 'failed', error });
      },
    );
  }, [services, isPending]);

  if (isPending || (!areFontsLoaded && !fontError)) return null;
  if (startup.status === 'failed') {
    return <DatabaseErrorScreen error={startup.error} onRetry={() => setStartup({ status: 'pending' })} />;
  }
  return children;
};
