import type { BarsReply, ChartRange } from '@hongpan/core/quotes/barSchemas';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBars } from '../../api/useBars';
import type { PricedInstrument } from '../../format/prices';
import { useQuote } from '../../quotes/quoteHooks';
import { AppText } from '../AppText';
import { QueryContent } from '../QueryContent';
import { SkeletonBlock } from '../Skeleton';
import { PricePlot } from './PricePlot';
import { applyLiveQuote, createPriceSeries } from './priceSeries';
import { VOLUME_HEIGHT } from './VolumeBars';

/** The readout above the plot and the time axis below it. */
const TEXT_LINES_HEIGHT = 44;

interface PriceChartProps {
  instrument: PricedInstrument;
  range: ChartRange;
  plotHeight: number;
}

/** The live line chart of one range, with its own loading, empty and error states. */
export function PriceChart(props: PriceChartProps) {
  const { instrument, range, plotHeight } = props;
  const barsQuery = useBars(instrument.symbol, range);
  const [width, setWidth] = useState(0);
  const minHeight = plotHeight + VOLUME_HEIGHT + TEXT_LINES_HEIGHT;

  return (
    <View
      testID="price-chart"
      style={[styles.container, { minHeight }]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <QueryContent query={barsQuery} skeleton={<SkeletonBlock height={minHeight} />}>
        {(bars) =>
          width > 0 && (
            <LivePlot key={`${instrument.symbol} ${range}`} {...props} bars={bars} width={width} />
          )
        }
      </QueryContent>
    </View>
  );
}

function LivePlot({
  instrument,
  range,
  plotHeight,
  bars,
  width,
}: PriceChartProps & { bars: BarsReply; width: number }) {
  const { t } = useTranslation();
  const { market } = instrument;
  const quote = useQuote(instrument.symbol);
  const barSeries = useMemo(() => createPriceSeries(bars, market, range), [bars, market, range]);
  const liveSeries = useMemo(
    () => (quote ? applyLiveQuote(barSeries, market, quote) : barSeries),
    [barSeries, market, quote],
  );
  // Redrawing the line costs more than a price cell does, so it yields to touches and other ticks.
  const deferredSeries = useDeferredValue(liveSeries);

  if (deferredSeries.points.length === 0) {
    return (
      <AppText color="textHint" style={styles.emptyMessage}>
        {t('quote.chart.empty')}
      </AppText>
    );
  }
  return (
    <PricePlot
      instrument={instrument}
      liveSeries={deferredSeries}
      width={width}
      height={plotHeight}
    />
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  emptyMessage: { textAlign: 'center' },
});
