import { type ApiUser, createApiUser } from '../server/api-user';
import type { DevServer } from '../server/dev-server';
import type { RecordedSession } from './sample-sessions';

export function createDemoUser(
  server: DevServer,
  email: string,
  displayName: string,
): Promise<ApiUser> {
  return createApiUser(server, email, {
    displayName,
    fitnessLevel: 'intermediate',
    bodyWeightKg: 72,
    maxHeartRateBpm: null,
    weightUnit: 'kg',
    distanceUnit: 'km',
    firstWeekday: 'monday',
    shareLocation: true,
    createdAt: server.context.clock.now().toISOString(),
  });
}

export async function saveRecordedSession(
  user: ApiUser,
  { session, recording }: RecordedSession,
): Promise<void> {
  await user.saveRecord('sessions', session);
  await user.saveRecord('recordings', recording);
}
