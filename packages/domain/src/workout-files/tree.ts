import { memoize } from './memoize';
import { type Field, type KeyMeaning, resolveKey } from './synonyms';

export interface Pair extends KeyMeaning {
  key: string;
  value: TreeNode;
  lineNumber: number;
}

/** A YAML node with its aliases resolved. `nodeCount` includes it, and each 50 characters of text. */
export type TreeNode = { lineNumber: number; nodeCount: number } & (
  | { kind: 'text'; text: string; isQuoted: boolean }
  | { kind: 'list'; items: TreeNode[] }
  | { kind: 'map'; pairs: Pair[] }
  | { kind: 'unknown-tag'; tag: string }
);

export function createTextNode(text: string, lineNumber: number, isQuoted = false): TreeNode {
  return { kind: 'text', text, isQuoted, lineNumber, nodeCount: Math.ceil((text.length + 1) / 50) };
}

export function createListNode(items: TreeNode[], lineNumber: number): TreeNode {
  const nodeCount = items.reduce((total, item) => total + item.nodeCount, 1);
  return { kind: 'list', items, lineNumber, nodeCount };
}

export function createMapNode(pairs: Pair[], lineNumber: number): TreeNode {
  const nodeCount = pairs.reduce((total, { value }) => total + 1 + value.nodeCount, 1);
  return { kind: 'map', pairs, lineNumber, nodeCount };
}

export function createPair(key: string, value: TreeNode, lineNumber: number): Pair {
  const { field, unit } = resolveKey(key);
  return { key, value, lineNumber, field, unit };
}

export function getPairs(node: TreeNode | undefined): Pair[] {
  return node?.kind === 'map' ? node.pairs : [];
}

const splitFields = memoize((fields) => fields.split(' '));

/** `fields` are separated by spaces. */
export function hasField({ field }: Pair, fields: string): boolean {
  return field !== null && splitFields(fields).includes(field);
}

export function findPair(pairs: readonly Pair[], field: Field): Pair | undefined {
  return pairs.find((pair) => pair.field === field);
}

/** Returns the text of a scalar, of `{value: 3, unit: min}` or of `{min: 8, max: 12}`. */
export function findText(node: TreeNode | undefined): string | null {
  if (node?.kind === 'text') return node.text;
  if (node?.kind !== 'map' || node.pairs.length > 3) return null;
  const textsByKey = new Map(
    node.pairs.map(({ key, value }) => [
      key.toLowerCase(),
      value.kind === 'text' ? value.text : undefined,
    ]),
  );
  const [value, min, max, unit] = ['value', 'min', 'max', 'unit'].map((key) => textsByKey.get(key));
  const numbers = value === undefined ? [min, max] : [value];
  if (
    numbers.includes(undefined) ||
    node.pairs.length !== numbers.length + (unit === undefined ? 0 : 1)
  )
    return null;
  return `${numbers.join('-')} ${unit ?? ''}`.trim();
}

/** Stops adding items at this length, because aliases can repeat long texts. */
const MAX_FORMATTED_LENGTH = 1000;

function joinTexts<Item>(items: readonly Item[], formatItem: (item: Item) => string): string {
  let text = '';
  for (const item of items)
    if (text.length <= MAX_FORMATTED_LENGTH) text += (text && ', ') + formatItem(item);
  return text;
}

/** Returns any node as one line of text. */
export function formatNode(node: TreeNode): string {
  if (node.kind === 'unknown-tag') return node.tag;
  if (node.kind === 'list') return joinTexts(node.items, formatNode);
  return findText(node) ?? joinTexts(getPairs(node), formatPair);
}

export function formatPair({ key, value }: Pair): string {
  const text = formatNode(value);
  return text === '' ? key : `${key}: ${text}`;
}
