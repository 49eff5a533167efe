export interface AdrTerms {
  /** The Taiwan stock that the ADR represents. */
  homeSymbol: string;
  sharesPerAdr: number;
}

export const ADR_TERMS: ReadonlyMap<string, AdrTerms> = new Map([
  ['TSM', { homeSymbol: '2330', sharesPerAdr: 5 }],
  ['UMC', { homeSymbol: '2303', sharesPerAdr: 5 }],
  ['ASX', { homeSymbol: '3711', sharesPerAdr: 2 }],
  ['CHT', { homeSymbol: '2412', sharesPerAdr: 10 }],
  ['IMOS', { homeSymbol: '8150', sharesPerAdr: 20 }],
]);
