import { calculateChange } from '@hongpan/core/quotes/priceChange';
import { getPriceZone } from '@hongpan/core/research/priceBands';
import type { Valuation } from '@hongpan/core/research/valuationSchemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { formatPercent } from '../../format/numbers';
import { useQuote } from '../../quotes/quoteHooks';
import { SPACING } from '../../theme/layout';
import { formatEstimate } from './formatEstimate';
import { MissingBand } from './MissingBand';
import { ZONE_SEGMENTS } from './rangeScale';

/** Where the live price stands in the PE band. */
export function ValuationHeadline({ valuation: { symbol, pe, inputs } }: { valuation: Valuation }) {
  const { t } = useTranslation();
  const price = useQuote(symbol)?.last;

  function renderVerdict() {
    if (!pe) return <MissingBand method="pe" reason={inputs.pe.reason} titleVariant="title" />;
    if (price === undefined) return <AppText variant="title">{t('quote.noQuote')}</AppText>;

    const zone = getPriceZone(price, pe);
    const gapPercent = calculateChange(price, pe.fair).change_pct;
    return (
      <>
        <AppText variant="title" color={ZONE_SEGMENTS[zone].color}>
          {t(`valuation.zones.${zone}`)}
        </AppText>
        <AppText color="textSecondary">
          {t(price > pe.fair ? 'valuation.aboveFair' : 'valuation.belowFair', {
            gap: formatPercent(gapPercent && Math.abs(gapPercent), 1),
            price: formatEstimate(pe.fair),
          })}
        </AppText>
      </>
    );
  }

  return (
    <Card accessible testID="valuation-headline" style={styles.card}>
      <AppText variant="caption" color="textHint">
        {t('valuation.headline')}
      </AppText>
      {renderVerdict()}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
});
