import type { WeightUnit } from '../common/units';
import type { ExerciseReference } from '../exercises/exercise-reference';
import { type Step, STEP_COUNT_RANGE } from '../workouts/workout';
import { parseWeightUnit } from './quantities';
import { findPair, findText, getPairs, type Pair } from './tree';

/** A step or a rest in running order, before rests are attached to their steps. */
export type Item = { lineNumber: number } & (
  { kind: 'step'; step: Step; conversions: string[] } | { kind: 'rest'; restSec: number }
);

/** The items of each set of an entry. They stay apart so that a superset can interleave them. */
export type Sets = Item[][];

/** What an entry inherits from the entries around it. */
export interface Scope {
  /** Pairs that apply to an exercise that lacks its own. */
  defaults: readonly Pair[];
  /** Names an entry that has no name, such as one set of a list of sets. */
  name: string | null;
  weightUnit: WeightUnit | null;
  isInterleaved: boolean;
  /** Returns the pairs of the library exercise or the template with `id`. */
  resolveReference(field: 'library' | 'templates', id: string, lineNumber: number): Pair[];
  /** The exercises that the document has named so far. A plan repeats its names. */
  referencesByName: Map<string, ExerciseReference>;
  skipEntry(lineNumber: number, reason: string): void;
  addConversion(lineNumber: number, message: string): void;
}

/** Aborts a whole workout, unlike an `ImportError`, which the nearest entry catches. */
export class StepLimitError extends Error {
  override readonly name = 'StepLimitError';
}

/** Each step can be followed by a rest of its own and by the rest of its round. */
const MAX_ITEM_COUNT = 4 * STEP_COUNT_RANGE.max;

export function checkItemCount(itemCount: number): void {
  if (itemCount > MAX_ITEM_COUNT)
    throw new StepLimitError(`item count ${itemCount} exceeds ${MAX_ITEM_COUNT}`);
}

export function repeatSet(items: Item[], setCount: number): Sets {
  if (items.length === 0) return [];
  checkItemCount(items.length * setCount);
  return Array.from({ length: setCount }, () => items);
}

/** Orders the sets of several entries as A1 B1 A2 B2. */
export function interleaveSets(entries: readonly Sets[]): Sets {
  const setCount = Math.max(0, ...entries.map((sets) => sets.length));
  return Array.from({ length: setCount }, (_, setIndex) =>
    entries.flatMap((sets) => sets[setIndex] ?? []),
  );
}

/** Returns `scope` with the weight unit and the `defaults` mapping that `pairs` declare. */
export function applyDeclarations(scope: Scope, pairs: readonly Pair[]): Scope {
  const defaults = getPairs(findPair(pairs, 'defaults')?.value);
  if (defaults.length === 0) return applyWeightUnit(scope, pairs);
  const scopeWithDefaults = { ...scope, defaults: [...defaults, ...scope.defaults] };
  return applyWeightUnit(scopeWithDefaults, [...pairs, ...defaults]);
}

/** Reads `unit: kg` or `units: {weight: kg}`. */
function applyWeightUnit(scope: Scope, pairs: readonly Pair[]): Scope {
  const unitPair = findPair(pairs, 'unit');
  if (unitPair === undefined) return scope;
  const weightUnit = parseWeightUnit(
    findText([unitPair], 'unit') ?? findText(getPairs(unitPair.value), 'weight'),
  );
  return weightUnit === null ? scope : { ...scope, weightUnit };
}
