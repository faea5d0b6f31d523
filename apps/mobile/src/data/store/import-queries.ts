import type { SessionIdentity } from '@fitness/domain/history-files';

import type { StoreConnection } from './connection';

/** The sessions that one import added and that still exist. */
export interface ImportSummary {
  importId: string;
  sessionCount: number;
  editedSessionCount: number;
  firstStartedAt: string;
  lastStartedAt: string;
}

export function createImportQueries({ database }: StoreConnection) {
  return {
    listSessionIdentities: () =>
      database.select<SessionIdentity>(
        `SELECT kind, started_at AS startedAt, document ->> 'endedAt' AS endedAt,
           import_key AS importKey
         FROM sessions WHERE state = 'finished'`,
      ),

    /** The import with the latest session comes first. */
    listImports: () =>
      database.select<ImportSummary>(
        `SELECT document ->> 'importId' AS importId, count(*) AS sessionCount,
           total(document ->> 'isEdited') AS editedSessionCount,
           min(started_at) AS firstStartedAt, max(started_at) AS lastStartedAt
         FROM sessions WHERE importId IS NOT NULL GROUP BY importId ORDER BY lastStartedAt DESC`,
      ),

    listImportedSessionIds: (importId: string) =>
      database
        .select<{ id: string }>("SELECT id FROM sessions WHERE document ->> 'importId' = ?", [
          importId,
        ])
        .map(({ id }) => id),
  };
}
