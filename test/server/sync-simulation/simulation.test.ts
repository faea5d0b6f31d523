import { expect, inject, test } from 'vitest';

import { createThrowawayDatabase } from '../throwaway-database';
import { runSyncSimulation } from './run-simulation';

test('600 writes on two phones under faults are neither lost nor duplicated', async () => {
  const database = await createThrowawayDatabase(inject('templateDatabaseName'));

  const result = await runSyncSimulation({ databaseUrl: database.url, seed: 1, writeCount: 600 });

  expect(result).toMatchObject({
    writeCount: 600,
    lostCount: 0,
    exposedCount: 0,
    duplicateCount: 0,
    divergentCount: 0,
  });
  expect(Object.entries(result.faultCounts).filter(([, count]) => count === 0)).toEqual([]);
});
