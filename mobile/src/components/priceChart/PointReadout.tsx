import { calculateChange } from '@hongpan/core/quotes/priceChange';
import { StyleSheet, View } from 'react-native';
import { formatSignedPercent } from '../../format/numbers';
import { formatPrice, formatPriceChange, type PricedInstrument } from '../../format/prices';
import { useLiveColor } from '../../quotes/quoteHooks';
import { SPACING } from '../../theme/layout';
import { AppText } from '../AppText';
import { formatPointTime } from './chartTimes';
import type { PricePoint, PriceSeries } from './priceSeries';

interface PointReadoutProps {
  instrument: PricedInstrument;
  series: PriceSeries;
  point: PricePoint;
}

/** The time, price and change of the point under the crosshair. */
export function PointReadout({ instrument, series, point }: PointReadoutProps) {
  const { change, change_pct } = calculateChange(point.price, series.referencePrice);
  const color = useLiveColor(change);

  return (
    <View testID="chart-readout" accessible style={styles.readout}>
      <AppText variant="figureCaption" color="textSecondary">
        {formatPointTime(point.time, series, instrument.market)}
      </AppText>
      <AppText variant="figureCaption">{formatPrice(point.price, instrument)}</AppText>
      {change !== null && (
        <AppText variant="figureCaption" color={color}>
          {`${formatPriceChange(change, point.price, instrument)} ${formatSignedPercent(change_pct)}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
