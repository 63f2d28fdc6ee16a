import { createContext } from 'react';
import { useTranslation } from 'react-i18next';
import type { Profile } from '../types/profile';
import { getBleedingTerm } from '../utils/getBleedingTerm';
import { useRequiredContext } from './useRequiredContext';

export const ProfileContext = createContext<Profile | null>(null);

export const useProfile = (): Profile => useRequiredContext(ProfileContext, 'ProfileProvider');

export const useBleedingTerm = (): string => getBleedingTerm(useProfile(), useTranslation().t);
