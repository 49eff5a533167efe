import type { Instrument } from '../instruments/instrumentSchemas';
import type { ImportRecord } from './importRows';

/** A spreadsheet saves the ETF codes 0050 and 006208 as 50 and 6208. */
export function listCandidateSymbols(symbol: string): string[] {
  return /^[1-9]\d{1,3}$/.test(symbol) ? [symbol, `00${symbol}`] : [symbol];
}

/**
 * Returns the instruments that `record` can mean, the likeliest first. There are two if a stock has
 * an ETF's code without its zeros, and the record's name does not tell them apart.
 */
export function matchInstruments(
  { symbol, name }: ImportRecord,
  instrumentsBySymbol: ReadonlyMap<string, Instrument>,
): Instrument[] {
  const candidates = listCandidateSymbols(symbol).flatMap(
    (candidate) => instrumentsBySymbol.get(candidate) ?? [],
  );
  const namedCandidate = candidates.find((candidate) =>
    [candidate.name, candidate.name_en].includes(name),
  );
  return namedCandidate ? [namedCandidate] : candidates;
}
