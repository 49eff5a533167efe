import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import { getPriceZone } from '@hongpan/core/research/priceBands';
import type { Valuation, ValuationMethod } from '@hongpan/core/research/valuationSchemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { KeyValueRow } from '../../components/KeyValueRow';
import { Section } from '../../components/Section';
import { Tag } from '../../components/Tag';
import { formatIndicatorValue } from '../../format/indicators';
import { formatNumber, formatPercent } from '../../format/numbers';
import { formatPrice } from '../../format/prices';
import { useLanguage } from '../../i18n/useLanguage';
import { useQuote } from '../../quotes/quoteHooks';
import { formatEstimate } from './formatEstimate';
import { MissingBand } from './MissingBand';
import { RangeBar } from './RangeBar';
import { ZONE_SEGMENTS } from './rangeScale';

/** Each price, with the end of the range that gives it for a multiple and for a yield. */
const BAND_LEVELS = [
  { level: 'cheap', multipleField: 'low', yieldField: 'high' },
  { level: 'fair', multipleField: 'mean', yieldField: 'mean' },
  { level: 'expensive', multipleField: 'high', yieldField: 'low' },
] as const;

interface BandCardProps {
  instrument: Instrument;
  valuation: Valuation;
  method: ValuationMethod;
}

/** One method's three prices, each over the ratio that gives it, and the method's inputs. */
export function BandCard({ instrument, valuation, method }: BandCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const price = useQuote(instrument.symbol)?.last;
  const band = valuation[method];
  const { per_share, range, reason } = valuation.inputs[method];
  const zone = band && price !== undefined && getPriceZone(price, band);

  return (
    <Section
      title={t(`valuation.methods.${method}.title`)}
      accessory={
        zone && <Tag label={t(`valuation.zones.${zone}`)} color={ZONE_SEGMENTS[zone].color} />
      }
    >
      <Card testID={`band-${method}`}>
        {band ? (
          <>
            <RangeBar
              band={band}
              price={price}
              priceLabel={t('valuation.current', { price: formatPrice(price, instrument) })}
            />
            <View style={styles.levels}>
              {BAND_LEVELS.map(({ level, multipleField, yieldField }) => (
                <View key={level} accessible style={styles.level}>
                  <AppText variant="caption" color="textHint">
                    {t(`valuation.prices.${level}`)}
                  </AppText>
                  <AppText variant="figureStrong">{formatEstimate(band[level])}</AppText>
                  <AppText variant="figureCaption" color="textSecondary">
                    {method === 'dividend'
                      ? formatPercent(range?.[yieldField])
                      : formatIndicatorValue(method, range?.[multipleField], instrument, language)}
                  </AppText>
                </View>
              ))}
            </View>
          </>
        ) : (
          <MissingBand method={method} reason={reason} titleVariant="subheading" />
        )}
        <Divider />
        <KeyValueRow
          label={t(`valuation.methods.${method}.perShare`)}
          value={formatNumber(per_share, 2, 3)}
        />
        {band && (
          <KeyValueRow
            label={t('valuation.periodCount')}
            value={formatNumber(range?.period_count)}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  levels: { flexDirection: 'row' },
  level: { flex: 1, alignItems: 'center', gap: 2 },
});
