import { sql } from 'kysely';

export const reportsMigration = sql`
  create table reports (
    id uuid primary key default gen_random_uuid(),
    reporter_id uuid not null references users on delete cascade,
    content_type text not null,
    content_id uuid not null,
    author_id uuid not null references users on delete cascade,
    reason text not null,
    note text not null,
    created_at timestamptz not null,
    resolved_at timestamptz,
    unique (reporter_id, content_type, content_id, author_id)
  );
  create index on reports (author_id);
  create index on reports (created_at) where resolved_at is null;

  create table hidden_content (
    content_type text not null,
    content_id uuid not null,
    author_id uuid references users on delete set null,
    hidden_at timestamptz not null,
    unique (content_type, content_id, author_id)
  );
`;
