import fc from 'fast-check';

const EXTREME_NUMBERS = [
  0,
  -1,
  1,
  0.5,
  1e-320,
  90,
  -90,
  180,
  -180,
  32_768,
  2 ** 31 - 1,
  2 ** 31,
  -(2 ** 31) - 1,
  2 ** 53 - 1,
  2 ** 63,
  1e21,
  1e308,
  -1e308,
];

const EXTREME_TIMES = [
  '0000-01-01T00:00:00.000Z',
  '0001-01-01T00:00',
  '1883-11-18T12:00',
  '1969-12-31T23:59:59.999Z',
  '1970-01-01T00:00:00.000Z',
  '2038-01-19T03:14:08.000Z',
  '2040-02-30T10:00',
  '2040-03-25T01:30',
  '2040-06-30T23:59:60Z',
  '2040-01-01T10:00:00.123456789+14:00',
  '2040-01-01T10:00+23:59',
  '2099-12-31T23:59',
  '9999-12-31T23:59:59.999Z',
  '9999-12-31T23:59-12:00',
  '+275760-09-13T00:00Z',
  '2040-01-01',
  'infinity',
];

const EXTREME_TEXTS = [
  '',
  ' ',
  '\t\r\n',
  'a\0b',
  'abc\ud800',
  '\udc00abc',
  'abc\u202e\u200b',
  '\u0301\u0301\u0301',
  'İß\ufdfa',
  '👩‍👩‍👧'.repeat(7),
  '%_\\',
  "'''",
  '"{a,b}"',
  '{{x}}<b>&',
  '$1 $& ${x}',
  '=1+1',
  'one\r\nBcc: two',
  '../..',
  '__proto__',
  'constructor',
  'null',
  'NaN',
  '1e999',
  '12,50',
  'Mars/Olympus',
  '+05:30',
  'Etc/GMT+12',
  'Pacific/Kiritimati',
  'JPY',
  'XXX',
  '/uploads/none.jpg',
  '00000000-0000-0000-0000-000000000000',
  'ffffffff-ffff-4fff-bfff-ffffffffffff',
  'x'.repeat(61),
  'é'.repeat(2001),
  'y '.repeat(3000),
];

const WRONG_SHAPES = [
  null,
  true,
  [],
  {},
  [null],
  [[]],
  ['soccer', 'soccer'],
  { length: 1 },
  { toString: 1 },
];

export const oneOf = (values) => fc.constantFrom(...values);

export const anything = fc.oneof(
  oneOf(EXTREME_NUMBERS),
  oneOf(EXTREME_TIMES),
  oneOf(EXTREME_TEXTS),
  oneOf(WRONG_SHAPES),
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
);

const UUID = /^[\da-f-]{36}$/;
const TIME = /^\d{4}-\d\d-\d\dT/;

/** What JSON can carry and a PostgreSQL column cannot. Every field gets these, whatever the seed. */
export function unstorableLike(valid) {
  if (typeof valid === 'number') return [0.5, 2 ** 31, 1e308];
  if (TIME.test(valid)) return ['0000-01-01T00:00:00.000Z', '9999-12-31T23:59:59.999-12:00'];
  return ['abc\0', 'abc\ud800'].map((text) => (Array.isArray(valid) ? [text] : text));
}

/** Extreme values of the same kind as a valid one, which is what gets past validation. */
export function extremesLike(valid, { minimum, maximum, maxLength }, realIds) {
  if (typeof valid === 'number') {
    const edges = [minimum, maximum].filter((edge) => edge !== undefined);
    return fc.oneof(oneOf(EXTREME_NUMBERS), oneOf([...edges, valid + 1]));
  }
  if (Array.isArray(valid)) return fc.array(fc.oneof(oneOf([...valid, null]), anything));
  if (typeof valid !== 'string') return anything;
  if (TIME.test(valid)) return oneOf(EXTREME_TIMES);
  if (UUID.test(valid)) return oneOf([...realIds, valid.toUpperCase()]);
  return fc.oneof(
    { weight: 3, arbitrary: oneOf([...EXTREME_TEXTS, '\ufdfa'.repeat(maxLength ?? 60)]) },
    { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
  );
}

export const oddHeaders = fc.oneof(
  { weight: 12, arbitrary: fc.constant({}) },
  oneOf([
    { 'idempotency-key': 'the same again' },
    { 'idempotency-key': 'é'.repeat(2000) },
    { 'content-type': 'text/plain' },
    { 'content-type': 'application/x-www-form-urlencoded' },
    { 'content-type': 'multipart/form-data' },
    { authorization: 'Bearer' },
    { range: 'bytes=9-1', 'if-none-match': '"', 'accept-encoding': ';q=' },
  ]),
);
