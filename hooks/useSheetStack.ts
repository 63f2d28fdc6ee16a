import { useEffect, useId, useRef } from 'react';
import type { View } from 'react-native';
import { useStore } from 'zustand';
import { OverlayContext } from './useOverlay';
import { useRequiredContext } from './useRequiredContext';
import { useServices } from './useServices';

/** Screen readers ignore a focus request for a view that is still hidden or moving. */
const FOCUS_DELAY_MILLISECONDS = 350;

/** Registers a mounted sheet, moves the focus to its title, and returns the focus when it closes. */
export const useSheetStack = () => {
  const { device } = useServices();
  const store = useRequiredContext(OverlayContext, 'OverlayProvider');
  const sheetId = useId();
  const titleRef = useRef<View>(null);
  const isTopmost = useStore(store, (state) => state.sheetIds.at(-1) === sheetId);

  useEffect(() => {
    const { addSheet, removeSheet, lastPressedRef: openerRef } = store.getState();
    const focusLater = (elementRef: typeof openerRef) =>
      setTimeout(
        () => elementRef?.current && device.focusElement(elementRef.current),
        FOCUS_DELAY_MILLISECONDS,
      );

    addSheet(sheetId);
    const timer = focusLater(titleRef);
    return () => {
      clearTimeout(timer);
      removeSheet(sheetId);
      focusLater(openerRef);
    };
  }, [store, sheetId, device]);

  return { isTopmost, titleRef };
};
