import {
  decodeText,
  ImportError,
  type Progress,
  readFiles,
  runToCompletion,
  scaleProgress,
  type SkippedEntry,
} from '../import-files';
import type { ImportedWorkout, ImportPreview, ImportResult } from './import-result';
import { parseYaml } from './parse-yaml';
import { readDocument } from './read-document';
import type { TreeNode } from './tree';

/** The share of a file's progress that parsing takes. Reading the workouts takes the rest. */
const PARSING_FRACTION = 0.7;
const NO_WORKOUT_MESSAGE =
  'No workout was found. A workout needs a list of exercises with reps or times.';

function getDefaultWorkoutName(fileName: string): string {
  const stem = fileName
    .replace(/^.*[/\\]/, '')
    .replace(/\.[a-z]+$/i, '')
    .replace(/[-_]+/g, ' ')
    .trim();
  return stem === '' ? 'Workout' : stem.charAt(0).toUpperCase() + stem.slice(1);
}

function* readDocuments(
  file: string,
  documents: (TreeNode | ImportError)[],
): Progress<ImportPreview> {
  const workouts: ImportedWorkout[] = [];
  // An alias or a template can lead to the same line many times.
  const skippedEntriesByKey = new Map<string, SkippedEntry>();
  function skipEntry(lineNumber: number | null, reason: string): void {
    skippedEntriesByKey.set(`${lineNumber} ${reason}`, { file, lineNumber, reason });
  }

  for (const [index, document] of documents.entries()) {
    if (document instanceof ImportError) {
      skipEntry(document.lineNumber, document.message);
      continue;
    }
    for (const workout of readDocument(document, getDefaultWorkoutName(file), skipEntry)) {
      workouts.push(workout);
      yield index / documents.length;
    }
  }
  return { workouts, skippedEntries: [...skippedEntriesByKey.values()] };
}

function* readFile(name: string, bytes: Uint8Array): Progress<ImportPreview> {
  const documents = yield* scaleProgress(parseYaml(decodeText(bytes)), 0, PARSING_FRACTION);
  const errors = documents.filter((document) => document instanceof ImportError);
  if (errors[0] && errors.length === documents.length) throw errors[0];

  const preview = yield* scaleProgress(
    readDocuments(name, documents),
    PARSING_FRACTION,
    1 - PARSING_FRACTION,
  );
  if (preview.workouts.length === 0 && preview.skippedEntries.length === 0)
    throw new ImportError(NO_WORKOUT_MESSAGE);
  return preview;
}

function findSkipReason(name: string): string | null {
  return /\.ya?ml$/i.test(name) ? null : 'It is not a .yml or .yaml file.';
}

/** Imports a YAML file or a zip of them. Bad input gives `{ error }`; it never throws. */
export function* importFileInSteps(name: string, bytes: Uint8Array): Progress<ImportResult> {
  const result = yield* readFiles(name, bytes, { findSkipReason, readFile });
  if ('error' in result) return result;
  return {
    workouts: result.contents.flatMap(({ workouts }) => workouts),
    skippedEntries: [
      ...result.skippedFiles,
      ...result.contents.flatMap(({ skippedEntries }) => skippedEntries),
    ],
  };
}

export function importFile(name: string, bytes: Uint8Array): ImportResult {
  return runToCompletion(importFileInSteps(name, bytes));
}
