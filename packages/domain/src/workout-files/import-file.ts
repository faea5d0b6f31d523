import {
  decodeText,
  FatalImportError,
  type FileReader,
  ImportError,
  type Progress,
  readFiles,
  runToCompletion,
  scaleProgress,
  type SkippedEntry,
} from '../import-files';
import type { ImportedWorkout, ImportPreview, ImportResult } from './import-result';
import {
  MAX_SKIPPED_ENTRY_COUNT,
  MAX_TOKEN_COUNT,
  MAX_WORKOUT_COUNT,
  TOO_MANY_SKIPPED_MESSAGE,
  TOO_MANY_TOKENS_MESSAGE,
  TOO_MANY_WORKOUTS_MESSAGE,
} from './limits';
import { humanizeName } from './names';
import { countTokens, parseYaml } from './parse-yaml';
import { readDocument } from './read-document';

/** The share of a file's progress that parsing takes. Reading the workouts takes the rest. */
const PARSING_FRACTION = 0.7;
const NO_WORKOUT_MESSAGE =
  'No workout was found. A workout needs a list of exercises with reps or times.';

function getDefaultWorkoutName(fileName: string): string {
  const stem = fileName.replace(/^.*[/\\]/, '').replace(/\.[a-z]+$/i, '');
  return humanizeName(stem.replace(/[-_\0]+/g, ' ').trim() || 'Workout');
}

function* readFile(file: string, bytes: Uint8Array): Progress<ImportPreview> {
  const text = decodeText(bytes);
  if (countTokens(text) > MAX_TOKEN_COUNT)
    throw new FatalImportError(`${file}: ${TOO_MANY_TOKENS_MESSAGE}`);
  const documents = yield* scaleProgress(parseYaml(text), 0, PARSING_FRACTION);
  const [firstDocument] = documents;
  if (
    firstDocument instanceof ImportError &&
    documents.every((document) => document instanceof ImportError)
  )
    throw firstDocument;

  const workouts: ImportedWorkout[] = [];
  // An alias or a template can lead to the same line many times.
  const skippedEntriesByKey = new Map<string, SkippedEntry>();
  function skipEntry(lineNumber: number | null, reason: string): void {
    skippedEntriesByKey.set(`${lineNumber} ${reason}`, { file, lineNumber, reason });
    if (skippedEntriesByKey.size > MAX_SKIPPED_ENTRY_COUNT)
      throw new FatalImportError(TOO_MANY_SKIPPED_MESSAGE);
  }

  let hasContent = false;
  for (const [index, document] of documents.entries()) {
    if (document instanceof ImportError) {
      skipEntry(document.lineNumber, document.message);
      hasContent = true;
      continue;
    }
    const reading = readDocument(document, getDefaultWorkoutName(file), skipEntry);
    let result = reading.next();
    for (; !result.done; result = reading.next()) {
      if (workouts.push(result.value) > MAX_WORKOUT_COUNT)
        throw new FatalImportError(TOO_MANY_WORKOUTS_MESSAGE);
      yield PARSING_FRACTION + ((1 - PARSING_FRACTION) * index) / documents.length;
    }
    hasContent ||= result.value;
  }
  if (!hasContent || workouts.length + skippedEntriesByKey.size === 0)
    throw new ImportError(NO_WORKOUT_MESSAGE);
  const skippedEntries = [...skippedEntriesByKey.values()];
  return {
    workouts,
    skippedEntries: skippedEntries.sort(
      (first, second) => (first.lineNumber ?? 0) - (second.lineNumber ?? 0),
    ),
  };
}

export const WORKOUT_FILE_READER: FileReader<ImportPreview> = {
  findSkipReason: (name) => (/\.ya?ml$/i.test(name) ? null : 'It is not a .yml or .yaml file.'),
  readFile,
};

export function mergeWorkoutFiles(
  contents: readonly ImportPreview[],
  skippedFiles: readonly SkippedEntry[],
): ImportPreview {
  return {
    workouts: contents.flatMap(({ workouts }) => workouts),
    skippedEntries: [...skippedFiles, ...contents.flatMap(({ skippedEntries }) => skippedEntries)],
  };
}

/** Imports a YAML file or a zip of them. Bad input gives `{ error }`; it never throws. */
export function* importFileInSteps(name: string, bytes: Uint8Array): Progress<ImportResult> {
  const result = yield* readFiles(name, bytes, WORKOUT_FILE_READER);
  return 'error' in result ? result : mergeWorkoutFiles(result.contents, result.skippedFiles);
}

export function importFile(name: string, bytes: Uint8Array): ImportResult {
  return runToCompletion(importFileInSteps(name, bytes));
}
