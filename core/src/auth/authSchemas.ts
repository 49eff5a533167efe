import { z } from 'zod';
import { timestampSchema } from '../api/commonSchemas';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const SIGN_IN_RESEND_INTERVAL_SECONDS = 60;

// RFC 5321 limits an address to 254 characters.
const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());

const signInCodeSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .length(SIGN_IN_CODE_LENGTH)
  .regex(/^\d+$/, 'must contain only digits');

const languageSchema = z.enum(['zh-TW', 'en']);
export type Language = z.infer<typeof languageSchema>;

const tierSchema = z.enum(['free', 'vip']);
export type Tier = z.infer<typeof tierSchema>;

export const userSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  created_at: timestampSchema,
  /** The tier at the time of the reply: `free` once `vip_expires_at` has passed. */
  tier: tierSchema,
  vip_expires_at: timestampSchema.nullable(),
  is_trial_available: z.boolean(),
  /** The language of the emails that the user receives. */
  language: languageSchema,
});
export type User = z.infer<typeof userSchema>;

export const codeRequestSchema = z.object({
  email: emailSchema,
  language: languageSchema.default('zh-TW'),
});

export const codeVerificationSchema = z.object({ email: emailSchema, code: signInCodeSchema });

export const signInReplySchema = z.object({ token: z.string(), user: userSchema });
export type SignInReply = z.infer<typeof signInReplySchema>;

export const userUpdateSchema = userSchema.pick({ language: true });
