import { StyleSheet, View } from 'react-native';
import { formatSignedPercent } from '../../format/numbers';
import { formatPriceChange, type PricedInstrument } from '../../format/prices';
import { useQuote, useQuoteColor } from '../../quotes/quoteHooks';
import { SPACING } from '../../theme/layout';
import { AppText } from '../AppText';
import { LivePrice } from './LivePrice';
import { QuoteTimestamp } from './QuoteTimestamp';

/** The large live price at the top of a screen, with its change and time. */
export function QuoteHeadline({ instrument }: { instrument: PricedInstrument }) {
  const quote = useQuote(instrument.symbol);
  const color = useQuoteColor(instrument, quote);

  return (
    <View>
      <View style={styles.priceLine}>
        <LivePrice instrument={instrument} quote={quote} variant="figureDisplay" />
        {quote && (
          <View style={styles.change}>
            <AppText variant="figure" color={color}>
              {formatPriceChange(quote.change, quote.last, instrument)}
            </AppText>
            <AppText variant="figure" color={color}>
              {formatSignedPercent(quote.change_pct)}
            </AppText>
          </View>
        )}
      </View>
      <QuoteTimestamp market={instrument.market} quote={quote} isDetailed />
    </View>
  );
}

const styles = StyleSheet.create({
  priceLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  change: { flexDirection: 'row', gap: SPACING.sm },
});
