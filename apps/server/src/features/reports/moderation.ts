import { sql } from 'kysely';

import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';

/** The SQL form of `listWorkoutTexts`, for the workout in `column`. */
function selectWorkoutText(column: string) {
  const workout = sql.ref(column);
  return sql`nullif(concat_ws(' / ', ${workout} ->> 'name',
    nullif(jsonb_path_query_array(${workout}, '$.steps[*].customName ? (@ != null)'), '[]'),
    nullif(jsonb_path_query_array(${workout}, '$.steps[*].note ? (@ != null)'), '[]')
  ), '')`;
}

/** The text of the reported content, or null if the reported author has no such content. */
const contentText = sql<string | null>`
  case reports.content_type
    when 'workout' then (
      select ${selectWorkoutText('document')}
      from workouts where user_id = reports.author_id and id = reports.content_id
    )
    when 'competition' then (
      select concat_ws(' / ', title, ${selectWorkoutText('workout')})
      from competitions where owner_id = reports.author_id and id = reports.content_id
    )
    when 'user' then (
      select document ->> 'displayName' from profiles where user_id = reports.author_id and id = user_id
    )
    when 'event' then (
      select concat_ws(' / ', title, nullif(description, ''), registration_url)
      from events where organiser_id = reports.author_id and id = reports.content_id
    )
  end
`;

function getReportedContent(database: Database, reportId: string) {
  return database
    .selectFrom('reports')
    .select(['contentType', 'contentId', 'authorId'])
    .where('id', '=', reportId)
    .executeTakeFirstOrThrow(() => new Error(`report ${reportId} does not exist`));
}

export function listOpenReports({ database }: ServerContext) {
  return database
    .selectFrom('reports')
    .select([
      'id',
      'createdAt',
      'contentType',
      'contentId',
      'authorId',
      contentText.as('contentText'),
      'reason',
      'note',
    ])
    .where('resolvedAt', 'is', null)
    .orderBy('createdAt')
    .execute();
}

/** Resolves every open report about the same content as `reportId`. */
export async function dismissReport(
  { database, clock }: ServerContext,
  reportId: string,
): Promise<void> {
  const content = await getReportedContent(database, reportId);
  await database
    .updateTable('reports')
    .set({ resolvedAt: clock.now() })
    .where((expression) => expression.and(content))
    .where('resolvedAt', 'is', null)
    .execute();
}

/** Hides the content from everyone but its author, also after an edit, and resolves its reports. */
export async function hideReportedContent(context: ServerContext, reportId: string): Promise<void> {
  const content = await getReportedContent(context.database, reportId);
  if (content.contentType === 'user') {
    throw new Error(`report ${reportId} is about a user, who can be suspended but not hidden`);
  }
  await context.database
    .insertInto('hiddenContent')
    .values({ ...content, hiddenAt: context.clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await dismissReport(context, reportId);
}

export async function restoreReportedContent(
  { database }: ServerContext,
  reportId: string,
): Promise<void> {
  const content = await getReportedContent(database, reportId);
  await database
    .deleteFrom('hiddenContent')
    .where((expression) => expression.and(content))
    .execute();
}
