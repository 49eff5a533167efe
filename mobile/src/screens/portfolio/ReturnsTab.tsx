import type { RealizedSale } from '@hongpan/core/portfolio/position';
import { findRate } from '@hongpan/core/portfolio/positionValue';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ListSection } from '../../components/ListSection';
import { ScreenList } from '../../components/ScreenList';
import { TableHeader } from '../../components/TableHeader';
import { formatProfit, formatProfitPercent } from '../../format/money';
import { formatDate } from '../../format/times';
import { useQuoteStore } from '../../quotes/quoteHooks';
import { getDirectionColor } from '../../theme/colors';
import { formatTrade } from '../holdings/formatTrade';
import { AmountRow } from './AmountRow';
import { BrokerDiscountCard } from './BrokerDiscountCard';
import type { PortfolioTabProps } from './portfolioTab';
import { PortfolioWarnings } from './PortfolioWarnings';
import { RatesNote } from './RatesNote';
import { ReturnTotals } from './ReturnTotals';

type SaleRowProps = RealizedSale & { symbol: string };

export function ReturnsTab({ portfolio, groupCards }: PortfolioTabProps) {
  const { t } = useTranslation();
  const sales = portfolio.positions
    .flatMap((position) => position.sales.map((sale) => ({ ...sale, symbol: position.symbol })))
    .sort((first, second) => Date.parse(second.sale.date) - Date.parse(first.sale.date));

  return (
    <ScreenList
      data={sales}
      keyExtractor={({ sale }) => sale.id}
      renderItem={({ item }) => <SaleRow {...item} />}
      ListHeaderComponent={
        <>
          <ListSection>
            {groupCards}
            <ReturnTotals portfolio={portfolio} />
            <PortfolioWarnings portfolio={portfolio} />
            <BrokerDiscountCard />
          </ListSection>
          <TableHeader columns={[{ label: t('portfolio.sales') }]} />
        </>
      }
      ListFooterComponent={
        <ListSection>
          {sales.length === 0 && <AppText color="textSecondary">{t('portfolio.noSales')}</AppText>}
          <AppText variant="caption" color="textHint">
            {t('portfolio.returnsNote')}
          </AppText>
          <RatesNote portfolio={portfolio} />
        </ListSection>
      }
    />
  );
}

function SaleRow({ symbol, sale, profit, cost, excessShares }: SaleRowProps) {
  const { t } = useTranslation();
  const rate = useQuoteStore((state) => findRate(symbol, state));
  return (
    <AmountRow
      symbol={symbol}
      tag={excessShares.gt(0) ? { label: t('portfolio.check'), color: 'warning' } : undefined}
      amount={formatProfit(rate === undefined ? null : profit.times(rate))}
      color={getDirectionColor(profit.toNumber())}
      details={[formatDate(sale.date), formatTrade(sale, t), formatProfitPercent(profit, cost)]}
    />
  );
}
