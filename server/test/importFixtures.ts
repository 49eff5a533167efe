import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { parseFile } from '../src/importer/parseFile';

export const IMPORT_TIME = '2026-12-31T18:00:00+08:00';

export function parseText(text, options = {}) {
  return parseFile(text, { currentTime: Date.parse(IMPORT_TIME), ...options });
}

/** Returns one table of an exchange's JSON report. Cells are separated by `|`. */
export function createJsonTable(header, ...rows) {
  return { fields: header.split('|'), data: rows.map((row) => row.split('|')) };
}

/** Returns the text of a one-table JSON report on 2026-09-11. */
export function createJsonReport(header, ...rows) {
  return JSON.stringify({ stat: 'OK', date: '20260911', ...createJsonTable(header, ...rows) });
}

/** Returns the records of a one-table JSON report on 2026-09-11. */
export function parseReport(header, ...rows) {
  return parseText(createJsonReport(header, ...rows)).records;
}

/** Writes `contentsByName` to a directory, which is removed when the current test finishes. */
export async function createInputDirectory(contentsByName) {
  const directory = await mkdtemp(path.join(tmpdir(), 'hongpan-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [name, content] of Object.entries(contentsByName)) {
    await writeFile(path.join(directory, name), content);
  }
  return directory;
}
