import type { EtfInfo } from '@hongpan/core/etfs/etfSchemas';
import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import Coins from 'lucide-react-native/icons/coins';
import { useTranslation } from 'react-i18next';
import { useEtfInfo } from '../../api/useEtfInfo';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { FactGrid } from '../../components/FactGrid';
import { QueryContent } from '../../components/QueryContent';
import { formatPercent, MISSING_VALUE } from '../../format/numbers';
import { DatedCard } from './DatedCard';
import { DividendTable } from './DividendTable';
import { formatUnitAmount } from './formatUnitAmount';

export function EtfDividendsTab({ instrument }: { instrument: Instrument }) {
  const etfQuery = useEtfInfo(instrument.symbol);
  return <QueryContent query={etfQuery}>{(etf) => <Dividends etf={etf} />}</QueryContent>;
}

function Dividends({ etf }: { etf: EtfInfo }) {
  const { t } = useTranslation();
  if (etf.dividends.length === 0) {
    return (
      <EmptyState
        icon={Coins}
        title={t('etf.dividends.emptyTitle')}
        hint={t('etf.dividends.emptyHint')}
      />
    );
  }

  const frequency = etf.payout_frequency && t(`etf.frequencies.${etf.payout_frequency}`);
  return (
    <>
      <DatedCard title={t('etf.dividends.summary')} date={etf.as_of}>
        <FactGrid
          facts={[
            { label: t('etf.dividends.payout'), value: formatUnitAmount(etf.payout) },
            { label: t('etf.dividends.yield'), value: formatPercent(etf.yield_pct) },
            { label: t('etf.dividends.frequency'), value: frequency ?? MISSING_VALUE },
          ]}
        />
        {etf.payout === null && (
          <AppText variant="caption" color="textHint">
            {t('etf.dividends.incompleteYear')}
          </AppText>
        )}
      </DatedCard>
      <DividendTable
        title={t('etf.dividends.announced')}
        dividends={etf.dividends.filter(({ date }) => date > etf.as_of)}
      />
      <DividendTable
        title={t('etf.dividends.history')}
        dividends={etf.dividends.filter(({ date }) => date <= etf.as_of)}
      />
    </>
  );
}
