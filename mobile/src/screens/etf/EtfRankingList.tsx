import type { EtfMetric, RankedEtf } from '@hongpan/core/etfs/etfSchemas';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { ScreenList } from '../../components/ScreenList';
import { TableHeader } from '../../components/TableHeader';
import { useQuoteSubscription } from '../../quotes/quoteHooks';
import { EtfRankingRow, METRIC_COLUMN_WIDTH } from './EtfRankingRow';

export function EtfRankingList({ etfs, metric }: { etfs: RankedEtf[]; metric: EtfMetric }) {
  const { t } = useTranslation();
  useQuoteSubscription(etfs.map((etf) => etf.symbol));

  return (
    <>
      <TableHeader
        columns={[
          { label: t('etf.columns.name'), style: styles.name },
          { label: t('etf.columns.price') },
          { label: t(`etf.columns.${metric}`), style: styles.metric },
        ]}
      />
      <ScreenList
        data={etfs}
        keyExtractor={(etf) => etf.symbol}
        renderItem={({ item }) => <EtfRankingRow etf={item} metric={metric} />}
        ListEmptyComponent={
          <EmptyState
            icon={ChartPie}
            title={t('etf.emptyRanking')}
            hint={t(`etf.emptyRankingHints.${metric}`)}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  metric: { minWidth: METRIC_COLUMN_WIDTH, textAlign: 'right' },
});
