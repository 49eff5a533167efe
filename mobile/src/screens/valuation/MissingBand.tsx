import type { BandInputs, ValuationMethod } from '@hongpan/core/research/valuationSchemas';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import type { TextVariant } from '../../theme/typography';

interface MissingBandProps {
  method: ValuationMethod;
  reason: BandInputs['reason'];
  titleVariant: TextVariant;
}

/** Says why a method gives no prices. */
export function MissingBand({ method, reason, titleVariant }: MissingBandProps) {
  const { t } = useTranslation();

  function getExplanation() {
    if (reason === 'not_positive') return t(`valuation.methods.${method}.notPositive`);
    if (reason === 'short_history') return t('valuation.shortHistory');
    return t('valuation.unknown', { figure: t(`valuation.methods.${method}.perShare`) });
  }

  return (
    <>
      <AppText variant={titleVariant}>
        {t(reason === 'not_positive' ? 'research.notApplicable' : 'research.notEnoughData')}
      </AppText>
      <AppText color="textSecondary">{getExplanation()}</AppText>
    </>
  );
}
