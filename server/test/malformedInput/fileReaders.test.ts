import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { ImportError } from '../../src/importer/importError';
import { REPORTS } from '../../src/importer/reports/findReport';
import { SkippedRow } from '../../src/importer/reports/report';
import { parseNewsFile } from '../../src/news/feeds/parseNewsFile';
import { createJsonReport, IMPORT_TIME, parseText } from '../importFixtures';
import { createRssText } from '../newsFixtures';
import { formatAsText, listMalformedCopies, MALFORMED_VALUES, SEED } from './malformedValues';

const CANDIDATE_CELLS = [
  '2330',
  '0050',
  '2026-09-10',
  '2026',
  '1',
  '09:00:00',
  'tse',
  'TWSE',
  'TWD',
  'stock',
  'agm',
  '息',
];
const CELLS_BY_HEADER = { tlong: '1789005600000', 指數: '發行量加權股價指數', 取消公開抽籤: '' };
const BAR_HEADER = 'symbol|date|open|high|low|close|volume';
const BAR_ROW = '2330|2026-09-10|100|102|99|101|5000';
const ATOM_TEXT = `<feed xmlns="http://www.w3.org/2005/Atom"><title>News</title><entry>
  <title type="html">Headline</title><link href="https://news.example/1"/>
  <updated>2026-09-10T00:00:00Z</updated></entry></feed>`;

const parseNewsText = (text) => parseNewsFile(text, Date.parse(IMPORT_TIME));

/** Returns what `parse` throws for `texts`, other than the ImportErrors that reject a file. */
function listCrashes(parse, texts) {
  return texts.flatMap((text) => {
    try {
      parse(text);
      return [];
    } catch (error) {
      return error instanceof ImportError ? [] : `${error} for ${text.slice(0, 300)}`;
    }
  });
}

function findValidCell({ headers, parseCell }) {
  const isValid = (value) => value !== undefined && !(value instanceof SkippedRow);
  return (
    CELLS_BY_HEADER[headers[0]] ?? CANDIDATE_CELLS.find((cell) => isValid(parseCell(cell))) ?? ''
  );
}

test.each(REPORTS)('$name with a malformed cell is read or rejected', (report) => {
  const columns = Object.values(report.columns).filter(({ headers }) => headers.length > 0);
  const header = columns.map(({ headers }) => headers[0].replace(/#\d+$/, ''));
  const validRow = columns.map(findValidCell);
  const createText = (row) => Papa.unparse([['115年09月10日'], header, row]);
  const rows = validRow.flatMap((_cell, index) =>
    MALFORMED_VALUES.map((value) => validRow.with(index, formatAsText(value))),
  );

  expect(parseText(createText(validRow)).takenRowCount).toBe(1);
  expect(listCrashes(parseText, rows.map(createText))).toEqual([]);
});

test('JSON of a malformed structure is read or rejected', () => {
  const documents = listMalformedCopies(JSON.parse(createJsonReport(BAR_HEADER, BAR_ROW)));
  const texts = [
    ...documents.map(formatAsText),
    `${'{"tables":'.repeat(100_000)}1${'}'.repeat(100_000)}`,
    `{"stat":${'['.repeat(100_000)}${']'.repeat(100_000)}}`,
  ];

  expect(listCrashes(parseText, texts)).toEqual([]);
});

test.each([
  ['CSV', parseText, `${BAR_HEADER}\n${BAR_ROW}\n`],
  ['JSON', parseText, createJsonReport(BAR_HEADER, BAR_ROW)],
  ['RSS', parseNewsText, createRssText({}, { description: '<b>2330</b> &#0; &#xD800;' })],
  ['Atom', parseNewsText, ATOM_TEXT],
])('%s with a corrupted range is read or rejected', (_format, parse, text) => {
  const corruptedText = fc
    .tuple(fc.nat(text.length), fc.nat(20), fc.constantFrom(...MALFORMED_VALUES))
    .map(
      ([index, length, value]) =>
        text.slice(0, index) + formatAsText(value) + text.slice(index + length),
    );

  const texts = fc.sample(corruptedText, { seed: SEED, numRuns: 300 });

  expect(listCrashes(parse, texts)).toEqual([]);
});
