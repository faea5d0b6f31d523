import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { Logger as WorkerLogger, parseCronItems, run, type RunnerOptions } from 'graphile-worker';

import type { ServerContext } from './context';
import { createPool } from './database/connection';
import type { Job } from './feature';

const JOB_CONCURRENCY = 2;
const WORKER_POOL_SIZE = JOB_CONCURRENCY + 2;
const RESTART_DELAY_MS = 1000;

export interface Worker {
  /** Resolves when the running jobs have finished. */
  stop(): Promise<void>;
}

function createRunnerOptions(context: ServerContext, jobs: readonly Job[]): RunnerOptions {
  return {
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: new WorkerLogger(() => (level, message) => {
      if (String(level) === 'error')
        context.logger.error({ err: new Error(message) }, 'job queue error');
    }),
    taskList: Object.fromEntries(
      jobs.map((job) => [job.name, (payload: unknown) => job.run(context, payload)]),
    ),
    parsedCronItems: parseCronItems(
      jobs.flatMap((job) => (job.schedule ? [{ task: job.name, match: job.schedule }] : [])),
    ),
  };
}

/** Runs jobs until `signal` aborts, the runner exits, or fetching a job fails. */
async function runUntilInterrupted(options: RunnerOptions, signal: AbortSignal): Promise<void> {
  const events = new EventEmitter();
  const interruption = once(events, 'interrupt', { signal }).catch(() => undefined);
  events.on('worker:getJob:error', () => events.emit('interrupt'));
  events.on('stop', () => events.emit('interrupt'));
  try {
    const runner = await run({ ...options, events });
    await interruption;
    await Promise.allSettled([runner.stop(), runner.promise]);
  } finally {
    events.emit('interrupt');
  }
}

/**
 * Runs `jobs` from the queue that all server processes share. The runner is replaced after a
 * database failure, because graphile-worker never retries its first query.
 */
export function startWorker(context: ServerContext, jobs: readonly Job[]): Worker {
  const pgPool = createPool(context.config, context.logger, { max: WORKER_POOL_SIZE });
  const options = { ...createRunnerOptions(context, jobs), pgPool };
  const controller = new AbortController();
  const { signal } = controller;

  async function superviseRunner(): Promise<void> {
    while (!signal.aborted) {
      await runUntilInterrupted(options, signal).catch((error: unknown) =>
        context.logger.error({ err: error }, 'starting the job runner failed'),
      );
      await sleep(RESTART_DELAY_MS, undefined, { signal }).catch(() => undefined);
    }
  }

  const supervision = superviseRunner();
  return {
    async stop() {
      controller.abort();
      await supervision;
      await pgPool.end();
    },
  };
}
