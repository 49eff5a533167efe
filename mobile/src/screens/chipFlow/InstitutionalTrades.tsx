import {
  investorSchema,
  type Investor,
  type NetBuying,
  type TradeDay,
} from '@hongpan/core/chipFlow/chipFlowSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipGroup } from '../../components/ChipGroup';
import { FigureTable } from '../../components/FigureTable';
import { Section } from '../../components/Section';
import { MISSING_VALUE } from '../../format/numbers';
import { getDirectionColor } from '../../theme/colors';
import { convertToLots, createChangeColumn, formatMonthDay } from './chipFlowColumns';
import { DailyChangeChart } from './DailyChangeChart';
import { DatedSection } from './DatedSection';

function getNetLots(day: TradeDay, investor: Investor): number | null {
  return convertToLots(day[`${investor}_net_shares`]);
}

export function InstitutionalTrades({
  days,
  summaries,
}: {
  days: TradeDay[];
  summaries: NetBuying[];
}) {
  const { t } = useTranslation();
  const investorColumns = investorSchema.options.map((investor) =>
    createChangeColumn(t(`chipFlow.investors.${investor}`), (day: TradeDay) =>
      getNetLots(day, investor),
    ),
  );

  return (
    <>
      {days.length > 1 && (
        <>
          <NetBuyingSummary summaries={summaries} />
          <NetBuyingChart days={days} />
        </>
      )}
      <DatedSection title={t('chipFlow.dailyNetBuying')} days={days}>
        <FigureTable
          columns={[{ title: t('chipFlow.date'), getText: formatMonthDay }, ...investorColumns]}
          rows={[...days].reverse()}
        />
      </DatedSection>
    </>
  );
}

function NetBuyingSummary({ summaries }: { summaries: NetBuying[] }) {
  const { t } = useTranslation();

  function formatStreak({ consecutive_days: days }: NetBuying): string {
    if (!days) return MISSING_VALUE;
    return t(days > 0 ? 'chipFlow.buyStreak' : 'chipFlow.sellStreak', { days: Math.abs(days) });
  }

  return (
    <Section title={t('chipFlow.netBuying')}>
      <FigureTable<NetBuying>
        columns={[
          {
            title: t('chipFlow.investor'),
            getText: (row) => t(`chipFlow.investors.${row.investor}`),
          },
          createChangeColumn(t('chipFlow.fiveDays'), (row) => convertToLots(row.net_shares_5d)),
          createChangeColumn(t('chipFlow.twentyDays'), (row) => convertToLots(row.net_shares_20d)),
          {
            title: t('chipFlow.streak'),
            getText: formatStreak,
            getColor: (row) => getDirectionColor(row.consecutive_days),
          },
        ]}
        rows={summaries}
      />
    </Section>
  );
}

function NetBuyingChart({ days }: { days: TradeDay[] }) {
  const { t } = useTranslation();
  const [investor, setInvestor] = useState<Investor>('foreign');

  return (
    <View>
      <DailyChangeChart
        title={t('chipFlow.investorNetBuying', { investor: t(`chipFlow.investors.${investor}`) })}
        days={days}
        getChange={(day) => getNetLots(day, investor)}
      />
      <ChipGroup
        isStretched
        options={investorSchema.options}
        selectedOption={investor}
        getLabel={(option) => t(`chipFlow.investors.${option}`)}
        onSelect={setInvestor}
      />
    </View>
  );
}
