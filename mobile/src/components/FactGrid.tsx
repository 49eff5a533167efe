import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/layout';
import { AppText } from './AppText';

export interface Fact {
  label: string;
  value: string;
  color?: ColorName;
}

/** Labelled figures, in columns. A figure that is too wide for its column takes more. */
export function FactGrid({ facts, columnCount = 3 }: { facts: Fact[]; columnCount?: 2 | 3 }) {
  return (
    <View style={styles.grid}>
      {facts.map(({ label, value, color }) => (
        <View key={label} accessible style={[styles.fact, columnCount === 2 && styles.wideFact]}>
          <AppText variant="caption" color="textHint">
            {label}
          </AppText>
          <AppText variant="figure" color={color}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  fact: { minWidth: '33.3%', gap: 2, paddingRight: SPACING.xs },
  wideFact: { minWidth: '50%' },
});
