import { z } from 'zod';

export const FRIEND_CODE_LENGTH = 8;

// Excludes 0, O, 1, I and L, which are easily misread as each other.
const FRIEND_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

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
