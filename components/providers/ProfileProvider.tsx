import type { PropsWithChildren } from 'react';
import { ProfileContext } from '../../hooks/useProfile';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { loadProfile } from '../../services/profile';
import { LoadError } from '../QueryView';
import { Screen } from '../Screen';

export const ProfileProvider = ({ children }: PropsWithChildren) => {
  const { data: profile, hasFailed, reload } = useServiceQuery(loadProfile);

  if (profile) return <ProfileContext value={profile}>{children}</ProfileContext>;
  if (!hasFailed) return null;
  return (
    <Screen>
      <LoadError onRetry={reload} />
    </Screen>
  );
};
