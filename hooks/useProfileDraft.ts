import { useState } from 'react';
import type { Profile } from '../types/profile';
import { useProfile } from './useProfile';

/** The stored profile with unsaved `changes` over it. Only `changes` is saved, so other fields are never overwritten. */
export const useProfileDraft = () => {
  const storedProfile = useProfile();
  const [changes, setChanges] = useState<Partial<Profile>>({});
  return {
    profile: { ...storedProfile, ...changes },
    changes,
    isDirty: Object.entries(changes).some(([key, value]) => storedProfile[key as keyof Profile] !== value),
    changeProfile: (nextChanges: Partial<Profile>) =>
      setChanges((previous) => ({ ...previous, ...nextChanges })),
  };
};
