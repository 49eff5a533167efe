import {
  MAX_STRATEGY_COUNT,
  strategyFieldsSchema,
  strategyListSchema,
  strategySchema,
  type Strategy,
  type StrategyFields,
} from '@hongpan/core/research/screenerSchemas';
import { getSession } from '../auth/guards';
import { lockUser } from '../auth/users';
import { runInTransaction } from '../database/pool';
import { HttpError } from '../http/httpError';
import type { ServerContext } from '../serverContext';

const paramsSchema = strategySchema.pick({ id: true });

function insertStrategy(
  { pool, clock }: ServerContext,
  userId: string,
  { name, rules }: StrategyFields,
): Promise<Strategy> {
  return runInTransaction(pool, async (client) => {
    // The lock keeps two devices from passing the limit together.
    await lockUser(client, userId, clock.getTime());
    const { rows } = await client.query<Strategy>(
      `INSERT INTO screen_strategies (user_id, name, rules)
       SELECT $1, $2, $3 WHERE (SELECT count(*) FROM screen_strategies WHERE user_id = $1) < $4
       RETURNING id, name, rules`,
      [userId, name, JSON.stringify(rules), MAX_STRATEGY_COUNT],
    );
    if (rows[0]) return rows[0];
    throw new HttpError(
      400,
      'strategy_limit',
      `An account has at most ${MAX_STRATEGY_COUNT} strategies.`,
    );
  });
}

export function registerStrategyRoutes(context: ServerContext): void {
  const { http, pool, guards } = context;

  http.get(
    '/strategies',
    { onRequest: guards.requireVip, schema: { response: { 200: strategyListSchema } } },
    async (request) => {
      const { rows } = await pool.query<Strategy>(
        'SELECT id, name, rules FROM screen_strategies WHERE user_id = $1 ORDER BY creation_index',
        [getSession(request).user.id],
      );
      return { items: rows };
    },
  );

  http.post(
    '/strategies',
    {
      onRequest: guards.requireVip,
      schema: { body: strategyFieldsSchema, response: { 200: strategySchema } },
    },
    (request) => insertStrategy(context, getSession(request).user.id, request.body),
  );

  http.patch(
    '/strategies/:id',
    {
      onRequest: guards.requireVip,
      schema: {
        params: paramsSchema,
        body: strategyFieldsSchema.partial(),
        response: { 200: strategySchema },
      },
    },
    async (request) => {
      const { id } = request.params;
      const { name, rules } = request.body;
      const { rows } = await pool.query<Strategy>(
        `UPDATE screen_strategies SET name = coalesce($3, name), rules = coalesce($4, rules)
         WHERE user_id = $1 AND id = $2 RETURNING id, name, rules`,
        [getSession(request).user.id, id, name, rules && JSON.stringify(rules)],
      );
      if (!rows[0]) throw new HttpError(404, 'not_found', `No strategy has id ${id}.`);
      return rows[0];
    },
  );

  http.delete(
    '/strategies/:id',
    { onRequest: guards.requireVip, schema: { params: paramsSchema } },
    async (request) => {
      await pool.query('DELETE FROM screen_strategies WHERE user_id = $1 AND id = $2', [
        getSession(request).user.id,
        request.params.id,
      ]);
      return {};
    },
  );
}
