import type { ScreenRule } from './screenerSchemas';

export const SCREENER_PRESETS = {
  high_yield: [
    { indicator: 'dividend_yield_pct', min: 5 },
    { indicator: 'consecutive_dividend_years', min: 5 },
  ],
  foreign_buying: [
    { indicator: 'foreign_consecutive_buy_days', min: 3 },
    { indicator: 'foreign_net_lots', min: 100 },
  ],
  trust_buying: [
    { indicator: 'trust_consecutive_buy_days', min: 3 },
    { indicator: 'bias_20d_pct', min: 0 },
  ],
  revenue_growth: [
    { indicator: 'revenue_yoy_pct', min: 20 },
    { indicator: 'revenue_ytd_yoy_pct', min: 10 },
  ],
  low_valuation: [
    { indicator: 'pe', max: 15 },
    { indicator: 'pb', max: 1.5 },
  ],
  high_quality: [
    { indicator: 'roe_pct', min: 15 },
    { indicator: 'gross_margin_pct', min: 30 },
    { indicator: 'debt_ratio_pct', max: 50 },
  ],
  near_high: [
    { indicator: 'drawdown_52w_pct', min: -5 },
    { indicator: 'bias_60d_pct', min: 0 },
  ],
  oversold: [
    { indicator: 'stochastic_k', max: 20 },
    { indicator: 'rsi_14d', max: 40 },
  ],
} satisfies Record<string, ScreenRule[]>;

export type PresetKey = keyof typeof SCREENER_PRESETS;

export const PRESET_KEYS = Object.keys(SCREENER_PRESETS) as PresetKey[];
