import { sql } from 'kysely';

const TABLE_NAMES = ['profiles', 'workouts', 'sessions', 'recordings', 'bookmarks', 'analyses'];

function defineSyncedTable(tableName: string) {
  return sql`
    create table ${sql.table(tableName)} (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      revision bigint not null,
      document jsonb,
      document_bytes integer not null
        generated always as (coalesce(octet_length(document::text), 0)) stored,
      sequence_numbers jsonb not null default '{}',
      primary key (user_id, id)
    );
    create index on ${sql.table(tableName)} (user_id, revision);
  `;
}

export const syncMigration = sql.join(TABLE_NAMES.map(defineSyncedTable), sql``);
