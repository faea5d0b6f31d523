const BYTES_PER_MB = 1024 * 1024;

export const MAX_FILE_BYTES = 10 * BYTES_PER_MB;
export const MAX_UNPACKED_BYTES = 50 * BYTES_PER_MB;
export const MAX_ZIP_ENTRY_COUNT = 1000;

export const FILE_TOO_LARGE_MESSAGE = `The file is larger than ${MAX_FILE_BYTES / BYTES_PER_MB} MB.`;
export const UNPACKED_TOO_LARGE_MESSAGE = `The zip unpacks to more than ${MAX_UNPACKED_BYTES / BYTES_PER_MB} MB.`;
