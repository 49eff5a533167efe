import type { Market } from '@hongpan/core/markets/marketSchemas';
import type { Quote } from '@hongpan/core/quotes/quoteSchemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatForeignOffset, formatTimestamp, getDisplayTimeZone } from '../../format/times';
import { useQuoteStore } from '../../quotes/quoteHooks';
import { getQuoteState } from '../../quotes/quoteStatus';
import { useMarketStatus, useServerClock } from '../../quotes/useMarketStatus';
import { AppText } from '../AppText';

interface QuoteTimestampProps {
  market: Market;
  quote: Quote | undefined;
  /** Also names the open state and a foreign time zone, which a row has no room for. */
  isDetailed?: boolean;
}

/** The time of a quote, with its "Closed", "Stale" and "Delayed" labels. */
export function QuoteTimestamp({ market, quote, isDetailed = false }: QuoteTimestampProps) {
  const { t } = useTranslation();
  const marketStatus = useMarketStatus(market);
  const isStalled = useQuoteStore((state) => state.stalledMarkets.includes(market));
  const serverClock = useServerClock();

  function describeQuote(currentQuote: Quote): string {
    const time = Date.parse(currentQuote.ts);
    const timeZone = getDisplayTimeZone(market);
    const state = isStalled ? 'stale' : marketStatus && getQuoteState(currentQuote, marketStatus);
    const parts = [
      state && (isDetailed || state !== 'open') && t(`quote.states.${state}`),
      currentQuote.delayed && t('quote.delayed'),
      formatTimestamp(time, serverClock.getTime(), timeZone),
      isDetailed && formatForeignOffset(time, timeZone),
    ];
    return parts.filter(Boolean).join(' ');
  }

  return (
    <AppText variant="caption" color="textHint" style={styles.text}>
      {quote ? describeQuote(quote) : t('quote.noQuote')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
});
