import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import { isTaiwanStock } from '@hongpan/core/research/coverage';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isUnknownResource } from '../../api/apiError';
import { useInstrumentProfile } from '../../api/useInstrumentProfile';
import { useQuoteSubscription } from '../../quotes/quoteHooks';
import { EmptyState } from '../EmptyState';
import { QueryContent } from '../QueryContent';
import { InstrumentHeader } from '../quotes/InstrumentHeader';
import { ScreenScrollView } from '../ScreenScrollView';
import { VipGate, type VipFeature } from './VipGate';

interface CompanyReportProps {
  symbol: string;
  feature: VipFeature;
  children: (instrument: Instrument) => ReactNode;
}

/** The frame of a VIP screen about one company: its live quote, or why there is no report. */
export function CompanyReport({ symbol, feature, children }: CompanyReportProps) {
  const { t } = useTranslation();
  const profileQuery = useInstrumentProfile(symbol);
  useQuoteSubscription([symbol]);

  const notCoveredState = (
    <EmptyState
      icon={CircleSlash}
      title={t('research.notApplicable')}
      hint={t('research.notCovered', { symbol })}
    />
  );
  if (isUnknownResource(profileQuery.error)) return notCoveredState;

  return (
    <QueryContent query={profileQuery}>
      {(instrument) =>
        isTaiwanStock(instrument) ? (
          <ScreenScrollView>
            <InstrumentHeader instrument={instrument} />
            <VipGate feature={feature}>{children(instrument)}</VipGate>
          </ScreenScrollView>
        ) : (
          notCoveredState
        )
      }
    </QueryContent>
  );
}
