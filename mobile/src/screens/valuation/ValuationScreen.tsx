import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import { VALUATION_METHODS } from '@hongpan/core/research/valuationSchemas';
import { useTranslation } from 'react-i18next';
import { useValuation } from '../../api/useValuation';
import { AppText } from '../../components/AppText';
import { QueryContent } from '../../components/QueryContent';
import { CompanyReport } from '../../components/research/CompanyReport';
import { DataDatesNote, PRICE_RATIO_DATES } from '../../components/research/DataDatesNote';
import { SkeletonBlock } from '../../components/Skeleton';
import type { ScreenProps } from '../../navigation/routes';
import { BandCard } from './BandCard';
import { ValuationHeadline } from './ValuationHeadline';

export function ValuationScreen({ route }: ScreenProps<'Valuation'>) {
  return (
    <CompanyReport symbol={route.params.symbol} feature="valuation">
      {(instrument) => <ValuationReport instrument={instrument} />}
    </CompanyReport>
  );
}

function ValuationReport({ instrument }: { instrument: Instrument }) {
  const { t } = useTranslation();
  const valuationQuery = useValuation(instrument.symbol);
  return (
    <QueryContent query={valuationQuery} skeleton={<SkeletonBlock height={360} />}>
      {(valuation) => (
        <>
          <ValuationHeadline valuation={valuation} />
          {VALUATION_METHODS.map((method) => (
            <BandCard key={method} instrument={instrument} valuation={valuation} method={method} />
          ))}
          <DataDatesNote dates={valuation.as_of} fields={PRICE_RATIO_DATES} />
          <AppText variant="caption" color="textHint">
            {t('valuation.method')}
          </AppText>
        </>
      )}
    </QueryContent>
  );
}
