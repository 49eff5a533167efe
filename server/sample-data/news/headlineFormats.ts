import { SHARES_PER_LOT } from '@hongpan/core/markets/lots';

const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 8 });

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** `2026-09-01` → `9/1`. */
export function formatDay(date: string): string {
  return date.slice(5).split('-').map(Number).join('/');
}

export function formatLots(shareCount: number): string {
  return `${formatNumber(Math.round(Math.abs(shareCount) / SHARES_PER_LOT))} 張`;
}

export function formatRatio(ratio: number): string {
  return `${(ratio * 100).toFixed(2)}%`;
}

/** Formats an amount of thousand TWD in 億. */
export function formatThousands(amount: number): string {
  return `${formatNumber(Math.round(amount / 1e3) / 100)} 億元`;
}

/** Words the change from `baseValue` to `value`: `上漲 1.20%`. */
export function describeChange(
  value: number,
  baseValue: number,
  [riseVerb, fallVerb] = ['上漲', '下跌'],
): string {
  if (value === baseValue) return '持平';
  return `${value > baseValue ? riseVerb : fallVerb} ${formatRatio(Math.abs(value / baseValue - 1))}`;
}
