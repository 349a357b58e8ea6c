import { setImmediate } from 'node:timers/promises';
import fc from 'fast-check';

const SEED = 8;
const RUN_TIMEOUT_MS = 30_000;

const NUMBERS = [
  '-1',
  '0.001',
  '2147483648',
  '9007199254740993',
  '1e308',
  '1e999',
];

const DATES = [
  '0000-01-01T00:00:00Z',
  '1000-01-01T00:00:00Z',
  '9999-12-31T23:59:59.999Z',
  '+275760-09-13T00:00:00Z',
  '2027-02-30T24:00:00+99:99',
  '2027-02-30',
  '0000-01-01',
];

const STRINGS = [
  '',
  ' ',
  'a\0b',
  '\ud800',
  '😀\u202eİ\ufdfa',
  'a\r\nb: c',
  `'"\\{},;%_$1<b>`,
  '..',
  '__proto__',
  'constructor',
  'NaN',
  ...DATES,
];

const NESTING_DEPTH = 10_000;

/** JSON source texts, since `JSON.stringify` cannot produce all of them. */
export const MALFORMED_JSON_VALUES = [
  ...STRINGS.map(value => JSON.stringify(value)),
  ...NUMBERS,
  'null',
  'true',
  '[]',
  '[null]',
  '{}',
  '{"toString":1,"valueOf":1,"toJSON":1,"length":1e9}',
  '{"__proto__":{"id":1},"constructor":1}',
  '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  `${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`,
];

/** Already percent-encoded, for a path segment, query parameter or form field. */
export const MALFORMED_URL_VALUES = [
  ...STRINGS.map(value => encodeURIComponent(value.toWellFormed())),
  ...NUMBERS,
  '%',
  '%ff%fe',
  '%ed%a0%80',
  '..%2f..%2f',
  'a,'.repeat(2000),
  'a/'.repeat(3000),
  '%f0%9f%98%80'.repeat(100),
  '9'.repeat(10_000),
];

const applyEdit = (text, { offset, deleteCount, insertion }) => {
  const index = offset % (text.length + 1);
  return text.slice(0, index) + insertion + text.slice(index + deleteCount);
};

/** Generates `validText` with up to four splices of malformed values or `syntaxTokens`. */
export const mutateText = (validText, syntaxTokens) => {
  const edit = fc.record({
    offset: fc.noBias(fc.nat()),
    deleteCount: fc.constantFrom(0, 0, 1, 2, 10),
    insertion: fc.oneof(
      fc.constantFrom(...STRINGS, ...NUMBERS),
      fc.constantFrom('', ...syntaxTokens),
    ),
  });
  return fc
    .array(edit, { minLength: 1, maxLength: 4 })
    .map(edits => edits.reduce(applyEdit, validText));
};

/** Generates `validBytes` with up to eight bytes overwritten within the first `prefixLength`. */
export const mutateBytes = (validBytes, prefixLength = validBytes.length) => {
  const edit = fc.tuple(
    fc.noBias(fc.nat(prefixLength - 1)),
    fc.constantFrom(0, 1, 0x7f, 0xff),
  );
  return fc.array(edit, { minLength: 1, maxLength: 8 }).map(edits => {
    const bytes = Buffer.from(validBytes);
    for (const [index, value] of edits) {
      bytes[index] = value;
    }
    return bytes;
  });
};

export const sampleValues = (arbitrary, count) =>
  fc.sample(arbitrary, { seed: SEED, numRuns: count });

/** Runs `assertValue` on `runCount` seeded values of `arbitrary`. A run that hangs is a failure. */
export const checkProperty = (arbitrary, runCount, assertValue) =>
  fc.assert(
    fc.asyncProperty(arbitrary, async value => {
      // Synchronous runs would otherwise starve the in-process backend's timers.
      await setImmediate();
      await assertValue(value);
    }),
    {
      seed: SEED,
      numRuns: runCount,
      timeout: RUN_TIMEOUT_MS,
      endOnFailure: true,
    },
  );
