import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { writeStoredValue } from '../storage/storedValue';
import { startQuoteCacheWrites } from './quoteCacheStorage';
import { createQuoteStore, storeQuotes } from './quoteStore';

vi.mock('../storage/storedValue', () => ({ writeStoredValue: vi.fn(() => Promise.resolve()) }));

beforeEach(() => {
  vi.useFakeTimers();
  writeStoredValue.mockClear();
});
afterEach(() => vi.useRealTimers());

test('10 s of continuous ticks are written twice', async () => {
  const store = createQuoteStore(null);
  startQuoteCacheWrites(store);
  setInterval(() => storeQuotes(store, [{ symbol: '2330', last: 2410 }]), 250);

  await vi.advanceTimersByTimeAsync(10_000);

  expect(writeStoredValue).toHaveBeenCalledTimes(2);
});

test('an unchanged store is not written', async () => {
  startQuoteCacheWrites(createQuoteStore(null));

  await vi.advanceTimersByTimeAsync(10_000);

  expect(writeStoredValue).not.toHaveBeenCalled();
});
