import { calculatePosition, calculateProfit } from '@hongpan/core/watchlists/holdingProfit';
import type { WatchItem } from '@hongpan/core/watchlists/watchlistSchemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FactGrid } from '../../components/FactGrid';
import { Touchable } from '../../components/Touchable';
import { formatNumber, MISSING_VALUE } from '../../format/numbers';
import { formatPrice } from '../../format/prices';
import { useOpenInstrument } from '../../navigation/useOpenInstrument';
import { useInstrument, useLiveColor, useQuote } from '../../quotes/quoteHooks';
import { SPACING } from '../../theme/layout';
import { useSymbolName } from '../../watchlists/useSymbolName';
import { formatTypedAmount, getMoneyDecimals } from './formatHoldings';
import { HoldingRow } from './HoldingRow';
import { LiveProfit } from './LiveProfit';

/** One instrument's totals, over a row for each of its purchases. */
export function PositionCard({ groupId, item }: { groupId: string; item: WatchItem }) {
  const { t } = useTranslation();
  const openInstrument = useOpenInstrument();
  const { symbol, holdings } = item;
  const name = useSymbolName(symbol);
  const { shares } = calculatePosition(holdings);

  return (
    <Card isPadded={false} testID={`position-${symbol}`} style={styles.card}>
      <Touchable onPress={() => openInstrument(symbol)} style={styles.summary}>
        <View style={styles.headline}>
          <View style={styles.names}>
            <AppText variant="subheading" numberOfLines={1}>
              {name}
            </AppText>
            <AppText variant="figureCaption" color="textSecondary">
              {`${symbol} · ${t('holdings.shareCount', { shares: formatTypedAmount(shares) })}`}
            </AppText>
          </View>
          <LiveProfit symbol={symbol} holdings={holdings} variant="figureStrong" />
        </View>
        <PositionFacts item={item} />
      </Touchable>
      {holdings.map((holding) => (
        <HoldingRow key={holding.id} groupId={groupId} symbol={symbol} holding={holding} />
      ))}
    </Card>
  );
}

function PositionFacts({ item: { symbol, holdings } }: { item: WatchItem }) {
  const { t } = useTranslation();
  const instrument = useInstrument(symbol);
  const quote = useQuote(symbol);
  const priceColor = useLiveColor(quote?.change);
  const marketValue = quote && calculateProfit(holdings, quote.last).marketValue;
  const formatInstrumentPrice = (price?: number) =>
    instrument ? formatPrice(price, instrument) : MISSING_VALUE;

  return (
    <FactGrid
      facts={[
        {
          label: t('holdings.lastPrice'),
          value: formatInstrumentPrice(quote?.last),
          color: priceColor,
        },
        {
          label: t('holdings.averageCost'),
          value: formatInstrumentPrice(calculatePosition(holdings).averageCost),
        },
        {
          label: t('holdings.marketValue', { currency: instrument?.currency ?? '' }),
          value: formatNumber(marketValue, getMoneyDecimals(instrument?.currency)),
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
  summary: { gap: SPACING.md, padding: SPACING.lg },
  headline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  names: { flex: 1 },
});
