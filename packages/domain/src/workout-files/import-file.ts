import * as files from '../import-files';
import { ImportError, type Progress, type SkippedEntry } from '../import-files';
import type { ImportedWorkout, ImportPreview, ImportResult } from './import-result';
import { checkLimit } from './limits';
import { humanizeName } from './names';
import { parseYaml } from './parse-yaml';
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
  const parsing = parseYaml(files.decodeText(bytes));
  const documents = yield* files.scaleProgress(parsing, 0, PARSING_FRACTION);
  const errors = documents.filter((document) => document instanceof ImportError);
  if (errors[0] && errors.length === documents.length) throw errors[0];

  const workouts: ImportedWorkout[] = [];
  // An alias or a template can lead to the same line many times.
  const skippedEntriesByKey = new Map<string, SkippedEntry>();
  function skipEntry(lineNumber: number | null, reason: string): void {
    skippedEntriesByKey.set(`${lineNumber} ${reason}`, { file, lineNumber, reason });
    checkLimit('skippedEntries', skippedEntriesByKey.size);
  }

  for (const { lineNumber, message } of errors) skipEntry(lineNumber, message);
  let hasContent = errors.length > 0;
  for (const [index, document] of documents.entries()) {
    if (document instanceof ImportError) continue;
    const reading = readDocument(document, getDefaultWorkoutName(file), skipEntry);
    let result = reading.next();
    for (; !result.done; result = reading.next()) {
      checkLimit('workouts', workouts.push(result.value));
      yield PARSING_FRACTION + ((1 - PARSING_FRACTION) * index) / documents.length;
    }
    hasContent ||= result.value;
  }
  if (!hasContent || workouts.length + skippedEntriesByKey.size === 0)
    throw new ImportError(NO_WORKOUT_MESSAGE);
  const skippedEntries = [...skippedEntriesByKey.values()];
  skippedEntries.sort((first, second) => (first.lineNumber ?? 0) - (second.lineNumber ?? 0));
  return { workouts, skippedEntries };
}

export const WORKOUT_FILE_READER: files.FileReader<ImportPreview> = {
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
export function importFile(name: string, bytes: Uint8Array): ImportResult {
  const result = files.runToCompletion(files.readFiles(name, bytes, WORKOUT_FILE_READER));
  return 'error' in result ? result : mergeWorkoutFiles(result.contents, result.skippedFiles);
}
