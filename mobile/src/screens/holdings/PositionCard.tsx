import type { Position } from '@hongpan/core/portfolio/position';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FactGrid } from '../../components/FactGrid';
import { QuoteTimestamp } from '../../components/quotes/QuoteTimestamp';
import { SkeletonBlock } from '../../components/Skeleton';
import { Touchable } from '../../components/Touchable';
import { WarningText } from '../../components/WarningText';
import {
  formatAverageCost,
  formatExactAmount,
  formatMoney,
  formatProfit,
} from '../../format/money';
import { MISSING_VALUE } from '../../format/numbers';
import { formatPrice } from '../../format/prices';
import { formatDate } from '../../format/times';
import { useOpenInstrument } from '../../navigation/useOpenInstrument';
import { useActionHistories } from '../../portfolio/useActionHistories';
import { useInstrument, useLiveColor, useQuote } from '../../quotes/quoteHooks';
import { useSymbolName } from '../../quotes/useSymbolName';
import { SPACING } from '../../theme/layout';
import { LiveProfit } from './ProfitFigures';
import { useSharePrice } from './useSharePrice';

/** One instrument's totals in its own currency. A tap opens the instrument. */
export function PositionCard({ symbol, position }: { symbol: string; position: Position | null }) {
  const { t } = useTranslation();
  const openInstrument = useOpenInstrument();
  const { isLoading } = useActionHistories();
  const name = useSymbolName(symbol);
  const shares = formatExactAmount(position?.shares);

  return (
    <Touchable testID={`position-${symbol}`} onPress={() => openInstrument(symbol)}>
      <Card>
        <View style={styles.headline}>
          <View style={styles.names}>
            <AppText variant="subheading" numberOfLines={1}>
              {name}
            </AppText>
            <AppText variant="figureCaption" color="textSecondary">
              {`${symbol} · ${t('holdings.shareCount', { shares })}`}
            </AppText>
          </View>
          {position?.cost.gt(0) && <LiveProfit position={position} />}
        </View>
        {position && <PositionFacts position={position} />}
        {!position && isLoading && <SkeletonBlock height={84} />}
        {!position && !isLoading && (
          <WarningText message={t('portfolio.warnings.noHistory', { symbols: symbol })} />
        )}
        {position?.unappliedActions.map(({ ex_date }) => (
          <WarningText
            key={ex_date}
            message={t('holdings.unknownRatio', { date: formatDate(ex_date) })}
          />
        ))}
      </Card>
    </Touchable>
  );
}

function PositionFacts({ position }: { position: Position }) {
  const { t } = useTranslation();
  const instrument = useInstrument(position.symbol);
  const quote = useQuote(position.symbol);
  const marketValue = useSharePrice(position)?.times(position.shares);
  const priceColor = useLiveColor(quote?.change);
  const currency = instrument?.currency;

  return (
    <>
      <FactGrid
        columnCount={2}
        facts={[
          {
            label: t('holdings.lastPrice'),
            value: instrument ? formatPrice(quote?.last, instrument) : MISSING_VALUE,
            color: priceColor,
          },
          { label: t('holdings.averageCost'), value: formatAverageCost(position.averageCost) },
          {
            label: t('holdings.marketValue', { currency: currency ?? '' }),
            value: formatMoney(marketValue, currency),
          },
          { label: t('holdings.cost'), value: formatMoney(position.cost, currency) },
          { label: t('holdings.realized'), value: formatProfit(position.realizedProfit, currency) },
          { label: t('holdings.dividends'), value: formatMoney(position.dividendIncome, currency) },
        ]}
      />
      {instrument && <QuoteTimestamp market={instrument.market} quote={quote} isDetailed />}
    </>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  names: { flex: 1 },
});
