import { sql } from 'kysely';

const tables = sql`
  create table competition_links (
    competition_id uuid primary key references competitions on delete cascade,
    token text not null unique
  );

  create table removed_participants (
    user_id uuid not null references users on delete cascade,
    competition_id uuid not null references competitions on delete cascade,
    primary key (user_id, competition_id)
  );

  alter table competition_participants add inviter_id uuid references users on delete set null;
  create index on competition_participants (inviter_id) where inviter_id is not null;
`;

const blockTrigger = sql`
  drop function delete_invitations_across_block cascade;

  -- The results of an ended competition are final, so its participants stay.
  create function separate_user(leaving_id uuid, other_id uuid, blocked_at timestamptz)
  returns void language sql as $$
    delete from competition_participants using competitions
    where competitions.id = competition_id and user_id = leaving_id and (
      status = 'invited' and other_id in (owner_id, inviter_id)
      or owner_id = other_id and state in ('upcoming', 'live') and ends_at > blocked_at
    )
  $$;

  create function separate_blocked_users() returns trigger language plpgsql as $$
  begin
    perform separate_user(new.blocker_id, new.blocked_id, new.created_at),
      separate_user(new.blocked_id, new.blocker_id, new.created_at);
    return null;
  end $$;
  create trigger separate_users after insert on blocks
    for each row execute function separate_blocked_users();

  select separate_user(blocker_id, blocked_id, now()), separate_user(blocked_id, blocker_id, now())
  from blocks;

  create trigger notify_blocker_unblock after delete on blocks
    for each row execute function notify_leaderboard_change('', 'blocker_id');
  create trigger notify_blocked_unblock after delete on blocks
    for each row execute function notify_leaderboard_change('', 'blocked_id');
`;

export const competitionAccessMigration = sql`${tables} ${blockTrigger}`;
