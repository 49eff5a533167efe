import { planImport } from '@hongpan/core/csv/planImport';
import { readImportText } from '@hongpan/core/csv/readImportText';
import { createInstrument, TODAY } from '@hongpan/core/test/portfolioFixtures';
import { VIP_CONTEXT } from '@hongpan/core/test/watchlistFixtures';
import { mutationSchema } from '@hongpan/core/watchlists/mutationSchemas';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { formatAsText, listMalformedFields } from './malformedValues';

const ROWS = [
  ['Group', 'Symbol', 'Name', 'Side', 'Date', 'Shares', 'Price'],
  ['Tech', '2330', 'TSMC', 'Buy', '2025-01-02', '1000', '1065'],
  ['Tech', '2330', 'TSMC', 'Sell', '2025-03-03', '500', '1100'],
];
const LOOKUP = {
  instruments: [createInstrument('2330')],
  histories: [{ symbol: '2330', actions: [] }],
};
const CONTEXT = { ...VIP_CONTEXT, defaultGroupName: 'Main', today: TODAY, createId: randomUUID };

function planMutations(table) {
  const text = table.map((row) => [row].flat().map(formatAsText).join()).join('\n');
  const { rows = [] } = readImportText(text, { today: TODAY, quantityUnit: 'shares' });
  return planImport(rows, LOOKUP, [], CONTEXT).mutations;
}

test("the app's import of a malformed trade file yields only mutations that the server accepts", () => {
  const mutations = listMalformedFields(ROWS).flatMap(planMutations);

  expect(mutations.length).toBeGreaterThan(1_000);
  expect(mutations.filter((mutation) => !mutationSchema.safeParse(mutation).success)).toEqual([]);
});
