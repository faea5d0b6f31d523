import { sql } from 'kysely';

import type { Mail } from '../../../apps/server/src/mailer';
import { getDatabaseName } from '../../../dev/server/databases';
import { startDevServer } from '../../../dev/server/dev-server';
import { UNLIMITED_ENVIRONMENT } from '../../../dev/server/environment';
import { startTcpProxy } from '../tcp-proxy';
import { createTestClock } from '../test-clock';
import { createThrowawayDatabase } from '../throwaway-database';
import { SIMULATED_TABLES } from './expected-records';

export type SimulatedServer = Awaited<ReturnType<typeof startSimulatedServer>>;

/** Records each committed write, so that one that is applied twice shows. A replay is not a write. */
const CHANGE_LOG_STATEMENTS = sql`
  create table applied_changes (record_id uuid, sequence_numbers jsonb);
  create function log_applied_change() returns trigger language plpgsql as $$
  begin
    if new.revision is distinct from old.revision
      and jsonb_path_query_array(new.field_versions, '$.*.revision') @> to_jsonb(new.revision) then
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

/**
 * Starts the real server on `databaseUrl`, with a clock, crashes and restores under the caller's
 * control. Dropping that database also drops its backups.
 */
export async function startSimulatedServer(databaseUrl: string) {
  const clock = createTestClock();
  const sentMails: Mail[] = [];
  const logLines: string[] = [];

  async function startProcess(url: string) {
    const databaseProxy = await startTcpProxy(url);
    const server = await startDevServer(
      {
        ...UNLIMITED_ENVIRONMENT,
        MAX_PUBLICATIONS_PER_USER_PER_DAY: '1000000',
        MAX_SHARED_WORKOUTS_PER_USER: '1000000',
        DATABASE_URL: databaseProxy.url,
        LOG_LEVEL: 'info',
      },
      {
        clock,
        mailer: { sendMail: async (mail) => void sentMails.push(mail) },
        logDestination: { write: (line) => void logLines.push(line) },
      },
    );
    return { server, databaseProxy, url };
  }

  async function stopProcess(): Promise<void> {
    current.server.app.server.closeAllConnections();
    await current.server.close();
    await current.databaseProxy.stop();
  }

  let current = await startProcess(databaseUrl);
  const getDatabase = () => current.server.context.database;
  await CHANGE_LOG_STATEMENTS.execute(getDatabase());

  return {
    clock,
    sentMails,
    logLines,
    getUrl: () => current.server.url,
    getDatabase,

    /** Cuts every HTTP and database connection, as a crash does, and starts a new server. */
    async restart(): Promise<void> {
      current.server.app.server.closeAllConnections();
      await current.databaseProxy.stop();
      await current.databaseProxy.resume();
      await stopProcess();
      current = await startProcess(current.url);
    },

    /** Copies the database, and returns a function that restarts the server on that copy. */
    async createBackup(): Promise<() => Promise<void>> {
      await stopProcess();
      const backup = await createThrowawayDatabase(
        getDatabaseName(current.url),
        getDatabaseName(databaseUrl),
      );
      current = await startProcess(current.url);
      return async () => {
        await stopProcess();
        current = await startProcess(backup.url);
      };
    },

    /** A change that leaves the record's sequence numbers as they were has applied a write again. */
    async countAppliedChanges() {
      const { rows } = await sql<{ appliedCount: number; duplicateCount: number }>`
        select count(*) as applied_count,
          count(*) - count(distinct (record_id, sequence_numbers)) as duplicate_count
        from applied_changes
      `.execute(getDatabase());
      return rows[0] ?? { appliedCount: 0, duplicateCount: 0 };
    },

    close: stopProcess,
  };
}
