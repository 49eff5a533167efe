import { AMOUNT_UNIT } from '@hongpan/core/indicators/stockHistory';
import type { RevenueMonth } from '@hongpan/core/research/fundamentalsSchemas';
import { useTranslation } from 'react-i18next';
import { SeriesChart } from '../../components/charts/SeriesChart';
import { FigureTable, type TableColumn } from '../../components/FigureTable';
import { formatLargeAmount, formatSignedPercent } from '../../format/numbers';
import { formatDate } from '../../format/times';
import { useLanguage } from '../../i18n/useLanguage';
import { getDirectionColor } from '../../theme/colors';

function createGrowthColumn(
  title: string,
  field: 'revenue_mom_pct' | 'revenue_yoy_pct',
): TableColumn<RevenueMonth> {
  return {
    title,
    getText: (row) => formatSignedPercent(row[field], 1),
    getColor: (row) => getDirectionColor(row[field]),
  };
}

export function MonthlyRevenue({ months }: { months: RevenueMonth[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const labels = months.map(({ month }) => formatDate(month));
  const growthRates = months.map((month) => month.revenue_yoy_pct);
  const formatRevenue = (revenue: number | null) =>
    formatLargeAmount(revenue && revenue * AMOUNT_UNIT, language);

  return (
    <>
      <SeriesChart
        type="bars"
        title={t('financials.monthlyRevenue')}
        labels={labels}
        series={[{ color: 'selection', values: months.map((month) => month.revenue) }]}
        formatValue={formatRevenue}
      />
      <SeriesChart
        type="bars"
        title={t('financials.revenueGrowth')}
        labels={labels}
        series={[{ color: 'priceUp', negativeColor: 'priceDown', values: growthRates }]}
        formatValue={(rate) => formatSignedPercent(rate, 1)}
      />
      <FigureTable
        rows={[...months].reverse()}
        columns={[
          { title: t('financials.month'), getText: (row) => formatDate(row.month) },
          { title: t('financials.revenue'), getText: (row) => formatRevenue(row.revenue) },
          createGrowthColumn(t('financials.monthOnMonth'), 'revenue_mom_pct'),
          createGrowthColumn(t('financials.yearOnYear'), 'revenue_yoy_pct'),
        ]}
      />
    </>
  );
}
