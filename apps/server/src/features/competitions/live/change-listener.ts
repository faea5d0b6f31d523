import { computeBackoffDelayMs } from '@fitness/domain/common';
import pg from 'pg';

import type { ServerContext } from '../../../context';

const CHANNEL_NAME = 'leaderboard_changes';
const RECONNECT_POLICY = { initialDelayMs: 200, maxDelayMs: 5000 };
const HEALTH_CHECK_INTERVAL_MS = 10_000;
const TIMEOUT_MS = 5000;

/** The payload of the `notify_leaderboard_change` trigger. A null id stands for all. */
export interface LeaderboardChange {
  competitionId: string | null;
  userId: string | null;
}

export interface ChangeListener {
  stop(): Promise<void>;
}

/**
 * Listens on a dedicated connection, and reconnects whenever it is lost. PostgreSQL does not store
 * notifications, so each new connection is reported as a change of everything.
 */
export function startChangeListener(
  { config, logger }: ServerContext,
  onChange: (change: LeaderboardChange) => void,
): ChangeListener {
  let currentClient: pg.Client | undefined;
  let timer: NodeJS.Timeout | undefined;
  let failureCount = 0;

  async function disconnectClient(): Promise<void> {
    const client = currentClient;
    currentClient = undefined;
    clearTimeout(timer);
    await client?.end();
  }

  function handleFailure(client: pg.Client, error: unknown): void {
    if (client !== currentClient) return;
    logger.warn({ err: error }, 'leaderboard listener lost its database connection');
    void disconnectClient();
    failureCount += 1;
    timer = setTimeout(
      connectClient,
      computeBackoffDelayMs(RECONNECT_POLICY, failureCount, Math.random()),
    );
  }

  // A connection that only listens would not notice that its peer has disappeared.
  function scheduleHealthCheck(client: pg.Client): void {
    if (client !== currentClient) return;
    timer = setTimeout(() => {
      client.query('select').then(
        () => scheduleHealthCheck(client),
        (error: unknown) => handleFailure(client, error),
      );
    }, HEALTH_CHECK_INTERVAL_MS);
  }

  async function listenForChanges(client: pg.Client): Promise<void> {
    await client.connect();
    await client.query(`listen ${CHANNEL_NAME}`);
    failureCount = 0;
    scheduleHealthCheck(client);
    onChange({ competitionId: null, userId: null });
  }

  function connectClient(): void {
    const client = new pg.Client({
      connectionString: config.DATABASE_URL,
      application_name: CHANNEL_NAME,
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    });
    currentClient = client;
    client.on('error', (error) => handleFailure(client, error));
    client.on('notification', ({ payload }) => {
      if (payload) onChange(JSON.parse(payload) as LeaderboardChange);
    });
    listenForChanges(client).catch((error: unknown) => handleFailure(client, error));
  }

  connectClient();
  return { stop: disconnectClient };
}
