import { afterEach, expect, test, vi } from 'vitest';
import createConfig from './app.config';

afterEach(() => vi.unstubAllEnvs());

test('passes the API origin to the app without a trailing slash', () => {
  vi.stubEnv('HONGPAN_API_URL', 'https://api.example.com/');

  expect(createConfig().extra).toEqual({ apiUrl: 'https://api.example.com' });
});

test.each([undefined, 'api.example.com', 'http://api.example.com', 'https://example.com/api'])(
  'fails the build when HONGPAN_API_URL is %s',
  (apiUrl) => {
    vi.stubEnv('HONGPAN_API_URL', apiUrl);

    expect(createConfig).toThrow('HONGPAN_API_URL must be an HTTPS origin');
  },
);
