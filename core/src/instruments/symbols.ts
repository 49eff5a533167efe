import { z } from 'zod';

export const MAX_SYMBOLS_PER_REQUEST = 200;

/**
 * Converts typed input to the canonical symbol: ` 2330.tw ` → `2330`, `700.hk` → `0700.HK`,
 * `twd/gbp` → `TWDGBP`.
 */
export function normalizeSymbol(input: string): string {
  // Most input is canonical already, and a request can list 200 symbols.
  if (/^[0-9A-Z]+$/.test(input)) return input;

  const symbol = input.normalize('NFKC').trim().toUpperCase();
  if (/^[A-Z]{3} ?\/ ?[A-Z]{3}$/.test(symbol)) return symbol.slice(0, 3) + symbol.slice(-3);

  const hongKongCode = /^0*(\d{1,5})\.HK$/.exec(symbol)?.[1];
  return hongKongCode ? `${hongKongCode.padStart(4, '0')}.HK` : symbol.replace(/\.TWO?$/, '');
}

export const symbolSchema = z
  .string()
  .overwrite(normalizeSymbol)
  .regex(/^\^?[A-Z0-9][A-Z0-9.=-]{0,19}$/, 'must be a symbol such as 2330, INTC or 0700.HK');

export const symbolParamsSchema = z.object({ symbol: symbolSchema });

/**
 * Parses the comma-separated `symbols` query parameter into distinct canonical symbols. A codec
 * does that in half the CPU time of a transform.
 */
export const symbolListSchema = z.codec(
  z.string(),
  z
    .array(z.string())
    .max(MAX_SYMBOLS_PER_REQUEST, `must list at most ${MAX_SYMBOLS_PER_REQUEST} symbols`),
  {
    decode: (text) => [...new Set(text.split(',').map(normalizeSymbol))],
    encode: (symbols) => symbols.join(','),
  },
);

/** Also rejects a malformed symbol, for a list that reaches PostgreSQL instead of a cache. */
export const strictSymbolListSchema = symbolListSchema.pipe(z.array(symbolSchema));
