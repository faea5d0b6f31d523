import { checkItemCount, type Scope, type Sets } from './entry';
import { hasTarget } from './parse-text-line';
import { splitPerSetValues } from './quantities';
import { readStep } from './read-step';
import { readRepeatCount } from './read-values';
import type { Field } from './synonyms';
import { createTextNode, findPair, hasField, type Pair, type TreeNode } from './tree';

/** The fields that can list a value for each set. All but `rest` thereby give the set count. */
const PER_SET_FIELDS: Field[] = ['reps', 'amount', 'duration', 'weight', 'rest'];

/** Returns the values of a pair that lists one for each set, such as `reps: [12, 10, 8]`. */
function listPerSetValues(pair: Pair): TreeNode[] {
  const { value } = pair;
  if (value.kind === 'list' && hasField(pair, PER_SET_FIELDS)) return value.items;
  if (value.kind !== 'text' || !hasField(pair, ['reps', 'amount'])) return [value];
  return splitPerSetValues(value.text).map((text) => createTextNode(text, value.lineNumber));
}

/** Reads one exercise with all its sets. */
export function readExercise(
  ownPairs: readonly Pair[],
  name: string | null,
  lineNumber: number,
  scope: Scope,
): Sets {
  const defaults = hasTarget(ownPairs)
    ? scope.defaults.filter((pair) => !hasTarget([pair]))
    : scope.defaults;
  const pairs = [...ownPairs, ...defaults].filter((pair) => !hasField(pair, [null, 'metadata']));
  const columns = pairs.map((pair) => ({ pair, values: listPerSetValues(pair) }));
  const listedColumns = columns.filter(({ values }) => values.length > 1);

  // One of a list of sets takes its name from the exercise, and is not repeated by a default.
  const isListedSet = findPair(ownPairs, 'name') === undefined && scope.name !== null;
  const declaredSetCount =
    readRepeatCount(findPair(isListedSet ? ownPairs : pairs, 'sets')) *
    readRepeatCount(findPair(ownPairs, 'rounds'));
  const setCount = listedColumns
    .filter(({ pair }) => pair.field !== 'rest')
    .reduce((count, { values }) => Math.max(count, values.length), declaredSetCount);
  checkItemCount(setCount);

  function readSet(setIndex: number): Sets[number] {
    const setPairs = columns.map(({ pair, values }) => ({
      ...pair,
      value: values[setIndex] ?? values.at(-1) ?? pair.value,
    }));
    const isLastSet = setIndex === setCount - 1;
    return [{ kind: 'step', lineNumber, ...readStep(setPairs, name, scope, isLastSet) }];
  }

  const firstSet = readSet(0);
  const areSetsEqual = listedColumns.length === 0 && findPair(pairs, 'restAfter') === undefined;
  return Array.from({ length: setCount }, (_, setIndex) =>
    setIndex === 0 || areSetsEqual ? firstSet : readSet(setIndex),
  );
}
