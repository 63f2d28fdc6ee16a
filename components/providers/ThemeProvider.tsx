import { StatusBar } from 'expo-status-bar';
import { useMemo, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { usePreferences } from '../../hooks/usePreferences';
import { DARK_COLORS, LIGHT_COLORS } from '../../theme/colors';
import { TEXT_SCALE_BY_SIZE } from '../../theme/tokens';
import { ThemeContext } from '../../theme/useTheme';

export const ThemeProvider = ({ children }: PropsWithChildren) => {
  const preferences = usePreferences();
  const systemScheme = useColorScheme();
  const isDark = (preferences.theme === 'system' ? systemScheme : preferences.theme) === 'dark';
  const appTextScale = TEXT_SCALE_BY_SIZE[preferences.textSize];
  const theme = useMemo(
    () => ({ isDark, colors: isDark ? DARK_COLORS : LIGHT_COLORS, appTextScale }),
    [isDark, appTextScale],
  );

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
};
