import { sql } from 'kysely';

// Some distributions package pg_trgm apart. Without it, a search reads every open competition.
export const competitionSearchMigration = sql`
  do $$ begin
    if exists (select from pg_available_extensions where name = 'pg_trgm') then
      create extension if not exists pg_trgm;
      create index on competitions using gin (search_text gin_trgm_ops) with (fastupdate = off)
        where state in ('upcoming', 'live');
    end if;
  exception when insufficient_privilege then
    raise warning 'the role cannot create the extension pg_trgm';
  end $$;
`;
