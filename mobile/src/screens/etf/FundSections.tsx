import type { EtfInfo } from '@hongpan/core/etfs/etfSchemas';
import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import { useTranslation } from 'react-i18next';
import { useEtfInfo } from '../../api/useEtfInfo';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FactGrid } from '../../components/FactGrid';
import { KeyValueRow } from '../../components/KeyValueRow';
import { QueryContent } from '../../components/QueryContent';
import { Section } from '../../components/Section';
import { SkeletonBlock } from '../../components/Skeleton';
import {
  formatLargeAmount,
  formatPercent,
  formatSignedPercent,
  MISSING_VALUE,
} from '../../format/numbers';
import { useLanguage } from '../../i18n/useLanguage';
import { getDirectionColor } from '../../theme/colors';
import { DatedCard } from './DatedCard';
import { formatUnitAmount } from './formatUnitAmount';

/** What an ETF adds to the overview of Stock detail. */
export function FundSections({ instrument }: { instrument: Instrument }) {
  const { t } = useTranslation();
  const etfQuery = useEtfInfo(instrument.symbol);

  return (
    <QueryContent query={etfQuery} skeleton={<SkeletonBlock height={300} />}>
      {(etf) => (
        <>
          <DatedCard title={t('etf.nav.title')} date={etf.nav_date}>
            <NavFacts etf={etf} />
          </DatedCard>
          <Section title={t('etf.facts.title')}>
            <FundFacts etf={etf} />
          </Section>
        </>
      )}
    </QueryContent>
  );
}

function NavFacts({ etf }: { etf: EtfInfo }) {
  const { t } = useTranslation();
  if (etf.nav === null) return <AppText color="textHint">{t('etf.nav.missing')}</AppText>;

  return (
    <FactGrid
      facts={[
        { label: t('etf.nav.nav'), value: formatUnitAmount(etf.nav) },
        { label: t('etf.nav.price'), value: formatUnitAmount(etf.price_at_nav) },
        {
          label: t('etf.nav.premium'),
          value: formatSignedPercent(etf.premium_pct),
          color: getDirectionColor(etf.premium_pct),
        },
      ]}
    />
  );
}

function FundFacts({ etf }: { etf: EtfInfo }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { issuer, benchmark, payout_frequency } = etf;

  return (
    <Card>
      <KeyValueRow variant="body" label={t('etf.facts.issuer')} value={issuer ?? MISSING_VALUE} />
      <KeyValueRow
        variant="body"
        label={t('etf.facts.benchmark')}
        value={benchmark ?? MISSING_VALUE}
      />
      <KeyValueRow label={t('etf.facts.aum')} value={formatLargeAmount(etf.aum, language)} />
      <KeyValueRow label={t('etf.facts.expenseRatio')} value={formatPercent(etf.expense_ratio)} />
      {payout_frequency && (
        <KeyValueRow
          variant="body"
          label={t('etf.facts.payoutFrequency')}
          value={t(`etf.frequencies.${payout_frequency}`)}
        />
      )}
    </Card>
  );
}
