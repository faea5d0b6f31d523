import { sql } from 'kysely';

export const eventsMigration = sql``;
