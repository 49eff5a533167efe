import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatPrice, type PricedInstrument } from '../../format/prices';
import { useLiveColor } from '../../quotes/quoteHooks';
import { SPACING } from '../../theme/layout';
import { AppText } from '../AppText';
import { createChartScale } from './chartScale';
import { getTimeAxisLabels } from './chartTimes';
import { PointReadout } from './PointReadout';
import { PriceGrid } from './PriceGrid';
import { PriceLine } from './PriceLine';
import { fillEmptySlots, type PriceSeries } from './priceSeries';
import { useCrosshair } from './useCrosshair';
import { usePlotTouchHandlers } from './usePlotTouchHandlers';
import { VolumeBars } from './VolumeBars';

interface PricePlotProps {
  instrument: PricedInstrument;
  liveSeries: PriceSeries;
  width: number;
  height: number;
}

export function PricePlot({ instrument, liveSeries, width, height }: PricePlotProps) {
  const { t } = useTranslation();
  const { crosshairIndex, handlePointerChange } = useCrosshair();
  const touchHandlers = usePlotTouchHandlers();

  // The series is held during a drag, so that a tick does not move the line under the finger.
  const [series, setSeries] = useState(liveSeries);
  if (crosshairIndex === null && series !== liveSeries) setSeries(liveSeries);

  const scale = useMemo(() => createChartScale(series, width, height), [series, width, height]);
  const slotPoints = useMemo(() => fillEmptySlots(series.points), [series]);
  const lastPoint = slotPoints.at(-1);
  // With no finger down, the readout gives the range's change. For one day, the headline has it.
  const idlePoint = series.session || slotPoints.length === 1 ? undefined : lastPoint;
  const readoutPoint = crosshairIndex === null ? idlePoint : slotPoints[crosshairIndex];
  const basePrice = series.referencePrice ?? slotPoints[0]?.price;
  const lineColor = useLiveColor(lastPoint && basePrice && lastPoint.price - basePrice);
  const timeLabels = getTimeAxisLabels(series, instrument.market);

  return (
    <View>
      <View style={styles.readout}>
        {readoutPoint ? (
          <PointReadout instrument={instrument} series={series} point={readoutPoint} />
        ) : (
          <AppText variant="caption" color="textHint">
            {t('quote.chart.reference', { price: formatPrice(series.referencePrice, instrument) })}
          </AppText>
        )}
      </View>
      <View
        accessible
        role="img"
        aria-label={t('quote.chart.label')}
        style={[styles.plot, { height }]}
        {...touchHandlers}
      >
        <PriceGrid instrument={instrument} scale={scale} referencePrice={series.referencePrice} />
        <PriceLine
          points={slotPoints}
          scale={scale}
          color={lineColor}
          onPointerChange={handlePointerChange}
        />
      </View>
      <VolumeBars points={series.points} scale={scale} />
      <View style={[styles.timeAxis, timeLabels.length === 1 && styles.centered]}>
        {timeLabels.map((label, index) => (
          <AppText key={index} variant="figureCaption" color="textHint">
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { justifyContent: 'center', minHeight: SPACING.xl },
  plot: { overflow: 'hidden' },
  timeAxis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: SPACING.xs },
  centered: { justifyContent: 'center' },
});
