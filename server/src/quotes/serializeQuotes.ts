import type { Quote } from '@hongpan/core/quotes/quoteSchemas';

const jsonByQuote = new WeakMap<Quote, string>();

function serializeQuote(quote: Quote): string {
  let json = jsonByQuote.get(quote);
  if (json === undefined) {
    json = JSON.stringify(quote);
    jsonByQuote.set(quote, json);
  }
  return json;
}

/** Returns comma-separated JSON. Each quote is serialized once, however many clients receive it. */
export function serializeQuotes(quotes: Quote[]): string {
  return quotes.map(serializeQuote).join(',');
}
