import {
  catchImportError,
  type ImportedWorkout,
  ImportError,
  type ImportPreview,
  type ImportResult,
  type SkippedEntry,
} from './import-result';
import { FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTES } from './limits';
import { parseYaml } from './parse-yaml';
import { readDocument } from './read-document';
import type { TreeNode } from './tree';
import { isZip, unpackZip, type ZipFile } from './unpack-zip';

/** The share of a file's progress that parsing takes. Reading the workouts takes the rest. */
const PARSING_FRACTION = 0.7;
const MAX_LISTED_ERROR_COUNT = 3;
const NOT_TEXT_MESSAGE = 'The file is binary, or text that is not UTF-8. Save it as UTF-8 YAML.';
const NO_WORKOUT_MESSAGE =
  'No workout was found. A workout needs a list of exercises with reps or times.';

/** A computation that yields its completed fraction at short intervals. */
type Progress<Result> = Generator<number, Result>;

/** Runs `progress` as the part of a longer computation from `start` to `start + length`. */
function* scaleProgress<Result>(
  progress: Progress<Result>,
  start: number,
  length: number,
): Progress<Result> {
  let step = progress.next();
  for (; !step.done; step = progress.next()) yield start + step.value * length;
  return step.value;
}

function decodeText(bytes: Uint8Array): string | ImportError {
  if (bytes.includes(0)) return new ImportError(NOT_TEXT_MESSAGE);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return new ImportError(NOT_TEXT_MESSAGE);
  }
}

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

/** Returns an error for a file that gives neither a workout nor a skipped entry. */
function* readFile(file: ZipFile): Progress<ImportPreview | ImportError> {
  if ('reason' in file) return new ImportError(file.reason);
  const text = decodeText(file.bytes);
  if (text instanceof ImportError) return text;
  if (text.trim() === '') return new ImportError('The file is empty.');

  const documents = yield* scaleProgress(parseYaml(text), 0, PARSING_FRACTION);
  const errors = documents.filter((document) => document instanceof ImportError);
  if (errors[0] && errors.length === documents.length) return errors[0];

  const preview = yield* scaleProgress(
    readDocuments(file.name, documents),
    PARSING_FRACTION,
    1 - PARSING_FRACTION,
  );
  const isEmpty = preview.workouts.length === 0 && preview.skippedEntries.length === 0;
  return isEmpty ? new ImportError(NO_WORKOUT_MESSAGE) : preview;
}

function describeFileError({ message, lineNumber }: ImportError): string {
  return lineNumber === null ? message : `Line ${lineNumber}: ${message}`;
}

/**
 * Imports a YAML file or a zip of them. It yields the completed fraction at short intervals, so
 * that the app can show progress and stay responsive. Bad input gives `{ error }`; it never throws.
 */
export function* importFileInSteps(name: string, bytes: Uint8Array): Progress<ImportResult> {
  if (bytes.length > MAX_FILE_BYTES) return { error: FILE_TOO_LARGE_MESSAGE };
  const isArchive = bytes.length > 0 && isZip(name, bytes);
  const files: ZipFile[] | ImportError = isArchive
    ? catchImportError(() => unpackZip(bytes))
    : [{ name, bytes }];
  if (files instanceof ImportError) return { error: files.message };

  const previews: ImportPreview[] = [];
  const fileErrors: string[] = [];
  for (const [index, file] of files.entries()) {
    const result = yield* scaleProgress(readFile(file), index / files.length, 1 / files.length);
    if (result instanceof ImportError) {
      const skippedFile = {
        file: file.name,
        lineNumber: result.lineNumber,
        reason: result.message,
      };
      previews.push({ workouts: [], skippedEntries: [skippedFile] });
      fileErrors.push((isArchive ? `${file.name}: ` : '') + describeFileError(result));
    } else {
      previews.push(result);
    }
  }
  if (fileErrors.length === files.length)
    return { error: fileErrors.slice(0, MAX_LISTED_ERROR_COUNT).join(' ') };
  return {
    workouts: previews.flatMap(({ workouts }) => workouts),
    skippedEntries: previews.flatMap(({ skippedEntries }) => skippedEntries),
  };
}

export function importFile(name: string, bytes: Uint8Array): ImportResult {
  const steps = importFileInSteps(name, bytes);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
