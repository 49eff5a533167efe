import { normalizeSymbol } from '@hongpan/core/instruments/symbols';

/** Words that make the text before them a company. */
export const COMPANY_TOPIC = / *(?:股價|法說|股東會|董事|除[權息]|財報|EPS|(?:\d{1,2} *月)?營收)/;

const YEAR = /^(?:19|20)\d\d$/;

/** Notations that only symbols have. The first group of each is the symbol. */
const EXPLICIT_PATTERNS = [
  // 2330-TW, 6488.TWO, NVDA-US
  /\b([\dA-Z]{1,7})[-.](?:TWO?|US)\b/g,
  // 0700.HK, 600600.SS
  /\b(\d{1,6}\.(?:HK|SS|SZ))\b/g,
  // 代號 2024, NASDAQ: NVDA
  /(?:代號|代碼|股號|(?:TWSE|TPEx|NYSE|NASDAQ|Nasdaq):):?\s?([\dA-Z]{1,7})\b/g,
  // An ETF's code starts with 00, as no amount does.
  /(?<!\d[-.,:/])\b(00\d{2,4}[A-Z]?)\b(?![-.:/]\d)/g,
];

/** Notations that a stock code shares with a year. */
const AMBIGUOUS_PATTERNS = [
  // (2330), but not (2330)元
  /\((\d{4})\)(?![元點張億萬日年人])/g,
  // 2330 法說會
  new RegExp(String.raw`(?<![\d$.,])\b(\d{4})${COMPANY_TOPIC.source}`, 'g'),
];

/** Returns what `text` writes as a symbol. A bare number is a price, a year or a count. */
export function findCodes(text: string): string[] {
  const findMatches = (patterns: RegExp[]) =>
    patterns.flatMap((pattern) => [...text.matchAll(pattern)].map(([, code = '']) => code));

  return [
    ...findMatches(EXPLICIT_PATTERNS).map(normalizeSymbol),
    ...findMatches(AMBIGUOUS_PATTERNS).filter((code) => !YEAR.test(code)),
  ];
}
