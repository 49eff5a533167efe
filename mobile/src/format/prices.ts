import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import { SHARES_PER_LOT } from '@hongpan/core/markets/lots';
import { isTaiwanMarket } from '@hongpan/core/markets/marketSchemas';
import { getTickSize } from '@hongpan/core/markets/tickSizes';
import { roundToDecimals } from '@hongpan/core/numbers/rounding';
import type { Language } from '../i18n/defineMessages';
import {
  countDecimals,
  formatLargeAmount,
  formatNumber,
  MISSING_VALUE,
  type OptionalNumber,
} from './numbers';

export type PricedInstrument = Pick<Instrument, 'symbol' | 'kind' | 'market'>;

const VOLUME_UNITS: Record<Language, { lots: string; shares: string }> = {
  en: { lots: 'lots', shares: 'sh' },
  'zh-TW': { lots: '張', shares: '股' },
};

function getDecimalRange(price: number, instrument: PricedInstrument): [min: number, max: number] {
  if (instrument.kind === 'fx') {
    const decimals = Math.max(2, countDecimals(price, price < 1 ? 4 : 5));
    return [decimals, decimals];
  }
  if (isTaiwanMarket(instrument.market) && instrument.kind !== 'index') {
    return [countDecimals(getTickSize(instrument.symbol, price), 1), 2];
  }
  return [2, Math.max(2, countDecimals(price, 4))];
}

export function formatPrice(price: OptionalNumber, instrument: PricedInstrument): string {
  return formatNumber(price, ...getDecimalRange(price ?? 0, instrument));
}

/** Rounds `change` to the precision at which `price` is shown. */
export function roundPriceChange(
  change: OptionalNumber,
  price: OptionalNumber,
  instrument: PricedInstrument,
): OptionalNumber {
  const [, maxDecimals] = getDecimalRange(price ?? 0, instrument);
  return change && roundToDecimals(change, maxDecimals);
}

/** Formats `change` with an arrow and the precision of `price`: `▼40`, `▲0.15`. */
export function formatPriceChange(
  change: OptionalNumber,
  price: OptionalNumber,
  instrument: PricedInstrument,
): string {
  const decimalRange = getDecimalRange(price ?? 0, instrument);
  const text = formatNumber(change && Math.abs(change), ...decimalRange);
  if (!change || !/[1-9]/.test(text)) return text;
  return (change > 0 ? '▲' : '▼') + text;
}

/** Taiwan counts volume in whole lots, and other markets in shares. */
export function formatVolume(
  shareCount: OptionalNumber,
  instrument: PricedInstrument,
  language: Language,
): string {
  if (typeof shareCount !== 'number') return MISSING_VALUE;
  if (!isTaiwanMarket(instrument.market)) return formatLargeAmount(shareCount, language);

  const units = VOLUME_UNITS[language];
  const lotCount = Math.floor(shareCount / SHARES_PER_LOT);
  return lotCount > 0 ? `${formatNumber(lotCount)} ${units.lots}` : `${shareCount} ${units.shares}`;
}
