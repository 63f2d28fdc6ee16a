import { useStore } from 'zustand';
import type { LockState } from '../services/lock/runtime';
import { useServices } from './useServices';

export const useLockState = <Value>(selector: (state: LockState) => Value): Value =>
  useStore(useServices().lockRuntime.store, selector);
