import { sql } from 'kysely';

export const eventsMigration = sql`
  create table events (
    id uuid primary key,
    organiser_id uuid references users on delete set null,
    title text not null,
    description text not null,
    date date not null,
    start_time text,
    lat double precision not null,
    lng double precision not null,
    distance_km double precision not null,
    source text not null default 'organiser',
    is_cancelled boolean not null default false
  );
  create index on events (date, coalesce(start_time, ''), id);
  create index on events (organiser_id);
  create index on events using gist (point(lng, lat));

  create table event_participants (
    event_id uuid not null references events on delete cascade,
    user_id uuid not null references users on delete cascade,
    primary key (event_id, user_id)
  );
  create index on event_participants (user_id);
`;
