import { describe, expect, test } from 'vitest';
import { createDividend, createSplit } from '../../test/portfolioFixtures';
import { inferPayoutFrequency, listDividends } from './payouts';

function createDividends(dates) {
  return dates.map((date) => createDividend(date, 2.7));
}

test('lists a dividend from before a split as paid and as adjusted', () => {
  const split = createSplit('2025-06-18', 1, 4);

  const dividends = listDividends([...createDividends(['2025-01-17']), split], '2025-12-31');

  expect(dividends).toEqual([
    { date: '2025-01-17', amount: 2.7, adjusted_amount: 0.675, payment_date: null },
  ]);
});

describe('inferPayoutFrequency', () => {
  test.each([
    ['monthly', ['2026-07-17', '2026-08-18']],
    ['bimonthly', ['2026-06-17', '2026-08-18']],
    ['quarterly', ['2026-04-17', '2026-07-21']],
    ['semiannual', ['2026-01-22', '2026-07-21']],
    ['annual', ['2024-11-18', '2025-11-18']],
  ])('recognizes a %s schedule', (expectedFrequency, dates) => {
    expect(inferPayoutFrequency(createDividends(dates), '2026-09-11')).toBe(expectedFrequency);
  });

  test('recognizes two unevenly spaced payments a year', () => {
    const dividends = createDividends(['2024-07-16', '2024-11-18', '2025-07-16', '2025-11-18']);

    expect(inferPayoutFrequency(dividends, '2026-03-02')).toBe('semiannual');
  });

  test('ignores one skipped payment', () => {
    const dividends = createDividends([
      '2026-03-17',
      '2026-04-17',
      '2026-05-18',
      '2026-06-17',
      '2026-08-18',
    ]);

    expect(inferPayoutFrequency(dividends, '2026-09-11')).toBe('monthly');
  });

  test('returns null after a single payment', () => {
    expect(inferPayoutFrequency(createDividends(['2026-08-18']), '2026-09-11')).toBeNull();
  });

  test.each([
    [90, 'monthly', '2026-07-30'],
    [91, null, '2026-07-31'],
  ])(
    '%d days after the last of two payments 30 days apart, returns %s',
    (_days, expected, date) => {
      const dividends = createDividends(['2026-04-01', '2026-05-01']);

      expect(inferPayoutFrequency(dividends, date)).toBe(expected);
    },
  );
});
