import { z } from 'zod';

import { ApiError } from '../api/errors';
import { describeInvalidField } from './describe-invalid-field';
import type { SyncWrite } from './endpoints';
import { type SyncDocument, type SyncTable, TABLE_DEFINITIONS } from './tables';

function createForbiddenError(message: string): ApiError {
  return new ApiError(403, 'forbidden', message);
}

/** Throws an `ApiError` if a device of `userId` may not make `write` at `revision`. */
export function validateWrite(userId: string, write: SyncWrite, revision: number): void {
  const { table, recordId, document, fieldVersions } = write;
  if (table === 'profiles' && recordId !== userId) {
    throw createForbiddenError(`recordId of a profile must be the user's id ${userId}`);
  }
  if (table === 'profiles' && document === null) {
    throw createForbiddenError('a profile is deleted only with its account');
  }
  if (document?.id !== undefined && document.id !== recordId) {
    throw new ApiError(400, 'invalid_request', `document.id: must equal recordId ${recordId}`);
  }
  if (TABLE_DEFINITIONS[table].isServerWritten && document !== null && !fieldVersions) {
    throw createForbiddenError(`only the server writes ${table}`);
  }
  if (Object.values(fieldVersions ?? {}).some((version) => version.revision >= revision)) {
    throw createForbiddenError(`fieldVersions must precede the current revision ${revision}`);
  }
}

/** Returns `document` as its table's schema parses it, or throws an `ApiError`. */
export function parseDocument(table: SyncTable, document: unknown): SyncDocument {
  const { schema } = TABLE_DEFINITIONS[table];
  if (!z.validate(schema, document)) {
    const message = describeInvalidField({ schema, value: document, path: 'document' });
    throw new ApiError(400, 'invalid_request', message);
  }
  return schema.parse(document);
}
