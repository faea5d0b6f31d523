import { sql } from 'kysely';

import type { Database } from '../../apps/server/src/database/connection';

/** Returns the name of every table that has `text` in any column of any row. */
export async function findTablesContaining(database: Database, text: string): Promise<string[]> {
  const tableNames: string[] = [];
  for (const { name, schema } of await database.introspection.getTables()) {
    if (schema !== 'public') continue;
    const { rows } = await sql`
      select from ${sql.raw(name)} as stored where strpos(stored::text, ${text}) > 0 limit 1
    `.execute(database);
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}
