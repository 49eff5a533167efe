import { COMMODITY_TERMS } from '@hongpan/core/globalMarkets/commodities';
import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import type { TFunction } from 'i18next';

/** Returns the currency, with the quantity for a commodity: `HKD`, `USD/oz`. */
export function formatPriceUnit({ symbol, currency }: Instrument, t: TFunction): string {
  const unit = COMMODITY_TERMS.get(symbol)?.unit;
  return unit ? `${currency}/${t(`global.units.${unit}`)}` : currency;
}
