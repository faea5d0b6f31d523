import { sql } from 'kysely';

export const competitionsMigration = sql``;
