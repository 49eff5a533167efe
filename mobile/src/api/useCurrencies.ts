import { currencyListSchema } from '@hongpan/core/fx/fxSchemas';
import { useApiQuery } from './useApiQuery';

export function useCurrencies() {
  return useApiQuery(
    { path: '/currencies', replySchema: currencyListSchema },
    { isPersisted: true },
  );
}
