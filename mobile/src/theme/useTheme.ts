import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { createColors, type Colors, type ColorScheme } from './colors';

interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

export const ThemeContext = createContext<Theme>({
  scheme: 'dark',
  colors: createColors('dark', 'red'),
});

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that gives a component's styles, built once for each set of colors. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByColors = new WeakMap<Colors, Styles>();

  function getStyles(colors: Colors): Styles {
    const styles = stylesByColors.get(colors) ?? StyleSheet.create(buildStyles(colors));
    stylesByColors.set(colors, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme().colors);
  };
}
