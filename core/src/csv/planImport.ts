import { indexBySymbol } from '../collections/indexBySymbol';
import type { Instrument } from '../instruments/instrumentSchemas';
import type { ActionHistory } from '../portfolio/portfolioSchemas';
import { calculatePosition } from '../portfolio/position';
import type { Mutation } from '../watchlists/mutationSchemas';
import { listItems } from '../watchlists/watchlistQueries';
import type { WatchGroup } from '../watchlists/watchlistSchemas';
import { findDuplicateTrades } from './findDuplicateTrades';
import { ImportPlanner, type PlanContext, type RecordOutcome } from './importPlanner';
import type { ImportRecord, ImportRow, RowProblem } from './importRows';
import { listCandidateSymbols, matchInstruments } from './matchInstruments';

/** What the server knows about the symbols that `listLookupSymbols` returns. */
export interface ImportLookup {
  instruments: Instrument[];
  histories: ActionHistory[];
}

/** What the user should know about a row that is imported nevertheless. */
type RowWarning = 'ambiguous_symbol' | 'no_date' | 'oversold';

export type PlannedRecord = RecordOutcome & {
  record: ImportRecord;
  instrument: Instrument;
  warnings: RowWarning[];
};

export type PlannedRow = { rowNumber: number } & (
  PlannedRecord | { status: 'invalid'; problem: RowProblem }
);

export interface ImportPlan {
  /** The rows with a problem or a warning come first. */
  rows: PlannedRow[];
  mutations: Mutation[];
}

function listRecords(rows: readonly ImportRow[]): ImportRecord[] {
  return rows.flatMap((row) => ('record' in row ? row.record : []));
}

/** Returns the symbols whose instruments a plan needs, and those whose actions it needs. */
export function listLookupSymbols(rows: readonly ImportRow[]) {
  const records = listRecords(rows);
  const listSymbols = (someRecords: ImportRecord[]) => [
    ...new Set(someRecords.flatMap(({ symbol }) => listCandidateSymbols(symbol))),
  ];
  return {
    symbols: listSymbols(records),
    soldSymbols: listSymbols(records.filter(({ trade }) => trade?.side === 'sell')),
  };
}

function planRow(
  row: ImportRow,
  instrumentsBySymbol: Map<string, Instrument>,
  planner: ImportPlanner,
): PlannedRow {
  if ('problem' in row) return { ...row, status: 'invalid' };

  const { rowNumber, record } = row;
  const [instrument, alternative] = matchInstruments(record, instrumentsBySymbol);
  if (!instrument || (record.trade && instrument.kind === 'index')) {
    const reason = instrument ? 'not_tradable' : 'unknown_symbol';
    return { rowNumber, status: 'invalid', problem: { reason, text: record.symbol } };
  }

  const outcome = planner.addRecord({ ...record, symbol: instrument.symbol });
  const warnings: RowWarning[] = [];
  if (outcome.status === 'new' && alternative) warnings.push('ambiguous_symbol');
  if (outcome.status === 'new' && record.trade?.date === null) warnings.push('no_date');
  return { ...outcome, rowNumber, record, instrument, warnings };
}

function findOversoldSaleIds(groups: WatchGroup[], histories: ActionHistory[], today: string) {
  const sales = histories.flatMap((history) => {
    const items = listItems(groups).filter((item) => item.symbol === history.symbol);
    return calculatePosition(items, history, today).sales;
  });
  return new Set(sales.filter(({ excessShares }) => excessShares.gt(0)).map(({ sale }) => sale.id));
}

function needsAttention(row: PlannedRow): boolean {
  return row.status === 'invalid' || row.status === 'rejected' || row.warnings.length > 0;
}

/** Returns what importing `rows` into `groups` would do with each row. */
export function planImport(
  rows: readonly ImportRow[],
  { instruments, histories }: ImportLookup,
  groups: WatchGroup[],
  context: PlanContext,
): ImportPlan {
  const instrumentsBySymbol = indexBySymbol(instruments);
  const matchedRecords = listRecords(rows).flatMap((record) => {
    const [instrument] = matchInstruments(record, instrumentsBySymbol);
    return instrument ? { ...record, symbol: instrument.symbol } : [];
  });
  const planner = new ImportPlanner(groups, findDuplicateTrades(matchedRecords, groups), context);
  const plannedRows = rows.map((row) => planRow(row, instrumentsBySymbol, planner));

  // A sale can precede its purchase in the file, so sales are checked after the last row.
  const oversoldSaleIds = findOversoldSaleIds(planner.groups, histories, context.today);
  for (const row of plannedRows) {
    if (row.status === 'new' && oversoldSaleIds.has(row.tradeId)) row.warnings.push('oversold');
  }

  return {
    rows: [
      ...plannedRows.filter(needsAttention),
      ...plannedRows.filter((row) => !needsAttention(row)),
    ],
    mutations: planner.mutations,
  };
}

export function countRows(rows: readonly PlannedRow[]): Record<PlannedRow['status'], number> {
  const counts = { new: 0, duplicate: 0, invalid: 0, rejected: 0 };
  for (const { status } of rows) counts[status]++;
  return counts;
}
