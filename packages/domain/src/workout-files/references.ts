import { ImportError } from '../import-files/import-error';
import { checkLimit } from './limits';
import { quoteText } from './names';
import { findPair, formatNode, getPairs, type Pair, type TreeNode } from './tree';

function indexById(node: TreeNode | undefined): Map<string, TreeNode> {
  if (node?.kind !== 'list') return new Map(getPairs(node).map(({ key, value }) => [key, value]));
  return new Map(
    node.items.map((item, index) => {
      const idPair = getPairs(item).find(({ key }) => key.toLowerCase() === 'id');
      return [idPair ? formatNode(idPair.value) : String(index), item];
    }),
  );
}

/** Resolves the `exercise_ref` and `template_ref` of the Portable Workout Format in one document. */
export function createReferences(root: TreeNode) {
  const exercisesById = indexById(findPair(getPairs(root), 'library')?.value);
  const templatesById = indexById(findPair(getPairs(root), 'templates')?.value);
  const unusedTemplates = new Set(templatesById.values());
  let referencedNodeCount = 0;
  let depth = 0;

  return {
    listUnusedTemplates: () => [...unusedTemplates],
    /** Passes `pairs` to `readPairs`, after the referenced steps and with the fields that they lack. */
    applyTo(pairs: readonly Pair[], readPairs: (pairs: readonly Pair[]) => void): void {
      const reference = findPair(pairs, 'reference');
      if (reference === undefined) return readPairs(pairs);
      const id = formatNode(reference.value);
      const node = (/^exercise/i.test(reference.key) ? exercisesById : templatesById).get(id);
      if (node === undefined && !/ref$/i.test(reference.key))
        return readPairs(
          pairs.map((pair) => (pair === reference ? { ...pair, field: null } : pair)),
        );
      if (node === undefined) throw new ImportError(`The file does not define ${quoteText(id)}.`);
      unusedTemplates.delete(node);
      referencedNodeCount += node.nodeCount;
      checkLimit('repeatedNodes', referencedNodeCount);
      checkLimit('depth', depth);

      const isMissing = ({ field }: Pair) =>
        field === null || field === 'steps' || !findPair(pairs, field);
      depth += 1;
      readPairs([...getPairs(node).filter(isMissing), ...pairs]);
      depth -= 1;
    },
  };
}

export type References = ReturnType<typeof createReferences>;
