import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { RESEARCH_ICONS } from '../../components/research/researchIcons';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import type { ScreenProps } from '../../navigation/routes';
import { useQuoteSubscription } from '../../quotes/quoteHooks';
import { SPACING } from '../../theme/layout';
import { ComparisonTable } from './ComparisonTable';
import { StockSelector } from './StockSelector';

export function CompareScreen({ route, navigation }: ScreenProps<'Compare'>) {
  const { t } = useTranslation();
  const { first, second } = route.params ?? {};
  const symbols = [first, second].filter((symbol) => symbol !== undefined);
  useQuoteSubscription(symbols);

  return (
    <>
      <View style={styles.selectors}>
        <StockSelector
          symbol={first}
          otherSymbol={second}
          onSelect={(symbol) => navigation.setParams({ first: symbol })}
        />
        <StockSelector
          symbol={second}
          otherSymbol={first}
          onSelect={(symbol) => navigation.setParams({ second: symbol })}
        />
      </View>
      <ScreenScrollView>
        {first && second ? (
          <ComparisonTable symbols={symbols} />
        ) : (
          <EmptyState
            icon={RESEARCH_ICONS.compare}
            title={t(symbols.length === 0 ? 'compare.empty' : 'compare.chooseSecond')}
            hint={t('compare.emptyHint')}
          />
        )}
      </ScreenScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  selectors: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
});
