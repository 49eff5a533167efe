import Big from 'big.js';
import type { Language } from '../i18n/defineMessages';

export type OptionalNumber = number | null | undefined;

/** Shown for a value that is unknown. */
export const MISSING_VALUE = '—';

const MINUS_SIGN = '−';

const AMOUNT_UNITS: Record<Language, { size: number; suffix: string }[]> = {
  en: [
    { size: 1e12, suffix: 'T' },
    { size: 1e9, suffix: 'B' },
    { size: 1e6, suffix: 'M' },
  ],
  'zh-TW': [
    { size: 1e12, suffix: '兆' },
    { size: 1e8, suffix: '億' },
    { size: 1e4, suffix: '萬' },
  ],
};

/** Groups thousands, and shows from `minDecimals` to `maxDecimals` decimals as the value needs. */
export function formatNumber(
  value: OptionalNumber,
  minDecimals = 0,
  maxDecimals = minDecimals,
): string {
  if (typeof value !== 'number' || !Number.isFinite(value)) return MISSING_VALUE;

  const roundedValue = new Big(value).round(maxDecimals);
  const [integerDigits = '', fractionDigits = ''] = roundedValue.abs().toFixed().split('.');
  const sign = roundedValue.lt(0) ? MINUS_SIGN : '';
  const integer = integerDigits.replace(/\B(?=(\d{3})+$)/g, ',');
  const fraction = fractionDigits.padEnd(minDecimals, '0');
  return fraction ? `${sign}${integer}.${fraction}` : `${sign}${integer}`;
}

export function formatSignedNumber(
  value: OptionalNumber,
  minDecimals = 0,
  maxDecimals = minDecimals,
): string {
  const text = formatNumber(value, minDecimals, maxDecimals);
  const isPositive = (value ?? 0) > 0 && /[1-9]/.test(text);
  return isPositive ? `+${text}` : text;
}

/** Returns the number of decimals that shows `digitCount` significant digits of `value`. */
export function countDecimals(value: number, digitCount: number): number {
  return Math.max(0, digitCount - 1 - Math.floor(Math.log10(Math.abs(value) || 1)));
}

function appendPercentSign(text: string): string {
  return text === MISSING_VALUE ? text : `${text}%`;
}

/** 1.5 → `1.50%`. */
export function formatPercent(percent: OptionalNumber, decimals = 2): string {
  return appendPercentSign(formatNumber(percent, decimals));
}

/** 1.5 → `+1.50%`. */
export function formatSignedPercent(percent: OptionalNumber, decimals = 2): string {
  return appendPercentSign(formatSignedNumber(percent, decimals));
}

/** Shortens a large amount: 123,456,789 → `123.5M` or `1.23億`. */
export function formatLargeAmount(amount: OptionalNumber, language: Language): string {
  const unit = AMOUNT_UNITS[language].find(({ size }) => Math.abs(amount ?? 0) >= size);
  if (!amount || !unit) return formatNumber(amount);
  const unitCount = amount / unit.size;
  return formatNumber(unitCount, 0, Math.min(2, countDecimals(unitCount, 4))) + unit.suffix;
}
