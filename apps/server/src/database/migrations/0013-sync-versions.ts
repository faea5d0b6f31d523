import { sql } from 'kysely';

const TABLE_NAMES = ['profiles', 'workouts', 'sessions', 'recordings', 'bookmarks', 'analyses'];

export const syncVersionsMigration = sql`
  ${sql.join(
    TABLE_NAMES.map((name) => sql`alter table ${sql.table(name)} add column field_versions jsonb;`),
    sql``,
  )}

  create table sync_checkpoints (
    user_id uuid not null references users on delete cascade,
    revision bigint not null,
    primary key (user_id, revision)
  );
  insert into sync_checkpoints select id, sync_revision from users where sync_revision > 0;

  -- A later migration adds a synced table with: call create_synced_table('name');
  create procedure create_synced_table(table_name text) language plpgsql as $$
  begin
    execute format('create table %I (like bookmarks including defaults including generated)', table_name);
    execute format('alter table %I add primary key (user_id, id),
      add foreign key (user_id) references users on delete cascade', table_name);
    execute format('create index on %I (user_id, revision)', table_name);
  end $$;
`;
