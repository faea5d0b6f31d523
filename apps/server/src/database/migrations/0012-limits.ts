import { sql } from 'kysely';

export const limitsMigration = sql`
  create table suspensions (
    user_id uuid primary key references users on delete cascade,
    suspended_at timestamptz not null
  );

  create table storage_usage (
    user_id uuid primary key references users on delete cascade,
    used_bytes bigint not null
  );

  -- Contributor hashes now derive from the mailbox, so today's contributors can add a second point.
  delete from presence_tallies where day >= (now() at time zone 'utc')::date and point_count < 3;
`;
