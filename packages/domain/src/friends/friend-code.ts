import { z } from 'zod';

export const FRIEND_CODE_LENGTH = 8;

// Excludes the groups that are easily misread: 0 O, 1 I L, 2 Z, 5 S and 8 B.
const FRIEND_CODE_ALPHABET = '34679ACDEFGHJKMNPQRTUVWXY';

/** `getRandomIndex` returns a uniformly distributed integer from 0 to `count` - 1. */
export function generateFriendCode(getRandomIndex: (count: number) => number): string {
  return Array.from({ length: FRIEND_CODE_LENGTH }, () =>
    FRIEND_CODE_ALPHABET.charAt(getRandomIndex(FRIEND_CODE_ALPHABET.length)),
  ).join('');
}

/** Accepts a code in any case, with or without spaces and hyphens. */
export const friendCodeSchema = z
  .string()
  .max(40)
  .overwrite((text) => text.replace(/[\s-]/g, '').toUpperCase())
  .length(FRIEND_CODE_LENGTH)
  .regex(/^[A-Z0-9]*$/);
