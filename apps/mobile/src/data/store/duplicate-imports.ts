import type { Session } from '@fitness/domain/sessions';

import type { StoreConnection } from './connection';
import { selectDocuments } from './documents';
import type { Outbox } from './outbox';
import type { RecordWrites } from './record-writes';

/** Identifies what a file stated, whatever the import's units and exercises and the later edits. */
function getContentKey(session: Session): string {
  const { kind, importKey, hrMax, recordedTimes = session } = session;
  const repCounts = (session.recordedStepResults ?? session.stepResults).map((set) => set.repCount);
  return JSON.stringify([kind, importKey, hrMax, recordedTimes.activeSec, repCounts]);
}

/** Compares the fields whose imported values an edit does not preserve. */
function hasSameLabels(first: Session, second: Session): boolean {
  return first.workoutName === second.workoutName && first.distanceM === second.distanceM;
}

/**
 * Deletes the copies of the sessions with `sessionIds` that result from importing one file on two
 * offline phones. Every phone keeps the copy that the server received first, and moves edits to it.
 * Two copies that are both edited both stay.
 */
export function removeDuplicateImports(
  { database }: StoreConnection,
  writes: RecordWrites,
  outbox: Outbox,
  sessionIds: readonly string[],
): void {
  /** `sessions` have one content key, and are in the order in which the server received them. */
  function removeCopies(sessions: readonly Session[]): void {
    const isOncePerImport =
      new Set(sessions.map(({ importId }) => importId)).size === sessions.length;
    const isCopy = (session: Session, original: Session) =>
      session.importId !== original.importId &&
      !(session.isEdited && original.isEdited) &&
      (hasSameLabels(session, original) ||
        (isOncePerImport && (session.isEdited ?? original.isEdited)));

    const originalsById = new Map<string, Session>();
    for (const session of sessions) {
      const original = [...originalsById.values()].find((other) => isCopy(session, other));
      if (original === undefined) {
        // A pending or rejected write can hide that the server has deleted the session.
        if (outbox.isSynced('sessions', session.id)) originalsById.set(session.id, session);
        continue;
      }
      if (session.isEdited) {
        const edited = { ...session, id: original.id, importId: original.importId };
        writes.save('sessions', edited);
        originalsById.set(edited.id, edited);
      }
      // The server deletes the recording with it.
      writes.remove('sessions', session.id);
    }
  }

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
  const sessionsByContent = new Map<string, Session[]>();
  for (const session of sessions) {
    const key = getContentKey(session);
    sessionsByContent.set(key, [...(sessionsByContent.get(key) ?? []), session]);
  }
  for (const group of sessionsByContent.values()) removeCopies(group);
}
