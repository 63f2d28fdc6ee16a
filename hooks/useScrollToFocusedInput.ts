import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { Keyboard, TextInput, type View } from 'react-native';

/** Leaves room for the field's label. */
const TOP_OFFSET = 48;

/**
 * A sheet rises above the keyboard, but one that is too tall only shrinks, which can hide the focused input.
 * This scrolls to that input. In a sheet whose content fits, the native scroll view ignores the request.
 */
export const useScrollToFocusedInput = (isEnabled: boolean) => {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, top - TOP_OFFSET) }),
      );
    });
    return () => subscription.remove();
  }, [isEnabled]);

  return { scrollRef, contentRef };
};
