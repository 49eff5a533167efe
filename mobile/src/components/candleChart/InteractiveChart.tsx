import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { SPACING } from '../../theme/layout';
import { AppText } from '../AppText';
import { getLongestPriceLabel } from './candleLabels';
import { ChartControls } from './ChartControls';
import { createChartGesture } from './chartGesture';
import { ChartPanes } from './ChartPanes';
import { createInteractionStore } from './interactionStore';
import { CandleReadout } from './Readouts';
import type { CandleSeries } from './useCandleSeries';

/** Measures the plot, and connects the gestures and buttons to the panes and the readout. */
export const InteractiveChart = memo(function InteractiveChart({
  series,
}: {
  series: CandleSeries;
}) {
  const [store] = useState(createInteractionStore);
  const [width, setWidth] = useState(0);
  const candleCount = series.candles.length;
  const extent = useMemo(() => ({ width, candleCount }), [width, candleCount]);
  const gesture = useMemo(() => createChartGesture(store, extent), [store, extent]);

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.measuringRow}>
        <View
          testID="candle-plot"
          style={styles.plot}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        />
        <AppText variant="figureCaption">
          {getLongestPriceLabel(series.candles, series.instrument)}
        </AppText>
      </View>
      <CandleReadout store={store} series={series} />
      {width > 0 && (
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View collapsable={false}>
            <ChartPanes store={store} series={series} plotWidth={width} />
          </View>
        </GestureDetector>
      )}
      <ChartControls store={store} extent={extent} />
    </View>
  );
});

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs },
  // An invisible row that gives the plot the width that the price axis leaves, at any text size.
  measuringRow: {
    position: 'absolute',
    width: '100%',
    flexDirection: 'row',
    gap: SPACING.sm,
    opacity: 0,
  },
  plot: { flex: 1 },
});
