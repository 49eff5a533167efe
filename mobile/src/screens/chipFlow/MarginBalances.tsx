import type { MarginDay } from '@hongpan/core/chipFlow/chipFlowSchemas';
import { calculateMarginValues } from '@hongpan/core/indicators/formulas/chipFlowValues';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FigureTable } from '../../components/FigureTable';
import { KeyValueRow } from '../../components/KeyValueRow';
import { formatNumber, formatPercent } from '../../format/numbers';
import { createChangeColumn, formatMonthDay } from './chipFlowColumns';
import { DailyChangeChart } from './DailyChangeChart';
import { DatedSection } from './DatedSection';

const getMarginChange = (day: MarginDay) => day.margin_change_lots;
const getShortChange = (day: MarginDay) => day.short_change_lots;

export function MarginBalances({ days }: { days: MarginDay[] }) {
  const { t } = useTranslation();
  const ratios = calculateMarginValues(days);

  return (
    <>
      <Card>
        <KeyValueRow
          label={t('chipFlow.marginUtilization')}
          value={formatPercent(ratios.margin_utilization_pct)}
        />
        <KeyValueRow
          label={t('chipFlow.shortToMargin')}
          value={formatPercent(ratios.short_to_margin_pct)}
        />
      </Card>
      <DailyChangeChart title={t('chipFlow.marginChart')} days={days} getChange={getMarginChange} />
      <DailyChangeChart title={t('chipFlow.shortChart')} days={days} getChange={getShortChange} />
      <DatedSection title={t('chipFlow.balances')} days={days}>
        <FigureTable
          columns={[
            { title: t('chipFlow.date'), getText: formatMonthDay },
            { title: t('chipFlow.margin'), getText: (day) => formatNumber(day.margin_lots) },
            createChangeColumn(t('chipFlow.change'), getMarginChange),
            { title: t('chipFlow.short'), getText: (day) => formatNumber(day.short_lots) },
            createChangeColumn(t('chipFlow.change'), getShortChange),
          ]}
          rows={[...days].reverse()}
        />
      </DatedSection>
    </>
  );
}
