import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { useServices } from '../../services/services';
import { useOptionalSettings } from '../../storage/settings';
import { ThemeContext, themes } from '../../ui/theme';
import { HapticsEnabledContext } from '../../ui/use-haptics';

/** Applies the appearance and haptics settings, or their defaults until storage is ready. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactElement {
  const { display } = useServices();
  const { appearance = 'system', haptics = true } = useOptionalSettings() ?? {};
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[appearance === 'system' ? systemScheme : appearance];

  useEffect(() => display.setAppearance(appearance), [display, appearance]);

  // The navigator paints its own background during transitions.
  const navigationTheme = useMemo(() => {
    const baseTheme = theme.isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: theme.colors.background } };
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <ThemeProvider value={navigationTheme}>
        <StatusBar style={theme.isDark ? 'light' : 'dark'} />
        <HapticsEnabledContext value={haptics}>{children}</HapticsEnabledContext>
      </ThemeProvider>
    </ThemeContext>
  );
}
