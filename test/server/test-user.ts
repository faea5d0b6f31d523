import { randomUUID } from 'node:crypto';

import type { User } from '@fitness/domain/auth';
import type { Profile } from '@fitness/domain/profile';
import {
  pushWritesEndpoint,
  type SyncRecord,
  type SyncTable,
  type SyncWrite,
} from '@fitness/domain/sync';
import type { FastifyInstance } from 'fastify';

import type { ServerContext } from '../../apps/server/src/context';
import { findOrCreateUser } from '../../apps/server/src/features/auth';
import { saveRecord } from '../../apps/server/src/features/sync';
import { buildProfile } from '../factories';
import { createTestClient, type TestClient } from './test-client';

export interface TestUser extends User, TestClient {
  profile: Profile;
  /** Returns a token that is valid at the server clock's current time. */
  getAccessToken(): string;
  /** Pushes `record` as the user's phone does, and throws if the server rejects it. */
  saveRecord<Table extends SyncTable>(
    table: Table,
    record: SyncRecord<Table>,
  ): Promise<SyncRecord<Table>>;
  deleteRecord(table: SyncTable, recordId: string): Promise<void>;
}

/** Creates a signed-in user with a profile. */
export async function createTestUser(
  { app, context }: { app: FastifyInstance; context: ServerContext },
  profileFields: Partial<Profile> = {},
): Promise<TestUser> {
  const user = await findOrCreateUser(context, `${randomUUID()}@example.test`);
  const profile = buildProfile({ ...profileFields, id: user.id });
  await saveRecord(context.database, 'profiles', user.id, profile);

  const getAccessToken = () => context.accessTokens.issue(user.id);
  const client = createTestClient(app, getAccessToken);
  const deviceId = randomUUID();
  let sequenceNumber = 0;

  async function pushWrite(write: Omit<SyncWrite, 'sequenceNumber'>): Promise<void> {
    sequenceNumber += 1;
    const body = { deviceId, writes: [{ ...write, sequenceNumber }] };
    const [rejection] = (await client.call(pushWritesEndpoint, { body })).rejections;
    if (rejection) throw new Error(`write to ${write.table} was rejected: ${rejection.message}`);
  }

  return {
    ...user,
    ...client,
    profile,
    getAccessToken,
    async saveRecord(table, record) {
      await pushWrite({ table, recordId: record.id, document: record });
      return record;
    },
    deleteRecord: (table, recordId) => pushWrite({ table, recordId, document: null }),
  };
}
