import { expect, test } from 'vitest';
import { parseSettings, settingsSchema } from './settings';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://hongpan@database.example.com/hongpan',
  SMTP_URL: 'smtp://mail.example.com:587',
  MAIL_FROM: 'Hongpan <no-reply@example.com>',
  AUTH_SECRET: '0123456789abcdef',
};

test('defaults to loopback, with the feed route and metrics off', () => {
  const settings = parseSettings(settingsSchema, { ...REQUIRED_SETTINGS, FEED_TOKEN: '' });

  expect(settings).toEqual({
    ...REQUIRED_SETTINGS,
    HOST: '127.0.0.1',
    PORT: 3000,
    LOG_LEVEL: 'warn',
    METRICS_HOST: '127.0.0.1',
  });
});

test('names every missing setting in one message', () => {
  expect(() => parseSettings(settingsSchema, {})).toThrow(
    /DATABASE_URL must.*SMTP_URL must.*MAIL_FROM must.*AUTH_SECRET must/s,
  );
});

test.each([
  ['PORT', '70000', 'PORT must be a whole number from 0 to 65535'],
  ['AUTH_SECRET', 'short', 'AUTH_SECRET must have at least 16 characters'],
  ['DATABASE_URL', 'hongpan', 'DATABASE_URL must be postgres://'],
  ['PURCHASE_URL', 'example.com/vip', 'PURCHASE_URL must be an https: or mailto: URL'],
  ['TRUSTED_PROXIES', '10.0.0.0/8, true', 'must be an IP address or a CIDR range'],
])('rejects %s=%s', (name, value, expectedMessage) => {
  const environment = { ...REQUIRED_SETTINGS, [name]: value };

  expect(() => parseSettings(settingsSchema, environment)).toThrow(expectedMessage);
});
