import { isIndicatorKey } from '@hongpan/core/indicators/indicatorCatalog';
import type { ScreenMatch } from '@hongpan/core/research/screenerSchemas';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { FactGrid } from '../../components/FactGrid';
import { QuoteSummary } from '../../components/quotes/QuoteSummary';
import { Touchable } from '../../components/Touchable';
import { formatIndicatorValue, getIndicatorColor, getIndicatorName } from '../../format/indicators';
import { useLanguage } from '../../i18n/useLanguage';
import { useOpenInstrument } from '../../navigation/useOpenInstrument';
import { SPACING } from '../../theme/layout';

/** A live quote over the figures that the stock matched on, which wrap to fit the width. */
export const MatchRow = memo(function MatchRow({ match }: { match: ScreenMatch }) {
  const language = useLanguage();
  const openInstrument = useOpenInstrument();
  const facts = Object.keys(match.values)
    .filter(isIndicatorKey)
    .map((key) => ({
      label: getIndicatorName(key, language),
      value: formatIndicatorValue(key, match.values[key], match, language),
      color: getIndicatorColor(key, match.values[key]),
    }));

  return (
    <Touchable testID={`match-${match.symbol}`} onPress={() => openInstrument(match.symbol)}>
      <QuoteSummary instrument={match} />
      <View testID="match-values" style={styles.facts}>
        <FactGrid facts={facts} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  facts: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
