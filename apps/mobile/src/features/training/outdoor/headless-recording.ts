import type { User } from '@fitness/domain/auth';
import type { LocationFix } from '@fitness/domain/routes';

import { readCredentials } from '@/data/auth/authenticator';
import { createLocalAccounts } from '@/data/auth/local-accounts';
import { migrateDatabase } from '@/data/database/migrate-database';
import { ACCOUNT_MIGRATIONS } from '@/data/database/migrations';
import { createLocalStore } from '@/data/store/local-store';
import type { Services } from '@/services/services';
import { recoverStoredActivity } from './activity-storage';
import { recordFixes } from './record-fixes';
import { createRouteReader } from './route-reader';

type HeadlessServices = Pick<
  Services,
  'clock' | 'databases' | 'location' | 'secureStorage' | 'speech'
>;

/**
 * Records the fixes that arrive while no React tree is mounted: after Android has destroyed the
 * app's window, or has started the bundle for the location task alone. Call it at module scope.
 */
export function registerHeadlessRecording(services: HeadlessServices): void {
  const { clock, databases, location, secureStorage, speech } = services;
  const readRoute = createRouteReader();
  let isRecovered = false;
  let previousBatch = Promise.resolve();

  // The connection lasts for one batch, so that the app can open or delete the database later.
  async function recordForUser(user: User, fixes: LocationFix[]): Promise<boolean> {
    const databaseName = await createLocalAccounts(databases).resolveDatabaseName(user);
    const database = await databases.open(databaseName);
    try {
      migrateDatabase(database, ACCOUNT_MIGRATIONS);
      const store = createLocalStore(database);
      if (!isRecovered) recoverStoredActivity(store, clock);
      isRecovered = true;
      return recordFixes({ store, userId: user.id, clock, speech, readRoute }, fixes);
    } finally {
      database.close();
    }
  }

  async function recordBatch(fixes: LocationFix[]): Promise<void> {
    const credentials = await readCredentials(secureStorage);
    const isRecording = credentials !== null && (await recordForUser(credentials.user, fixes));
    if (!isRecording) await location.stopRecording();
  }

  location.setRecordingListener((fixes) => {
    previousBatch = previousBatch
      .then(() => recordBatch(fixes))
      .catch((error: unknown) =>
        console.warn(`failed to record ${fixes.length} location fixes`, error),
      );
  });
}
