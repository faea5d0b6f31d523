import {
  applyDeclaredUnit,
  checkItemCount,
  interleaveSets,
  type Item,
  repeatSet,
  type Scope,
  type Sets,
} from './entry';
import { catchImportError, ImportError } from './import-result';
import { normalizeEntry } from './normalize-entry';
import { readExercise } from './read-exercise';
import { quoteText, readRepeatCount, readRestSec } from './read-values';
import type { Field } from './synonyms';
import {
  findPair,
  findText,
  getPairs,
  isBlank,
  isCollection,
  type Pair,
  type TreeNode,
} from './tree';

const REST_NAME_PATTERN = /^(rest|pause|break)( (period|time|interval))?$/i;
/** A `type` that says nothing about what the exercise is. */
const GENERIC_TYPE_PATTERN =
  /^(work|active|exercise|timed?|reps?|duration|interval|strength|normal|working)$/i;
const CHILD_FIELDS: (Field | null)[] = [
  'steps',
  'interleaved',
  'phases',
  'sets',
  'rounds',
  'bookend',
];
const INHERITED_FIELDS: (Field | null)[] = ['work', 'weight', 'reps'];

export function isInterleavedType(pairs: readonly Pair[]): boolean {
  return /superset|circuit|giant|tri.?set/i.test(findText(pairs, 'type') ?? '');
}

/** Lists the entries of a list, or of a mapping from exercise names to their targets. */
function listEntryNodes(node: TreeNode): TreeNode[] {
  if (node.kind === 'list') return node.items;
  if (node.kind === 'text')
    return node.text
      .split('\n')
      .map((text, index, lines) => ({
        ...node,
        text: text.trim(),
        lineNumber: node.lineNumber + (lines.length > 1 ? index + 1 : 0),
      }));
  const pairs = getPairs(node);
  const isNameMap =
    pairs.length > 1 &&
    pairs.every(
      ({ field }) =>
        field === null || field === 'rest' || field === 'bookend' || field === 'metadata',
    );
  if (!isNameMap) return [node];
  return pairs
    .filter(({ field }) => field !== 'metadata')
    .map((pair) => ({ kind: 'map', pairs: [pair], lineNumber: pair.lineNumber, nodeCount: 1 }));
}

/** Reads the entries of `node` in running order. Neighbours with one `group` value are interleaved. */
export function readEntries(node: TreeNode, scope: Scope): Sets {
  const groups: { groupId: string | undefined; entries: Sets[] }[] = [];
  let itemCount = 0;
  for (const entryNode of listEntryNodes(node)) {
    const groupId = scope.isInterleaved ? '' : findGroupId(getPairs(entryNode));
    const sets = catchImportError(() =>
      readEntry(entryNode, { ...scope, isInterleaved: groupId !== undefined }),
    );
    if (sets instanceof ImportError) {
      scope.skipEntry(entryNode.lineNumber, sets.message);
      continue;
    }
    itemCount += sets.flat().length;
    checkItemCount(itemCount);
    if (sets.length === 0) continue;
    const lastGroup = groups.at(-1);
    if (groupId !== undefined && lastGroup?.groupId === groupId) lastGroup.entries.push(sets);
    else groups.push({ groupId, entries: [sets] });
  }
  return groups.flatMap(({ entries }) => interleaveSets(entries));
}

function findGroupId(pairs: readonly Pair[]): string | undefined {
  const isGroup = pairs.some(
    ({ field, value }) => CHILD_FIELDS.includes(field) && field !== 'sets' && isCollection(value),
  );
  const groupId = isGroup ? undefined : findText(pairs, 'groupId', 'interleaved');
  return groupId === 'false' ? undefined : groupId;
}

/** Repeats `sets` for the rounds that `pairs` declare, with the declared rest after each round. */
export function repeatRounds(sets: Sets, roundCount: number, restPair: Pair | undefined): Sets {
  const restItems: Item[] = restPair
    ? [{ kind: 'rest', restSec: readRestSec(restPair), lineNumber: restPair.lineNumber }]
    : [];
  if (roundCount === 1) return sets.map((items) => [...items, ...restItems]);
  return sets.length === 0 ? [] : repeatSet([...sets.flat(), ...restItems], roundCount);
}

