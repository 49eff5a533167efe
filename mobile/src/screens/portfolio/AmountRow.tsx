import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Tag } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import { useStackNavigation } from '../../navigation/routes';
import { useSymbolName } from '../../quotes/useSymbolName';
import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/layout';

interface AmountRowProps {
  symbol: string;
  tag?: { label: string; color: ColorName };
  amount: string;
  color?: ColorName;
  /** Shown under the name. */
  details: string[];
}

/** A sale or a dividend. A tap opens the symbol's trades. */
export function AmountRow({ symbol, tag, amount, color, details }: AmountRowProps) {
  const navigation = useStackNavigation();
  const name = useSymbolName(symbol);

  return (
    <Touchable onPress={() => navigation.navigate('Holdings', { symbol })} style={styles.row}>
      <View style={styles.headline}>
        <AppText variant="subheading" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
        {tag && <Tag {...tag} />}
        <AppText variant="figure" color={color} style={styles.amount}>
          {amount}
        </AppText>
      </View>
      <View style={styles.details}>
        {details.map((detail) => (
          <AppText key={detail} variant="caption" color="textHint">
            {detail}
          </AppText>
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    gap: 2,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  headline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flexShrink: 1 },
  amount: { marginLeft: 'auto' },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.md,
  },
});
