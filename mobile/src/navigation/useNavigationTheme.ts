import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../theme/useTheme';

export function useNavigationTheme(): Theme {
  const { colors, scheme } = useTheme();
  return useMemo(
    () => ({
      dark: scheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.selection,
        background: colors.background,
        card: colors.cardBackground,
        text: colors.textPrimary,
        border: colors.divider,
        notification: colors.selection,
      },
    }),
    [colors, scheme],
  );
}
