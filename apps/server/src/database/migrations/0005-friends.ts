import { sql } from 'kysely';

export const friendsMigration = sql`
  create table friendships (
    requester_id uuid not null references users on delete cascade,
    recipient_id uuid not null references users on delete cascade,
    status text not null check (status in ('pending', 'accepted')),
    created_at timestamptz not null,
    primary key (requester_id, recipient_id),
    check (requester_id <> recipient_id)
  );
  create index on friendships (recipient_id);
  create unique index friendships_pair
    on friendships (least(requester_id, recipient_id), greatest(requester_id, recipient_id));

  create table blocks (
    blocker_id uuid not null references users on delete cascade,
    blocked_id uuid not null references users on delete cascade,
    created_at timestamptz not null,
    primary key (blocker_id, blocked_id),
    check (blocker_id <> blocked_id)
  );
  create index on blocks (blocked_id);
`;
