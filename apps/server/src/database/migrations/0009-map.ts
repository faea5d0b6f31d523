import { sql } from 'kysely';

export const mapMigration = sql``;
