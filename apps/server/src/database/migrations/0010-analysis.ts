import { sql } from 'kysely';

export const analysisMigration = sql``;
