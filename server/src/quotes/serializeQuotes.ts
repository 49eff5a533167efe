// Each quote is serialized once, however many sockets and requests receive it.
import type { Quote } from '@hongpan/core/quotes/quoteSchemas';

const LIST_START = Buffer.from('{"items":[');
const LIST_END = Buffer.from(']}');

function memoizeByQuote<Result>(calculate: (quote: Quote) => Result): (quote: Quote) => Result {
  const resultsByQuote = new WeakMap<Quote, Result>();
  return (quote) => {
    let result = resultsByQuote.get(quote);
    if (result === undefined) {
      result = calculate(quote);
      resultsByQuote.set(quote, result);
    }
    return result;
  };
}

/** Returns a comma and the JSON of `quote`. */
export const serializeAfterComma = memoizeByQuote((quote) => `,${JSON.stringify(quote)}`);
const encodeAfterComma = memoizeByQuote((quote) => Buffer.from(serializeAfterComma(quote)));

/** Returns the JSON of `{ items: quotes }`. Joining bytes is cheaper than encoding joined text. */
export function encodeQuoteList(quotes: Quote[]): Buffer {
  const items = quotes.map(encodeAfterComma);
  // The first item needs no comma.
  if (items[0]) items[0] = items[0].subarray(1);
  return Buffer.concat([LIST_START, ...items, LIST_END]);
}
