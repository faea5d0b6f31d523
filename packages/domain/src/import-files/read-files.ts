import { FatalImportError, ImportError } from './import-error';
import { FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTES } from './limits';
import { type Progress, scaleProgress } from './progress';
import { isZip, listZipFiles, unpackZipEntry } from './unpack-zip';
import type { ZipEntry } from './zip-directory';

const UNPACKING_FRACTION = 0.1;
const MAX_LISTED_ERROR_COUNT = 3;

/** Something in a file that was not imported. `lineNumber` is null for a whole file. */
export interface SkippedEntry {
  file: string;
  lineNumber: number | null;
  reason: string;
}

export interface FileReader<Content> {
  /** Returns why an entry of a zip is skipped without unpacking it, or null to read it. */
  findSkipReason(name: string): string | null;
  /** Throws `ImportError` to skip the file, or `FatalImportError` to end the import. */
  readFile(name: string, bytes: Uint8Array): Progress<Content>;
}

export type FilesResult<Content> =
  { contents: Content[]; skippedFiles: SkippedEntry[] } | { error: string };

/** Throws `ImportError` unless `bytes` are UTF-8 text with content. */
export function decodeText(bytes: Uint8Array): string {
  const notTextMessage = 'The file is binary, or text that is not UTF-8. Save it as UTF-8.';
  let text;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError(notTextMessage);
  }
  if (text.includes('\0')) throw new ImportError(notTextMessage);
  if (text.trim() === '') throw new ImportError('The file is empty.');
  return text;
}

function describeError(lineNumber: number | null, message: string): string {
  return lineNumber === null ? message : `Line ${lineNumber}: ${message}`;
}

function* readZipEntry<Content>(entry: ZipEntry, reader: FileReader<Content>): Progress<Content> {
  const skipReason = reader.findSkipReason(entry.name);
  if (skipReason !== null) throw new ImportError(skipReason);
  const bytes = yield* scaleProgress(unpackZipEntry(entry), 0, UNPACKING_FRACTION);
  const reading = reader.readFile(entry.name, bytes);
  return yield* scaleProgress(reading, UNPACKING_FRACTION, 1 - UNPACKING_FRACTION);
}

function* readZip<Content>(
  bytes: Uint8Array,
  reader: FileReader<Content>,
): Progress<FilesResult<Content>> {
  const entries = listZipFiles(bytes);
  const contents: Content[] = [];
  const skippedFiles: SkippedEntry[] = [];
  for (const [index, entry] of entries.entries()) {
    try {
      const reading = readZipEntry(entry, reader);
      contents.push(yield* scaleProgress(reading, index / entries.length, 1 / entries.length));
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      skippedFiles.push({ file: entry.name, lineNumber: error.lineNumber, reason: error.message });
    }
  }
  if (contents.length > 0) return { contents, skippedFiles };
  const messages = skippedFiles
    .slice(0, MAX_LISTED_ERROR_COUNT)
    .map(({ file, lineNumber, reason }) => `${file}: ${describeError(lineNumber, reason)}`);
  return { error: messages.join(' ') };
}

/**
 * Reads a file, or each file of a zip, unpacking one at a time. The result is `{ error }` if no
 * file could be read.
 */
export function* readFiles<Content>(
  name: string,
  bytes: Uint8Array,
  reader: FileReader<Content>,
): Progress<FilesResult<Content>> {
  if (bytes.length > MAX_FILE_BYTES) return { error: FILE_TOO_LARGE_MESSAGE };
  try {
    if (isZip(name, bytes)) return yield* readZip(bytes, reader);
    return { contents: [yield* reader.readFile(name, bytes)], skippedFiles: [] };
  } catch (error) {
    if (error instanceof FatalImportError) return { error: error.message };
    if (error instanceof ImportError)
      return { error: describeError(error.lineNumber, error.message) };
    throw error;
  }
}
