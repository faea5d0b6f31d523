import { sql } from 'kysely';

export const exercisesMigration = sql`call create_synced_table('exercises');`;
