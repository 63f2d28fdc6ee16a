import { useStore } from 'zustand';
import type { Formatter } from '../utils/createFormatter';
import { useServices } from './useServices';

export const useFormatter = (): Formatter => useStore(useServices().displayStore, (state) => state.formatter);
