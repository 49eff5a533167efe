import { SHARES_PER_LOT } from '@hongpan/core/markets/lots';
import type { Dividend } from '@hongpan/core/research/fundamentalsSchemas';
import { useTranslation } from 'react-i18next';
import { SeriesChart } from '../../components/charts/SeriesChart';
import { FigureTable } from '../../components/FigureTable';
import { formatNumber } from '../../format/numbers';
import { formatDate } from '../../format/times';
import { sumDividendsByYear } from './sumDividendsByYear';

export function DividendHistory({ dividends }: { dividends: Dividend[] }) {
  const { t } = useTranslation();
  const years = sumDividendsByYear(dividends);
  return (
    <>
      <SeriesChart
        type="bars"
        title={t('financials.yearlyDividend')}
        labels={years.map(({ year }) => year)}
        series={[{ color: 'selection', values: years.map(({ total }) => total) }]}
        formatValue={(total) => formatNumber(total, 2)}
      />
      <FigureTable
        rows={[...dividends].reverse()}
        columns={[
          { title: t('financials.exDate'), getText: (row) => formatDate(row.ex_date) },
          {
            title: t('financials.cashDividend'),
            getText: (row) => formatNumber(row.cash_dividend, 2, 3),
          },
          {
            title: t('financials.stockDividend'),
            getText: ({ stock_ratio }) =>
              formatNumber(stock_ratio && stock_ratio * SHARES_PER_LOT, 0, 1),
          },
        ]}
      />
    </>
  );
}
