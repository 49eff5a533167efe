const COST_TITLES =
  'costprice avgcost averagecost costpershare costshare unitcost buyprice purchaseprice avgprice averageprice 每股成本 單位成本 成本均價 平均成本 成本價 買進價 買進價格 買入價 買入價格 買進均價 買入均價 庫存均價 成交均價 均價';

import type { FileProblem } from './importRows';

/** The titles of each column, as `normalizeTitle` writes them. An earlier title is preferred. */
const COLUMN_TITLES = {
  group: 'group watchlist portfolio 群組 群組名稱',
  symbol:
    'symbol ticker code stockcode 代號 代碼 股票代號 股票代碼 證券代號 證券代碼 商品代號 商品代碼 股號 stock 股票 商品',
  name: 'name 名稱 股票名稱 證券名稱 商品名稱 股名',
  side: 'side buysell action transactiontype type 買賣 買賣別 交易別 交易類別 類別',
  date: 'tradedate boughton buydate purchasedate 成交日期 成交日 交易日期 交易日 買進日期 買入日期 date 日期',
  shares: 'shares 股數 股 成交股數 庫存股數 持有股數 買進股數 數量股 成交數量股 庫存股',
  lots: 'lots 張數 張 成交張數 庫存張數 持有張數 買進張數 數量張 成交數量張 庫存張',
  /** The title does not say whether this column counts shares or lots. */
  quantity: 'quantity qty 數量 成交數量 庫存數量 庫存',
  price: `${COST_TITLES} unitprice price 成交價 成交價格 成交單價 單價 價格`,
};

export type ColumnName = keyof typeof COLUMN_TITLES;
export type ColumnIndexes = Partial<Record<ColumnName, number>>;

const SALE_TITLE =
  /^(賣出(日|價|均價|單價|股數|張數|數量)|(sell|sale|sold)(date|on|price|shares|quantity|qty))/;
const MARKET_VALUE_TITLE = /marketvalue|currentvalue|unrealized|市值|現值|未實現/;

/** `Cost price (TWD)` → `costprice`, `數量（張）` → `數量張`. */
function normalizeTitle(title: string): string {
  return title
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\((元|twd|nt\$)\)|[\s_./()-]/g, '');
}

function matchTitles(titles: string[], columnTitles: Record<ColumnName, string>): ColumnIndexes {
  const entries = Object.entries(columnTitles).flatMap(([columnName, knownTitles]) => {
    const title = knownTitles.split(' ').find((knownTitle) => titles.includes(knownTitle));
    return title === undefined ? [] : [[columnName, titles.indexOf(title)] as const];
  });
  return Object.fromEntries(entries);
}

export function findColumns(headerCells: readonly string[]): ColumnIndexes {
  const titles = headerCells.map(normalizeTitle);
  const columns = matchTitles(titles, COLUMN_TITLES);

  // In an undated list of positions and their market values, "Price" is the last price, not the cost.
  const isPositionList =
    columns.date === undefined && titles.some((title) => MARKET_VALUE_TITLE.test(title));
  return isPositionList ? matchTitles(titles, { ...COLUMN_TITLES, price: COST_TITLES }) : columns;
}

/** A table has both a quantity and a price, or neither if it only lists symbols. */
export function findHeaderProblem(headerCells: readonly string[]): FileProblem | null {
  // Reading only the purchase columns of such a table would show sold shares as held.
  if (headerCells.some((title) => SALE_TITLE.test(normalizeTitle(title)))) return 'sale_columns';

  const { shares, lots, quantity, price } = findColumns(headerCells);
  const hasQuantity = (shares ?? lots ?? quantity) !== undefined;
  if (hasQuantity && price === undefined) return 'no_price_column';
  if (!hasQuantity && price !== undefined) return 'no_shares_column';
  return null;
}
