import { syncReplySchema, syncRequestSchema } from '@hongpan/core/watchlists/syncSchemas';
import { getSession } from '../auth/guards';
import { announceAccountChange } from '../auth/socketSessions';
import type { ServerContext } from '../serverContext';
import { syncWatchlists } from './syncWatchlists';

export function registerWatchlistRoutes(context: ServerContext): void {
  const { http, pool, guards } = context;

  http.post(
    '/watchlists/sync',
    {
      onRequest: guards.requireUser,
      schema: { body: syncRequestSchema, response: { 200: syncReplySchema } },
      compress: {},
    },
    async (request) => {
      const { user } = getSession(request);
      const reply = await syncWatchlists(context, user.id, request.body.mutations);
      if (reply.results.some((result) => result.status === 'applied')) {
        await announceAccountChange(pool, user.id);
      }
      return reply;
    },
  );
}
