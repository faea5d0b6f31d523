import fc from 'fast-check';
import { expect, test } from 'vitest';

import { friendCodeSchema, generateFriendCode } from './friend-code';

const codeArbitrary = fc
  .array(fc.nat(), { minLength: 8, maxLength: 8 })
  .map((numbers) => generateFriendCode((count) => (numbers.pop() ?? 0) % count));

test('a generated code has 8 characters and no look-alikes', () => {
  fc.assert(
    fc.property(codeArbitrary, (code) => void expect(code).toMatch(/^[^0O1IL2Z5S8B]{8}$/)),
    { seed: 1 },
  );
});

test('a code is accepted in lower case and with separators', () => {
  expect(friendCodeSchema.parse(' k7m3-qx9p ')).toBe('K7M3QX9P');
});
