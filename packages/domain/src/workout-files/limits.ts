const BYTES_PER_MB = 1024 * 1024;

export const MAX_FILE_BYTES = 10 * BYTES_PER_MB;
export const MAX_UNPACKED_BYTES = 50 * BYTES_PER_MB;
export const MAX_ZIP_ENTRY_COUNT = 1000;
export const MAX_NESTING_DEPTH = 40;
/** The number of nodes that aliases and template references may add to one document. */
export const MAX_REFERENCED_NODE_COUNT = 200_000;

export const FILE_TOO_LARGE_MESSAGE = `The file is larger than ${MAX_FILE_BYTES / BYTES_PER_MB} MB.`;
export const UNPACKED_TOO_LARGE_MESSAGE = `The zip unpacks to more than ${MAX_UNPACKED_BYTES / BYTES_PER_MB} MB.`;
export const NESTING_MESSAGE = `The file is nested more than ${MAX_NESTING_DEPTH} levels deep.`;
export const TOO_MANY_REFERENCES_MESSAGE =
  'The file’s aliases or references repeat too much content.';
