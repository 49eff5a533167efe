import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import { StyleSheet } from 'react-native';

export const FONT_SOURCES = { JetBrainsMono_400Regular, JetBrainsMono_700Bold };

export const MONO_FONT = 'JetBrainsMono_400Regular';
const MONO_BOLD_FONT = 'JetBrainsMono_700Bold';

/** The largest system text size that the layouts follow. */
export const MAX_FONT_SCALE = 1.3;

/** Words use the system font. The `figure` variants, for symbols and numbers, are monospace. */
export const TEXT_VARIANTS = StyleSheet.create({
  title: { fontSize: 24, fontWeight: '800' },
  heading: { fontSize: 20, fontWeight: '700' },
  subheading: { fontSize: 16, fontWeight: '600' },
  label: { fontSize: 14, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 21 },
  caption: { fontSize: 12 },
  overline: { fontSize: 12, fontWeight: '700', letterSpacing: 1.2, textTransform: 'uppercase' },
  figureDisplay: { fontSize: 28, fontFamily: MONO_BOLD_FONT },
  figureHeading: { fontSize: 20, fontFamily: MONO_BOLD_FONT },
  figureStrong: { fontSize: 16, fontFamily: MONO_BOLD_FONT },
  figure: { fontSize: 14, fontFamily: MONO_FONT },
  figureCaption: { fontSize: 12, fontFamily: MONO_FONT },
});
export type TextVariant = keyof typeof TEXT_VARIANTS;
