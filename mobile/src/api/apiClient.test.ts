import { afterEach, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { ApiClient } from './apiClient';

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

test('times out after 10 s on a response body that never settles', async () => {
  vi.useFakeTimers();
  vi.stubGlobal('fetch', async () => ({ status: 200, text: () => new Promise(() => undefined) }));
  const apiClient = new ApiClient('https://api.example.com', { getToken: () => null });

  const result = apiClient
    .sendRequest({ path: '/markets', replySchema: z.unknown() })
    .catch((error) => error);
  await vi.advanceTimersByTimeAsync(10_000);

  expect(await result).toMatchObject({ status: null, code: 'timeout' });
});
