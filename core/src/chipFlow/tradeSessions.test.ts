import { expect, test } from 'vitest';
import { addToDate } from '../dates/calendarDates';
import { listKnownSessions } from './tradeSessions';

const TRADES = [
  { date: '2026-09-07', foreign_net_shares: 7 },
  { date: '2026-09-09', foreign_net_shares: 9 },
  { date: '2026-09-10', foreign_net_shares: 10 },
];

test.each([
  ['ends at a day whose report is not stored', [], [9, 10]],
  ['has a zero for a day whose report left the stock out', ['2026-09-08'], [7, 0, 9, 10]],
  ["extends to the market's latest report", ['2026-09-11'], [9, 10, 0]],
])('the run of sessions %s', (_description, reportDates, expectedShares) => {
  const sessions = listKnownSessions(TRADES, reportDates, (date) => addToDate(date, { days: -1 }));

  expect(sessions.map((session) => session.foreign_net_shares)).toEqual(expectedShares);
});
