import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import { normalizeSymbol } from '@hongpan/core/instruments/symbols';
import { normalizeCharacters } from '../text/normalizeText';

export const MAX_RESULT_COUNT = 30;

// `normalizeText` turns both into spaces, so no name or query contains them.
const SYMBOL_START = '\t';
const SEPARATOR = '\n';

export interface SearchableInstrument extends Instrument {
  full_name: string | null;
  /** Other names, separated by "|". */
  aliases: string | null;
}

interface IndexEntry {
  instrument: Instrument;
  /** The symbol and every name between delimiters, as in "\t2330\n台積電\nTSMC\n". */
  text: string;
}

function normalizeText(text: string): string {
  return normalizeCharacters(text).toUpperCase().replace(/\s+/g, ' ').trim();
}

/** With the delimiters, each kind of match is a substring of an entry's text. The best is first. */
function listPatterns(term: string): string[] {
  const exactSymbol = SYMBOL_START + term + SEPARATOR;
  const exactName = SEPARATOR + term + SEPARATOR;
  const symbolPrefix = SYMBOL_START + term;
  const firstWord = `${SEPARATOR}${term} `;
  const namePrefix = SEPARATOR + term;
  const wordPrefix = ` ${term}`;
  return [exactSymbol, exactName, symbolPrefix, firstWord, namePrefix, wordPrefix, term];
}

function listSubstrings(text: string, length: number): string[] {
  const substrings: string[] = [];
  for (let index = 0; index + length <= text.length; index++) {
    substrings.push(text.slice(index, index + length));
  }
  return substrings;
}

/** Finds instruments by any part of a symbol or name, through an index of 1- and 2-grams. */
export class SearchIndex {
  private readonly entriesByGram = new Map<string, IndexEntry[]>();

  /** The order of `instruments` decides between equally good matches. */
  constructor(instruments: readonly SearchableInstrument[]) {
    for (const { full_name, aliases, ...instrument } of instruments) {
      const { symbol, name, name_en } = instrument;
      const names = [symbol, name, name_en, full_name, ...(aliases?.split('|') ?? [])];
      const fields = names.filter((field) => field !== null).map(normalizeText);
      this.addEntry({ instrument, text: SYMBOL_START + fields.join(SEPARATOR) + SEPARATOR });
    }
  }

  findInstruments(query: string): Instrument[] {
    const term = normalizeSymbol(normalizeText(query));
    if (term === '') return [];

    const matches = new Set<Instrument>();
    for (const pattern of listPatterns(term)) {
      for (const { instrument, text } of this.listCandidates(pattern)) {
        if (text.includes(pattern)) matches.add(instrument);
        if (matches.size === MAX_RESULT_COUNT) return [...matches];
      }
    }
    return [...matches];
  }

  private addEntry(entry: IndexEntry): void {
    const grams = new Set([...listSubstrings(entry.text, 1), ...listSubstrings(entry.text, 2)]);
    for (const gram of grams) {
      const entries = this.entriesByGram.get(gram);
      if (entries) entries.push(entry);
      else this.entriesByGram.set(gram, [entry]);
    }
  }

  /** Returns the entries that contain the rarest gram of `pattern`, which include every match. */
  private listCandidates(pattern: string): IndexEntry[] {
    return listSubstrings(pattern, Math.min(pattern.length, 2))
      .map((gram) => this.entriesByGram.get(gram) ?? [])
      .reduce((shortest, entries) => (entries.length < shortest.length ? entries : shortest));
  }
}
