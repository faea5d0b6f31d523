import {
  catchImportError,
  ImportError,
  type ImportPreview,
  type ImportResult,
} from './import-result';
import { FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTES } from './limits';
import { parseYaml } from './parse-yaml';
import { readDocument } from './read-document';
import { isZip, unpackZip, type ZipFile } from './unpack-zip';

/** The share of a file's progress that parsing takes. Reading the workouts takes the rest. */
const PARSING_FRACTION = 0.7;

function decodeText(bytes: Uint8Array): string {
  if (bytes.length === 0) throw new ImportError('The file is empty.');
  try {
    if (!bytes.includes(0)) return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    // The message below covers invalid UTF-8 too.
  }
  throw new ImportError('The file is binary, or text that is not UTF-8. Save it as UTF-8 YAML.');
}

function getDefaultWorkoutName(fileName: string): string {
  const stem = fileName
    .replace(/^.*[/\\]/, '')
    .replace(/\.[a-z]+$/i, '')
    .replace(/[-_]+/g, ' ')
    .trim();
  return stem === '' ? 'Workout' : stem.charAt(0).toUpperCase() + stem.slice(1);
}

/** Adds the workouts and the skipped entries of one file to `preview`. Returns the error of a file that gave neither. */
function* readYamlFile(
  file: string,
  bytes: Uint8Array,
  preview: ImportPreview,
): Generator<number, ImportError | null> {
  const text = catchImportError(() => decodeText(bytes));
  if (text instanceof ImportError) return text;
  if (text.trim() === '') return new ImportError('The file is empty.');

  const parsing = parseYaml(text);
  let parseStep = parsing.next();
  for (; !parseStep.done; parseStep = parsing.next()) yield parseStep.value * PARSING_FRACTION;
  const documents = parseStep.value;
  if (
    documents[0] instanceof ImportError &&
    documents.every((document) => document instanceof ImportError)
  )
    return documents[0];

  const initialWorkoutCount = preview.workouts.length;
  const skippedKeys = new Set<string>();
  function skipEntry(lineNumber: number | null, reason: string): void {
    const key = `${lineNumber} ${reason}`;
    if (!skippedKeys.has(key)) preview.skippedEntries.push({ file, lineNumber, reason });
    skippedKeys.add(key);
  }

  for (const [index, document] of documents.entries()) {
    if (document instanceof ImportError) {
      skipEntry(document.lineNumber, document.message);
      continue;
    }
    for (const workout of readDocument(document, getDefaultWorkoutName(file), skipEntry)) {
      preview.workouts.push(workout);
      yield PARSING_FRACTION + ((1 - PARSING_FRACTION) * index) / documents.length;
    }
  }
  const hasResult = preview.workouts.length > initialWorkoutCount || skippedKeys.size > 0;
  return hasResult
    ? null
    : new ImportError(
        'No workout was found. A workout needs a list of exercises with reps or times.',
      );
}

function describeFileError({ message, lineNumber }: ImportError): string {
  return lineNumber === null ? message : `Line ${lineNumber}: ${message}`;
}

/**
 * Imports a YAML file or a zip of them. It yields the completed fraction at short intervals, so
 * that the app can show progress and stay responsive. Bad input gives `{ error }`; it never throws.
 */
export function* importFileInSteps(
  name: string,
  bytes: Uint8Array,
): Generator<number, ImportResult> {
  if (bytes.length > MAX_FILE_BYTES) return { error: FILE_TOO_LARGE_MESSAGE };
  const isArchive = bytes.length > 0 && isZip(name, bytes);
  const files: ZipFile[] | ImportError = isArchive
    ? catchImportError(() => unpackZip(bytes))
    : [{ name, bytes }];
  if (files instanceof ImportError) return { error: files.message };

  const preview: ImportPreview = { workouts: [], skippedEntries: [] };
  const fileErrors: string[] = [];
  for (const [index, file] of files.entries()) {
    let error = 'reason' in file ? new ImportError(file.reason) : null;
    if ('bytes' in file) {
      const reading = readYamlFile(file.name, file.bytes, preview);
      let step = reading.next();
      for (; !step.done; step = reading.next()) yield (index + step.value) / files.length;
      error = step.value;
    }
    if (error === null) continue;
    preview.skippedEntries.push({
      file: file.name,
      lineNumber: error.lineNumber,
      reason: error.message,
    });
    fileErrors.push(
      isArchive ? `${file.name}: ${describeFileError(error)}` : describeFileError(error),
    );
  }
  return fileErrors.length === files.length ? { error: fileErrors.slice(0, 3).join(' ') } : preview;
}

export function importFile(name: string, bytes: Uint8Array): ImportResult {
  const steps = importFileInSteps(name, bytes);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
