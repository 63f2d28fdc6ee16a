import { readProfile, writeProfile } from '../database/profile';
import type { Profile } from '../types/profile';
import type { Services } from './createServices';

export const loadProfile = (services: Services): Promise<Profile> => services.database.read(readProfile);

export const updateProfile = (services: Services, changes: Partial<Profile>): Promise<void> =>
  services.database.write(async (sql) => {
    const profile = { ...(await readProfile(sql)), ...changes };
    await writeProfile(sql, {
      ...profile,
      pronouns: profile.pronouns.trim(),
      bleedingTerm: profile.bleedingTerm.trim(),
    });
  });
