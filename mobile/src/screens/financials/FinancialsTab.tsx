import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import type { Fundamentals } from '@hongpan/core/research/fundamentalsSchemas';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFundamentals } from '../../api/useFundamentals';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { KeyValueRow } from '../../components/KeyValueRow';
import { QueryContent } from '../../components/QueryContent';
import { DataDatesNote, PRICE_RATIO_DATES } from '../../components/research/DataDatesNote';
import { SkeletonBlock } from '../../components/Skeleton';
import { formatIndicatorValue, getIndicatorName } from '../../format/indicators';
import { useLanguage } from '../../i18n/useLanguage';
import { DividendHistory } from './DividendHistory';
import { MonthlyRevenue } from './MonthlyRevenue';
import { QuarterlyEarnings } from './QuarterlyEarnings';

const SUMMARY_KEYS = ['eps', 'pe', 'pb', 'cash_dividend'] as const;
const TOPICS = ['earnings', 'revenue', 'dividends'] as const;
type Topic = (typeof TOPICS)[number];

export function FinancialsTab({ instrument }: { instrument: Instrument }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const fundamentalsQuery = useFundamentals(instrument.symbol);
  const [topic, setTopic] = useState<Topic>('earnings');

  function renderTopic({ quarters, monthly_revenue: months, dividends }: Fundamentals) {
    if (topic === 'earnings' && quarters.length) return <QuarterlyEarnings quarters={quarters} />;
    if (topic === 'revenue' && months.length) return <MonthlyRevenue months={months} />;
    if (topic === 'dividends' && dividends.length) return <DividendHistory dividends={dividends} />;
    return (
      <EmptyState
        icon={FileChartColumn}
        title={t('financials.empty')}
        hint={t('financials.emptyHint')}
      />
    );
  }

  return (
    <QueryContent query={fundamentalsQuery} skeleton={<SkeletonBlock height={400} />}>
      {(fundamentals) => (
        <>
          <Card>
            {SUMMARY_KEYS.map((key) => (
              <KeyValueRow
                key={key}
                label={getIndicatorName(key, language)}
                value={formatIndicatorValue(key, fundamentals[key], instrument, language)}
              />
            ))}
            <DataDatesNote dates={fundamentals.as_of} fields={PRICE_RATIO_DATES} />
          </Card>
          <ChipGroup
            isStretched
            options={TOPICS}
            selectedOption={topic}
            getLabel={(option) => t(`financials.topics.${option}`)}
            onSelect={setTopic}
          />
          {renderTopic(fundamentals)}
        </>
      )}
    </QueryContent>
  );
}
