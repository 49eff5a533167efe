import Big from 'big.js';
import { createExDatePeriod } from '../../marketData/reportedPeriods';
import * as column from './columns';
import { securityCode } from './exchangeColumns';
import { inferFundLimit, inferShareRatio, inferSplit, normalizeLimits } from './publishedPrices';
import { defineReport, type Columns, type RowRecords } from './report';

interface PublishedPrices {
  symbol: string;
  ex_date: string;
  previous_close: number;
  /** The result of the exchange's formula, before it is rounded to a tick. */
  adjustedPrice: number;
  reference_price: number;
  upper_limit: number | null;
  lower_limit: number | null;
}

const priceColumns: Columns<PublishedPrices> = {
  symbol: securityCode,
  ex_date: column.date('除權息日期', '恢復買賣日期', '資料日期'),
  previous_close: column.requireValue(column.positive('除權息前收盤價', '停止買賣前收盤價格')),
  adjustedPrice: column.requireValue(column.positive('除權息參考價', '恢復買賣參考價')),
  reference_price: column.requireValue(column.positive('開盤競價基準', '開始交易基準價')),
  upper_limit: column.positive('漲停價格', '漲停價'),
  lower_limit: column.positive('跌停價格', '跌停價'),
};

function createAction(row: PublishedPrices) {
  const { symbol, ex_date, previous_close, reference_price } = row;
  return { symbol, ex_date, previous_close, reference_price, ...normalizeLimits(row) };
}

/** Returns the records of an action that pays no cash, and whose ratio only the prices imply. */
function createShareChangeRecords(row: PublishedPrices, priceAfter: number): RowRecords {
  const action = { ...createAction(row), cash_dividend: 0 };
  const ratio = inferShareRatio(row.previous_close, priceAfter);
  return {
    corporate_actions: [action],
    inferred: { corporate_actions: [{ ...action, ...ratio }] },
  };
}

/** 息 is a cash dividend, 權 a stock dividend or a subscription, and 權息 both. */
const ACTION_TYPES = ['息', '權', '權息', '除息', '除權', '除權息'];

/** The formula's result without the subscription. */
const dividendReference = column.requireValue(column.positive('減除股利參考價'));

export const twseExDateResults = defineReport({
  name: 'TWSE ex-date results',
  source: 'report',
  columns: {
    ...priceColumns,
    type: column.defineChoice(ACTION_TYPES, '權/息'),
    totalValue: column.requireValue(column.number('權值+息值')),
    dividendReference,
  },
  createRecords: (row) => {
    const action = createAction(row);
    const reported_periods = [createExDatePeriod('TWSE', row.ex_date)];
    if (!row.type.includes('權')) {
      const terms = { cash_dividend: row.totalValue, shares_before: 1, shares_after: 1 };
      return {
        corporate_actions: [{ ...action, ...terms }],
        etf_facts: inferFundLimit(row.symbol, row),
        reported_periods,
      };
    }
    // The report does not divide a combined value into cash and shares; only the notice does.
    if (row.type.includes('息')) return { corporate_actions: [action], reported_periods };
    return { ...createShareChangeRecords(row, row.dividendReference), reported_periods };
  },
});

export const tpexExDateResults = defineReport({
  name: 'TPEx ex-date results',
  source: 'report',
  columns: {
    ...priceColumns,
    dividendReference,
    cash_dividend: column.amount('現金股利'),
    stockPerThousand: column.requireValue(column.amount('每仟股無償配股')),
    subscription_price: column.positive('現金增資認購價'),
    newShares: column.requireValue(column.amount('現金增資股數')),
    holderShares: column.amount('原股東認購股數'),
    holderSharesPerThousand: column.requireValue(column.amount('按持股比例仟股認購')),
  },
  createRecords: (row) => {
    // The ratio is published for the shares offered to holders; the formula counts all new shares.
    const holderRatio = new Big(row.holderSharesPerThousand).div(1000);
    const terms = {
      cash_dividend: row.cash_dividend,
      shares_before: 1,
      shares_after: new Big(row.stockPerThousand).div(1000).plus(1).toNumber(),
      subscription_ratio: row.holderShares
        ? holderRatio.times(row.newShares).div(row.holderShares).round(10).toNumber()
        : null,
      subscription_price: row.subscription_price,
    };
    return {
      corporate_actions: [{ ...createAction(row), ...terms }],
      reported_periods: [createExDatePeriod('TPEX', row.ex_date)],
    };
  },
});

export const ACTION_REPORTS = [
  // TPEx's layout has every column of TWSE's, so it is tried first.
  tpexExDateResults,
  twseExDateResults,
  defineReport({
    name: 'Upcoming ex-dates',
    source: 'notice',
    columns: {
      symbol: securityCode,
      ex_date: column.date('除權除息日期', '除權息日期', 'ExRrightsExDividendDate', 'Date'),
      type: column.defineChoice(ACTION_TYPES, '除權息', 'Exdividend', 'ExRrightsExDividend'),
      cashDividend: column.positive('現金股利', 'CashDividend'),
      stockRatio: column.positive('無償配股率', 'StockDividendRatio'),
      subscription_ratio: column.positive(
        '現金增資配股率',
        'SubscriptionRatio',
        'SubscriptionRatioToNewSharesIssued',
      ),
      subscription_price: column.positive('現金增資認購價', 'SubscriptionPricePerShare'),
    },
    // An empty amount is unannounced if the type calls for it, and otherwise 0.
    createRecords: ({ type, cashDividend, stockRatio, ...action }) => {
      const isRatioUnannounced = type.includes('權') && !stockRatio && !action.subscription_ratio;
      const ratio = { shares_before: 1, shares_after: new Big(stockRatio ?? 0).plus(1).toNumber() };
      const cash_dividend = type.includes('息') ? cashDividend : 0;
      return {
        corporate_actions: [{ ...action, cash_dividend, ...(isRatioUnannounced ? {} : ratio) }],
      };
    },
  }),
  defineReport({
    name: 'ETF splits',
    source: 'report',
    columns: { ...priceColumns, direction: column.text('分割(反分割)') },
    createRecords: (row) => {
      const ratio = inferSplit(row.previous_close, row.adjustedPrice);
      return {
        corporate_actions: [{ ...createAction(row), cash_dividend: 0, ...ratio }],
        etf_facts: inferFundLimit(row.symbol, row),
      };
    },
  }),
  defineReport({
    name: 'Capital reductions',
    source: 'report',
    columns: { ...priceColumns, reason: column.text('減資原因') },
    createRecords: (row) => {
      // Prices give the ratio only if the reduction offsets losses, which refunds no cash.
      if (row.reason !== '彌補虧損') return { corporate_actions: [createAction(row)] };
      return createShareChangeRecords(row, row.adjustedPrice);
    },
  }),
];
