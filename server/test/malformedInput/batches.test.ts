import { tickSchema } from '@hongpan/core/quotes/tickSchemas';
import {
  createAddHoldingMutation,
  createGroupMutations,
  createMutation,
} from '@hongpan/core/test/watchlistFixtures';
import { mutationSchema } from '@hongpan/core/watchlists/mutationSchemas';
import { syncReplySchema } from '@hongpan/core/watchlists/syncSchemas';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { startResearchServer } from '../researchServer';
import { FEED_TOKEN } from '../testServer';
import { listMalformedCopies, listMalformedFields, MALFORMED_VALUES } from './malformedValues';
import { createExample } from './validExamples';

// Ticks and mutations are validated one by one, so the OpenAPI document does not describe them.

const STORED_IDS = { group_id: randomUUID(), holding_id: randomUUID() };
const NEW_ID = randomUUID();

/** Returns a mutation of the stored records. One that adds a record gives it a new id. */
function createMutationExample(schema) {
  const [verb, noun] = schema.shape.type.value.split('_');
  const newIds = ['add', 'create'].includes(verb) ? { [`${noun}_id`]: NEW_ID } : {};
  return createExample(z.toJSONSchema(schema, { io: 'input' }), { ...STORED_IDS, ...newIds });
}

function createResetMutations() {
  const { group_id, holding_id } = STORED_IDS;
  return [
    createMutation('remove_group', NEW_ID),
    createMutation('remove_group', group_id),
    ...createGroupMutations(group_id, 'Tech', ['1101', '1102']),
    createAddHoldingMutation(group_id, '1101', { holding_id }),
  ];
}

/** A mutation that passes the schema reaches the database, so it gets a batch of its own. */
function listMutationBatches() {
  const examples = mutationSchema.options.map(createMutationExample);
  const batches = [MALFORMED_VALUES, MALFORMED_VALUES.map((id) => ({ ...examples[0], id }))];
  const invalidMutations = [];
  for (const fields of examples.flatMap(listMalformedFields)) {
    const mutation = { ...fields, id: randomUUID() };
    if (mutationSchema.safeParse(mutation).success)
      batches.push([...createResetMutations(), mutation]);
    else invalidMutations.push(mutation);
  }
  while (invalidMutations.length > 0) batches.push(invalidMutations.splice(0, 100));
  return batches;
}

test('no malformed tick fails its request', async () => {
  const server = await startResearchServer();
  const tick = createExample(z.toJSONSchema(tickSchema, { io: 'input' }));

  const failures = [];
  for (const malformedTick of listMalformedCopies(tick)) {
    const body = { ticks: [malformedTick] };
    const { status } = await server.sendRequest('POST', '/feed/quotes', {
      body,
      token: FEED_TOKEN,
    });
    if (status !== 200) failures.push(malformedTick);
  }

  expect(failures).toEqual([]);
});

test('no malformed mutation fails its request or stores what the app cannot read', async () => {
  const server = await startResearchServer();

  const failures = [];
  for (const mutations of listMutationBatches()) {
    const { body } = await server.sendVipRequest('POST', '/watchlists/sync', { mutations });
    if (!syncReplySchema.safeParse(body).success) failures.push([mutations.at(-1), body.error]);
  }

  expect(failures).toEqual([]);
});
