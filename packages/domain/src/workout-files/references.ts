import { quoteText } from '../import-files';
import { checkLimit } from './limits';
import { DAY_PATTERN, isCatalogueName } from './names';
import { isValuePair } from './read-value';
import * as tree from './tree';
import { findPair, findText, formatNode, getPairs, type Pair, type TreeNode } from './tree';

export const isUnread = (pair: Pair) => tree.hasField(pair, 'library', 'templates', 'metadata');

/** Returns top-level pairs such as `base: &b {sets: 3}`, but no day or exercise with an anchor. */
export function listAnchorDefinitions(pairs: readonly Pair[]): Pair[] {
  const hasContainer = pairs.some((pair) => tree.hasField(pair, 'workouts', 'steps'));
  const isProperty = (pair: Pair) => isValuePair(pair) || pair.field === 'remark';
  return pairs
    .filter(({ hasAnchor, field }) => hasAnchor && field === null)
    .filter(({ key }) => !DAY_PATTERN.test(key) && !isCatalogueName(key))
    .filter(
      ({ value }) => hasContainer || (value.kind !== 'list' && getPairs(value).every(isProperty)),
    );
}

function indexById(node: TreeNode | undefined): Map<string, TreeNode> {
  if (node?.kind !== 'list') return new Map(getPairs(node).map(({ key, value }) => [key, value]));
  const findId = (item: TreeNode) => getPairs(item).find(({ key }) => /^id$/i.test(key))?.value;
  return new Map(node.items.map((item, index) => [findText(findId(item)) ?? `${index}`, item]));
}

/**
 * Resolves the `exercise_ref` and `template_ref` of the Portable Workout Format in one document.
 * Returns the document, followed by the templates that nothing refers to.
 */
export function resolveReferences(root: TreeNode): TreeNode[] {
  const exercisesById = indexById(findPair(getPairs(root), 'library')?.value);
  const templatesById = indexById(findPair(getPairs(root), 'templates')?.value);
  const unusedTemplates = new Set(templatesById.values());
  let referencedNodeCount = 0;

  function resolveNode(node: TreeNode, depth: number): TreeNode {
    const { lineNumber } = node;
    checkLimit('depth', depth, lineNumber);
    checkLimit('items', (node.kind === 'list' ? node.items : getPairs(node)).length);
    const resolveChild = (child: TreeNode) => resolveNode(child, depth + 1);
    if (node.kind === 'list') return tree.createListNode(node.items.map(resolveChild), lineNumber);
    if (node.kind !== 'map') return node;
    checkLimit('knownKeys', node.pairs.filter(({ field }) => field).length, lineNumber);
    const pairs = node.pairs.map((pair) =>
      isUnread(pair) ? pair : { ...pair, value: resolveChild(pair.value) },
    );
    const reference = findPair(pairs, 'reference');
    if (reference === undefined) return tree.createMapNode(pairs, lineNumber);

    const id = formatNode(reference.value);
    const target = (/^exercise/i.test(reference.key) ? exercisesById : templatesById).get(id);
    if (target === undefined) {
      reference.field = null;
      if (!/ref$/i.test(reference.key)) return tree.createMapNode(pairs, lineNumber);
      return tree.createErrorNode(id, lineNumber, `The file does not define ${quoteText(id)}.`);
    }
    unusedTemplates.delete(target);
    checkLimit('repeatedNodes', (referencedNodeCount += target.nodeCount), lineNumber);
    const isMissing = ({ field }: Pair) => !field || field === 'steps' || !findPair(pairs, field);
    const inheritedPairs = getPairs(resolveChild(target)).filter(isMissing);
    return tree.createMapNode([...inheritedPairs, ...pairs], lineNumber);
  }

  const document = resolveNode(root, 0);
  return [document, ...[...unusedTemplates].map((template) => resolveNode(template, 0))];
}
