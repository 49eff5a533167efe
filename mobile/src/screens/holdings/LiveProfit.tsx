import { calculateProfit } from '@hongpan/core/watchlists/holdingProfit';
import type { Holding } from '@hongpan/core/watchlists/watchlistSchemas';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { formatSignedNumber, formatSignedPercent } from '../../format/numbers';
import { useInstrument, useLiveColor, useQuote } from '../../quotes/quoteHooks';
import { getMoneyDecimals } from './formatHoldings';

interface LiveProfitProps {
  symbol: string;
  holdings: Holding[];
  variant: 'figure' | 'figureStrong';
}

/** The unrealized profit of `holdings` at the last price, over its percentage. */
export function LiveProfit({ symbol, holdings, variant }: LiveProfitProps) {
  const instrument = useInstrument(symbol);
  const quote = useQuote(symbol);
  const profit = quote && calculateProfit(holdings, quote.last);
  const color = useLiveColor(profit?.amount);

  return (
    <View style={styles.column}>
      <AppText variant={variant} color={color}>
        {formatSignedNumber(profit?.amount, getMoneyDecimals(instrument?.currency))}
      </AppText>
      <AppText variant="figureCaption" color={color}>
        {formatSignedPercent(profit?.percentage)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end' },
});
