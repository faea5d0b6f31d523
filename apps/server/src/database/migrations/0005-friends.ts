import { sql } from 'kysely';

export const friendsMigration = sql``;
