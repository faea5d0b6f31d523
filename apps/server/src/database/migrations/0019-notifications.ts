import { sql } from 'kysely';

const inbox = sql`
  create table notifications (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    kind text not null,
    actor_id uuid references users on delete cascade,
    competition_id uuid references competitions on delete cascade,
    event_id uuid references events on delete cascade,
    rank integer,
    is_shared_win boolean not null default false,
    created_at timestamptz(3) not null,
    is_read boolean not null default false,
    push_due_at timestamptz,
    push_attempt_count integer not null default 0
  );
  create unique index on notifications (user_id, kind, coalesce(competition_id, event_id, actor_id));
  create index on notifications (actor_id) where actor_id is not null;
  create index on notifications (competition_id);
  create index on notifications (created_at);
  create index on notifications (push_due_at) where push_due_at is not null;

  create table muted_notification_kinds (
    user_id uuid not null references users on delete cascade,
    kind text not null,
    primary key (user_id, kind)
  );
`;

const push = sql`
  create table push_tokens (
    push_token text primary key,
    user_id uuid not null references users on delete cascade,
    time_zone text not null,
    registered_at timestamptz not null
  );
  create index on push_tokens (user_id);

  create table push_tickets (
    id text primary key,
    push_token text not null references push_tokens on delete cascade,
    notification_ids uuid[] not null,
    created_at timestamptz not null
  );
  create index on push_tickets (push_token);
`;

const competitionQueues = sql`
  create table competition_announcements (
    competition_id uuid not null references competitions on delete cascade,
    kind text not null,
    due_at timestamptz not null,
    primary key (competition_id, kind)
  );
  create index on competition_announcements (due_at);

  insert into competition_announcements
  select id, kind, due_at
  from competitions, lateral (
    values ('starting', starts_at), ('endingSoon', ends_at - interval '1 hour'), ('result', ends_at)
  ) as announcement (kind, due_at)
  where state in ('upcoming', 'live') and due_at > now();

  -- Append-only, so that a sync never waits for the job that empties it.
  create table result_changes (
    id bigint generated always as identity,
    competition_id uuid not null,
    user_id uuid not null references users on delete cascade,
    previous_sort_value integer
  );
  create index on result_changes (competition_id);

  create function log_result_change() returns trigger language plpgsql as $$
  begin
    insert into result_changes (competition_id, user_id, previous_sort_value)
    values (old.competition_id, old.user_id, old.sort_value);
    return null;
  end $$;
  create trigger log_result_change after update of sort_value on competition_participants
    for each row when (old.sort_value is distinct from new.sort_value)
    execute function log_result_change();
`;

export const notificationsMigration = sql`${inbox} ${push} ${competitionQueues}`;
