import type { CandlePeriod, CandlesReply } from '@hongpan/core/candles/candleSchemas';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import { useTranslation } from 'react-i18next';
import { useCandles } from '../../api/useCandles';
import type { PricedInstrument } from '../../format/prices';
import { EmptyState } from '../EmptyState';
import { QueryContent } from '../QueryContent';
import { SkeletonBlock } from '../Skeleton';
import { PRICE_PANE_HEIGHT } from './chartLayout';
import { INDICATOR_PANE_HEIGHT } from './IndicatorPane';
import { InteractiveChart } from './InteractiveChart';
import { useCandleSeries } from './useCandleSeries';

/** The readouts, the date axis and the controls. */
const TEXT_LINES_HEIGHT = 144;
const SKELETON_HEIGHT = PRICE_PANE_HEIGHT + INDICATOR_PANE_HEIGHT + TEXT_LINES_HEIGHT;

interface CandleChartProps {
  instrument: PricedInstrument;
  period: CandlePeriod;
}

/** The live candlestick chart of one period, with its own loading, empty and error states. */
export function CandleChart(props: CandleChartProps) {
  const { instrument, period } = props;
  const candlesQuery = useCandles(instrument.symbol, period);

  return (
    <QueryContent query={candlesQuery} skeleton={<SkeletonBlock height={SKELETON_HEIGHT} />}>
      {(reply) => <LiveChart key={`${instrument.symbol} ${period}`} {...props} reply={reply} />}
    </QueryContent>
  );
}

function LiveChart({ instrument, period, reply }: CandleChartProps & { reply: CandlesReply }) {
  const { t } = useTranslation();
  const series = useCandleSeries(instrument, period, reply);

  if (!series) {
    return (
      <EmptyState
        icon={ChartCandlestick}
        title={t('candles.empty')}
        hint={t('candles.emptyHint')}
      />
    );
  }
  return <InteractiveChart series={series} />;
}
