import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns the width of the view that receives `onLayout`, and `initialWidth` until it has been laid out. */
export const useMeasuredWidth = (initialWidth: number) => {
  const [width, setWidth] = useState(initialWidth);
  const onLayout = ({ nativeEvent }: LayoutChangeEvent) => {
    // A hidden screen reports a width of zero.
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  };
  return { width, onLayout };
};
