import Big from 'big.js';
import Papa from 'papaparse';
import type { Language } from '../auth/authSchemas';
import { listTrades } from '../watchlists/trades';
import type { WatchGroup } from '../watchlists/watchlistSchemas';
import { escapeText } from './spreadsheetText';

// Without it, Excel reads the file in the system's code page.
const BYTE_ORDER_MARK = '\uFEFF';

const WORDS: Record<Language, { titles: string[]; buy: string; sell: string }> = {
  en: {
    titles: ['Group', 'Symbol', 'Name', 'Side', 'Date', 'Shares', 'Price'],
    buy: 'Buy',
    sell: 'Sell',
  },
  'zh-TW': {
    titles: ['群組', '代號', '名稱', '買賣別', '日期', '股數', '價格'],
    buy: '買進',
    sell: '賣出',
  },
};

/** Writes a row for each trade as it was typed, and one for each symbol that is only watched. */
export function writeWatchlistCsv(
  groups: readonly WatchGroup[],
  language: Language,
  getName: (symbol: string) => string,
): string {
  const words = WORDS[language];
  const rows = groups.flatMap((group) =>
    group.items.flatMap((item) => {
      const itemCells = [group.name, item.symbol, getName(item.symbol)].map(escapeText);
      const tradeRows = listTrades(item).map(({ side, date, shares, price }) => [
        ...itemCells,
        words[side],
        date,
        new Big(shares).toFixed(),
        new Big(price).toFixed(),
      ]);
      return tradeRows.length > 0 ? tradeRows : [itemCells];
    }),
  );
  return BYTE_ORDER_MARK + Papa.unparse({ fields: words.titles, data: rows });
}
