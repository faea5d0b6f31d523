import type { Endpoint, EndpointInput } from '@fitness/domain/api';
import type { SyncRecord, SyncTable } from '@fitness/domain/sync';

import { callEndpoint } from '../../apps/mobile/src/data/api/call-endpoint';
import { createHttpTransport } from '../../apps/mobile/src/data/api/http-transport';
import { findOrCreateUser } from '../../apps/server/src/features/auth';
import { saveRecord } from '../../apps/server/src/features/sync';
import type { DevServer } from '../server/dev-server';
import type { RecordedSession } from './sample-sessions';

export type DemoUser = Awaited<ReturnType<typeof createDemoUser>>;

export async function createDemoUser(
  { context, url }: DevServer,
  email: string,
  displayName: string,
) {
  const user = await findOrCreateUser(context, email);
  const transport = createHttpTransport(url);
  const saveUserRecord = <Table extends SyncTable>(table: Table, record: SyncRecord<Table>) =>
    saveRecord(context.database, table, user.id, record);

  await saveUserRecord('profiles', {
    id: user.id,
    displayName,
    fitnessLevel: 'intermediate',
    bodyWeightKg: 72,
    maxHeartRateBpm: null,
    weightUnit: 'kg',
    distanceUnit: 'km',
    firstWeekday: 'monday',
    shareLocation: true,
    createdAt: context.clock.now().toISOString(),
  });

  return {
    ...user,
    saveRecord: saveUserRecord,
    async saveSession({ session, recording }: RecordedSession): Promise<void> {
      await saveUserRecord('sessions', session);
      await saveUserRecord('recordings', recording);
    },
    async call<Definition extends Endpoint>(
      endpoint: Definition,
      input: EndpointInput<Definition>,
    ) {
      return callEndpoint(transport, endpoint, input, {
        accessToken: await context.accessTokens.issue(user.id),
      });
    },
  };
}
