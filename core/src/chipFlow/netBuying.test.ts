import { expect, test } from 'vitest';
import { addTotalNetShares, summarizeNetBuying } from './netBuying';

function createSessions(foreignNetShares) {
  return foreignNetShares.map((foreign_net_shares) => ({
    foreign_net_shares,
    trust_net_shares: 10,
    dealer_net_shares: -1,
  }));
}

test('sums the last 5 and 20 sessions of each investor', () => {
  const sessions = createSessions([9999, ...Array(15).fill(100), ...Array(5).fill(-200)]);

  expect(summarizeNetBuying(sessions)).toMatchObject([
    { investor: 'foreign', net_shares_5d: -1000, net_shares_20d: 500 },
    { investor: 'trust', net_shares_5d: 50, net_shares_20d: 200 },
    { investor: 'dealer', net_shares_5d: -5, net_shares_20d: -20 },
    { investor: 'total', net_shares_5d: -955, net_shares_20d: 680 },
  ]);
});

test.each([
  [[1, 2, 3, 4], null],
  [[1, 2, 3, 4, 5], 15],
])('net shares of %j have a 5-day sum of %s', (netShares, expectedSum) => {
  const [foreign] = summarizeNetBuying(createSessions(netShares));

  expect(foreign.net_shares_5d).toBe(expectedSum);
});

test.each([
  [[-5, 5, 5, 5], 3],
  [[5, -5, -5], -2],
  [[5, 5, 0], 0],
  [[5, null], null],
])('net shares of %j are a streak of %s days', (netShares, expectedDays) => {
  const [foreign] = summarizeNetBuying(createSessions(netShares));

  expect(foreign.consecutive_days).toBe(expectedDays);
});

test("the total is unknown if one investor's figure is", () => {
  const [session] = createSessions([null]);

  expect(addTotalNetShares(session).total_net_shares).toBeNull();
});
