import { isUnknownSection } from './classify-nodes';
import { applyDeclarations, checkItemCount, interleaveSets, type Scope, type Sets } from './entry';
import { catchImportError, ImportError } from './import-result';
import { normalizeEntry } from './normalize-entry';
import { extractTargetFromName } from './normalize-target';
import { hasTarget } from './parse-text-line';
import { readExercise } from './read-exercise';
import { describeUnsupportedPairs, quoteText, readRestSec } from './read-values';
import { findRoundsPair, readRoundSettings, repeatRounds } from './rounds';
import type { Field } from './synonyms';
import {
  createMapNode,
  createTextNode,
  findPair,
  findText,
  getPairs,
  getText,
  hasField,
  isBlank,
  isCollection,
  type Pair,
  type TreeNode,
} from './tree';

const REST_NAME_PATTERN = /^(rest|pause|break)( (period|time|interval))?$/i;
/** A `type` that says nothing about what the exercise is. */
const GENERIC_TYPE_PATTERN =
  /^(work|active|exercise|timed?|reps?|duration|interval|strength|normal|working)$/i;
const ORDINAL_KEY_PATTERN = /^(set|round)$/i;
/** The fields that hold the entries of a group. */
const GROUP_FIELDS: Field[] = ['steps', 'interleaved', 'rounds', 'unrepeatedSection'];
/** The fields that hold the parts of one exercise. */
const PART_FIELDS: Field[] = ['sets', 'phases'];

/** In a log whose entries count up as `set: 1`, `set: 2`, those numbers are not counts. */
function removeOrdinals(items: TreeNode[]): TreeNode[] {
  const isOrdinal = ({ key, value }: Pair) =>
    value.kind === 'text' && ORDINAL_KEY_PATTERN.test(key);
  const ordinals = items
    .flatMap(getPairs)
    .filter(isOrdinal)
    .map(({ value }) => getText(value));
  if (!ordinals.includes('1') || !ordinals.includes('2')) return items;
  return items.map((item) =>
    item.kind === 'map' ? { ...item, pairs: item.pairs.filter((pair) => !isOrdinal(pair)) } : item,
  );
}

/** Lists the entries of a list, of a text, or of a mapping from names to targets. */
function listEntryNodes(node: TreeNode): TreeNode[] {
  if (node.kind === 'list') return removeOrdinals(node.items);
  if (node.kind === 'text' && node.text.includes('\n')) {
    return node.text
      .split('\n')
      .map((line, index) =>
        createTextNode(line.replace(/^\s*[-*•]\s/, '').trim(), node.lineNumber + 1 + index),
      );
  }
  if (node.kind === 'text' && !/\d/.test(node.text))
    return node.text.split(',').map((name) => createTextNode(name.trim(), node.lineNumber));
  const pairs = getPairs(node).filter(({ field }) => field !== 'metadata');
  const isNameMap =
    pairs.length > 1 && pairs.every((pair) => hasField(pair, [null, 'rest', 'unrepeatedSection']));
  return isNameMap ? pairs.map((pair) => createMapNode([pair], pair.lineNumber)) : [node];
}

/** Returns the value that joins an exercise to its neighbours, as in `group: A`. */
function findGroupId(pairs: readonly Pair[]): string | undefined {
  const groupId = findText(pairs, 'groupId', 'interleaved');
  if (groupId === undefined || groupId === 'false') return undefined;
  const isGroup = pairs.some((pair) => hasField(pair, GROUP_FIELDS) && isCollection(pair.value));
  return isGroup ? undefined : groupId;
}

/** Reads the entries of `node` in running order. Neighbours with one group id are interleaved. */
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

/** Lists the pairs that hold an entry's own entries. An exercise without listed sets has none. */
function listChildPairs(pairs: readonly Pair[]): Pair[] {
  const canHaveUnknownSections = !hasTarget(pairs);
  return pairs.filter((pair) => {
    if (pair.field === null) return canHaveUnknownSections && isUnknownSection(pair);
    if (pair.value.kind === 'text') return pair.field === 'steps' && /\D/.test(pair.value.text);
    return hasField(pair, GROUP_FIELDS) || hasField(pair, PART_FIELDS);
  });
}

