import { expect, test } from 'vitest';
import { startResearchServer } from '../../test/researchServer';

test('returns the latest date of each kind of record, or null where there is none', async () => {
  const server = await startResearchServer();

  const { body } = await server.sendVipRequest('GET', '/indicators/dates');

  expect(body).toMatchObject({ close_date: '2026-09-10', margin_date: null });
});
