import { createContext } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { OverlayState } from '../store/overlayStore';
import { useRequiredContext } from './useRequiredContext';

export const OverlayContext = createContext<StoreApi<OverlayState> | null>(null);

export const useOverlayStore = <Value>(selector: (state: OverlayState) => Value): Value =>
  useStore(useRequiredContext(OverlayContext, 'OverlayProvider'), selector);

export const useToast = () => useOverlayStore((state) => state.showToast);

/** Returns a function that asks a question in a sheet and resolves to true when the user confirms. */
export const useConfirmation = () => useOverlayStore((state) => state.requestConfirmation);
