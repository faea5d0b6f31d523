import type { RequestInput } from '../test-client';

export interface Mutation {
  /** Such as `body.writes.0.recordId`. */
  fieldPath: string;
  label: string;
  /** No field may accept the value. Any other value is valid for some field. */
  isAlwaysInvalid: boolean;
  input: RequestInput;
}

const ALWAYS_INVALID_VALUES: Record<string, unknown> = {
  'NUL character': 'a\0b',
  'long text': 'x'.repeat(10_000),
};

/** In a URL, a number is also valid text. */
const EXTREME_NUMBERS = {
  'largest number': Number.MAX_VALUE,
  'smallest number': -Number.MAX_VALUE,
};

const ALWAYS_INVALID_JSON_VALUES: Record<string, unknown> = {
  'unpaired surrogate': 'a\uD800b',
  'nested list': [[[]]],
};

const SUSPECT_VALUES: Record<string, unknown> = {
  missing: undefined,
  null: null,
  'empty text': '',
  'SQL and pattern syntax': `'"%_\\:*&|!(`,
  'impossible date': '2026-02-30',
  'year zero': '0000-01-01T00:00:00.000Z',
  'unknown id': '00000000-0000-4000-8000-000000000000',
  'negative number': -1,
  fraction: 1.5,
  'number above 32 bits': 2 ** 31,
  'empty object': {},
};

function listFields(value: unknown, path: string[]): { path: string[]; value: unknown }[] {
  if (typeof value !== 'object' || value === null) return [{ path, value }];
  const entries = Object.entries(Array.isArray(value) ? value.slice(0, 1) : value);
  return [{ path, value }, ...entries.flatMap(([key, child]) => listFields(child, [...path, key]))];
}

function replaceField(
  value: unknown,
  [key, ...childPath]: string[],
  replacement: unknown,
): unknown {
  if (key === undefined) return replacement;
  const copy = structuredClone(value) as Record<string, unknown>;
  copy[key] = replaceField(copy[key], childPath, replacement);
  return copy;
}

/** Returns one copy of `input` for each pair of a field and a replacement value. */
export function listMutations(input: RequestInput): Mutation[] {
  const fields = [
    ...listFields(input.params, ['params']).slice(1),
    ...listFields(input.query, ['query']).slice(1),
    ...(input.body === undefined ? [] : listFields(input.body, ['body'])),
  ];
  return fields.flatMap(({ path, value }) => {
    const isJson = path[0] === 'body';
    const invalidValues = {
      ...ALWAYS_INVALID_VALUES,
      ...(isJson && ALWAYS_INVALID_JSON_VALUES),
      ...((isJson || typeof value === 'number') && EXTREME_NUMBERS),
    };
    return Object.entries({ ...invalidValues, ...SUSPECT_VALUES }).map(([label, replacement]) => ({
      fieldPath: path.join('.'),
      label,
      isAlwaysInvalid: label in invalidValues,
      input: replaceField(input, path, replacement) as RequestInput,
    }));
  });
}
