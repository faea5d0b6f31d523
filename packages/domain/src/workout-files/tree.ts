import type { Field, KeyMeaning } from './synonyms';

export interface Pair extends KeyMeaning {
  key: string;
  value: TreeNode;
  hasAnchor?: boolean;
  lineNumber: number;
}

/** A YAML node with its aliases resolved. `nodeCount` includes it, and each 50 characters of text. */
export type TreeNode = { lineNumber: number; nodeCount: number; height: number } & (
  | { kind: 'text'; text: string; isQuoted: boolean }
  | { kind: 'list'; items: TreeNode[] }
  | { kind: 'map'; pairs: Pair[] }
  | { kind: 'error'; text: string; reason: string }
);

export function createTextNode(text: string, lineNumber: number, isQuoted = false): TreeNode {
  const nodeCount = Math.ceil((text.length + 1) / 50);
  return { kind: 'text', text, isQuoted, lineNumber, nodeCount, height: 0 };
}

export function createErrorNode(text: string, lineNumber: number, reason: string): TreeNode {
  return { kind: 'error', text, reason, lineNumber, nodeCount: 1, height: 0 };
}

export function createListNode(items: TreeNode[], lineNumber: number): TreeNode {
  const nodeCount = items.reduce((total, item) => total + item.nodeCount, 1);
  const height = items.reduce((max, item) => Math.max(max, item.height + 1), 1);
  return { kind: 'list', items, lineNumber, nodeCount, height };
}

export function createMapNode(pairs: Pair[], lineNumber: number): TreeNode {
  const nodeCount = pairs.reduce((total, { value }) => total + 1 + value.nodeCount, 1);
  const height = pairs.reduce((max, { value }) => Math.max(max, value.height + 1), 1);
  return { kind: 'map', pairs, lineNumber, nodeCount, height };
}

export const getPairs = (node: TreeNode | undefined) => (node?.kind === 'map' ? node.pairs : []);
export const hasField = ({ field }: Pair, ...fields: (Field | null)[]) => fields.includes(field);
export const findPair = (pairs: readonly Pair[], field: Field) =>
  pairs.find((pair) => pair.field === field);

/** Returns the text of a scalar, of `{value: 3, unit: min}` or of `{min: 8, max: 12}`. */
export function findText(node: TreeNode | undefined): string | null {
  if (node?.kind === 'text') return node.text;
  if (node?.kind !== 'map' || node.pairs.length > 3) return null;
  if (node.pairs.some(({ value }) => value.kind !== 'text')) return null;
  const texts = new Map(node.pairs.map(({ key, value }) => [key.toLowerCase(), findText(value)]));
  const unit = texts.get('unit') ?? '';
  texts.delete('unit');
  const keys = [...texts.keys()].sort().join();
  if (keys === 'max,min') return `${texts.get('min')}-${texts.get('max')} ${unit}`.trim();
  return keys === 'value' ? `${texts.get('value')} ${unit}`.trim() : null;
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
  if (node.kind === 'error') return node.text;
  if (node.kind === 'list') return joinTexts(node.items, formatNode);
  return findText(node) ?? joinTexts(getPairs(node), formatPair);
}

export function formatPair({ key, value }: Pair): string {
  const text = formatNode(value);
  return text === '' ? key : `${key}: ${text}`;
}
