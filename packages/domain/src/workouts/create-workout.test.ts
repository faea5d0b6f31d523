import { describe, expect, it } from 'vitest';

import { createCopyName } from './create-workout';
import { nameSchema } from './workout';

describe('createCopyName', () => {
  it('marks the name as a copy', () => {
    expect(createCopyName('Legs')).toBe('Legs (copy)');
  });

  it.each(['a'.repeat(80), '💪'.repeat(40)])('keeps a name of the maximum length valid', (name) => {
    expect(nameSchema.safeParse(createCopyName(name)).error).toBeUndefined();
  });
});
