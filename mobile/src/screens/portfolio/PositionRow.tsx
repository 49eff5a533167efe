import { calculatePercentage } from '@hongpan/core/portfolio/amounts';
import type { PortfolioValue } from '@hongpan/core/portfolio/portfolioValuer';
import { needsReview } from '@hongpan/core/portfolio/position';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { LivePrice } from '../../components/quotes/LivePrice';
import { QuoteTimestamp } from '../../components/quotes/QuoteTimestamp';
import { TableHeader } from '../../components/TableHeader';
import { Tag } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import {
  formatAverageCost,
  formatExactAmount,
  formatProfit,
  formatProfitPercent,
} from '../../format/money';
import { formatPercent } from '../../format/numbers';
import { useStackNavigation } from '../../navigation/routes';
import { useInstrument, useLiveColor, useQuote } from '../../quotes/quoteHooks';
import { useSymbolName } from '../../quotes/useSymbolName';
import { SPACING } from '../../theme/layout';
import { usePortfolioValue, type Portfolio } from './usePortfolio';

interface PositionRowProps {
  portfolio: Portfolio;
  symbol: string;
}

function findPositionValue({ positionValues }: PortfolioValue, symbol: string) {
  return positionValues.find(({ position }) => position.symbol === symbol);
}

export function PositionHeader() {
  const { t } = useTranslation();
  return (
    <TableHeader
      columns={[
        { label: t('portfolio.columns.holding'), style: styles.nameCell },
        { label: t('portfolio.columns.price'), style: [styles.priceCell, styles.figureTitle] },
        { label: t('portfolio.columns.profit'), style: [styles.profitCell, styles.figureTitle] },
      ]}
    />
  );
}

export function PositionRow({ portfolio, symbol }: PositionRowProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const name = useSymbolName(symbol);
  const position = portfolio.positionsBySymbol.get(symbol);

  return (
    <Touchable
      testID={`portfolio-${symbol}`}
      onPress={() => navigation.navigate('Holdings', { symbol, groupId: portfolio.groupId })}
      style={styles.row}
    >
      <View style={styles.nameCell}>
        <AppText variant="subheading" numberOfLines={1}>
          {name}
        </AppText>
        <View style={styles.details}>
          <AppText variant="figureCaption" color="textSecondary">
            {t('holdings.shareCount', { shares: formatExactAmount(position?.shares) })}
          </AppText>
          <Weight portfolio={portfolio} symbol={symbol} />
          {position && needsReview(position) && (
            <Tag label={t('portfolio.check')} color="warning" />
          )}
        </View>
        <PriceTime symbol={symbol} />
      </View>
      <View style={styles.priceCell}>
        <LastPrice symbol={symbol} />
        <AppText variant="figureCaption" color="textHint">
          {formatAverageCost(position?.averageCost)}
        </AppText>
      </View>
      <ProfitCell portfolio={portfolio} symbol={symbol} />
    </Touchable>
  );
}

function Weight({ portfolio, symbol }: PositionRowProps) {
  const weight = usePortfolioValue(portfolio, (value) => {
    const marketValue = findPositionValue(value, symbol)?.marketValue;
    const totalValue = value.totals?.marketValue;
    return formatPercent(
      marketValue && totalValue && calculatePercentage(marketValue, totalValue),
      1,
    );
  });
  return (
    <AppText variant="figureCaption" color="textHint">
      {weight}
    </AppText>
  );
}

function LastPrice({ symbol }: { symbol: string }) {
  const instrument = useInstrument(symbol);
  const quote = useQuote(symbol);
  return instrument && <LivePrice instrument={instrument} quote={quote} variant="figure" />;
}

function PriceTime({ symbol }: { symbol: string }) {
  const instrument = useInstrument(symbol);
  const quote = useQuote(symbol);
  return instrument && <QuoteTimestamp market={instrument.market} quote={quote} />;
}

function ProfitCell({ portfolio, symbol }: PositionRowProps) {
  const positionValue = usePortfolioValue(portfolio, (value) => findPositionValue(value, symbol));
  const { unrealizedProfit, cost } = positionValue ?? {};
  const color = useLiveColor(unrealizedProfit?.toNumber());
  return (
    <View style={styles.profitCell}>
      <AppText variant="figure" color={color}>
        {formatProfit(unrealizedProfit)}
      </AppText>
      <AppText variant="figureCaption" color={color}>
        {formatProfitPercent(unrealizedProfit, cost)}
      </AppText>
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
  nameCell: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  priceCell: { alignItems: 'flex-end', gap: 2 },
  profitCell: { alignItems: 'flex-end', gap: 2, minWidth: '30%' },
  figureTitle: { textAlign: 'right' },
});
