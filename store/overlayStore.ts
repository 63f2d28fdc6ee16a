import type { RefObject } from 'react';
import type { View } from 'react-native';
import { createStore } from 'zustand/vanilla';

export type Toast = {
  message: string;
  isError?: boolean;
  /** Adds the Undo button. */
  onUndo?: () => Promise<unknown>;
};

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

export type OverlayState = {
  toast: Toast | null;
  confirmation: (Confirmation & { answer: (isConfirmed: boolean) => void }) | null;
  /** Open sheets, the topmost last. */
  sheetIds: string[];
  /** A sheet returns the focus to the control that opened it. */
  lastPressedRef: RefObject<View | null> | null;
  recordPress: (elementRef: RefObject<View | null>) => void;
  showToast: (toast: Toast) => void;
  hideToast: () => void;
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
  addSheet: (sheetId: string) => void;
  removeSheet: (sheetId: string) => void;
};

export const createOverlayStore = () =>
  createStore<OverlayState>((set, get) => ({
    toast: null,
    confirmation: null,
    sheetIds: [],
    lastPressedRef: null,
    recordPress: (lastPressedRef) => set({ lastPressedRef }),
    showToast: (toast) => set({ toast }),
    hideToast: () => set({ toast: null }),
    requestConfirmation: (confirmation) =>
      new Promise((resolve) => {
        get().confirmation?.answer(false);
        const answer = (isConfirmed: boolean) => {
          set({ confirmation: null });
          resolve(isConfirmed);
        };
        set({ confirmation: { ...confirmation, answer } });
      }),
    addSheet: (sheetId) => set({ sheetIds: [...get().sheetIds, sheetId] }),
    removeSheet: (sheetId) => set({ sheetIds: get().sheetIds.filter((id) => id !== sheetId) }),
  }));
