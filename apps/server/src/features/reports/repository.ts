import type { Report } from '@fitness/domain/reports';

import type { Database } from '../../database/connection';

export async function isExistingUser(database: Database, userId: string): Promise<boolean> {
  return (
    (await database.selectFrom('users').select('id').where('id', '=', userId).execute()).length > 0
  );
}

/** A user has one report per content item; a later one replaces it. */
export async function upsertReport(
  database: Database,
  reporterId: string,
  report: Report,
  createdAt: Date,
): Promise<void> {
  const row = { ...report, reporterId, createdAt, resolvedAt: null };
  await database
    .insertInto('reports')
    .values(row)
    .onConflict((conflict) =>
      conflict.columns(['reporterId', 'contentType', 'contentId', 'authorId']).doUpdateSet(row),
    )
    .execute();
}

export function listReportsByReporter(database: Database, reporterId: string) {
  return database
    .selectFrom('reports')
    .select(['contentType', 'contentId', 'reason', 'note', 'createdAt'])
    .where('reporterId', '=', reporterId)
    .orderBy('createdAt')
    .execute();
}

export function listHiddenContent(database: Database, authorId: string) {
  return database
    .selectFrom('hiddenContent')
    .select(['contentType', 'contentId', 'hiddenAt'])
    .where('authorId', '=', authorId)
    .execute();
}

export function listOwnSuspensions(database: Database, userId: string) {
  return database
    .selectFrom('suspensions')
    .select('suspendedAt')
    .where('userId', '=', userId)
    .execute();
}
