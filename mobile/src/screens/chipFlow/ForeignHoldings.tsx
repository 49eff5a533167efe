import type { ForeignHoldingDay } from '@hongpan/core/chipFlow/chipFlowSchemas';
import { useTranslation } from 'react-i18next';
import { FigureTable } from '../../components/FigureTable';
import { formatPercent } from '../../format/numbers';
import { createChangeColumn, formatMonthDay } from './chipFlowColumns';
import { DailyChangeChart } from './DailyChangeChart';
import { DatedSection } from './DatedSection';

const getHoldingChange = (day: ForeignHoldingDay) => day.foreign_holding_change;

export function ForeignHoldings({ days }: { days: ForeignHoldingDay[] }) {
  const { t } = useTranslation();

  return (
    <>
      <DailyChangeChart
        title={t('chipFlow.holdingChange')}
        days={days}
        getChange={getHoldingChange}
      />
      <DatedSection title={t('chipFlow.foreignHolding')} days={days}>
        <FigureTable
          columns={[
            { title: t('chipFlow.date'), getText: formatMonthDay },
            {
              title: t('chipFlow.holdingShare'),
              getText: (day) => formatPercent(day.foreign_holding_pct),
            },
            createChangeColumn(t('chipFlow.change'), getHoldingChange, 2),
          ]}
          rows={[...days].reverse()}
        />
      </DatedSection>
    </>
  );
}