function readGroup(pairs: Pair[], childPairs: Pair[], lineNumber: number, scope: Scope): Sets {
  const clockName = [findText(pairs, 'name'), findText(pairs, 'type')].find((text) =>
    /amrap|emom|tabata/i.test(text ?? ''),
  );
  if (clockName !== undefined && !childPairs.every((pair) => hasField(pair, PART_FIELDS))) {
    scope.addConversion(
      lineNumber,
      `The block ${quoteText(clockName)} runs as plain steps, without its own clock.`,
    );
  }
  for (const message of describeUnsupportedPairs(pairs)) scope.addConversion(lineNumber, message);

  // On a group, `reps: 3` or `count: 3` repeats it.
  const roundsPair =
    findRoundsPair(pairs) ??
    pairs.find(({ field, value }) => field === 'reps' && /^\d/.test(getText(value)));
  const { roundCount, roundRestPair, defaults, isInterleaved } = readRoundSettings(
    pairs,
    roundsPair,
    'rounds',
  );
  const sets = childPairs.flatMap((pair) =>
    readEntries(pair.field === null ? createMapNode([pair], pair.lineNumber) : pair.value, {
      ...scope,
      isInterleaved:
        pair.field === 'interleaved' || (isInterleaved && !hasField(pair, PART_FIELDS)),
      defaults: [...defaults, ...scope.defaults],
    }),
  );
  // Exercises that already have as many sets as the group has rounds describe the same rounds.
  const hasExpandedRounds = sets.length === roundCount && sets.every((items) => items.length > 1);
  return repeatRounds(sets, hasExpandedRounds ? 1 : roundCount, roundRestPair);
}

/** Returns the time of an entry that is a rest, such as `rest: 30` or `{type: rest, time: 30}`. */
function findRestEntryPair(pairs: readonly Pair[]): Pair | undefined {
  const name = findText(pairs, 'exercise', 'name');
  const isNamedRest = [name, findText(pairs, 'type')].some((text) =>
    REST_NAME_PATTERN.test(text ?? ''),
  );
  if (!isNamedRest)
    return name === undefined && !hasTarget(pairs) ? findPair(pairs, 'rest') : undefined;

  const restPair = pairs.find((pair) => hasTarget([pair])) ?? findPair(pairs, 'rest');
  if (restPair === undefined) throw new ImportError('The rest has no time.');
  return restPair;
}

function findExerciseName(pairs: readonly Pair[], scope: Scope): string | null {
  const type = findText(pairs, 'type');
  const typeName = type === undefined || GENERIC_TYPE_PATTERN.test(type) ? undefined : type;
  return (
    findText(pairs, 'exercise', 'name') ?? scope.name ?? typeName ?? findText(pairs, 'id') ?? null
  );
}

/** Reads a group, a rest or an exercise. Throws `ImportError` if the entry must be skipped. */
function readEntry(node: TreeNode, outerScope: Scope): Sets {
  if (node.kind === 'unknown-tag') throw new ImportError(`The tag ${node.tag} is not supported.`);
  if (node.kind === 'list')
    return [readEntries(node, { ...outerScope, isInterleaved: false }).flat()];
  if (isBlank(node)) return [];

  const { lineNumber } = node;
  const pairs = normalizeEntry(node, outerScope);
  const scope = applyDeclarations(outerScope, pairs);
  const childPairs = listChildPairs(pairs);
  if (childPairs.length > 0) {
    const name = findText(pairs, 'exercise', 'name') ?? scope.name;
    return readGroup(pairs, childPairs, lineNumber, { ...scope, name });
  }

  const restPair = findRestEntryPair(pairs);
  if (restPair) return [[{ kind: 'rest', restSec: readRestSec(restPair), lineNumber }]];

  const exercisePairs = node.kind === 'map' ? extractTargetFromName(pairs) : pairs;
  return readExercise(exercisePairs, findExerciseName(exercisePairs, scope), lineNumber, scope);
}
