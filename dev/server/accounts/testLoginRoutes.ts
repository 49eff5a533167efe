import { emailSchema } from '@hongpan/core/auth/authSchemas';
import { calculateHmac } from '@hongpan/server/auth/hashes';
import { sendSignInCode } from '@hongpan/server/auth/signInCodes';
import { upsertUser } from '@hongpan/server/auth/users';
import { announceAccountChange } from '@hongpan/server/auth/socketSessions';
import type { ServerContext } from '@hongpan/server/serverContext';
import { z } from 'zod';
import type { LocalMailServer } from './localMailServer';
import { addSampleGroups } from './sampleGroups';
import { setSubscription, subscriptionSchema } from './testSubscriptions';

const testLoginSchema = z.object({
  subscription: subscriptionSchema,
  /** Defaults to `<subscription>@hongpan.test`. A test passes its own for a fresh account. */
  email: emailSchema.optional(),
});

export function registerTestLoginRoutes(context: ServerContext, mailServer: LocalMailServer): void {
  const { http, pool, authSecret } = context;

  // Sets an account's subscription, and emails it a code. The reply is the body for /auth/verify.
  http.post('/dev/test-logins', { schema: { body: testLoginSchema } }, async ({ body }) => {
    const email = body.email ?? `${body.subscription}@hongpan.test`;
    const user = await upsertUser(context, email, 'en');
    if (!body.email && body.subscription === 'expired') await addSampleGroups(context, user.id);
    await setSubscription(context, user.id, body.subscription);
    await announceAccountChange(pool, user.id);

    // Deleting the earlier codes resets the sign-in limits, so that a login can be repeated.
    await pool.query('DELETE FROM sign_in_codes WHERE email_hmac = $1', [
      calculateHmac(authSecret, email),
    ]);
    await sendSignInCode(context, email, user.language);
    return { email, code: mailServer.findSignInCode(email) };
  });

  http.get(
    '/dev/inbox',
    { schema: { querystring: z.object({ email: emailSchema }) } },
    ({ query }) => ({
      sign_in_code: mailServer.findSignInCode(query.email),
      items: mailServer.messages.filter((message) => message.to === query.email),
    }),
  );
}
