import { sql } from 'kysely';

export const workoutsMigration = sql``;
