import type { CompetitionSettings } from '@fitness/domain/competitions';

import type { Database } from '../../database/connection';
import { enqueueJob } from '../../database/job-queue';
import type { Job } from '../../feature';
import { updateDueStates } from './repository';

/**
 * Moves every due competition to live or closed; a trigger then notifies the open leaderboards. It
 * is enqueued for each start and end. The schedule covers a clock that lags the database's.
 */
export const updateStatesJob: Job = {
  name: 'update-competition-states',
  schedule: '* * * * *',
  run: ({ database, clock }) => updateDueStates(database, clock.now()),
};

export async function scheduleStateUpdates(
  transaction: Database,
  competitionId: string,
  settings: CompetitionSettings,
): Promise<void> {
  for (const field of ['startsAt', 'endsAt'] as const) {
    await enqueueJob(transaction, {
      name: updateStatesJob.name,
      payload: {},
      runAt: new Date(settings[field]),
      key: `competition:${competitionId}:${field}`,
    });
  }
}
