/** The text of SQLITE_FULL, which expo-sqlite includes in its message without a code. */
const SQLITE_FULL_MESSAGE = 'database or disk is full';

export function isStorageFullError(error: unknown): boolean {
  return String(error).includes(SQLITE_FULL_MESSAGE);
}
