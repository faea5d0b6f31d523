import pg from 'pg';

// Connection exception, deadlock, insufficient resources, and shutdown or timeout.
const UNAVAILABLE_STATE_PATTERN = /^(08|40|53|57)/;
const FOREIGN_KEY_VIOLATION_STATE = '23503';
// Data exception, integrity constraint violation, and program limit exceeded.
const INVALID_DATA_STATE_PATTERN = /^(22|23|54)/;
const NETWORK_CODE_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)$/;
// pg gives these errors no code.
const CONNECTION_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded|Client has encountered)/;

/** Returns whether `error` means that PostgreSQL cannot serve queries at present. */
export function isDatabaseUnavailableError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_STATE_PATTERN.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  return NETWORK_CODE_PATTERN.test(code) || CONNECTION_MESSAGE_PATTERN.test(error.message);
}

/** Returns whether PostgreSQL rejected a statement's values, so that a retry would fail too. */
export function isInvalidDataError(error: unknown): error is pg.DatabaseError {
  return error instanceof pg.DatabaseError && INVALID_DATA_STATE_PATTERN.test(error.code ?? '');
}

/** Returns whether a write referred to a row that a concurrent request has deleted. */
export function isMissingReferenceError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION_STATE;
}
