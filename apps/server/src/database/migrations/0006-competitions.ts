import { sql } from 'kysely';

const tables = sql`
  create table competitions (
    id uuid primary key,
    owner_id uuid references users on delete set null,
    title text not null,
    search_text text not null,
    sport text not null,
    metric text not null,
    starts_at timestamptz(3) not null,
    ends_at timestamptz(3) not null,
    visibility text not null,
    lat double precision,
    lng double precision,
    exercise_id text,
    target_distance_m integer,
    is_camera_only boolean not null default false,
    workout jsonb,
    state text not null,
    participant_count integer not null default 0
  );
  create index on competitions (owner_id);
  create index on competitions (ends_at, id) where state in ('upcoming', 'live');
  create index on competitions (starts_at) where state = 'upcoming';

  create table competition_participants (
    competition_id uuid not null references competitions on delete cascade,
    user_id uuid not null references users on delete cascade,
    status text not null check (status in ('invited', 'joined')),
    sort_value integer,
    has_manual_reps boolean not null default false,
    achieved_at timestamptz,
    primary key (competition_id, user_id)
  );
  create index on competition_participants (user_id, competition_id);
  create index on competition_participants (competition_id, sort_value, achieved_at, user_id)
    where sort_value is not null;

  create table competition_entries (
    id uuid primary key default gen_random_uuid(),
    competition_id uuid not null,
    user_id uuid not null,
    session_id uuid not null,
    metric_value integer not null,
    has_manual_reps boolean not null,
    submitted_at timestamptz not null,
    unique (user_id, competition_id, session_id),
    foreign key (competition_id, user_id) references competition_participants on delete cascade
  );
`;

// These are triggers, so that they also run for the rows that an account deletion cascades to.
const participantTriggers = sql`
  create function update_participant_count() returns trigger language plpgsql as $$
  declare
    difference integer := (new.status is not distinct from 'joined')::integer
      - (old.status is not distinct from 'joined')::integer;
  begin
    update competitions set participant_count = participant_count + difference
    where id = coalesce(new.competition_id, old.competition_id) and difference <> 0;
    return null;
  end $$;

  create trigger update_participant_count
    after insert or delete or update of status on competition_participants
    for each row execute function update_participant_count();

  create function delete_invitations_across_block() returns trigger language plpgsql as $$
  begin
    delete from competition_participants using competitions
    where competitions.id = competition_id and status = 'invited'
      and (owner_id, user_id) in ((new.blocker_id, new.blocked_id), (new.blocked_id, new.blocker_id));
    return null;
  end $$;

  create trigger delete_invitations after insert on blocks
    for each row execute function delete_invitations_across_block();
`;

// The function's arguments name the columns that hold the competition id and the user id.
const notificationTriggers = sql`
  create function notify_leaderboard_change() returns trigger language plpgsql as $$
  declare
    changed_row jsonb := coalesce(to_jsonb(new), to_jsonb(old));
  begin
    perform pg_notify('leaderboard_changes', json_build_object(
      'competitionId', changed_row ->> tg_argv[0], 'userId', changed_row ->> tg_argv[1]
    )::text);
    return null;
  end $$;

  create trigger notify_change after insert or update or delete on competition_participants
    for each row execute function notify_leaderboard_change('competition_id', 'user_id');
  create trigger notify_change
    after delete or update of state, visibility, metric, owner_id on competitions
    for each row execute function notify_leaderboard_change('id', '');
  create trigger notify_change after insert on hidden_content
    for each row when (new.content_type = 'competition')
    execute function notify_leaderboard_change('content_id', '');
  create trigger notify_blocker_change after insert on blocks
    for each row execute function notify_leaderboard_change('', 'blocker_id');
  create trigger notify_blocked_change after insert on blocks
    for each row execute function notify_leaderboard_change('', 'blocked_id');
  create trigger notify_change after delete on users
    for each row execute function notify_leaderboard_change('', 'id');
`;

export const competitionsMigration = sql`${tables} ${participantTriggers} ${notificationTriggers}`;
