import type { TFunction } from 'i18next';
import type { Profile } from '../types/profile';

export const getBleedingTerm = (profile: Pick<Profile, 'bleedingTerm'>, t: TFunction): string =>
  profile.bleedingTerm || t('profile.bleedingTerms.period');
