import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/layout';
import { AppText } from '../AppText';

export interface Figure {
  label?: string;
  value: string;
  color?: ColorName;
}

/** A line of a readout. Once it has wrapped it keeps its height, so the chart does not jitter. */
export function FigureLine({ figures }: { figures: Figure[] }) {
  const [minHeight, setMinHeight] = useState(0);

  return (
    <View
      style={[styles.line, { minHeight }]}
      onLayout={(event) => setMinHeight(Math.floor(event.nativeEvent.layout.height))}
    >
      {figures.map(({ label, value, color }, index) => (
        <AppText key={index} variant="figureCaption" color={color}>
          {label && <AppText variant="caption" color={color ?? 'textHint'}>{`${label} `}</AppText>}
          {value}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
});
