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

function listFieldPaths(value: unknown, path: string[]): string[][] {
  if (typeof value !== 'object' || value === null) return [path];
  const entries = Object.entries(Array.isArray(value) ? value.slice(0, 1) : value);
  return [path, ...entries.flatMap(([key, child]) => listFieldPaths(child, [...path, key]))];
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
  const fieldPaths = [
    ...listFieldPaths(input.params, ['params']).slice(1),
    ...listFieldPaths(input.query, ['query']).slice(1),
    ...(input.body === undefined ? [] : listFieldPaths(input.body, ['body'])),
  ];
  return fieldPaths.flatMap((path) => {
    const invalidValues = {
      ...ALWAYS_INVALID_VALUES,
      ...(path[0] === 'body' && ALWAYS_INVALID_JSON_VALUES),
    };
    return Object.entries({ ...invalidValues, ...SUSPECT_VALUES }).map(([label, replacement]) => ({
      fieldPath: path.join('.'),
      label,
      isAlwaysInvalid: label in invalidValues,
      input: replaceField(input, path, replacement) as RequestInput,
    }));
  });
}
