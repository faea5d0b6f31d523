import { z } from 'zod';

// PostgreSQL stores neither NUL nor an unpaired surrogate in `text` or `jsonb`.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;

/** Returns whether PostgreSQL can store `text` unchanged. */
export function isStorableText(text: string): boolean {
  return !UNSTORABLE_CHARACTER_PATTERN.test(text);
}

/** Creates the schema of a trimmed, storable string. Every string field of the API uses it. */
export function createTextSchema(minLength: number, maxLength: number) {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine(isStorableText, 'must not contain NUL or an unpaired surrogate');
}

/** Creates the schema of an integer within the inclusive `range`. */
export function createIntegerSchema(range: NumberRange) {
  return z.int().min(range.min).max(range.max);
}

export interface NumberRange {
  readonly min: number;
  readonly max: number;
}

export const idSchema = z.uuid().lowercase();

const hasSupportedYear = (isoText: string) => isoText >= '1970' && isoText < '2200';
const YEAR_RANGE_MESSAGE = 'year must be from 1970 to 2199';

/** An instant in UTC, in the format of `Date.prototype.toISOString`. */
export const timestampSchema = z.iso
  .datetime()
  .max(30)
  .refine(hasSupportedYear, YEAR_RANGE_MESSAGE);

/** A calendar date without a time zone, as `yyyy-MM-dd`. */
export const calendarDateSchema = z.iso.date().refine(hasSupportedYear, YEAR_RANGE_MESSAGE);

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

export const sportSchema = z.enum(['running', 'cycling', 'bodyweight', 'hiit']);
export type Sport = z.infer<typeof sportSchema>;

/** An address that the app may open in the browser. */
export const webUrlSchema = createTextSchema(1, 500).pipe(z.httpUrl());
