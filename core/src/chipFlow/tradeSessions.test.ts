import { expect, test } from 'vitest';
import { addToDate } from '../dates/calendarDates';
import { listKnownSessions } from './tradeSessions';

const TRADES = [
  { date: '2026-09-07', foreign_net_shares: 7 },
  { date: '2026-09-09', foreign_net_shares: 9 },
  { date: '2026-09-10', foreign_net_shares: 10 },
];

function getPreviousDate(date) {
  return addToDate(date, { days: -1 });
}

test.each([
  ['ends at a day whose report is not stored', [], [9, 10]],
  ['has a zero for a day whose report left the stock out', ['2026-09-08'], [7, 0, 9, 10]],
  ["extends to the market's latest report", ['2026-09-11'], [9, 10, 0]],
])('the run of sessions %s', (_description, reportDates, expectedShares) => {
  const sessions = listKnownSessions(TRADES, reportDates, getPreviousDate);

  expect(sessions.map((session) => session.foreign_net_shares)).toEqual(expectedShares);
});

test('a report that left the stock out counts as zero for all three groups', () => {
  expect(listKnownSessions(TRADES, ['2026-09-11'], getPreviousDate).at(-1)).toEqual({
    date: '2026-09-11',
    foreign_net_shares: 0,
    trust_net_shares: 0,
    dealer_net_shares: 0,
  });
});

test('a stock that no report lists has no sessions', () => {
  expect(listKnownSessions([], ['2026-09-11'], getPreviousDate)).toEqual([]);
});

test('the run has at most 120 sessions', () => {
  const reportDates = Array.from({ length: 130 }, (_, days) => addToDate('2026-09-11', { days }));

  expect(listKnownSessions(TRADES, reportDates, getPreviousDate)).toHaveLength(120);
});
