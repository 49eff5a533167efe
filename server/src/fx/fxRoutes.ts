import { getCurrency } from '@hongpan/core/fx/currencies';
import { listKnownCurrencies } from '@hongpan/core/fx/currencyPairs';
import { currencyListSchema } from '@hongpan/core/fx/fxSchemas';
import type { ServerContext } from '../serverContext';

export function registerFxRoutes({ http, instruments }: ServerContext): void {
  http.get('/currencies', { schema: { response: { 200: currencyListSchema } } }, () => {
    const symbols = instruments.listInstruments().map((instrument) => instrument.symbol);
    return { items: listKnownCurrencies(symbols).map(getCurrency) };
  });
}
