import { expect, test } from 'vitest';
import { calculateValues } from '../../../test/stockFixtures';

const statements = [
  { year: 2022, quarter: 4, revenue: 125 },
  {
    year: 2024,
    quarter: 4,
    operating_income: 160,
    eps: 4,
    equity: 400,
    total_assets: 1500,
    receivables: 80,
    inventory: 100,
  },
  {
    year: 2025,
    quarter: 4,
    revenue: 1000,
    gross_profit: 400,
    operating_income: 200,
    net_income: 150,
    eps: 6,
    total_assets: 2500,
    total_liabilities: 1500,
    current_assets: 900,
    current_liabilities: 500,
    equity: 600,
    operating_cash_flow: 300,
    capital_expenditure: 120,
    cash: 250,
    receivables: 120,
    inventory: 140,
  },
];

/** Returns year-to-date statements whose quarters earn 1, −5, 0 and 10. */
function createQuarterlyStatements(years) {
  return years.flatMap((year) =>
    [1, -4, -4, 6].map((net_income, index) => ({ year, quarter: index + 1, net_income })),
  );
}

test('margins divide by revenue', () => {
  expect(calculateValues({ statements })).toMatchObject({
    gross_margin_pct: 40,
    operating_margin_pct: 20,
    net_margin_pct: 15,
    free_cash_flow_margin_pct: 18,
  });
});

test('capital expenditure that is stored as a negative flow still lowers free cash flow', () => {
  const statement = { ...statements.at(-1), capital_expenditure: -120 };

  expect(calculateValues({ statements: [statement] }).free_cash_flow_margin_pct).toBe(18);
});

test("returns and turnovers use the average of this year's and last year's balance", () => {
  expect(calculateValues({ statements })).toMatchObject({
    roe_pct: 30,
    roa_pct: 7.5,
    asset_turnover: 0.5,
    receivable_days: 36.5,
    inventory_days: 73,
  });
});

test('growth compares with the same quarter of earlier years', () => {
  expect(calculateValues({ statements })).toMatchObject({
    revenue_cagr_3y_pct: 100,
    operating_income_yoy_pct: 25,
    eps_yoy_pct: 50,
    equity_yoy_pct: 50,
  });
});

test('liquidity and debt ratios use the latest balance sheet', () => {
  expect(calculateValues({ statements })).toMatchObject({
    debt_ratio_pct: 60,
    current_ratio_pct: 180,
    quick_ratio_pct: 152,
    cash_ratio_pct: 50,
  });
});

test('cash flow ratios use operating cash flow', () => {
  expect(calculateValues({ statements })).toMatchObject({
    cash_flow_ratio_pct: 60,
    cash_flow_to_debt_pct: 20,
    cash_flow_to_income_pct: 200,
  });
});

test.each([1, 2, 3])(
  "a ratio comes from last year's statement when quarter %d omits its input",
  (quarter) => {
    const laterStatement = { year: 2026, quarter, current_liabilities: 1000 };

    expect(calculateValues({ statements: [...statements, laterStatement] }).cash_ratio_pct).toBe(
      50,
    );
  },
);

test('a ratio comes from the latest statement that has its input', () => {
  const laterStatement = { year: 2026, quarter: 1, cash: 100, current_liabilities: 1000 };

  expect(calculateValues({ statements: [...statements, laterStatement] }).cash_ratio_pct).toBe(10);
});

test('growth from a loss is null', () => {
  const values = calculateValues({
    statements: [
      { year: 2024, quarter: 4, eps: -2 },
      { year: 2025, quarter: 4, eps: 1 },
    ],
  });

  expect(values.eps_yoy_pct).toBeNull();
});

test('counts the profitable quarters of five years, each on its own', () => {
  const values = calculateValues({
    statements: createQuarterlyStatements([2021, 2022, 2023, 2024, 2025]),
  });

  expect(values.profitable_quarter_count).toBe(10);
});

test('gives no count of profitable quarters for four years of statements', () => {
  const values = calculateValues({
    statements: createQuarterlyStatements([2022, 2023, 2024, 2025]),
  });

  expect(values.profitable_quarter_count).toBeNull();
});
