import type { CommonErrorCode } from '../api/errors';
import { formatIssues } from '../api/issues';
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

  const result = RECORD_SCHEMAS[table].safeParse(document);
  if (!result.success)
    return rejectWrite('invalid_request', formatIssues('document', result.error));
  if (result.data.id !== recordId) {
    return rejectWrite('invalid_request', `document.id: must equal recordId ${recordId}`);
  }
  return { isValid: true, write: { ...write, document: result.data } };
}
