import { ADR_TERMS } from '@hongpan/core/instruments/adrs';
import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import { useTranslation } from 'react-i18next';
import { useInstrumentProfile } from '../../api/useInstrumentProfile';
import { Card } from '../../components/Card';
import { QueryContent } from '../../components/QueryContent';
import { Section } from '../../components/Section';
import { SkeletonBlock } from '../../components/Skeleton';
import { FundSections } from '../etf/FundSections';
import { AdrSection } from '../global/AdrSection';
import { ProfileFacts } from './ProfileFacts';
import { SessionFacts } from './SessionFacts';

export function OverviewTab({ instrument }: { instrument: Instrument }) {
  const { t } = useTranslation();
  const profileQuery = useInstrumentProfile(instrument.symbol);
  const adrTerms = ADR_TERMS.get(instrument.symbol);

  return (
    <>
      {adrTerms && <AdrSection symbol={instrument.symbol} terms={adrTerms} />}
      <Section title={t('stockDetail.session')}>
        <Card>
          <SessionFacts instrument={instrument} />
        </Card>
      </Section>
      {instrument.kind === 'etf' && <FundSections instrument={instrument} />}
      <Section title={t('stockDetail.profile')}>
        <Card>
          <QueryContent query={profileQuery} skeleton={<SkeletonBlock height={120} />}>
            {(profile) => <ProfileFacts profile={profile} />}
          </QueryContent>
        </Card>
      </Section>
    </>
  );
}
