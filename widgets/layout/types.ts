import type { JSX, ReactNode } from 'react';
import type { Colors } from '../../theme/colors';
import type { WidgetPress } from '../../types/widget';

export type BoxProps = {
  width?: number;
  height?: number;
  isRow?: boolean;
  /** Along the main axis. Children are centered on the cross axis unless `isStartAligned` is set. */
  justify?: 'center' | 'space-between';
  isStartAligned?: boolean;
  gap?: number;
  padding?: number;
  radius?: number;
  backgroundColor?: string;
  press?: WidgetPress;
  accessibilityLabel?: string;
  children?: ReactNode;
};

export type LabelProps = {
  text: string;
  size: number;
  color: string;
  isBold?: boolean;
  isCentered?: boolean;
  maxLines?: number;
};

/** The elements that the layout is made of. The Android widget and the in-app preview each provide a set. */
export type Primitives = {
  Box: (props: BoxProps) => JSX.Element;
  Label: (props: LabelProps) => JSX.Element;
  Graphic: (props: { svg: string; size: number }) => JSX.Element;
  /** Draws `children` over `background`. */
  Overlay: (props: { background: ReactNode; children: ReactNode }) => JSX.Element;
};

/** `width` and `height` are the space for the content. The layout uses no hook, because Android calls it directly. */
export type LayoutProps<View> = {
  view: View;
  width: number;
  height: number;
  colors: Colors;
  primitives: Primitives;
};
