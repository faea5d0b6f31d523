import { type Item, repeatSet, type Sets } from './entry';
import { readRepeatCount, readRestSec } from './read-values';
import { findPair, findText, getText, hasField, type Pair } from './tree';

/** How a workout or a group repeats its entries. */
interface RoundSettings {
  roundCount: number;
  roundRestPair: Pair | undefined;
  /** The pairs that its exercises inherit. */
  defaults: Pair[];
  isInterleaved: boolean;
}

/** Finds `rounds: 3`, `sets: 3`, `circuit: 3` or `intervals: 3`. */
export function findRoundsPair(pairs: readonly Pair[]): Pair | undefined {
  return pairs.find(
    (pair) =>
      (hasField(pair, ['rounds', 'sets', 'interleaved']) || /^intervals$/i.test(pair.key)) &&
      /^[x×-]?\s?\d/i.test(getText(pair.value)),
  );
}

/** `plainRest` says what a plain `rest` separates. Beside a work time, it always follows each exercise. */
export function readRoundSettings(
  pairs: readonly Pair[],
  roundsPair: Pair | undefined,
  plainRest: 'rounds' | 'exercises',
): RoundSettings {
  const restPair = findPair(pairs, 'rest');
  const isRoundRest = plainRest === 'rounds' && findPair(pairs, 'work') === undefined;
  const exerciseRestPair =
    findPair(pairs, 'restBetweenExercises') ?? (isRoundRest ? undefined : restPair);
  const defaults = pairs.filter(
    (pair) => pair !== roundsPair && hasField(pair, ['work', 'reps', 'weight', 'bpm']),
  );
  if (exerciseRestPair) defaults.push({ ...exerciseRestPair, field: 'rest' });

  return {
    roundCount: readRepeatCount(roundsPair),
    roundRestPair: findPair(pairs, 'restAfter') ?? (isRoundRest ? restPair : undefined),
    defaults,
    isInterleaved:
      roundsPair?.field === 'interleaved' ||
      /superset|circuit|giant|tri.?set/i.test(findText(pairs, 'type') ?? ''),
  };
}

/** Repeats `sets` with a rest after each round. With one round, each set gets that rest. */
export function repeatRounds(sets: Sets, roundCount: number, restPair: Pair | undefined): Sets {
  const restItems: Item[] = restPair
    ? [{ kind: 'rest', restSec: readRestSec(restPair), lineNumber: restPair.lineNumber }]
    : [];
  if (roundCount === 1) return sets.map((items) => [...items, ...restItems]);
  return sets.length === 0 ? [] : repeatSet([...sets.flat(), ...restItems], roundCount);
}
