const CURRENCY_PREFIX = /^(NT|US|HK)?\$\s*/i;

// A comma counts only as a thousands separator, so a decimal comma (41,39) is never read as 4139.
const DECIMAL_NUMBER = /^[+-]?((\d+|[1-9]\d{0,2}(,\d{3})+)(\.\d*)?|\.\d+)$/;

/** Parses a typed or pasted number, such as `$1,234.56`. Returns null for any other text. */
export function parseTypedNumber(text: string): number | null {
  const numberText = text.normalize('NFKC').trim().replace(CURRENCY_PREFIX, '');
  if (!DECIMAL_NUMBER.test(numberText)) return null;

  const value = Number(numberText.replaceAll(',', ''));
  return Number.isFinite(value) ? value : null;
}
