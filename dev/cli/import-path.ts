import { readFileSync, statSync } from 'node:fs';

import { FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTES } from '@fitness/domain/import-files';

import { resolveCallerPath } from '../caller-path';

/** Passes the bytes of `file` to `importBytes`, unless it is unreadable or over the size limit. */
export function importPath<Result>(
  file: string,
  importBytes: (name: string, bytes: Uint8Array) => Result,
): Result | { error: string } {
  const filePath = resolveCallerPath(file);
  let bytes;
  try {
    if (statSync(filePath).size > MAX_FILE_BYTES) return { error: FILE_TOO_LARGE_MESSAGE };
    bytes = readFileSync(filePath);
  } catch (error) {
    return { error: `The file cannot be read (${(error as NodeJS.ErrnoException).code}).` };
  }
  return importBytes(file, bytes);
}
