import { chipFlowSchema } from '@hongpan/core/chipFlow/chipFlowSchemas';
import { symbolSchema } from '@hongpan/core/instruments/symbols';
import { z } from 'zod';
import type { ServerContext } from '../serverContext';
import { loadChipFlow } from './loadChipFlow';

export function registerChipFlowRoutes(context: ServerContext): void {
  const { http, pool, instruments, marketStatus } = context;

  http.get(
    '/chip-flow/:symbol',
    { schema: { params: z.object({ symbol: symbolSchema }), response: { 200: chipFlowSchema } } },
    ({ params }) =>
      loadChipFlow(pool, marketStatus.calendar, instruments.requireInstrument(params.symbol)),
  );
}
