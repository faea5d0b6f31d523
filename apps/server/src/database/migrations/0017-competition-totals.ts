import { sql } from 'kysely';

export const competitionTotalsMigration = sql`
  alter table competitions
    add scoring text not null default 'best',
    add goal_value integer,
    add is_import_allowed boolean not null default false,
    add revision integer not null default 0;

  alter table competition_participants add has_imported_activity boolean not null default false;

  -- Only a total compares the times of its entries, so the existing entries need none.
  alter table competition_entries
    drop id,
    drop constraint competition_entries_user_id_competition_id_session_id_key,
    add primary key (user_id, competition_id, session_id),
    add has_imported_activity boolean not null default false,
    add started_at timestamptz not null default 'epoch',
    add ended_at timestamptz not null default 'epoch';

  create table removed_entries (
    user_id uuid not null references users on delete cascade,
    competition_id uuid not null references competitions on delete cascade,
    session_id uuid not null,
    primary key (user_id, competition_id, session_id)
  );
  create index on removed_entries (competition_id);
`;
