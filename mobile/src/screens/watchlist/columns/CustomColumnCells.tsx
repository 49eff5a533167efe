import type { IndicatorKey } from '@hongpan/core/indicators/indicatorCatalog';
import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import type { PartialIndicatorValues } from '@hongpan/core/research/indicatorSchemas';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { LivePrice } from '../../../components/quotes/LivePrice';
import {
  formatIndicatorValue,
  getIndicatorColor,
  getIndicatorName,
} from '../../../format/indicators';
import { getDisplayName } from '../../../format/names';
import { formatSignedPercent } from '../../../format/numbers';
import { formatPriceChange } from '../../../format/prices';
import { useLanguage } from '../../../i18n/useLanguage';
import { useIsLive, useQuote, useQuoteColor } from '../../../quotes/quoteHooks';
import { SPACING } from '../../../theme/layout';
import { CUSTOM_COLUMN_WIDTH } from './useColumnPages';

export interface CustomColumns {
  keys: IndicatorKey[];
  values: PartialIndicatorValues | undefined;
}

/** A row's name and live price, beside one page of custom columns. */
export function CustomColumnCells({
  instrument,
  keys,
  values,
}: CustomColumns & { instrument: Instrument }) {
  const language = useLanguage();
  const quote = useQuote(instrument.symbol);
  const changeColor = useQuoteColor(instrument, quote);
  const isLive = useIsLive(instrument.symbol);
  // The quote's own fields are newer than the polled values of the same keys.
  const liveValues: PartialIndicatorValues = { ...values, ...quote };

  return (
    <View testID={`columns-${instrument.symbol}`} style={styles.row}>
      <View style={styles.summary}>
        <AppText variant="subheading" numberOfLines={1}>
          {getDisplayName(instrument, language)}
        </AppText>
        <View style={styles.quote}>
          <AppText variant="figureCaption" color="textSecondary">
            {instrument.symbol}
          </AppText>
          <LivePrice instrument={instrument} quote={quote} variant="figureCaption" />
          <AppText variant="figureCaption" color={changeColor}>
            {formatSignedPercent(quote?.change_pct)}
          </AppText>
        </View>
      </View>
      {keys.map((key) => {
        const text =
          key === 'change'
            ? formatPriceChange(quote?.change, quote?.last, instrument)
            : formatIndicatorValue(key, liveValues[key], instrument, language);
        return (
          <AppText
            key={key}
            aria-label={`${getIndicatorName(key, language)} ${text}`}
            variant="figure"
            color={isLive ? getIndicatorColor(key, liveValues[key]) : 'textHint'}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.cell}
          >
            {text}
          </AppText>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  summary: { flex: 1 },
  quote: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  cell: { width: CUSTOM_COLUMN_WIDTH, textAlign: 'right' },
});
