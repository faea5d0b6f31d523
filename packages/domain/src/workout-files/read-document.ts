import { buildWorkout } from './build-workout';
import { EVIDENCE } from './entry';
import { FORMAT_VERSION } from './export-workouts';
import { findWorkouts } from './find-workouts';
import type { ImportedWorkout, SkipEntry } from './import-result';
import { readEntry } from './read-entry';
import { readExportedWorkout } from './read-export';
import { createReferences } from './references';
import { findPair, formatNode, getPairs, type TreeNode } from './tree';

/** Yields each workout of one YAML document. Returns false if nothing in it resembles an exercise. */
export function* readDocument(
  root: TreeNode,
  defaultName: string,
  skipEntry: SkipEntry,
): Generator<ImportedWorkout, boolean> {
  const references = createReferences(root);
  function* readWorkouts(node: TreeNode): Generator<ImportedWorkout, boolean> {
    const entry = readEntry(node, references);
    const plan = { name: defaultName, defaults: {} };
    // A document of metadata or templates alone has nothing to report.
    if (entry.evidence === EVIDENCE.none && entry.children.length === 0 && node.kind === 'map')
      return false;
    for (const source of findWorkouts(entry, plan, skipEntry)) {
      const workout = buildWorkout(...source, skipEntry);
      if (workout !== null) yield workout;
    }
    return entry.evidence > EVIDENCE.none;
  }

  const versionPair = getPairs(root).find(({ key }) => key === 'fitnessWorkoutsVersion');
  if (versionPair && Number(formatNode(versionPair.value)) > FORMAT_VERSION) {
    skipEntry(
      root.lineNumber,
      'A newer version of the app made this file. Update the app to import it.',
    );
    return true;
  }
  const workoutsNode = findPair(getPairs(root), 'workouts')?.value;
  if (versionPair && workoutsNode?.kind === 'list' && getPairs(root).length === 2) {
    for (const node of workoutsNode.items) {
      const definition = readExportedWorkout(node);
      if (definition === null) yield* readWorkouts(node);
      else yield { definition, conversions: [], stepSources: [] };
    }
    return true;
  }
  let hasExercises = formatNode(root) !== '' && (yield* readWorkouts(root));
  for (const template of references.listUnusedTemplates())
    hasExercises = (yield* readWorkouts(template)) || hasExercises;
  return hasExercises;
}
