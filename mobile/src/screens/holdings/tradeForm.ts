import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import {
  convertToShares,
  QUANTITY_UNITS,
  SHARES_PER_LOT,
  type QuantityUnit,
} from '@hongpan/core/markets/lots';
import { isTaiwanMarket } from '@hongpan/core/markets/marketSchemas';
import { parseTypedNumber } from '@hongpan/core/numbers/parseTypedNumber';
import type { Trade } from '@hongpan/core/watchlists/trades';
import { holdingAmountSchema, tradeDateSchema } from '@hongpan/core/watchlists/watchlistSchemas';
import Big from 'big.js';
import { z } from 'zod';

export type TradeFields = Pick<Trade, 'shares' | 'price' | 'date'>;

const typedAmountSchema = z.string().transform(parseTypedNumber).pipe(holdingAmountSchema);

const formFieldsSchema = z.object({
  quantity: typedAmountSchema,
  unit: z.enum(QUANTITY_UNITS),
  price: typedAmountSchema,
  date: tradeDateSchema,
});
type TradeFormValues = z.input<typeof formFieldsSchema>;

export function getTradingUnit(instrument: Instrument | undefined): QuantityUnit {
  return instrument && isTaiwanMarket(instrument.market) ? 'lots' : 'shares';
}

/** Converts the form's text to a trade's fields. `today` is the latest date that it accepts. */
export function createTradeFormSchema(today: string) {
  return formFieldsSchema.transform(({ quantity, unit, price, date }, context): TradeFields => {
    const shares = convertToShares(quantity, unit);
    if (!holdingAmountSchema.safeParse(shares).success)
      context.addIssue({ code: 'custom', path: ['quantity'] });
    if (date > today) context.addIssue({ code: 'custom', path: ['date'] });
    return { shares, price, date };
  });
}

/** A quantity is shown in lots only if the instrument has lots and the trade has no odd shares. */
export function convertToFormValues(
  { shares, price, date }: TradeFields,
  hasLots: boolean,
): TradeFormValues {
  const isInLots = hasLots && shares % SHARES_PER_LOT === 0;
  return {
    quantity: new Big(shares).div(isInLots ? SHARES_PER_LOT : 1).toFixed(),
    unit: isInLots ? 'lots' : 'shares',
    price: new Big(price).toFixed(),
    date,
  };
}
