import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useSymbolName } from '../../quotes/useSymbolName';
import { SPACING } from '../../theme/layout';

export function SymbolTitle({ symbol }: { symbol: string }) {
  return (
    <View style={styles.line}>
      <AppText variant="subheading" numberOfLines={1} style={styles.name}>
        {useSymbolName(symbol)}
      </AppText>
      <AppText variant="figureCaption" color="textSecondary">
        {symbol}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  name: { flexShrink: 1 },
});
