import { sql } from 'kysely';

export const accountsMigration = sql`
  create table users (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    friend_code text not null unique,
    sync_revision bigint not null default 0,
    created_at timestamptz not null default now()
  );

  create table sign_in_codes (
    email_hash text primary key,
    code_hash text not null,
    attempt_count integer not null,
    expires_at timestamptz not null
  );

  create table refresh_token_families (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    generation integer not null default 0,
    expires_at timestamptz not null
  );
  create index on refresh_token_families (user_id);

  create table rate_limit_windows (
    key_hash text primary key,
    request_count integer not null,
    expires_at timestamptz not null
  );
`;
