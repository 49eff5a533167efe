import {
  groupPaymentsByMonth,
  listPayments,
  summarizePayments,
  sumPayments,
  type DividendMonth,
  type DividendPayment,
} from '@hongpan/core/portfolio/dividendSchedule';
import { addToYearMonth } from '@hongpan/core/dates/calendarDates';
import { findRate } from '@hongpan/core/portfolio/positionValue';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '../../components/AppText';
import { SeriesChart } from '../../components/charts/SeriesChart';
import { EmptyState } from '../../components/EmptyState';
import { ListSection } from '../../components/ListSection';
import { ScreenList } from '../../components/ScreenList';
import { formatMoney } from '../../format/money';
import { formatNumber } from '../../format/numbers';
import { formatDate } from '../../format/times';
import { useActionHistories } from '../../portfolio/useActionHistories';
import { useQuoteStore } from '../../quotes/quoteHooks';
import { MonthHeader, PaymentRow } from './DividendRows';
import { MetricTiles } from './MetricTiles';
import type { PortfolioTabProps } from './portfolioTab';
import { PortfolioWarnings } from './PortfolioWarnings';
import { RatesNote } from './RatesNote';

const CHART_MONTH_COUNT = 12;
const TOTAL_KEYS = ['received', 'upcoming', 'receivedInLastYear', 'premium'] as const;

export function DividendsTab({ portfolio, groupCards }: PortfolioTabProps) {
  const { t } = useTranslation();
  const { today } = useActionHistories();
  const positions = portfolio.positions.filter(({ dividends }) => dividends.length > 0);
  const rates = useQuoteStore(
    useShallow((state) =>
      Object.fromEntries(positions.map(({ symbol }) => [symbol, findRate(symbol, state)])),
    ),
  );
  const payments = listPayments(positions, rates);
  const months = groupPaymentsByMonth(payments);
  const totals = portfolio.positions.length > 0 ? summarizePayments(payments, today) : null;

  return (
    <ScreenList<DividendMonth | DividendPayment>
      data={months.flatMap((month) => [month, ...month.payments])}
      keyExtractor={(row) => ('month' in row ? row.month : `${row.symbol}/${row.action.ex_date}`)}
      getItemType={(row) => ('month' in row ? 'month' : 'payment')}
      renderItem={({ item }) =>
        'month' in item ? <MonthHeader {...item} /> : <PaymentRow {...item} />
      }
      ListHeaderComponent={
        <ListSection>
          {groupCards}
          <MetricTiles
            metrics={TOTAL_KEYS.map((key) => ({
              label: t(`portfolio.dividends.${key}`),
              value: formatMoney(totals?.[key]),
            }))}
          />
          <PortfolioWarnings portfolio={portfolio} />
          <MonthlyChart months={months} />
        </ListSection>
      }
      ListEmptyComponent={
        totals && (
          <EmptyState
            icon={HandCoins}
            title={t('portfolio.dividends.emptyTitle')}
            hint={t('portfolio.dividends.emptyHint')}
          />
        )
      }
      ListFooterComponent={
        <ListSection>
          <AppText variant="caption" color="textHint">
            {t('portfolio.dividends.note')}
          </AppText>
          <RatesNote portfolio={portfolio} />
        </ListSection>
      }
    />
  );
}

/** Charts the 12 months that end with the newest of `months`. */
function MonthlyChart({ months }: { months: DividendMonth[] }) {
  const { t } = useTranslation();
  const lastMonth = months[0]?.month;
  if (!lastMonth) return null;

  const chartMonths = Array.from({ length: CHART_MONTH_COUNT }, (_, index) =>
    addToYearMonth(lastMonth, index + 1 - CHART_MONTH_COUNT),
  );
  const values = chartMonths.map((chartMonth) => {
    const payments = months.find(({ month }) => month === chartMonth)?.payments ?? [];
    return sumPayments(payments)?.toNumber() ?? null;
  });
  return (
    <SeriesChart
      title={t('portfolio.dividends.byMonth')}
      type="bars"
      labels={chartMonths.map(formatDate)}
      series={[{ color: 'selection', values }]}
      formatValue={formatNumber}
    />
  );
}
