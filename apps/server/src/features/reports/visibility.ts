import type { ContentType } from '@fitness/domain/reports';
import { type RawBuilder, sql } from 'kysely';

/**
 * The SQL condition that the operator has not hidden the content in the given columns. A workout
 * needs `authorColumn`, because its id is unique only among its owner's records.
 */
export function isNotHidden(
  contentType: ContentType,
  idColumn: string,
  authorColumn?: string,
): RawBuilder<boolean> {
  const hasAuthor = authorColumn
    ? sql`hidden_content.author_id = ${sql.ref(authorColumn)}`
    : sql`true`;
  return sql<boolean>`not exists (
    select from hidden_content
    where hidden_content.content_type = ${sql.lit(contentType)}
      and hidden_content.content_id = ${sql.ref(idColumn)}
      and ${hasAuthor}
  )`;
}
