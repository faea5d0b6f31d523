import { z } from 'zod';

import type { CommonErrorCode } from '../api/errors';
import { describeInvalidField } from './describe-invalid-field';
import type { SyncRejection, SyncWrite } from './endpoints';
import { RECORD_SCHEMAS } from './tables';

type WriteValidation =
  { isValid: true; write: SyncWrite } | { isValid: false; rejection: SyncRejection };

/** Checks a pushed write of `userId`. A valid result holds the document as its schema parsed it. */
export function validateWrite(userId: string, write: SyncWrite): WriteValidation {
  const { table, recordId, document, sequenceNumber } = write;
  const rejectWrite = (errorCode: CommonErrorCode, message: string): WriteValidation => ({
    isValid: false,
    rejection: { sequenceNumber, errorCode, message },
  });

  if (table === 'profiles' && recordId !== userId) {
    return rejectWrite('forbidden', `recordId of a profile must be the user's id ${userId}`);
  }
  if (document === null) {
    return table === 'profiles'
      ? rejectWrite('forbidden', 'a profile is deleted only with its account')
      : { isValid: true, write };
  }
  if (table === 'analyses') return rejectWrite('forbidden', 'only the server writes analyses');

  const schema: z.ZodType<{ id: string }> = RECORD_SCHEMAS[table];
  if (!z.validate(schema, document)) {
    return rejectWrite(
      'invalid_request',
      describeInvalidField({ schema, value: document, path: 'document' }),
    );
  }
  const record = schema.parse(document);
  if (record.id !== recordId) {
    return rejectWrite('invalid_request', `document.id: must equal recordId ${recordId}`);
  }
  return { isValid: true, write: { ...write, document: record } };
}
