import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';
import { MAX_TEXT_SCALE } from './tokens';

export type Theme = {
  isDark: boolean;
  colors: Colors;
  /** The text size chosen in the app. The system's font scale multiplies it. */
  appTextScale: number;
};

const LARGE_TEXT_SCALE = 1.35;

export const ThemeContext = createContext<Theme>({ isDark: false, colors: LIGHT_COLORS, appTextScale: 1 });

export const useTheme = (): Theme => useContext(ThemeContext);

/** The scale at which text is drawn: the app's and the system's combined. */
export const useTextScale = (): number =>
  Math.min(MAX_TEXT_SCALE, useTheme().appTextScale * useWindowDimensions().fontScale);

/** True when side-by-side content should stack. */
export const useIsLargeText = (): boolean => useTextScale() >= LARGE_TEXT_SCALE;

/** Returns a hook that gives the style sheet of the current theme. */
export const createStyleHook = <Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): (() => Styles) => {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(createStyles(DARK_COLORS));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
};
