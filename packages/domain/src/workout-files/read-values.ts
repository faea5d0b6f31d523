import type { NumberRange } from '../common/schemas';
import { REST_SEC_RANGE } from '../workouts/workout';
import { ImportError } from './import-result';
import { parseCount, parseDurationSec } from './quantities';
import { formatValue, type Pair } from './tree';

const MAX_QUOTE_LENGTH = 60;

/** Quotes file content in a message. */
export function quoteText(text: string): string {
  return `“${text.length > MAX_QUOTE_LENGTH ? `${text.slice(0, MAX_QUOTE_LENGTH)}…` : text}”`;
}

export function quotePair({ key, value }: Pair): string {
  return quoteText(`${key}: ${formatValue(value)}`);
}

/** Returns a message for each of `pairs` that changes the work in a way that a step cannot hold. */
export function describeUnsupportedPairs(pairs: readonly Pair[]): string[] {
  return pairs
    .filter(
      ({ field, value }) => field === 'unsupported' && !/^(false|no|)$/i.test(formatValue(value)),
    )
    .map((pair) => `${quotePair(pair)} is left out.`);
}

export function isInRange(
  value: number | null | undefined,
  { min, max }: NumberRange,
): value is number {
  return typeof value === 'number' && value >= min && value <= max;
}

export function readCount(pair: Pair, range: NumberRange): number {
  const count = parseCount(formatValue(pair.value))?.count;
  if (isInRange(count, range)) return count;
  throw new ImportError(
    `${quotePair(pair)} is not a whole number from ${range.min} to ${range.max}.`,
    pair.lineNumber,
  );
}

export function readDurationSec(pair: Pair, range: NumberRange): number {
  const text = formatValue(pair.value);
  const durationSec = parseDurationSec(text, pair.unit ?? 's');
  if (isInRange(durationSec, range)) return durationSec;
  const hint = /\d\s*m$/i.test(text) ? ' “m” means metres; write “min” for minutes.' : '';
  throw new ImportError(
    `${quotePair(pair)} is not a time from ${range.min} to ${range.max} seconds.${hint}`,
    pair.lineNumber,
  );
}

export function readRestSec(pair: Pair): number {
  return /^(none|no|false|-)$/i.test(formatValue(pair.value))
    ? 0
    : readDurationSec(pair, REST_SEC_RANGE);
}

/** Reads a number of sets or rounds. The step limit bounds it later, with its own message. */
export function readRepeatCount(pair: Pair | undefined): number {
  if (pair === undefined) return 1;
  const count = parseCount(formatValue(pair.value))?.count ?? 0;
  if (count < 1)
    throw new ImportError(
      `${quotePair(pair)} is not a whole number of 1 or more.`,
      pair.lineNumber,
    );
  return count;
}
