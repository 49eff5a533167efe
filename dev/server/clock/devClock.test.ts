import { TradingCalendar } from '@hongpan/core/markets/tradingCalendar';
import { createManualClock } from '@hongpan/server/test/testServer';
import { expect, test } from 'vitest';
import { DevClock } from './devClock';

const CALENDAR = new TradingCalendar([{ market: 'TWSE', date: '2027-01-01' }]);

function parseTaipeiTime(localTime) {
  return Date.parse(`${localTime}+08:00`);
}

function createClocks(systemTime, savedTime) {
  const systemClock = createManualClock(`${systemTime}+08:00`);
  const clock = new DevClock(CALENDAR, systemClock, savedTime && parseTaipeiTime(savedTime));
  return { systemClock, clock };
}

test.each([
  ['before the open', '2026-09-10T03:00', '2026-09-10T11:15'],
  ['at noon', '2026-09-10T12:00', '2026-09-10T12:00'],
  ['in the last hour of a session', '2026-09-10T13:00', '2026-09-11T11:15'],
  ['in the evening', '2026-09-10T21:00', '2026-09-11T11:15'],
  ['on a weekend', '2026-09-12T10:00', '2026-09-14T11:15'],
  ['on a holiday', '2027-01-01T10:00', '2027-01-04T11:15'],
])('starts mid-session %s', (_label, systemTime, expectedTime) => {
  const { clock } = createClocks(systemTime);

  expect(clock.getTime()).toBe(parseTaipeiTime(expectedTime));
});

test('resumes from a saved time that is ahead of the system clock', () => {
  const { clock } = createClocks('2026-09-10T03:00', '2026-09-15T11:40');

  expect(clock.getTime()).toBe(parseTaipeiTime('2026-09-15T11:40'));
});

test('ignores a saved time that the system clock has passed', () => {
  const { clock } = createClocks('2026-09-10T03:00', '2026-09-01T11:40');

  expect(clock.getTime()).toBe(parseTaipeiTime('2026-09-10T11:15'));
});

test('runs at the speed of the system clock', () => {
  const { clock, systemClock } = createClocks('2026-09-10T03:00');

  systemClock.setTime('2026-09-10T03:10+08:00');

  expect(clock.getTime()).toBe(parseTaipeiTime('2026-09-10T11:25'));
});

test('moves to the next trading day when the session would end', () => {
  const { clock, systemClock } = createClocks('2026-09-11T03:00');

  systemClock.setTime('2026-09-11T05:16+08:00');

  expect(clock.getTime()).toBe(parseTaipeiTime('2026-09-14T11:15'));
});

test('advances by minutes', () => {
  const { clock } = createClocks('2026-09-10T03:00');

  clock.advanceByMinutes(30);

  expect(clock.getTime()).toBe(parseTaipeiTime('2026-09-10T11:45'));
});

test('advances over a holiday to the next trading day', () => {
  const { clock } = createClocks('2026-12-31T03:00');

  clock.advanceToNextTradingDay();

  expect(clock.getTime()).toBe(parseTaipeiTime('2027-01-04T11:15'));
});

test('follows the system clock past the close after a reset', () => {
  const { clock, systemClock } = createClocks('2026-09-10T03:00');
  clock.resetToSystemTime();

  systemClock.setTime('2026-09-10T21:00+08:00');

  expect(clock.getTime()).toBe(parseTaipeiTime('2026-09-10T21:00'));
});
