import { TradingCalendar } from '@hongpan/core/markets/tradingCalendar';
import { expect, test } from 'vitest';
import { isFeedStalled } from './feedStall';

/** Times are `DDTHH:mm` in September 2026, in Taipei. The 11th is a Friday. */
function checkStall(receivedAt, now, overrides = {}) {
  const formatTimestamp = (time) => `2026-09-${time}:00+08:00`;
  const activity = { market: 'TWSE', received_at: formatTimestamp(receivedAt), ...overrides };
  return isFeedStalled(activity, new TradingCalendar([]), Date.parse(formatTimestamp(now)));
}

test.each([
  ['3 minutes of silence', '11T10:00', '11T10:03'],
  ["silence from Friday's close to after Monday's open", '11T13:30', '14T09:03'],
  ['silence that began before the closing auction', '11T13:00', '11T13:29'],
  [
    'a delayed feed that is silent 23 minutes after the open',
    '10T13:30',
    '11T09:23',
    { delayed: true },
  ],
])('%s is a stall', (_description, ...input) => {
  expect(checkStall(...input)).toBe(true);
});

test.each([
  ['2 minutes of silence', '11T10:00', '11T10:02'],
  ['silence after the close', '11T10:00', '11T14:00'],
  ['the first minute of a session', '10T13:30', '11T09:01'],
  ['the closing auction', '11T13:25', '11T13:29'],
  ['the first minute after a lunch break', '11T12:00', '11T13:01', { market: 'HK' }],
  ["a delayed feed's first 20 minutes", '10T13:30', '11T09:20', { delayed: true }],
  ['a feed that has been off for a whole session', '09T13:30', '11T10:00'],
])('%s is no stall', (_description, ...input) => {
  expect(checkStall(...input)).toBe(false);
});
