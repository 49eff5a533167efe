import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import type { Quote } from '@hongpan/core/quotes/quoteSchemas';
import { StyleSheet, View } from 'react-native';
import { getDisplayName } from '../../format/names';
import { formatSignedPercent } from '../../format/numbers';
import { formatPriceChange, formatVolume } from '../../format/prices';
import { useLanguage } from '../../i18n/useLanguage';
import { useQuote, useQuoteColor } from '../../quotes/quoteHooks';
import { SPACING } from '../../theme/layout';
import { AppText } from '../AppText';
import { LivePrice } from './LivePrice';
import { QuoteTimestamp } from './QuoteTimestamp';

export interface QuoteSummaryProps {
  instrument: Instrument;
  /** Shown until the quote store has the symbol. */
  initialQuote?: Quote;
  /** Shown instead of the volume. */
  note?: string;
}

/** The two lines of a quote row: name, price and change over symbol, time, volume and percent. */
export function QuoteSummary({ instrument, initialQuote, note }: QuoteSummaryProps) {
  const language = useLanguage();
  const quote = useQuote(instrument.symbol) ?? initialQuote;
  const color = useQuoteColor(instrument, quote);
  const hasVolume = Boolean(quote?.volume) && instrument.kind !== 'index';

  return (
    <View testID={`quote-${instrument.symbol}`} style={styles.container}>
      <View style={styles.line}>
        <AppText variant="subheading" numberOfLines={1} style={styles.name}>
          {getDisplayName(instrument, language)}
        </AppText>
        <LivePrice instrument={instrument} quote={quote} variant="figureStrong" />
        <AppText variant="figure" color={color} style={styles.change}>
          {formatPriceChange(quote?.change, quote?.last, instrument)}
        </AppText>
      </View>
      <View style={styles.line}>
        <View style={styles.symbolAndTime}>
          <AppText variant="figureCaption" color="textSecondary">
            {instrument.symbol}
          </AppText>
          <QuoteTimestamp market={instrument.market} quote={quote} />
        </View>
        {(note !== undefined || hasVolume) && (
          <AppText variant="figureCaption" color="textHint">
            {note ?? formatVolume(quote?.volume, instrument, language)}
          </AppText>
        )}
        <AppText variant="figureCaption" color={color} style={styles.change}>
          {formatSignedPercent(quote?.change_pct)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    justifyContent: 'center',
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
  symbolAndTime: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  change: { minWidth: 64, textAlign: 'right' },
});
