import { sql } from 'kysely';

import type { Database } from './connection';

interface JobRequest {
  name: string;
  payload: object;
  /** Defaults to the present. */
  runAt?: Date;
  /** A pending job with the same key is replaced. */
  key?: string;
}

/** Enqueues a job. In a transaction, the job exists only if that transaction commits. */
export async function enqueueJob(database: Database, job: JobRequest): Promise<void> {
  await sql`
    select from graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(job.payload)}::json,
      run_at => ${job.runAt ?? null}, job_key => ${job.key ?? null}
    )
  `.execute(database);
}
