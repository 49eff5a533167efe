import type { QuarterResult } from '@hongpan/core/research/fundamentalsSchemas';
import { useTranslation } from 'react-i18next';
import { SeriesChart } from '../../components/charts/SeriesChart';
import { FigureTable } from '../../components/FigureTable';
import { formatNumber, formatPercent } from '../../format/numbers';

const MARGINS = [
  { field: 'gross_margin_pct', label: 'financials.grossMargin', color: 'selection' },
  { field: 'operating_margin_pct', label: 'financials.operatingMargin', color: 'warning' },
  { field: 'net_margin_pct', label: 'financials.netMargin', color: 'textPrimary' },
] as const;

function formatQuarter({ year, quarter }: QuarterResult): string {
  return `${year}Q${quarter}`;
}

export function QuarterlyEarnings({ quarters }: { quarters: QuarterResult[] }) {
  const { t } = useTranslation();
  const labels = quarters.map(formatQuarter);
  return (
    <>
      <SeriesChart
        type="bars"
        title={t('financials.quarterlyEps')}
        labels={labels}
        series={[{ color: 'selection', values: quarters.map((quarter) => quarter.eps) }]}
        formatValue={(eps) => formatNumber(eps, 2)}
      />
      <SeriesChart
        type="lines"
        title={t('financials.margins')}
        labels={labels}
        series={MARGINS.map(({ field, label, color }) => ({
          name: t(label),
          color,
          values: quarters.map((quarter) => quarter[field]),
        }))}
        formatValue={(margin) => formatPercent(margin, 1)}
      />
      <FigureTable
        rows={[...quarters].reverse()}
        columns={[
          { title: t('financials.quarter'), getText: formatQuarter },
          { title: t('financials.eps'), getText: (row) => formatNumber(row.eps, 2) },
          ...MARGINS.map(({ field, label }) => ({
            title: t(label),
            getText: (row: QuarterResult) => formatPercent(row[field], 1),
          })),
        ]}
      />
    </>
  );
}
