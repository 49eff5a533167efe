import { candlePeriodSchema } from '@hongpan/core/candles/candleSchemas';
import { z } from 'zod';
import { loadPersistentStore } from '../../storage/persistentStore';

/** The line chart, or the candlesticks of one period. */
export const CHART_VIEWS = ['line', ...candlePeriodSchema.options] as const;

export const INDICATOR_PANE_NAMES = ['KD', 'RSI', 'MACD'] as const;
export type IndicatorPaneName = (typeof INDICATOR_PANE_NAMES)[number];

const chartPreferencesSchema = z.object({
  view: z.enum(CHART_VIEWS),
  pane: z.enum(INDICATOR_PANE_NAMES),
});
export type ChartPreferences = z.infer<typeof chartPreferencesSchema>;

export function loadChartPreferenceStore(onWriteError: () => void) {
  return loadPersistentStore<ChartPreferences>(
    { key: 'hongpan.chartPreferences', schema: chartPreferencesSchema, migrations: [] },
    { view: 'line', pane: 'KD' },
    onWriteError,
  );
}
