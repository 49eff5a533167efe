import { symbolSchema } from '../instruments/symbols';
import { convertToShares, SHARES_PER_LOT, type QuantityUnit } from '../markets/lots';
import { parseTypedNumber } from '../numbers/parseTypedNumber';
import { groupNameSchema, holdingAmountSchema } from '../watchlists/watchlistSchemas';
import { parseDate, parseNumber } from './cellParsers';
import type { ImportedTrade, RowContent, RowProblem } from './importRows';
import { unescapeText } from './spreadsheetText';
import type { ColumnIndexes, ColumnName } from './tradeColumns';

const BUY_WORD = /^(b|buy|bought|(現股?|融?資|零股)?買[進入]?|定期定額)$/i;
const SELL_WORD = /^(s|sell|sold|(現股?|融?資|零股)?賣出?)$/i;
// Wider than SELL_WORD: brokers have many words for a sale or a short position.
const POSSIBLE_SELL_WORD =
  /^(s|\p{Script=Han}{0,4}(賣出?|融券)|(\w+ )?(sell|sold|sale|sld|short))$/iu;
// A list of current holdings names the kind of account instead of a side.
const HOLDING_WORD = /^(|現股|集保|融資|零股)$/;

// `2330 台積電`, `3673 TPK-KY` and `台積電(2330)`. Two letters, as in `2318 HK`, name a market.
const CODE_WITH_NAME = /^(\d{4,6}[A-Z]?)(?:\s*[^\w\s.=-]|\s+[A-Z]{3})|\((\w+)\)$/i;
const TIME_SUFFIX = / \d{1,2}:\d{2}(:\d{2})?$/;

export interface RowOptions {
  today: string;
  /** The unit of a column whose title names none. */
  quantityUnit: QuantityUnit;
}

type CellReader = (columnName: ColumnName) => string;

function createProblem(reason: RowProblem['reason'], text: string) {
  return { problem: { reason, text } };
}

export function parseSymbol(text: string): string | undefined {
  const match = CODE_WITH_NAME.exec(text.normalize('NFKC'));
  return symbolSchema.safeParse(match?.[1] ?? match?.[2] ?? text).data;
}

/** A spreadsheet saves a very small amount with an exponent, as `1.234E-05`. */
function parseAmount(text: string): number | null {
  return /e[+-]\d+$/i.test(text) ? (parseNumber(text) ?? null) : parseTypedNumber(text);
}

/** A 張 or 股 in the cell overrides `columnUnit`. An empty cell is 0 shares. */
function parseQuantity(text: string, columnUnit: QuantityUnit): number | null {
  const quantity = parseAmount(text.replace(/[張股]$/, '') || '0');
  if (quantity === null) return null;
  if (text.endsWith('股')) return quantity;
  return convertToShares(quantity, text.endsWith('張') ? 'lots' : columnUnit);
}

function parseShares(readCell: CellReader, quantityUnit: QuantityUnit): number | null {
  const shares = parseQuantity(readCell('shares'), 'shares');
  const lotShares = parseQuantity(readCell('lots'), 'lots');
  if (shares === null || lotShares === null) return null;
  if (!shares || !lotShares) {
    return shares || lotShares || parseQuantity(readCell('quantity'), quantityUnit);
  }

  // Beside a number of lots, the shares are either the total or the odd shares.
  if (Math.floor(shares / SHARES_PER_LOT) === Math.floor(lotShares / SHARES_PER_LOT)) return shares;
  return shares > 0 && shares < SHARES_PER_LOT ? lotShares + shares : null;
}

/** Also true for `50`, as a spreadsheet saves 0050. */
function isTaiwanCode(symbol: string): boolean {
  return /^\d[\dA-Z]*$/.test(symbol);
}

function hasLotQuantity(readCell: CellReader): boolean {
  const hasLotSuffix = [readCell('shares'), readCell('quantity')].some((text) =>
    text.endsWith('張'),
  );
  return hasLotSuffix || Boolean(parseAmount(readCell('lots').replace(/張$/, '')));
}

function parseTrade(
  readCell: CellReader,
  unknownCells: string[],
  { today, quantityUnit }: RowOptions,
): { trade: ImportedTrade | null } | { problem: RowProblem } {
  const sideText = readCell('side');
  const sharesText = readCell('shares') || readCell('lots') || readCell('quantity');
  if (!sideText && !sharesText && !readCell('price')) return { trade: null };

  const side = SELL_WORD.test(sideText) ? 'sell' : 'buy';
  if (side === 'buy' && !BUY_WORD.test(sideText)) {
    if (!HOLDING_WORD.test(sideText)) return createProblem('invalid_side', sideText);
    const sellWord = unknownCells.find((cell) => POSSIBLE_SELL_WORD.test(cell));
    if (sellWord) return createProblem('invalid_side', sellWord);
  }

  const dateText = readCell('date').replace(TIME_SUFFIX, '');
  const date = dateText || side === 'sell' ? parseDate(dateText) : null;
  if (date === undefined) return createProblem('invalid_date', readCell('date'));
  if (date !== null && date > today) return createProblem('future_date', readCell('date'));

  const shares = holdingAmountSchema.safeParse(parseShares(readCell, quantityUnit)).data;
  if (shares === undefined) return createProblem('invalid_shares', sharesText);
  const priceText = readCell('price').replace(/元$/, '');
  const price = holdingAmountSchema.safeParse(parseAmount(priceText)).data;
  if (price === undefined) return createProblem('invalid_price', readCell('price'));
  return { trade: { side, date, shares, price } };
}

export function parseTableRow(
  cells: readonly string[],
  columns: ColumnIndexes,
  options: RowOptions,
): RowContent {
  const readCell: CellReader = (columnName) => cells[columns[columnName] ?? -1] ?? '';

  const symbol = parseSymbol(readCell('symbol'));
  if (symbol === undefined) return createProblem('unknown_symbol', readCell('symbol'));

  const groupText = unescapeText(readCell('group'));
  const groupName = groupText ? groupNameSchema.safeParse(groupText).data : null;
  if (groupName === undefined) return createProblem('invalid_group', groupText);

  // A lot is 1,000 shares only in Taiwan.
  if (!isTaiwanCode(symbol) && hasLotQuantity(readCell))
    return createProblem('foreign_lots', symbol);
  const quantityUnit = isTaiwanCode(symbol) ? options.quantityUnit : 'shares';

  const unknownCells = cells.filter((_, index) => !Object.values(columns).includes(index));
  const result = parseTrade(readCell, unknownCells, { ...options, quantityUnit });
  if ('problem' in result) return result;
  return { record: { groupName, symbol, name: readCell('name'), trade: result.trade } };
}
