import { randomUUID } from 'node:crypto';

/** The values that a JSON Schema does not imply, by field name. */
const EXAMPLES_BY_NAME = {
  symbol: '1101',
  after_symbol: '1102',
  symbols: '1101,1102',
  keys: 'pe',
  email: 'mei@hongpan.test',
  code: '123456',
  token: 'a-device-push-token',
  unacknowledged_only: 'true',
};

const EXAMPLES_BY_FORMAT = {
  date: () => '2026-09-10',
  'date-time': () => '2026-09-11T02:00:00Z',
  uuid: randomUUID,
};

/** Returns a value that satisfies the JSON Schema `schema`, with every optional field set. */
export function createExample(schema, overrides = {}, name = '') {
  if (name in overrides) return overrides[name];

  const [alternative] = schema.anyOf ?? schema.oneOf ?? [];
  if (alternative) return createExample(alternative, overrides, name);
  if (schema.enum || schema.const) return schema.const ?? schema.enum[0];
  if (schema.type === 'array') return [createExample(schema.items, overrides, name.slice(0, -1))];
  if (schema.type === 'boolean') return true;
  if (schema.type === 'object') {
    const fields = Object.entries(schema.properties).map(([key, fieldSchema]) => [
      key,
      createExample(fieldSchema, overrides, key),
    ]);
    return Object.fromEntries(fields);
  }
  if (schema.type !== 'string') return 1;
  const text = '1'.repeat(schema.minLength ?? 1);
  return EXAMPLES_BY_NAME[name] ?? EXAMPLES_BY_FORMAT[schema.format]?.() ?? text;
}
