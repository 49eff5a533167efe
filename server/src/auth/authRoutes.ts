import {
  codeRequestSchema,
  codeVerificationSchema,
  signInReplySchema,
  userSchema,
  userUpdateSchema,
} from '@hongpan/core/auth/authSchemas';
import { lockAlertsForEdit } from '../alerts/alertLocks';
import { runInTransaction } from '../database/pool';
import { createRateLimitHook } from '../http/rateLimits';
import type { ServerContext } from '../serverContext';
import { disconnectRoom } from '../socket/roomEvents';
import { getSession } from './guards';
import { createSession } from './sessions';
import { consumeSignInCode, sendSignInCode } from './signInCodes';
import { getSessionRoom, getUserRoom } from './socketSessions';
import { upsertUser } from './users';

/** For each IP address. signInLimits.ts holds the limits of each email address. */
const CODE_REQUESTS_PER_MINUTE = 3_000;

export function registerAuthRoutes(context: ServerContext): void {
  const { http, pool, guards, listener } = context;

  http.post(
    '/auth/request',
    {
      onRequest: createRateLimitHook(CODE_REQUESTS_PER_MINUTE),
      schema: { body: codeRequestSchema },
    },
    async ({ body }) => {
      await sendSignInCode(context, body.email, body.language);
      return {};
    },
  );

  http.post(
    '/auth/verify',
    { schema: { body: codeVerificationSchema, response: { 200: signInReplySchema } } },
    async ({ body }) => {
      const language = await consumeSignInCode(context, body.email, body.code);
      const user = await upsertUser(context, body.email, language);
      return { token: await createSession(context, user.id), user };
    },
  );

  http.post('/auth/sign-out', { onRequest: guards.requireUser }, async (request) => {
    const session = getSession(request);
    await runInTransaction(pool, async (client) => {
      await client.query('DELETE FROM sessions WHERE id = $1', [session.id]);
      await disconnectRoom(client, getSessionRoom(session.id));
    });
    // This server's VipTokenCache drops the token before the reply.
    await listener.waitForPendingMessages();
    return {};
  });

  http.get(
    '/me',
    { onRequest: guards.requireUser, schema: { response: { 200: userSchema } } },
    (request) => getSession(request).user,
  );

  http.patch(
    '/me',
    {
      onRequest: guards.requireUser,
      schema: { body: userUpdateSchema, response: { 200: userSchema } },
    },
    async (request) => {
      const { user } = getSession(request);
      const { language } = request.body;
      await pool.query('UPDATE users SET language = $2 WHERE id = $1', [user.id, language]);
      return { ...user, language };
    },
  );

  // Every table of user records references users with ON DELETE CASCADE.
  http.delete('/me', { onRequest: guards.requireUser }, async (request) => {
    const { user } = getSession(request);
    await runInTransaction(pool, async (client) => {
      await lockAlertsForEdit(client);
      await client.query('DELETE FROM users WHERE id = $1', [user.id]);
      await disconnectRoom(client, getUserRoom(user.id));
    });
    await listener.waitForPendingMessages();
    return {};
  });
}
