import { ImportError } from '../importError';
import type { RowVisitor } from './rowVisitor';

type JsonObject = Record<string, unknown>;

interface JsonTable {
  title: string;
  header: unknown[];
  rows: unknown[][];
}

/** The keys under which the exchanges nest tables or lists of records. */
const CONTAINER_KEYS = ['tables', 'a1', 'msgArray'];
/** Far above any report's nesting, and far below what would overflow the call stack. */
const MAX_DEPTH = 32;

/** Presents each table as its CSV edition has it: a title row, the header, then the data. */
export function readJsonRows(text: string, visitor: RowVisitor): void {
  const document = parseJson(text);
  checkDepth(document, 0);
  if (isObject(document)) visitor.visitRow([formatCell(document.stat)]);

  for (const { title, header, rows } of findTables(document, '')) {
    visitor.visitRow([`Table ${title}`]);
    visitor.visitRow(header.map(formatCell));
    rows.forEach((cells, index) => visitor.visitRow(cells.map(formatCell), index + 1));
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const cause = (error as SyntaxError).message.replace(/\s+/g, ' ');
    throw new ImportError(`the JSON is truncated or malformed (${cause})`);
  }
}

function checkDepth(value: unknown, depth: number): void {
  if (typeof value !== 'object' || value === null) return;
  if (depth === MAX_DEPTH)
    throw new ImportError(`the JSON is nested over ${MAX_DEPTH} levels deep`);
  for (const child of Object.values(value)) checkDepth(child, depth + 1);
}

function findTables(value: unknown, outerTitle: string): JsonTable[] {
  if (Array.isArray(value)) {
    const objects = value.filter(isObject);
    if (objects.length === 0) return [];
    return objects.some(isContainer)
      ? objects.flatMap((object) => findTables(object, outerTitle))
      : [convertRecords(objects, outerTitle)];
  }
  if (!isObject(value)) return [];

  const title = [value.date, value.title, outerTitle].map(formatCell).join(' ');
  // Older editions number their tables: fields1 with data1, fields2 with data2.
  const ownTables = Object.keys(value)
    .filter((key) => /^fields\d*$/.test(key))
    .map((key) => ({
      title,
      header: wrapInArray(value[key]),
      rows: wrapInArray(value[key.replace('fields', 'data')]).map(wrapInArray),
    }));
  return [...ownTables, ...CONTAINER_KEYS.flatMap((key) => findTables(value[key], title))];
}

function convertRecords(objects: JsonObject[], title: string): JsonTable {
  const records = objects.map(flattenObject);
  const header = [...new Set(records.flatMap((record) => [...record.keys()]))];
  return { title, header, rows: records.map((record) => header.map((key) => record.get(key))) };
}

/** `{ trade: { z: 1 } }` has the key `trade.z`. */
function flattenObject(object: JsonObject): Map<string, unknown> {
  const values = new Map<string, unknown>();
  for (const [key, value] of Object.entries(object)) {
    if (!isObject(value)) values.set(key, value);
    else Object.keys(value).forEach((name) => values.set(`${key}.${name}`, value[name]));
  }
  return values;
}

function isContainer(object: JsonObject): boolean {
  return ['fields', ...CONTAINER_KEYS].some((key) => key in object);
}

function isObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function wrapInArray(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [value];
}

function formatCell(value: unknown): string {
  if (value === null || value === undefined) return '';
  return typeof value === 'string' ? value : JSON.stringify(value);
}
