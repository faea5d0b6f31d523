import { Logger as WorkerLogger, parseCronItems, run } from 'graphile-worker';

import type { ServerContext } from './context';
import { createPool } from './database/connection';
import type { Job } from './feature';

const JOB_CONCURRENCY = 2;
const WORKER_POOL_SIZE = JOB_CONCURRENCY + 2;

export interface Worker {
  /** Resolves when the running jobs have finished. */
  stop(): Promise<void>;
}

/** Runs `jobs` from the queue that all server processes share. */
export async function startWorker(context: ServerContext, jobs: readonly Job[]): Promise<Worker> {
  const pool = createPool(context.config, context.logger, { max: WORKER_POOL_SIZE });
  const runner = await run({
    pgPool: pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: new WorkerLogger(() => (level, message) => {
      if (level === 'error') context.logger.error({ err: new Error(message) }, 'job queue error');
    }),
    taskList: Object.fromEntries(
      jobs.map((job) => [job.name, (payload: unknown) => job.run(context, payload)]),
    ),
    parsedCronItems: parseCronItems(
      jobs.flatMap((job) => (job.schedule ? [{ task: job.name, match: job.schedule }] : [])),
    ),
  });

  return {
    async stop() {
      await runner.stop();
      await pool.end();
    },
  };
}
