import { expect, test } from 'vitest';
import { createAction, createBar, createStock } from '../../test/stockFixtures';
import { calculateValuation } from './valuation';

const YEARS = [2022, 2023, 2024, 2025, 2026];

/** Yearly PE lows are 10 to 14, and each high is 10 more. PB is a tenth of PE. */
const ratios = YEARS.flatMap((year, index) => [
  { date: `${year}-03-02`, pe: 10 + index, pb: (10 + index) / 10, close: null },
  { date: `${year}-12-31`, pe: 20 + index, pb: (20 + index) / 10, close: null },
]);

const LOSS_RATIOS = { date: '2026-12-31', pe: null, pb: 1, close: 100 };

function createStatements(eps) {
  return [{ year: 2025, quarter: 4, eps, book_value_per_share: 30 }];
}

test('multiplies EPS by the means of the yearly PE lows, means and highs', () => {
  const { pe } = calculateValuation(createStock({ ratios, statements: createStatements(5) }));

  expect(pe).toEqual({ cheap: 60, fair: 85, expensive: 110 });
});

test('leaves out ratios from before the five periods', () => {
  const oldRatio = { date: '2021-12-31', pe: 1, pb: 1, close: null };

  const { pe } = calculateValuation(
    createStock({ ratios: [oldRatio, ...ratios], statements: createStatements(5) }),
  );

  expect(pe.cheap).toBe(60);
});

test('three periods are enough for a band', () => {
  const { pe } = calculateValuation(
    createStock({ ratios: ratios.slice(-6), statements: createStatements(5) }),
  );

  expect(pe.cheap).toBe(65);
});

test('two periods are too short a history', () => {
  const valuation = calculateValuation(
    createStock({ ratios: ratios.slice(-4), statements: createStatements(5) }),
  );

  expect(valuation).toMatchObject({ pe: null, inputs: { pe: { reason: 'short_history' } } });
});

test('computes past PE from closes and statements when none was published', () => {
  const { pe } = calculateValuation(
    createStock({
      statements: YEARS.map((year) => ({ year: year - 1, quarter: 4, eps: 5 })),
      bars: YEARS.flatMap((year) => [
        createBar(`${year}-06-01`, 50),
        createBar(`${year}-12-31`, 100),
      ]),
    }),
  );

  expect(pe).toEqual({ cheap: 50, fair: 75, expensive: 100 });
});

test('the high yield gives the cheap price', () => {
  const { dividend } = calculateValuation(
    createStock({
      actions: YEARS.map((year) => createAction(`${year}-07-15`, 3)),
      bars: YEARS.flatMap((year) => [
        createBar(`${year}-08-03`, 50),
        createBar(`${year}-10-01`, 60),
        createBar(`${year}-12-31`, 75),
      ]),
    }),
  );

  expect(dividend).toEqual({ cheap: 50, fair: 60, expensive: 75 });
});

test("leaves out a quarterly payer's yields until a whole year of payments is stored", () => {
  const dates = YEARS.flatMap((year) =>
    ['03', '06', '09', '12'].map((month) => `${year}-${month}-15`),
  );

  const { inputs } = calculateValuation(
    createStock({
      actions: dates.map((date) => createAction(date, 1)),
      bars: dates.map((date) => createBar(date, 100)),
    }),
  );

  expect(inputs.dividend.range.low).toBe(4);
});

test.each([-1, 0])('the PE band does not apply to an EPS of %d', (eps) => {
  const valuation = calculateValuation(createStock({ ratios, statements: createStatements(eps) }));

  expect(valuation).toMatchObject({ pe: null, inputs: { pe: { reason: 'not_positive' } } });
});

test('the PE band applies to an EPS of 0.01', () => {
  const { pe } = calculateValuation(createStock({ ratios, statements: createStatements(0.01) }));

  expect(pe.cheap).toBe(0.12);
});

test.each([
  ['a stock without records', 'unknown', [], {}],
  ['a stock whose PE the exchange omits', 'not_positive', [LOSS_RATIOS], {}],
  ['a US loss-maker', 'not_a_taiwan_stock', [LOSS_RATIOS], { market: 'US' }],
])(
  'the missing PE band of %s has the reason %s',
  (_description, expectedReason, ratios, listing) => {
    const { inputs } = calculateValuation(createStock({ ratios }, listing));

    expect(inputs.pe.reason).toBe(expectedReason);
  },
);

test('a loss-maker keeps its PB band', () => {
  const { pb } = calculateValuation(createStock({ ratios, statements: createStatements(-1) }));

  expect(pb).toEqual({ cheap: 36, fair: 51, expensive: 66 });
});

test('restates the band on the day of a split', () => {
  const stock = createStock({
    ratios,
    statements: createStatements(5),
    actions: [createAction('2027-01-04', 0, 3)],
  });

  expect(calculateValuation({ ...stock, quoteDate: '2027-01-04' })).toMatchObject({
    pe: { cheap: 20 },
    inputs: { pe: { per_share: 1.6667 } },
  });
});

test('says why an ETF has no valuation', () => {
  const { inputs } = calculateValuation(createStock({ ratios }, { kind: 'etf' }));

  expect(inputs.pe.reason).toBe('not_a_taiwan_stock');
});
