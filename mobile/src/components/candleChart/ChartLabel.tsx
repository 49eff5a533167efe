import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { RADIUS } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';

/** Fits one line at the largest text size. */
export const LABEL_HEIGHT = 22;

interface ChartLabelProps {
  text: string;
  /** The label's vertical center. */
  y: number;
  side?: 'left' | 'right';
  color?: ColorName;
  backgroundColor?: ColorName;
}

/** A line of text over a pane. On the right side, it is a label of the value axis. */
export function ChartLabel({
  text,
  y,
  side = 'right',
  color = 'textHint',
  backgroundColor,
}: ChartLabelProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.label, { top: y - LABEL_HEIGHT / 2, [side]: 0 }]}>
      <AppText
        variant="figureCaption"
        color={color}
        numberOfLines={1}
        style={[styles.text, backgroundColor && { backgroundColor: colors[backgroundColor] }]}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', height: LABEL_HEIGHT, justifyContent: 'center' },
  text: { paddingHorizontal: 2, borderRadius: RADIUS.tag, overflow: 'hidden' },
});