function readGroup(
  pairs: readonly Pair[],
  childPairs: readonly Pair[],
  name: string | null,
  scope: Scope,
): Sets {
  const type = findText(pairs, 'type') ?? '';
  if (/amrap|emom|tabata/i.test(`${type} ${name}`)) {
    scope.addConversion(
      pairs[0]?.lineNumber ?? 1,
      `The block ${quoteText(name ?? type)} runs as plain steps, without its own clock.`,
    );
  }
  const roundsPair = pairs.find(
    ({ field, value }) =>
      (field === 'rounds' || field === 'sets' || field === 'interleaved' || field === 'reps') &&
      value.kind === 'text' &&
      /^\D?\d/.test(value.text),
  );
  const roundCount = readRepeatCount(roundsPair);
  const hasWorkTime = findPair(pairs, 'work') !== undefined;
  const defaults = pairs.flatMap((pair): Pair[] => {
    if (pair.field === 'restBetweenExercises' || (pair.field === 'rest' && hasWorkTime))
      return [{ ...pair, field: 'rest' }];
    return pair !== roundsPair && INHERITED_FIELDS.includes(pair.field) ? [pair] : [];
  });

  const sets = childPairs.flatMap(({ field, value }) => {
    const isPartOfExercise = field === 'sets' || field === 'phases';
    const isInterleaved =
      field === 'interleaved' ||
      (!isPartOfExercise && (isInterleavedType(pairs) || roundsPair?.field === 'interleaved'));
    return readEntries(value, {
      ...scope,
      name,
      isInterleaved,
      defaults: [...defaults, ...scope.defaults],
    });
  });
  const restPair =
    findPair(pairs, 'restAfter') ?? (hasWorkTime ? undefined : findPair(pairs, 'rest'));
  // Exercises that already have as many sets as the group has rounds describe the same rounds.
  const hasExpandedRounds =
    roundCount > 1 && sets.length === roundCount && sets.every((items) => items.length > 1);
  return repeatRounds(sets, hasExpandedRounds ? 1 : roundCount, restPair);
}

function readEntry(node: TreeNode, outerScope: Scope): Sets {
  if (node.kind === 'unknown-tag') throw new ImportError(`The tag ${node.tag} is not supported.`);
  if (node.kind === 'list')
    return [readEntries(node, { ...outerScope, isInterleaved: false }).flat()];
  if (isBlank(node)) return [];

  const { lineNumber } = node;
  const pairs = normalizeEntry(node, outerScope);
  const scope = applyDeclaredUnit(outerScope, pairs);
  const type = findText(pairs, 'type');
  const ownName = findText(pairs, 'exercise', 'name');
  const typeName = type !== undefined && !GENERIC_TYPE_PATTERN.test(type) ? type : undefined;

  const childPairs = pairs.filter(
    ({ field, value }) =>
      CHILD_FIELDS.includes(field) && (isCollection(value) || value.kind === 'unknown-tag'),
  );
  if (childPairs.length > 0) return readGroup(pairs, childPairs, ownName ?? scope.name, scope);

  const targetPair =
    findPair(pairs, 'duration') ?? findPair(pairs, 'work') ?? findPair(pairs, 'reps');
  const isNamedRest = [ownName, type].some((text) => REST_NAME_PATTERN.test(text ?? ''));
  const restPair = isNamedRest
    ? (targetPair ?? findPair(pairs, 'rest'))
    : !ownName && !targetPair && findPair(pairs, 'rest');
  if (restPair) return [[{ kind: 'rest', restSec: readRestSec(restPair), lineNumber }]];
  if (isNamedRest) throw new ImportError('The rest has no time.');

  return readExercise(
    pairs,
    ownName ?? scope.name ?? typeName ?? findText(pairs, 'id') ?? null,
    lineNumber,
    scope,
  );
}
