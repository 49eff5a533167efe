import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { useRuntime } from '../runtime/RuntimeContext';
import { useSettings } from '../settings/useSettings';
import { createColors } from './colors';
import { ThemeContext } from './useTheme';

export function ThemeProvider({ children }: PropsWithChildren) {
  const { services } = useRuntime();
  const { settings } = useSettings();
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = settings.theme === 'system' ? systemScheme : settings.theme;
  const theme = useMemo(
    () => ({ scheme, colors: createColors(scheme, settings.upColor) }),
    [scheme, settings.upColor],
  );

  useEffect(() => {
    services.setNativeColorScheme(settings.theme === 'system' ? 'unspecified' : settings.theme);
  }, [services, settings.theme]);

  // The window shows behind the keyboard and between screens during a transition.
  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
