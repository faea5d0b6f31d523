import { sql } from 'kysely';

export const deletedAccountsMigration = sql`
  create table deleted_accounts (user_id_hash text primary key);
`;
