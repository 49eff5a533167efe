import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import { isTaiwanMarket } from '@hongpan/core/markets/marketSchemas';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/routes';
import { Chip } from '../Chip';

const COMPARABLE_KINDS: readonly Instrument['kind'][] = ['stock', 'etf', 'adr'];

/** The research chips of Stock detail. For an ETF, the two reports say why they do not apply. */
export function ResearchActions({
  instrument: { symbol, kind, market },
}: {
  instrument: Instrument;
}) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  if (!COMPARABLE_KINDS.includes(kind)) return null;

  return (
    <>
      <Chip
        label={t('compare.action')}
        onPress={() => navigation.push('Compare', { first: symbol })}
      />
      {isTaiwanMarket(market) && (
        <>
          <Chip
            label={t('valuation.action')}
            onPress={() => navigation.push('Valuation', { symbol })}
          />
          <Chip
            label={t('healthCheck.action')}
            onPress={() => navigation.push('HealthCheck', { symbol })}
          />
        </>
      )}
    </>
  );
}
