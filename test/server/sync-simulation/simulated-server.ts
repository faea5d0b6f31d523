import { sql } from 'kysely';

import type { Mail } from '../../../apps/server/src/mailer';
import { startDevServer } from '../../../dev/server/dev-server';
import { UNLIMITED_ENVIRONMENT } from '../../../dev/server/environment';
import { startTcpProxy } from '../tcp-proxy';
import { createTestClock } from '../test-clock';
import { SIMULATED_TABLES } from './expected-records';

export type SimulatedServer = Awaited<ReturnType<typeof startSimulatedServer>>;

/** Records each committed change, so that a write that is applied twice shows. */
const CHANGE_LOG_STATEMENTS = sql`
  create table applied_changes (record_id uuid, sequence_numbers jsonb);
  create function log_applied_change() returns trigger language plpgsql as $$
  begin
    if new.revision is distinct from old.revision then
      insert into applied_changes values (new.id, new.sequence_numbers);
    end if;
    return null;
  end $$;
  ${sql.join(
    SIMULATED_TABLES.map(
      (table) => sql`
        create trigger log_applied_change after insert or update on ${sql.table(table)}
          for each row execute function log_applied_change();
      `,
    ),
    sql``,
  )}
`;

/** Starts the real server on `databaseUrl`, with a clock and a crash under the caller's control. */
export async function startSimulatedServer(databaseUrl: string) {
  const clock = createTestClock();
  const sentMails: Mail[] = [];
  const databaseProxy = await startTcpProxy(databaseUrl);
  const startServer = () =>
    startDevServer(
      { ...UNLIMITED_ENVIRONMENT, DATABASE_URL: databaseProxy.url, LOG_LEVEL: 'silent' },
      { clock, mailer: { sendMail: async (mail) => void sentMails.push(mail) } },
    );
  let server = await startServer();
  await CHANGE_LOG_STATEMENTS.execute(server.context.database);

  return {
    clock,
    sentMails,
    getUrl: () => server.url,
    getDatabase: () => server.context.database,

    /** Cuts every HTTP and database connection, as a crash does, and starts a new server. */
    async restart(): Promise<void> {
      server.app.server.closeAllConnections();
      await databaseProxy.stop();
      await databaseProxy.resume();
      await server.close();
      server = await startServer();
    },

    /** A change that leaves the record's sequence numbers as they were has applied a write again. */
    async countAppliedChanges() {
      const { rows } = await sql<{ appliedCount: number; duplicateCount: number }>`
        select count(*) as applied_count,
          count(*) - count(distinct (record_id, sequence_numbers)) as duplicate_count
        from applied_changes
      `.execute(server.context.database);
      return rows[0] ?? { appliedCount: 0, duplicateCount: 0 };
    },

    async close(): Promise<void> {
      await server.close();
      await databaseProxy.stop();
    },
  };
}
