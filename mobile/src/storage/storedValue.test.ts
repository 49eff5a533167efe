import { beforeEach, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { readStoredValue, writeStoredValue } from './storedValue';

const storedTexts = vi.hoisted(() => new Map());

vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getItem: async (key) => storedTexts.get(key) ?? null,
    setItem: async (key, text) => storedTexts.set(key, text),
    removeItem: async (key) => storedTexts.delete(key),
  },
}));

const FORMAT = { key: 'symbol', schema: z.string(), migrations: [] };

beforeEach(() => storedTexts.clear());

test('reads the value that was written', async () => {
  await writeStoredValue(FORMAT, '0050');

  expect(await readStoredValue(FORMAT)).toBe('0050');
});

test('migrates a value of an older version', async () => {
  await writeStoredValue(FORMAT, '0050');
  const listFormat = { ...FORMAT, schema: z.array(z.string()), migrations: [(symbol) => [symbol]] };

  expect(await readStoredValue(listFormat)).toEqual(['0050']);
});

test.each([
  ['truncated JSON', '{"version":1,"val'],
  ['a value that fails the schema', '{"version":1,"value":50}'],
  ['a newer version', '{"version":2,"value":"0050"}'],
])('keeps %s after the next write', async (_description, unreadableText) => {
  storedTexts.set('symbol', unreadableText);
  await readStoredValue(FORMAT);

  await writeStoredValue(FORMAT, '2330');

  expect([...storedTexts.values()]).toContain(unreadableText);
});
