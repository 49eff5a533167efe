const DARK_COLORS = {
  background: '#080a0f',
  cardBackground: '#0e1219',
  inputBackground: '#151b25',
  divider: '#1e2632',
  outline: '#2e3947',
  textPrimary: '#f0f3f8',
  textSecondary: '#a9b4c2',
  textHint: '#7f8b9d',
  primary: '#f0f3f8',
  onPrimary: '#0a0e14',
  selection: '#7c9cff',
  selectionBackground: '#1a2338',
  priceUp: '#f5637f',
  priceDown: '#2bd39b',
  error: '#f5637f',
  success: '#2bd39b',
  warning: '#e0a92e',
  backdrop: '#000000a6',
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;
export type ColorScheme = 'dark' | 'light';

const LIGHT_COLORS: Colors = {
  background: '#f5f7fa',
  cardBackground: '#ffffff',
  inputBackground: '#eef1f6',
  divider: '#e6eaf1',
  outline: '#cdd6e2',
  textPrimary: '#0f1723',
  textSecondary: '#3d4a5c',
  textHint: '#5b677c',
  primary: '#131b29',
  onPrimary: '#ffffff',
  selection: '#4560d8',
  selectionBackground: '#ebeffd',
  priceUp: '#cf2450',
  priceDown: '#087a55',
  error: '#cf2450',
  success: '#087a55',
  warning: '#8a5a00',
  backdrop: '#0f172373',
};

export function createColors(scheme: ColorScheme, upColor: 'red' | 'green'): Colors {
  const colors = scheme === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  if (upColor === 'red') return colors;
  return { ...colors, priceUp: colors.priceDown, priceDown: colors.priceUp };
}

/** Returns the color of a signed figure. Zero and unknown values are neutral. */
export function getDirectionColor(change: number | null | undefined): ColorName {
  if (!change) return 'textPrimary';
  return change > 0 ? 'priceUp' : 'priceDown';
}

/** Adds `opacity` (0 to 1) to a `#rrggbb` color. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
