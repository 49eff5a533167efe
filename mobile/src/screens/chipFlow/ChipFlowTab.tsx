import type { ChipFlow } from '@hongpan/core/chipFlow/chipFlowSchemas';
import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChipFlow } from '../../api/useChipFlow';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { SkeletonBlock } from '../../components/Skeleton';
import { ForeignHoldings } from './ForeignHoldings';
import { InstitutionalTrades } from './InstitutionalTrades';
import { MarginBalances } from './MarginBalances';

const TOPICS = ['trades', 'foreign_holdings', 'margin_balances'] as const;
type Topic = (typeof TOPICS)[number];

/** The chip-flow (籌碼) tab of Stock detail. */
export function ChipFlowTab({ instrument }: { instrument: Instrument }) {
  const { t } = useTranslation();
  const chipFlowQuery = useChipFlow(instrument.symbol);
  const [topic, setTopic] = useState<Topic>('trades');

  return (
    <>
      <ChipGroup
        isStretched
        options={TOPICS}
        selectedOption={topic}
        getLabel={(option) => t(`chipFlow.topics.${option}`)}
        onSelect={setTopic}
      />
      <QueryContent query={chipFlowQuery} skeleton={<SkeletonBlock height={400} />}>
        {(chipFlow) => <TopicContent topic={topic} chipFlow={chipFlow} />}
      </QueryContent>
    </>
  );
}

function TopicContent({ topic, chipFlow }: { topic: Topic; chipFlow: ChipFlow }) {
  const { t } = useTranslation();
  if (chipFlow[topic].length === 0) {
    return (
      <EmptyState icon={Landmark} title={t('chipFlow.empty')} hint={t('chipFlow.emptyHint')} />
    );
  }

  switch (topic) {
    case 'trades':
      return <InstitutionalTrades days={chipFlow.trades} summaries={chipFlow.net_buying} />;
    case 'foreign_holdings':
      return <ForeignHoldings days={chipFlow.foreign_holdings} />;
    case 'margin_balances':
      return <MarginBalances days={chipFlow.margin_balances} />;
  }
}
