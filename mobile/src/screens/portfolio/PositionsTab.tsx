import { needsReview } from '@hongpan/core/portfolio/position';
import { useTranslation } from 'react-i18next';
import { ListSection } from '../../components/ListSection';
import { ScreenList } from '../../components/ScreenList';
import { formatMoney, formatProfit, formatProfitPercent } from '../../format/money';
import { useLiveColor } from '../../quotes/quoteHooks';
import { AddHoldingButton } from '../holdings/AddHoldingButton';
import { MetricTiles } from './MetricTiles';
import type { PortfolioTabProps } from './portfolioTab';
import { PortfolioWarnings } from './PortfolioWarnings';
import { PositionHeader, PositionRow } from './PositionRow';
import { RatesNote } from './RatesNote';
import { usePortfolioValue, type Portfolio } from './usePortfolio';

export function PositionsTab({ portfolio, targetGroup, groupCards }: PortfolioTabProps) {
  // A position that is sold out is listed with its sales, on the Returns tab.
  const symbols = [...portfolio.positionsBySymbol]
    .filter(([, position]) => !position || position.cost.gt(0) || needsReview(position))
    .map(([symbol]) => symbol);

  return (
    <ScreenList
      data={symbols}
      keyExtractor={(symbol) => symbol}
      renderItem={({ item }) => <PositionRow portfolio={portfolio} symbol={item} />}
      ListHeaderComponent={
        <>
          <ListSection>
            {groupCards}
            <PositionTotals portfolio={portfolio} />
            <PortfolioWarnings portfolio={portfolio} />
          </ListSection>
          {symbols.length > 0 && <PositionHeader />}
        </>
      }
      ListFooterComponent={
        <ListSection>
          <AddHoldingButton group={targetGroup} variant="secondary" />
          <RatesNote portfolio={portfolio} />
        </ListSection>
      }
    />
  );
}

function PositionTotals({ portfolio }: { portfolio: Portfolio }) {
  const { t } = useTranslation();
  const { totals, positionValues } = usePortfolioValue(portfolio, (value) => value);
  const { marketValue, cost, dayProfit, unrealizedProfit } = totals ?? {};
  const netProfit = totals?.unrealizedProfit.minus(totals.unrealizedCharges);
  const dayColor = useLiveColor(dayProfit?.toNumber());
  const profitColor = useLiveColor(unrealizedProfit?.toNumber());
  const valueColor = useLiveColor(null);
  const unknownChangeCount = positionValues.filter(
    (value) => value.dayProfit === null && value.marketValue.gt(0),
  ).length;

  return (
    <MetricTiles
      metrics={[
        {
          label: t('portfolio.marketValue'),
          value: formatMoney(marketValue),
          color: valueColor,
          detail: t('portfolio.cost', { amount: formatMoney(cost) }),
        },
        {
          label: t('portfolio.dayProfit'),
          value: formatProfit(dayProfit),
          color: dayColor,
          detail:
            unknownChangeCount > 0
              ? t('portfolio.unknownChanges', { count: unknownChangeCount })
              : undefined,
        },
        {
          label: t('portfolio.unrealizedProfit'),
          value: formatProfit(unrealizedProfit),
          color: profitColor,
          detail: t('portfolio.net', { amount: formatProfit(netProfit) }),
        },
        {
          label: t('portfolio.unrealizedReturn'),
          value: formatProfitPercent(unrealizedProfit, cost),
          color: profitColor,
          detail: t('portfolio.net', { amount: formatProfitPercent(netProfit, cost) }),
        },
      ]}
    />
  );
}
