import { sql } from 'kysely';

export const presenceMigration = sql``;
