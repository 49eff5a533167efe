import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { ConfigurationError } from './configurationError';
import { LOG_LEVELS } from './http/logOptions';

const ENV_FILE_PATH = fileURLToPath(new URL('../../.env', import.meta.url));

const SECRET_MESSAGE = 'must have at least 16 characters; `openssl rand -hex 32` makes one';

const portSchema = z.coerce
  .number('must be a whole number from 0 to 65535')
  .int()
  .min(0)
  .max(65_535);

const addressRangeSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must be an IP address or a CIDR range',
);

export const settingsSchema = z.object({
  DATABASE_URL: z
    .string('must be postgres://USER:PASSWORD@HOST:PORT/DATABASE')
    .regex(/^postgres(ql)?:\/\//),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be smtp[s]://USER:PASSWORD@HOST:PORT' }),
  MAIL_FROM: z.string('must be the sender of emails, such as no-reply@example.com').includes('@'),
  AUTH_SECRET: z.string(SECRET_MESSAGE).min(16),
  FEED_TOKEN: z.string().optional(),
  PURCHASE_URL: z
    .url({ protocol: /^(https|mailto)$/, error: 'must be an https: or mailto: URL' })
    .optional(),
  LOG_LEVEL: z.enum(LOG_LEVELS, 'must be silent, error, warn, info or debug').default('warn'),
  TRUSTED_PROXIES: z
    .string()
    .transform((text) => text.split(',').map((range) => range.trim()))
    .pipe(z.array(addressRangeSchema))
    .optional(),
  REQUESTS_PER_MINUTE: z.coerce.number('must be a positive whole number').int().min(1).optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
});

/** An empty variable counts as missing. Throws one ConfigurationError that lists every problem. */
export function parseSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: NodeJS.ProcessEnv,
): Settings {
  const entries = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = schema.safeParse(Object.fromEntries(entries));
  if (!error) return data;

  const problems = error.issues.map(({ path, message }) => `\n  ${path.join('.')} ${message}`);
  throw new ConfigurationError(
    `Set these in the environment or in .env (see .env.example):${problems.join('')}`,
  );
}

/** Reads the environment, and `.env` for the variables that the environment lacks. */
export function loadSettings<Settings>(schema: z.ZodType<Settings>): Settings {
  if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);
  return parseSettings(schema, process.env);
}
