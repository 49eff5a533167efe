import { dataDatesSchema } from '@hongpan/core/research/indicatorSchemas';
import { useApiQuery } from './useApiQuery';

export function useDataDates() {
  return useApiQuery({ path: '/indicators/dates', replySchema: dataDatesSchema });
}
