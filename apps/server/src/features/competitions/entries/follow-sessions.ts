import type { Session } from '@fitness/domain/sessions';
import type { RecordChange } from '@fitness/domain/sync';

import type { ServerContext } from '../../../context';
import { findRecords } from '../../sync';
import type { ParticipantKey } from '../participant-repository';
import { listCandidateSessions, readAttempts } from './attempts';
import { editEntries, enterAttempt, type EntrySet } from './edit-entries';

/** A total takes every session of its sport. Otherwise only a submitted one has an entry. */
function isFollowing({ rules, entries }: EntrySet, session: Session): boolean {
  return entries.has(session.id) || (rules.scoring === 'total' && rules.sport === session.sport);
}

async function enterSessions(
  { database, clock }: ServerContext,
  userId: string,
  sets: readonly EntrySet[],
  sessions: readonly Session[],
): Promise<void> {
  const nowMs = clock.now().getTime();
  const followedSessions = sessions.filter((session) =>
    sets.some((set) => isFollowing(set, session)),
  );
  for await (const attempt of readAttempts(database, userId, followedSessions)) {
    for (const set of sets) {
      if (isFollowing(set, attempt.session)) enterAttempt(set, attempt, nowMs);
    }
  }
}

/** Updates the entries of the sessions that a push changed or deleted, or whose route it changed. */
export async function followSessions(
  context: ServerContext,
  userId: string,
  changes: readonly RecordChange[],
): Promise<void> {
  const sessionChanges = changes.filter((change) => change.table === 'sessions');
  const changedSessionIds = new Set(sessionChanges.map((change) => change.recordId));
  const otherSessionIds = changes
    .filter(({ table, recordId }) => table === 'recordings' && !changedSessionIds.has(recordId))
    .map((change) => change.recordId);
  if (changedSessionIds.size === 0 && otherSessionIds.length === 0) return;

  await editEntries(context, { userId }, async (sets) => {
    if (sets.length === 0) return;
    for (const { recordId, document } of sessionChanges) {
      if (document === null) for (const set of sets) set.entries.delete(recordId);
    }
    await enterSessions(context, userId, sets, [
      ...sessionChanges.flatMap((change) => change.document ?? []),
      ...(await findRecords(context.database, 'sessions', userId, otherSessionIds)),
    ]);
  });
}

/** Enters the sessions that a participant of a live total had synced before joining it. */
export function enterEarlierSessions(context: ServerContext, key: ParticipantKey): Promise<void> {
  return editEntries(context, key, async ([set]) => {
    if (set?.rules.scoring !== 'total') return;
    const sessions = await listCandidateSessions(context.database, key.userId, set.rules);
    await enterSessions(context, key.userId, [set], sessions);
  });
}
