import { useStore } from 'zustand';
import type { Preferences } from '../types/preferences';
import { useServices } from './useServices';

export const usePreferences = (): Preferences =>
  useStore(useServices().displayStore, (state) => state.preferences);
