import { sql } from 'kysely';

export const plansMigration = sql`call create_synced_table('plans');`;
