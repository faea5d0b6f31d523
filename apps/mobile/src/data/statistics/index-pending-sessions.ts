import type { StoreConnection } from '@/data/store/connection';
import { findDocument } from '@/data/store/documents';
import { indexSession } from './index-session';

const BATCH_SIZE = 50;

/**
 * Rebuilds the derived rows of the sessions that a migration queued, latest first. The first batch
 * is indexed before this returns, and the others between other work until `signal` aborts. Each
 * batch commits, so an interrupted rebuild resumes.
 */
export async function indexPendingSessions(
  connection: StoreConnection,
  signal?: AbortSignal,
): Promise<void> {
  const { database } = connection;
  const rows = database.select<{ sessionId: string }>(
    `SELECT session_id AS sessionId FROM unindexed_sessions
     LEFT JOIN sessions ON id = session_id ORDER BY started_at DESC`,
  );
  for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_SIZE) {
    if (startIndex > 0) await new Promise((resolve) => setTimeout(resolve));
    if (signal?.aborted) return;
    connection.runTransaction(() => {
      for (const { sessionId } of rows.slice(startIndex, startIndex + BATCH_SIZE)) {
        indexSession(database, sessionId, findDocument(database, 'sessions', sessionId));
        database.run('DELETE FROM unindexed_sessions WHERE session_id = ?', [sessionId]);
      }
    });
  }
  if (rows.length > 0) connection.notifyChange('sessions');
}
