import { containsAbusiveLanguage } from '@fitness/domain/moderation';
import type { RecordChange } from '@fitness/domain/sync';

import type { ServerContext } from '../../context';
import { DEFAULT_DISPLAY_NAME } from '../friends';
import { saveRecord } from '../sync';

/** The app's form rejects such a name. From any other client, the rest of the profile is kept. */
export async function revertAbusiveName(
  { database }: ServerContext,
  userId: string,
  changes: readonly RecordChange[],
): Promise<void> {
  const change = changes.find((candidate) => candidate.table === 'profiles');
  if (!change?.document || !containsAbusiveLanguage(change.document.displayName)) return;
  const displayName = change.previousDocument?.displayName ?? DEFAULT_DISPLAY_NAME;
  await saveRecord(database, 'profiles', userId, { ...change.document, displayName });
}
