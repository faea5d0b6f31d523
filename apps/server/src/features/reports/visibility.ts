import type { ContentType } from '@fitness/domain/reports';
import { type RawBuilder, sql } from 'kysely';

type HideableType = Exclude<ContentType, 'user'>;

const COLUMNS_BY_CONTENT_TYPE: Record<HideableType, { id: string; authorId: string }> = {
  workout: { id: 'workouts.id', authorId: 'workouts.userId' },
  competition: { id: 'competitions.id', authorId: 'competitions.ownerId' },
  event: { id: 'events.id', authorId: 'events.organiserId' },
};

/** The SQL condition that the user in the qualified `userIdColumn` is not suspended. */
export function isNotSuspended(userIdColumn: string): RawBuilder<boolean> {
  return sql`not exists (select from suspensions where suspensions.user_id = ${sql.ref(userIdColumn)})`;
}

/** The SQL condition that the operator has neither hidden the current row nor suspended its author. */
export function isNotHidden(contentType: HideableType): RawBuilder<boolean> {
  const columns = COLUMNS_BY_CONTENT_TYPE[contentType];
  // A workout's id is unique only among its owner's records.
  const hasAuthor =
    contentType === 'workout'
      ? sql`hidden_content.author_id = ${sql.ref(columns.authorId)}`
      : sql`true`;
  return sql<boolean>`(${isNotSuspended(columns.authorId)} and not exists (
    select from hidden_content
    where hidden_content.content_type = ${sql.lit(contentType)}
      and hidden_content.content_id = ${sql.ref(columns.id)}
      and ${hasAuthor}
  ))`;
}
