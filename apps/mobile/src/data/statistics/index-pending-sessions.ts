import type { StoreConnection } from '@/data/store/connection';
import { findDocument } from '@/data/store/documents';
import { indexSession } from './index-session';

const BATCH_SIZE = 200;

/**
 * Rebuilds the derived rows of the sessions that a migration queued. Each batch commits, so an
 * interrupted rebuild resumes, and yields to the event loop.
 */
export async function indexPendingSessions(connection: StoreConnection): Promise<void> {
  const { database } = connection;
  for (;;) {
    const rows = database.select<{ sessionId: string }>(
      'SELECT session_id AS sessionId FROM unindexed_sessions LIMIT ?',
      [BATCH_SIZE],
    );
    if (rows.length === 0) return;
    connection.runTransaction(() => {
      for (const { sessionId } of rows) {
        indexSession(database, sessionId, findDocument(database, 'sessions', sessionId));
        database.run('DELETE FROM unindexed_sessions WHERE session_id = ?', [sessionId]);
      }
      connection.notifyChange('sessions');
    });
    if (rows.length === BATCH_SIZE) await new Promise((resolve) => setTimeout(resolve));
  }
}
