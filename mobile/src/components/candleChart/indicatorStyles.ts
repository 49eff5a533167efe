import type { CandleIndicatorKey } from '@hongpan/core/candles/candleIndicators';
import type { ColorName } from '../../theme/colors';
import type { IndicatorPaneName } from './chartPreferenceStore';

export interface IndicatorLine {
  key: CandleIndicatorKey;
  /** The abbreviation that Taiwanese charts use, in both languages. */
  label: string;
  color: ColorName;
}

interface IndicatorPaneStyle {
  lines: IndicatorLine[];
  /** Drawn as bars from zero. */
  histogram?: Omit<IndicatorLine, 'color'>;
  /** The values that the scale always includes. */
  baseRange: number[];
  gridValues: number[];
}

export const AVERAGE_LINES: IndicatorLine[] = [
  { key: 'ma5', label: 'MA5', color: 'warning' },
  { key: 'ma20', label: 'MA20', color: 'selection' },
  { key: 'ma60', label: 'MA60', color: 'textSecondary' },
];

export const INDICATOR_PANES: Record<IndicatorPaneName, IndicatorPaneStyle> = {
  KD: {
    lines: [
      { key: 'k', label: 'K9', color: 'warning' },
      { key: 'd', label: 'D9', color: 'selection' },
    ],
    baseRange: [0, 100],
    gridValues: [20, 80],
  },
  RSI: {
    lines: [{ key: 'rsi', label: 'RSI14', color: 'warning' }],
    baseRange: [20, 80],
    gridValues: [30, 70],
  },
  MACD: {
    lines: [
      { key: 'macd', label: 'DIF', color: 'warning' },
      { key: 'signal', label: 'MACD', color: 'selection' },
    ],
    histogram: { key: 'histogram', label: 'OSC' },
    baseRange: [0],
    gridValues: [0],
  },
};
