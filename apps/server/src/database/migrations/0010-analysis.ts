import { sql } from 'kysely';

export const analysisMigration = sql`
  create table analysis_usage (
    user_id uuid not null references users on delete cascade,
    day date not null,
    run_count integer not null,
    primary key (user_id, day)
  );
`;
