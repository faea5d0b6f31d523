import { type Field, type FieldUnit, resolveKey } from './synonyms';

const QUANTITY_KEY_PATTERN = /^(value|amount|units?|min|max|from|to|low|high)$/i;

interface NodeBase {
  lineNumber: number;
  /** The number of nodes in the subtree, with aliases expanded. */
  nodeCount: number;
}

export interface Pair {
  key: string;
  /** What `key` means by the synonym table. */
  field: Field | null;
  /** The unit that `key` names, as in `rest_sec`. */
  unit: FieldUnit | null;
  value: TreeNode;
  lineNumber: number;
}

/** A YAML node with aliases resolved. Every scalar is text, and null is empty text. */
export type TreeNode = NodeBase &
  (
    | { kind: 'text'; text: string }
    | { kind: 'list'; items: TreeNode[] }
    | { kind: 'map'; pairs: Pair[] }
    | { kind: 'unknown-tag'; tag: string }
  );

export function createPair(key: string, value: TreeNode, lineNumber: number): Pair {
  const { field, unit } = resolveKey(key);
  return { key, field, unit, value, lineNumber };
}

export function createTextNode(text: string, lineNumber: number): TreeNode {
  return { kind: 'text', text, lineNumber, nodeCount: 1 };
}

export function createListNode(items: TreeNode[], lineNumber: number): TreeNode {
  const nodeCount = items.reduce((total, item) => total + item.nodeCount, 1);
  return { kind: 'list', items, lineNumber, nodeCount };
}

export function createMapNode(pairs: Pair[], lineNumber: number): TreeNode {
  const nodeCount = pairs.reduce((total, pair) => total + pair.value.nodeCount, 1);
  return { kind: 'map', pairs, lineNumber, nodeCount };
}

export function createTextPair(key: string, text: string, lineNumber: number): Pair {
  return createPair(key, createTextNode(text, lineNumber), lineNumber);
}

/** Returns the text of a scalar, and empty text for any other node. */
export function getText(node: TreeNode): string {
  return node.kind === 'text' ? node.text : '';
}

export function hasField({ field }: Pair, fields: readonly (Field | null)[]): boolean {
  return fields.includes(field);
}

/** Returns whether `node` is one value written as a mapping: `{min: 8, max: 12}` or `{value: 3, unit: min}`. */
export function isQuantity(node: TreeNode): boolean {
  const pairs = getPairs(node);
  return pairs.length > 1 && pairs.every(({ key }) => QUANTITY_KEY_PATTERN.test(key));
}

export function isBlank(node: TreeNode): boolean {
  return node.kind === 'text' && node.text === '';
}

export function isCollection(node: TreeNode): boolean {
  return node.kind === 'list' || node.kind === 'map';
}

export function getPairs(node: TreeNode | undefined): Pair[] {
  return node?.kind === 'map' ? node.pairs : [];
}

/** Returns the first pair that means `field` and has a value. */
export function findPair(pairs: readonly Pair[], field: Field): Pair | undefined {
  return pairs.find((pair) => pair.field === field && !isBlank(pair.value));
}

/** Returns the first text value of the first of `fields` that has one. */
export function findText(pairs: readonly Pair[], ...fields: Field[]): string | undefined {
  for (const field of fields) {
    for (const pair of pairs) {
      if (pair.field === field && pair.value.kind === 'text' && pair.value.text !== '')
        return pair.value.text;
    }
  }
  return undefined;
}

/** Returns a value as the text that a person would write: `{value: 3, unit: min}` gives "3 min". */
export function formatValue(node: TreeNode): string {
  if (node.kind === 'text') return node.text;
  if (node.kind === 'unknown-tag') return node.tag;
  if (node.kind === 'list') return node.items.map(formatValue).join(' / ');
  const getPart = (...keys: string[]) =>
    node.pairs.find(({ key }) => keys.includes(key.toLowerCase()))?.value;
  const amount = getPart('value', 'amount', 'count', 'min', 'from', 'low');
  if (amount === undefined)
    return node.pairs.map(({ key, value }) => `${formatValue(value)} ${key}`).join(' ');
  const unit = getPart('unit', 'units');
  return unit === undefined ? formatValue(amount) : `${formatValue(amount)} ${formatValue(unit)}`;
}
