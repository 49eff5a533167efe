import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import { isTaiwanMarket } from '@hongpan/core/markets/marketSchemas';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/routes';
import { Chip } from '../Chip';
import { RESEARCH_ICONS } from './researchIcons';

/** The research chips of Stock detail. For an ETF, the two reports say why they do not apply. */
export function ResearchActions({
  instrument: { symbol, kind, market },
}: {
  instrument: Instrument;
}) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <>
      <Chip
        icon={RESEARCH_ICONS.compare}
        label={t('compare.action')}
        onPress={() => navigation.push('Compare', { first: symbol })}
      />
      {isTaiwanMarket(market) && kind !== 'index' && (
        <>
          <Chip
            icon={RESEARCH_ICONS.valuation}
            label={t('valuation.action')}
            onPress={() => navigation.push('Valuation', { symbol })}
          />
          <Chip
            icon={RESEARCH_ICONS.healthCheck}
            label={t('healthCheck.action')}
            onPress={() => navigation.push('HealthCheck', { symbol })}
          />
        </>
      )}
    </>
  );
}
