import { expect, test } from 'vitest';
import { createGroups, createMutation, VIP_CONTEXT } from '../../../test/watchlistFixtures';
import { applyMutation } from '../applyMutation';

test('rejects a column that is not in the indicator catalog', () => {
  const groups = createGroups({});
  const mutation = createMutation('set_columns', groups[0].id, { columns: ['pe', 'peg'] });

  expect(applyMutation(groups, mutation, VIP_CONTEXT).reason).toBe('invalid');
});
