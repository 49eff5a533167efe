export type SecurityType = 'stock' | 'preferred' | 'tdr' | 'etf' | 'reit' | 'etn';

const CODE_PATTERNS: [RegExp, SecurityType][] = [
  [/^00\d{2,4}[A-Z]?$/, 'etf'],
  [/^01\d{3}[A-Z]$/, 'reit'],
  [/^02\d{3}[\dA-Z]$/, 'etn'],
  [/^91\d{2}(\d{2})?$/, 'tdr'],
  [/^[1-9]\d{3}$/, 'stock'],
  [/^[1-9]\d{3}[A-Z]\d?$/, 'preferred'],
];

/** Returns null for a code that the app leaves out, such as a warrant's. */
export function getSecurityType(code: string): SecurityType | null {
  return CODE_PATTERNS.find(([pattern]) => pattern.test(code))?.[1] ?? null;
}

export function isFundCode(code: string): boolean {
  const securityType = getSecurityType(code);
  return securityType === 'etf' || securityType === 'reit' || securityType === 'etn';
}

/** The last letter is B, or C in a foreign currency, or D if the fund is actively managed. */
export function isBondEtfCode(code: string): boolean {
  return /^00\d{3}[BCD]$/.test(code);
}

/** True for every Taiwan code but that of an ETF that trades in a foreign currency. */
export function isTwdSecurity(symbol: string): boolean {
  return getSecurityType(symbol) !== null && !/^00\d{3}[KMSC]$/.test(symbol);
}
