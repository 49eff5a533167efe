import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import { isTaiwanMarket } from '@hongpan/core/markets/marketSchemas';
import { parseTypedNumber } from '@hongpan/core/numbers/parseTypedNumber';
import {
  holdingAmountSchema,
  holdingFieldsSchema,
  type Holding,
} from '@hongpan/core/watchlists/watchlistSchemas';
import Big from 'big.js';
import { z } from 'zod';
import { SHARES_PER_LOT } from '../../format/prices';

export const QUANTITY_UNITS = ['lots', 'shares'] as const;

const typedAmountSchema = z.string().transform(parseTypedNumber).pipe(holdingAmountSchema);

const formFieldsSchema = z.object({
  quantity: typedAmountSchema,
  unit: z.enum(QUANTITY_UNITS),
  cost_price: typedAmountSchema,
  bought_on: holdingFieldsSchema.shape.bought_on,
});
type HoldingFormValues = z.input<typeof formFieldsSchema>;

export function getTradingUnit(instrument: Instrument | undefined): HoldingFormValues['unit'] {
  return instrument && isTaiwanMarket(instrument.market) ? 'lots' : 'shares';
}

/** Converts the form's text to a holding's fields. `today` is the latest date that it accepts. */
export function createHoldingFormSchema(today: string) {
  return formFieldsSchema.transform(({ quantity, unit, cost_price, bought_on }, context) => {
    const shares = new Big(quantity).times(unit === 'lots' ? SHARES_PER_LOT : 1).toNumber();
    if (!holdingAmountSchema.safeParse(shares).success)
      context.addIssue({ code: 'custom', path: ['quantity'] });
    if (bought_on > today) context.addIssue({ code: 'custom', path: ['bought_on'] });
    return { shares, cost_price, bought_on };
  });
}

/** A quantity is shown in lots only if the instrument has lots and the holding has no odd shares. */
export function convertToFormValues(holding: Holding, hasLots: boolean): HoldingFormValues {
  const isInLots = hasLots && holding.shares % SHARES_PER_LOT === 0;
  return {
    quantity: new Big(holding.shares).div(isInLots ? SHARES_PER_LOT : 1).toFixed(),
    unit: isInLots ? 'lots' : 'shares',
    cost_price: new Big(holding.cost_price).toFixed(),
    bought_on: holding.bought_on,
  };
}
