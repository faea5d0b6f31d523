import { z } from 'zod';

import { formatIssues } from '../api/issues';

interface Field {
  schema: z.core.$ZodType;
  value: unknown;
  path: string;
}

function findInvalidChild({ schema, value, path }: Field): Field | null {
  if (schema instanceof z.ZodArray && Array.isArray(value)) {
    const index = value.findIndex((item) => !z.validate(schema.element, item));
    if (index >= 0)
      return { schema: schema.element, value: value[index], path: `${path}.${index}` };
  }
  if (
    schema instanceof z.ZodObject &&
    typeof value === 'object' &&
    value !== null &&
    !Array.isArray(value)
  ) {
    for (const [key, keySchema] of Object.entries<z.core.$ZodType>(schema.shape)) {
      const child = {
        schema: keySchema,
        value: (value as Record<string, unknown>)[key],
        path: `${path}.${key}`,
      };
      if (!z.validate(child.schema, child.value)) return child;
    }
  }
  return null;
}

/**
 * Describes the first invalid field within `field`. Parsing the whole value would create an issue
 * for each field of each invalid list item, which takes seconds for 200 kB of empty objects.
 */
export function describeInvalidField(field: Field): string {
  const invalidChild = findInvalidChild(field);
  if (invalidChild) return describeInvalidField(invalidChild);
  const { error } = z.safeParse(field.schema, field.value);
  return error ? formatIssues(field.path, error) : `${field.path}: invalid`;
}
