import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { SPACING } from '../../theme/layout';
import { AppText } from '../AppText';
import { AverageCostLine } from './AverageCostLine';
import { formatCandleDate } from './candleLabels';
import { createChartLayout } from './chartLayout';
import { Crosshair } from './Crosshair';
import { ExDateMarkers } from './ExDateMarkers';
import { IndicatorPane } from './IndicatorPane';
import type { InteractionStore } from './interactionStore';
import { PriceAxis } from './PriceAxis';
import { PricePane } from './PricePane';
import { IndicatorReadout } from './Readouts';
import { useAverageCost } from './useAverageCost';
import type { CandleSeries } from './useCandleSeries';
import { useChartPreferences } from './useChartPreferences';

interface ChartPanesProps {
  store: InteractionStore;
  series: CandleSeries;
  plotWidth: number;
}

/** Everything that a pan or a zoom redraws. */
export function ChartPanes({ store, series, plotWidth }: ChartPanesProps) {
  const { t } = useTranslation();
  const { instrument, period, candles, lastCandle, actions, exDates } = series;
  const { pane } = useChartPreferences();
  const averageCost = useAverageCost(instrument.symbol, actions, lastCandle.date);
  const viewport = useStore(store, (state) => state.viewport);
  const layout = createChartLayout(candles, viewport, plotWidth);
  const edgeCandles = layout.visibleCandles.filter(
    (_, index, { length }) => index === 0 || index === length - 1,
  );

  return (
    <View style={styles.panes}>
      <View>
        <View accessible role="img" aria-label={t('candles.label')}>
          <PricePane layout={layout} />
          <ExDateMarkers exDates={exDates} scale={layout.timeScale} />
          {averageCost !== null && (
            <AverageCostLine instrument={instrument} averageCost={averageCost} layout={layout} />
          )}
          <PriceAxis instrument={instrument} scale={layout.priceScale} lastCandle={lastCandle} />
        </View>
        <IndicatorReadout store={store} series={series} pane={pane} />
        <IndicatorPane pane={pane} layout={layout} />
        <Crosshair store={store} series={series} layout={layout} />
      </View>
      <View
        testID="date-axis"
        accessible
        style={[styles.dateAxis, { minWidth: edgeCandles.at(-1)?.x }]}
      >
        {edgeCandles.map((candle, index) => (
          <AppText key={index} variant="figureCaption" color="textHint">
            {formatCandleDate(candle, period)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Labels unmount during a pan, so none of them may be the target of its touch.
  panes: { pointerEvents: 'none' },
  dateAxis: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
});
