import { addToDate } from '@hongpan/core/dates/calendarDates';
import { ADR_TERMS } from '@hongpan/core/instruments/adrs';
import { calculateDayPrices } from '@hongpan/core/markets/dayPrices';
import { roundToTick } from '@hongpan/core/markets/tickSizes';
import { getTradingSession } from '@hongpan/core/markets/tradingHours';
import { sumValues } from '@hongpan/core/numbers/sumValues';
import { beforeAll, describe, expect, test } from 'vitest';
import { SAMPLE_INSTRUMENTS, TAIWAN_ETFS, TAIWAN_STOCKS } from './instruments/sampleInstruments';
import { calculateTrailingAmount, CALENDAR, generateSampleTables } from './test/sampleTables';

// Each date replaces the tables of the one before it, which keeps memory use low.
let all;
let bySymbol;

describe.each([
  ['during a session', '2026-09-16T11:15:00+08:00', '2026-09-16', '2026-09-15'],
  ['before the open', '2026-04-01T08:30:00+08:00', '2026-03-31', '2026-03-31'],
  ['on a weekend', '2026-07-19T15:00:00+08:00', '2026-07-17', '2026-07-17'],
  ['on New Year’s Day', '2027-01-01T00:00:00+08:00', '2026-12-31', '2026-12-31'],
  ['during a long holiday', '2027-02-09T10:00:00+08:00', '2027-02-01', '2027-02-01'],
])('%s', (_label, timestamp, latestSessionDate, latestCloseDate) => {
  const today = timestamp.slice(0, 10);
  const isUpcoming = (date) => date > today && date <= addToDate(today, { days: 28 });

  beforeAll(() => {
    ({ all, bySymbol } = generateSampleTables(timestamp));
  });

  test('daily bars end on the latest session', () => {
    expect(bySymbol.daily_bars['2330'].at(-1).date).toBe(latestSessionDate);
  });

  test('every instrument has five years of bars', () => {
    const startDate = addToDate(today, { years: -5, days: -10 });

    const violations = SAMPLE_INSTRUMENTS.filter(
      ({ symbol }) => bySymbol.daily_bars[symbol][0].date > startDate,
    );

    expect(violations).toEqual([]);
  });

  test('a closed day has no bar', () => {
    const dates = bySymbol.daily_bars['6488'].map(({ date }) => date);

    expect(dates.filter((date) => !CALENDAR.isTradingDay('TPEX', date))).toEqual([]);
  });

  test('open and close lie between a positive low and the high', () => {
    const violations = [...all.daily_bars, ...all.intraday_bars].filter(
      ({ open, high, low, close }) =>
        !(low > 0 && low <= Math.min(open, close) && high >= Math.max(open, close)),
    );

    expect(violations).toEqual([]);
  });

  test('Taiwan prices are on valid ticks', () => {
    const violations = [...TAIWAN_STOCKS, ...TAIWAN_ETFS].flatMap(({ symbol }) => {
      const bars = [...bySymbol.daily_bars[symbol], ...bySymbol.intraday_bars[symbol]];
      const prices = new Set(bars.flatMap((bar) => [bar.open, bar.high, bar.low, bar.close]));
      return [...prices].filter((price) => roundToTick(symbol, price) !== price);
    });

    expect(violations).toEqual([]);
  });

  test('the largest moves stay within the daily limits', () => {
    const violations = TAIWAN_STOCKS.flatMap((stock) =>
      bySymbol.daily_bars[stock.symbol].filter(({ high, low, reference_price }) => {
        if (high < reference_price * 1.09 && low > reference_price * 0.91) return false;
        const limits = calculateDayPrices(stock, { feedReference: reference_price });
        return high > limits.upper_limit || low < limits.lower_limit;
      }),
    );

    expect(violations).toEqual([]);
  });

  test('an ex-date trades from the exchange’s reference price, within its limits', () => {
    const pastActions = all.corporate_actions.filter(({ ex_date }) => ex_date <= latestSessionDate);

    const violations = pastActions.filter((action) => {
      const bars = bySymbol.daily_bars[action.symbol];
      const index = bars.findIndex(({ date }) => date === action.ex_date);
      const facts = { action, previousClose: bars[index - 1].close };
      const expected = calculateDayPrices(bySymbol.instruments[action.symbol][0], facts);
      const { reference_price, high, low } = bars[index];
      const isOutside =
        high > (expected.upper_limit ?? high) || low < (expected.lower_limit ?? low);
      return reference_price !== expected.reference_price || isOutside;
    });

    expect(violations).toEqual([]);
  });

  test('the latest daily bar summarizes its intraday bars', () => {
    for (const { symbol, market } of SAMPLE_INSTRUMENTS) {
      const dailyBar = bySymbol.daily_bars[symbol].at(-1);
      const { openTime } = getTradingSession(market, dailyBar.date);
      const bars = bySymbol.intraday_bars[symbol].filter(({ ts }) => Date.parse(ts) >= openTime);

      expect(dailyBar).toMatchObject({
        open: bars[0].open,
        high: Math.max(...bars.map(({ high }) => high)),
        low: Math.min(...bars.map(({ low }) => low)),
        close: bars.at(-1).close,
        volume: bars.at(-1).cumulative_volume,
      });
    }
  });

  test('no intraday bar is in the future', () => {
    const time = Date.parse(timestamp);

    expect(all.intraday_bars.filter(({ ts }) => Date.parse(ts) > time)).toEqual([]);
  });

  test('the TAIEX changes with the market value of the listed stocks', () => {
    const listedStocks = TAIWAN_STOCKS.filter(({ market }) => market === 'TWSE');
    const sumMarketValue = (column) =>
      sumValues(
        listedStocks.map(
          ({ symbol, shareCount }) => bySymbol.daily_bars[symbol].at(-1)[column] * shareCount,
        ),
      );

    const { close, reference_price } = bySymbol.daily_bars['^TWII'].at(-1);
    const expectedRatio = sumMarketValue('close') / sumMarketValue('reference_price');

    expect(Math.abs(close / reference_price - expectedRatio)).toBeLessThan(0.002);
  });

  test.each([...ADR_TERMS])('%s is within 10%% of its home price', (symbol, terms) => {
    const { date, close } = bySymbol.daily_bars[terms.homeSymbol].at(-1);
    const findClose = (other) =>
      bySymbol.daily_bars[other].findLast((bar) => bar.date <= date).close;

    const premium = (findClose(symbol) * findClose('USDTWD')) / terms.sharesPerAdr / close - 1;

    expect(Math.abs(premium)).toBeLessThan(0.1);
  });

  test('a cash dividend is paid after its ex-date', () => {
    const dividends = all.corporate_actions.filter(({ cash_dividend }) => cash_dividend > 0);

    expect(dividends.filter(({ ex_date, payment_date }) => !(payment_date > ex_date))).toEqual([]);
  });

  test('a symbol has one action on an ex-date', () => {
    const keys = all.corporate_actions.map(({ symbol, ex_date }) => `${symbol} ${ex_date}`);

    expect(new Set(keys).size).toBe(keys.length);
  });

  test('an ETF and a stock have split', () => {
    const splits = all.corporate_actions.filter(({ shares_after }) => shares_after === 4);

    expect(splits.map(({ symbol }) => symbol)).toEqual(['2327', '0050']);
  });

  test('the next four weeks have every type of event', () => {
    const actionTypes = all.corporate_actions
      .filter(({ ex_date }) => isUpcoming(ex_date))
      .map((action) => (action.shares_after > action.shares_before ? 'ex_rights' : 'ex_dividend'));
    const events = all.market_events.filter(({ date }) => isUpcoming(date));

    expect(new Set([...actionTypes, ...events.map(({ type }) => type)])).toEqual(
      new Set(['ex_dividend', 'ex_rights', 'agm', 'investor_conf', 'underwriting']),
    );
  });

  test('every stock has six years of statements', () => {
    const counts = TAIWAN_STOCKS.map(({ symbol }) => bySymbol.statements[symbol].length);

    expect(Math.min(...counts)).toBeGreaterThanOrEqual(24);
  });

  test('monthly revenue adds up to each statement’s revenue', () => {
    const violations = all.statements.filter(({ symbol, year, quarter, revenue }) => {
      const rows = bySymbol.monthly_revenue[symbol].filter(({ month }) => month.startsWith(year));
      return sumValues(rows.slice(0, quarter * 3).map((row) => row.revenue)) !== revenue;
    });

    expect(violations).toEqual([]);
  });

  test('the parts of a statement are less than their totals', () => {
    const violations = all.statements.filter(
      (row) =>
        row.gross_profit > row.revenue ||
        row.operating_income > row.gross_profit ||
        row.cash + row.receivables + row.inventory > row.current_assets ||
        row.current_assets > row.total_assets ||
        row.current_liabilities > row.total_liabilities,
    );

    expect(violations).toEqual([]);
  });

  test('a financial company reports no inventory', () => {
    expect(bySymbol.statements['2891'].at(-1)).not.toHaveProperty('inventory');
  });

  test('China Steel has a trailing EPS of −1', () => {
    expect(calculateTrailingAmount(bySymbol.statements['2002'], 'eps')).toBeCloseTo(-1, 10);
  });

  test('PE is the close ÷ trailing EPS, or null after a loss', () => {
    for (const { symbol, shareCount } of TAIWAN_STOCKS) {
      const { close } = bySymbol.daily_bars[symbol].findLast(
        ({ date }) => date === latestCloseDate,
      );
      const netIncome = calculateTrailingAmount(bySymbol.statements[symbol], 'net_income') * 1000;
      const pe = netIncome > 0 ? expect.closeTo((close * shareCount) / netIncome, 1) : null;

      expect(bySymbol.ratios[symbol].at(-1)).toMatchObject({ date: latestCloseDate, pe });
    }
  });

  test('at least 20 stocks have a PE under 15 and a yield over 5%', () => {
    const matches = all.ratios.filter(
      (row) => row.date === latestCloseDate && row.pe && row.pe < 15 && row.published_yield_pct > 5,
    );

    expect(matches.length).toBeGreaterThanOrEqual(20);
  });

  test.each(['institutional_trades', 'margin_balances', 'foreign_holdings'])(
    '%s ends on the latest close',
    (tableName) => {
      expect(bySymbol[tableName]['2330'].at(-1).date).toBe(latestCloseDate);
    },
  );

  test('the foreign holding changes by the foreign net purchases', () => {
    const holdings = bySymbol.foreign_holdings['2454'].map((row) => row.foreign_holding_pct);
    const purchases = bySymbol.institutional_trades['2454'].map((row) => row.foreign_net_shares);

    const purchasedPct = (100 * sumValues(purchases.slice(1))) / 1_600_000_000;

    expect(holdings.at(-1) - holdings[0]).toBeCloseTo(purchasedPct, 1);
  });

  test('an ETF trades within 2% of its NAV', () => {
    expect(all.etf_navs.filter(({ price, nav }) => !(Math.abs(price / nav - 1) < 0.02))).toEqual(
      [],
    );
  });

  test('ETFs pay monthly, quarterly, yearly or never', () => {
    const payoutCounts = ['00929', '0056', '0051', '00631L'].map(
      (symbol) =>
        all.corporate_actions.filter(
          (row) => row.symbol === symbol && row.ex_date.startsWith('2025'),
        ).length,
    );

    expect(payoutCounts).toEqual([12, 4, 1, 0]);
  });
});
