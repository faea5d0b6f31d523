import type { Scope } from './entry';
import { FORMAT_VERSION } from './export-workouts';
import { findWorkouts, type WorkoutSource } from './find-workouts';
import { catchImportError, type ImportedWorkout, ImportError } from './import-result';
import { MAX_REFERENCED_NODE_COUNT, TOO_MANY_REFERENCES_MESSAGE } from './limits';
import { quoteText } from './read-values';
import { readWorkout } from './read-workout';
import { findPair, findText, getPairs, type TreeNode } from './tree';

/** Indexes a PWF exercise library or template list by id. */
function indexById(node: TreeNode | undefined): Map<string, TreeNode> {
  if (node?.kind === 'map') return new Map(node.pairs.map(({ key, value }) => [key, value]));
  const items = node?.kind === 'list' ? node.items : [];
  return new Map(
    items.map((item, index) => [findText(getPairs(item), 'id') ?? String(index), item]),
  );
}

/** A day that references a template has the template's exercises first, and then its own. */
function applyTemplate(source: WorkoutSource): WorkoutSource {
  const templateId = findText(source.pairs, 'templateReference');
  if (templateId === undefined) return source;
  const templatePairs = source.scope.resolveReference('templates', templateId, source.lineNumber);
  const templateSteps = templatePairs.filter(({ field }) => field === 'steps');
  const pairs = [
    ...templateSteps,
    ...source.pairs,
    ...templatePairs.filter(({ field }) => field !== 'steps'),
  ];
  return {
    ...source,
    pairs,
    name:
      findText(source.pairs, 'name', 'fallbackName') ??
      findText(templatePairs, 'name', 'fallbackName') ??
      source.name,
  };
}

/** Reads the workouts of one YAML document, one at a time. */
export function* readDocument(
  root: TreeNode,
  defaultName: string,
  skipEntry: Scope['skipEntry'],
): Generator<ImportedWorkout> {
  const rootPairs = getPairs(root);
  if (Number(findText(rootPairs, 'formatVersion')) > FORMAT_VERSION) {
    skipEntry(
      root.lineNumber,
      'A newer version of the app made this file. Update the app to import it.',
    );
    return;
  }

  const nodesByField = {
    library: indexById(findPair(rootPairs, 'library')?.value),
    templates: indexById(findPair(rootPairs, 'templates')?.value),
  };
  const unusedTemplates = new Set(nodesByField.templates.values());
  let referencedNodeCount = 0;
  const scope: Scope = {
    defaults: [],
    name: null,
    weightUnit: null,
    isInterleaved: false,
    referencesByName: new Map(),
    skipEntry,
    addConversion: () => undefined,
    resolveReference(field, id, lineNumber) {
      const node = nodesByField[field].get(id);
      if (node === undefined)
        throw new ImportError(`The file does not define ${quoteText(id)}.`, lineNumber);
      unusedTemplates.delete(node);
      referencedNodeCount += node.nodeCount;
      if (referencedNodeCount > MAX_REFERENCED_NODE_COUNT)
        throw new ImportError(TOO_MANY_REFERENCES_MESSAGE, lineNumber);
      return getPairs(node);
    },
  };

  function* readWorkouts(node: TreeNode): Generator<ImportedWorkout> {
    for (const source of findWorkouts(node, defaultName, scope)) {
      const result = catchImportError(() => readWorkout(applyTemplate(source)));
      if (result instanceof ImportError)
        skipEntry(
          result.lineNumber ?? source.lineNumber,
          `Workout ${quoteText(source.name)}: ${result.message}`,
        );
      else yield result;
    }
  }

  yield* readWorkouts(root);
  for (const template of [...unusedTemplates]) yield* readWorkouts(template);
}
