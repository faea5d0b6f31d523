import type { Session } from '@fitness/domain/sessions';

import type { StoreConnection } from './connection';
import { selectDocuments } from './documents';
import type { RecordWrites } from './record-writes';

/** Finds the session that `session` repeats among `earlierSessions`, which have its `importKey`. */
function findOriginal(session: Session, earlierSessions: readonly Session[]): Session | undefined {
  const candidates = earlierSessions.filter(
    ({ kind, importId }) => kind === session.kind && importId !== session.importId,
  );
  // An edit can have changed the name.
  const canBeRenamed = ({ isEdited }: Session) =>
    candidates.length === 1 && (isEdited ?? session.isEdited);
  return candidates.find(
    (other) => other.workoutName === session.workoutName || canBeRenamed(other),
  );
}

/**
 * Deletes the copies of the sessions with `sessionIds` that result from importing one file on two
 * offline phones. Every phone keeps the copy that the server received first, and moves edits to it.
 */
export function removeDuplicateImports(
  { database }: StoreConnection,
  writes: RecordWrites,
  sessionIds: readonly string[],
): void {
  // CROSS JOIN fixes the join order. SQLite would otherwise read the version of every session.
  const sessions = selectDocuments(
    database,
    'sessions',
    `CROSS JOIN record_versions ON table_name = 'sessions' AND record_id = id
     WHERE import_key IN (
       SELECT pulled.import_key FROM sessions AS pulled
       JOIN sessions AS other ON other.import_key = pulled.import_key AND other.id <> pulled.id
       WHERE pulled.id IN (SELECT value FROM json_each(?)))
     ORDER BY field_versions ->> '$.id.revision', id`,
    [JSON.stringify(sessionIds)],
  );
  const keptSessions: Session[] = [];
  for (const session of sessions) {
    const hasSameKey = ({ importKey }: Session) => importKey === session.importKey;
    const original = findOriginal(session, keptSessions.filter(hasSameKey));
    if (original === undefined) {
      keptSessions.push(session);
      continue;
    }
    if (session.isEdited)
      writes.save('sessions', { ...session, id: original.id, importId: original.importId });
    // The server deletes the recording with it.
    writes.remove('sessions', session.id);
  }
}
