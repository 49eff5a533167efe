import fc from 'fast-check';

export const SEED = 20260911;

const BOUNDARY_VALUES = [
  ...[undefined, null, true, [], [[]], [null], {}, { length: 1 }, { toString: 1 }],
  ...[0, -1, 0.5, 5e-324, 1e-9, 2 ** 31, 2 ** 53 - 1, 2 ** 63, 1e21, 1.7e308, -1.7e308],
  ...['', ' ', '\0', 'a\0b', '\ud800', 'a\udc00', '\\', "'", '"', '%', '${1}', '../..', '💹'],
  ...['__proto__', 'constructor', 'NaN', 'Infinity', '1e999', '9'.repeat(40), 'x'.repeat(10_000)],
  ...['0000-01-01', '0001-01-01', '2026-02-30', '2026-13-01', '9999-12-31'],
  ...['0000-01-01T00:00:00Z', '2026-02-30T25:00:00Z', '9999-12-31T23:59:59-23:59'],
];

/** The known boundary cases, then seeded random text and JSON. */
export const MALFORMED_VALUES = [
  ...BOUNDARY_VALUES,
  ...fc.sample(fc.oneof(fc.string({ unit: 'binary' }), fc.jsonValue()), {
    seed: SEED,
    numRuns: 12,
  }),
];

/** Returns every copy of an object or array in which one part, at any depth, is malformed. */
export function listMalformedFields(container) {
  return Object.entries(container).flatMap(([key, field]) =>
    listMalformedCopies(field).map((malformedField) =>
      Object.assign(structuredClone(container), { [key]: malformedField }),
    ),
  );
}

/** As `listMalformedFields`, with the values that replace the whole of `value`. */
export function listMalformedCopies(value) {
  const isContainer = typeof value === 'object' && value !== null;
  return isContainer ? [...MALFORMED_VALUES, ...listMalformedFields(value)] : MALFORMED_VALUES;
}

export function formatAsText(value) {
  return typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
}
