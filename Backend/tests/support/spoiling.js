import fc from 'fast-check';

// Values are JSON text, because some nest too deeply for JSON.stringify.
const nested = (open, inner, close, depth) => open.repeat(depth) + inner + close.repeat(depth);

/** No field takes any of these. */
export const NEVER_VALID = [
  '{"$ne":null}',
  '{"$regex":".*","$where":"1"}',
  '[{"$gt":""}]',
  '{"__proto__":{"polluted":true},"constructor":{"prototype":{"polluted":true}}}',
  '{"toString":1,"valueOf":1,"length":1e9}',
  nested('[', '', ']', 20_000),
  nested('{"a":', '1', '}', 10_000),
  JSON.stringify('あ'.repeat(35_000)),
  JSON.stringify(Array(20_000).fill('a')),
  '-1.5',
  '1e999',
];

const ODD_TEXTS = [
  ...['', ' ', '\0', '\ud800'.repeat(10), '__proto__', '$set', 'f'.repeat(24), 'F'.repeat(24)],
  ...['9007199254740991', `999999999999999_${'f'.repeat(24)}`, '0000-01'],
  ...['0000-01-01T00:00+23:59', '9999-12-31T23:59-23:59', '2027-02-30T10:00Z'],
];

const ODD_VALUES = [true, 0, Number.MAX_SAFE_INTEGER, [], {}, ...ODD_TEXTS];

/** A few values that a field may or may not take. They differ with the seed. */
export const oddValues = (seed) =>
  [
    null,
    ...fc.sample(fc.constantFrom(...ODD_VALUES), { seed, numRuns: 6 }),
    ...fc.sample(fc.jsonValue({ stringUnit: 'binary' }), { seed, numRuns: 1 }),
  ].map((value) => JSON.stringify(value));

/** Text for a path parameter or a query's value, as it goes on the wire. */
export const oddUrlParts = (seed) => [
  ...['%', '%E3%81', '%ED%A0%80', '%2e%2e%2f%2e%2e', '-1', '1e9', 'a'.repeat(8000)],
  ...[...ODD_TEXTS, ...fc.sample(fc.string({ unit: 'binary' }), { seed, numRuns: 2 })]
    .filter(Boolean)
    .map((text) => encodeURIComponent(text.toWellFormed())),
];

/** The path to each field of `value`, at every depth. */
export const fieldPaths = (value) =>
  typeof value === 'object'
    ? Object.keys(value).flatMap((key) => [
        [key],
        ...fieldPaths(value[key]).map((path) => [key, ...path]),
      ])
    : [];

/** A copy of `value` with one field replaced. */
export function withField(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  const changed = { [key]: withField(value[key], rest, replacement) };
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, changed);
}

/** `value` as JSON, with one field's text replaced by `json`. */
export const spoiled = (value, path, json) =>
  JSON.stringify(withField(value, path, '<here>')).replace('"<here>"', () => json);
