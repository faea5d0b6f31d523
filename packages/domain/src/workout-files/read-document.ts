import { quoteText } from '../import-files';
import { buildWorkout } from './build-workout';
import { hasEvidence } from './entry';
import { FORMAT_VERSION } from './export-workouts';
import { findWorkouts } from './find-workouts';
import type { ImportedWorkout, SkipEntry } from './import-result';
import { readEntry } from './read-entry';
import { readExportedWorkout } from './read-export';
import { listAnchorDefinitions, resolveReferences } from './references';
import { findPair, formatNode, getPairs, type TreeNode } from './tree';

const NEWER_VERSION_MESSAGE = 'A newer version of the app made this file. Update the app first.';

/** Yields each workout of one YAML document. Returns false if nothing in it resembles an exercise. */
export function* readDocument(
  root: TreeNode,
  defaultName: string,
  skipEntry: SkipEntry,
): Generator<ImportedWorkout, boolean> {
  function* readWorkouts(parent: TreeNode): Generator<ImportedWorkout, boolean> {
    // A document of metadata or templates alone has nothing to report.
    const entries = resolveReferences(parent)
      .map(readEntry)
      .filter((entry) => hasEvidence(entry) || entry.children.length > 0 || parent.kind !== 'map');
    for (const entry of entries)
      for (const source of findWorkouts(entry, { name: defaultName, defaults: {} }, skipEntry))
        yield* buildWorkout(...source, skipEntry);
    return entries.some(hasEvidence);
  }

  const versionPair = getPairs(root).find(({ key }) => key === 'fitnessWorkoutsVersion');
  if (versionPair && Number(formatNode(versionPair.value)) > FORMAT_VERSION) {
    skipEntry(root.lineNumber, NEWER_VERSION_MESSAGE);
    return true;
  }
  for (const pair of listAnchorDefinitions(getPairs(root))) {
    pair.field = 'metadata';
    skipEntry(pair.lineNumber, `${quoteText(pair.key)} is read only where an alias refers to it.`);
  }
  const workoutsNode = findPair(getPairs(root), 'workouts')?.value;
  if (!versionPair || workoutsNode?.kind !== 'list' || getPairs(root).length !== 2)
    return formatNode(root) !== '' && (yield* readWorkouts(root));
  for (const node of workoutsNode.items) {
    const definition = readExportedWorkout(node);
    if (definition === null) yield* readWorkouts(node);
    else yield { definition, conversions: [], stepSources: [] };
  }
  return true;
}
