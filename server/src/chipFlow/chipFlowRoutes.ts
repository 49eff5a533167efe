import { chipFlowSchema } from '@hongpan/core/chipFlow/chipFlowSchemas';
import { symbolParamsSchema } from '@hongpan/core/instruments/symbols';
import type { ServerContext } from '../serverContext';
import { loadChipFlow } from './loadChipFlow';

export function registerChipFlowRoutes(context: ServerContext): void {
  const { http, pool, instruments, marketStatus } = context;

  http.get(
    '/chip-flow/:symbol',
    { schema: { params: symbolParamsSchema, response: { 200: chipFlowSchema } } },
    ({ params }) =>
      loadChipFlow(pool, marketStatus.calendar, instruments.requireInstrument(params.symbol)),
  );
}
