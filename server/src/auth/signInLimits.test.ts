import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { checkFailureLimit, checkRequestLimits } from './signInLimits';

const NOW = DateTime.fromISO('2026-09-11T02:00:00Z', { zone: 'utc' });

function createRequests(agesInMinutes, failure_count = 0) {
  return agesInMinutes.map((minutes) => ({
    requested_at: NOW.minus({ minutes }).toISO(),
    failure_count,
  }));
}

test('allows a request one minute after the previous one', () => {
  expect(() => checkRequestLimits(createRequests([1]), NOW)).not.toThrow();
});

test('refuses a second request within a minute', () => {
  expect(() => checkRequestLimits(createRequests([0.9]), NOW)).toThrow('one code every 60 s');
});

test('refuses a sixth request within an hour', () => {
  expect(() => checkRequestLimits(createRequests([2, 4, 6, 8, 59]), NOW)).toThrow(
    '5 codes an hour',
  );
});

test('allows a sixth request once the first is an hour old', () => {
  expect(() => checkRequestLimits(createRequests([2, 4, 6, 8, 60]), NOW)).not.toThrow();
});

test('refuses an address with 15 failures within a day', () => {
  expect(() => checkFailureLimit(createRequests([5, 600, 1439], 5), NOW)).toThrow('15 wrong codes');
});

test('stops counting failures after a day', () => {
  expect(() => checkFailureLimit(createRequests([5, 600, 1440], 5), NOW)).not.toThrow();
});
