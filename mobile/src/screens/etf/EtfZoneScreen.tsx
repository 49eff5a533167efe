import { etfMetricSchema, type EtfRanking } from '@hongpan/core/etfs/etfSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEtfRanking } from '../../api/useEtfRanking';
import { QueryContent } from '../../components/QueryContent';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { EtfRankingList } from './EtfRankingList';
import { RankingOptions } from './RankingOptions';

export function EtfZoneScreen() {
  const { t } = useTranslation();
  const [ranking, setRanking] = useState<EtfRanking>({
    sort_by: 'performance',
    order: 'desc',
    period: '1Y',
  });
  const rankingQuery = useEtfRanking(ranking);

  return (
    <>
      <UnderlineTabs
        options={etfMetricSchema.options}
        selectedOption={ranking.sort_by}
        getLabel={(metric) => t(`etf.metrics.${metric}`)}
        onSelect={(metric) => setRanking({ ...ranking, sort_by: metric, order: 'desc' })}
      />
      <RankingOptions ranking={ranking} onChange={setRanking} />
      <QueryContent query={rankingQuery}>
        {({ items }) => (
          <EtfRankingList key={JSON.stringify(ranking)} etfs={items} metric={ranking.sort_by} />
        )}
      </QueryContent>
    </>
  );
}
