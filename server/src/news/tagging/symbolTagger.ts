import { groupBy } from '@hongpan/core/collections/groupBy';
import type { Queryable } from '../../database/pool';
import type { InstrumentRecord } from '../../marketData/marketRecords';
import { normalizeCharacters } from '../../text/normalizeText';
import { EVERYDAY_WORDS, UNRELATED_NAMES } from './everydayWords';
import { COMPANY_TOPIC, findCodes } from './findCodes';

type NamedInstrument = Pick<
  InstrumentRecord,
  'symbol' | 'name' | 'name_en' | 'full_name' | 'aliases'
>;

interface NameEntry {
  name: string;
  /** Null for a name that is no instrument's. */
  symbol: string | null;
}

const MIN_NAME_LENGTH = 2;
/** What the exchange or the registry appends to a name, and a headline leaves out. */
const NAME_SUFFIX = /\*|-(?:KY創|KY|DR|創)$/g;
const LEGAL_SUFFIX = /股份有限公司$/;
const ACRONYM = /^\w{1,3}$/;
const LEADING_TOPIC = new RegExp(`^${COMPANY_TOPIC.source}`);

const wordSegmenter = new Intl.Segmenter('zh-TW', { granularity: 'word' });
/** Market terms that the segmenter's dictionary lacks: it reads 鴻海外資 as 鴻, 海外 and 資. */
const MARKET_TERM = /外資|[買賣]超|法說|月?營收|股價/g;

function normalizeText(text: string): string {
  return normalizeCharacters(text).replace(MARKET_TERM, ' $& ');
}

/** Finds the instruments that a text mentions, by name or by code. */
export class SymbolTagger {
  private readonly symbols: Set<string>;
  /** By the first two characters of the name, longest name first. */
  private readonly entriesByPrefix: Map<string, NameEntry[]>;

  constructor(instruments: readonly NamedInstrument[]) {
    this.symbols = new Set(instruments.map((instrument) => instrument.symbol));
    const entries = listNameEntries(instruments);
    entries.sort((first, second) => second.name.length - first.name.length);
    this.entriesByPrefix = groupBy(entries, ({ name }) => name.slice(0, MIN_NAME_LENGTH));
  }

  findSymbols(text: string): string[] {
    const normalizedText = normalizeText(text);
    const codes = findCodes(normalizedText).filter((code) => this.symbols.has(code));
    return [...new Set([...this.findNamedSymbols(normalizedText), ...codes])];
  }

  private findNamedSymbols(text: string): string[] {
    const symbols: string[] = [];
    let index = 0;
    while (index < text.length) {
      const candidates = this.entriesByPrefix.get(text.slice(index, index + MIN_NAME_LENGTH));
      const entry = candidates?.find(({ name }) => containsWord(text, name, index));
      if (entry?.symbol && isCompanyMention(text, entry, index)) symbols.push(entry.symbol);
      // Skipping the match keeps a name from also matching inside a longer one.
      index += entry?.name.length ?? 1;
    }
    return symbols;
  }
}

/** Short names come first, so they win over an equal alias of another instrument. */
function listNameEntries(instruments: readonly NamedInstrument[]): NameEntry[] {
  const shortNames = instruments.flatMap(({ symbol, name }) => [
    { symbol, name },
    { symbol, name: name.replace(NAME_SUFFIX, '') },
  ]);
  const otherNames = instruments.flatMap(({ symbol, name_en, full_name, aliases }) => {
    const names = [name_en, full_name?.replace(LEGAL_SUFFIX, ''), ...(aliases?.split('|') ?? [])];
    return names.map((name) => ({ symbol, name: name ?? '' }));
  });
  return (
    [...shortNames, ...otherNames, ...UNRELATED_NAMES.map((name) => ({ symbol: null, name }))]
      .map(({ symbol, name }) => ({ symbol, name: normalizeText(name) }))
      // An instrument that no source has named carries its symbol as its name.
      .filter(({ name }) => name.length >= MIN_NAME_LENGTH && !/^\d+$/.test(name))
  );
}

/** True if `name` starts at `index` and splits no word: 南亞 is not in 東南亞, nor Intel in Intelsat. */
function containsWord(text: string, name: string, index: number): boolean {
  if (!text.startsWith(name, index)) return false;

  return [index, index + name.length].every((boundary) => {
    if (/^\w\w$/.test(text.slice(boundary - 1, boundary + 1))) return false;
    // A longer Chinese name hardly occurs by chance, and the dictionary often misjudges its ends.
    if (name.length > MIN_NAME_LENGTH) return true;
    const word = wordSegmenter.segment(text).containing(boundary);
    return word === undefined || word.index === boundary;
  });
}

/** An everyday word or an acronym is a company only beside its code or before a company topic. */
function isCompanyMention(text: string, { name, symbol }: NameEntry, index: number): boolean {
  if (!EVERYDAY_WORDS.has(name) && !ACRONYM.test(name)) return true;
  const followingText = text.slice(index + name.length);
  return LEADING_TOPIC.test(followingText) || followingText.trimStart().startsWith(`(${symbol})`);
}

/** Currencies are left out, because their names also follow amounts. */
export async function loadSymbolTagger(database: Queryable): Promise<SymbolTagger> {
  const { rows } = await database.query<NamedInstrument>(
    `SELECT symbol, name, name_en, full_name, aliases FROM instruments
     WHERE kind <> 'fx' ORDER BY symbol`,
  );
  return new SymbolTagger(rows);
}
