import { StatusBar } from 'expo-status-bar';
import { useMemo, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { useSettings } from '../settings/useSettings';
import { createColors } from './colors';
import { ThemeContext } from './useTheme';

export function ThemeProvider({ children }: PropsWithChildren) {
  const { settings } = useSettings();
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = settings.theme === 'system' ? systemScheme : settings.theme;
  const theme = useMemo(
    () => ({ scheme, colors: createColors(scheme, settings.upColor) }),
    [scheme, settings.upColor],
  );

  return (
    <ThemeContext value={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
