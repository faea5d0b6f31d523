import { randomUUID } from 'node:crypto';

import type { Endpoint, EndpointInput } from '@fitness/domain/api';
import type { Profile } from '@fitness/domain/profile';
import type { SyncRecord, SyncTable } from '@fitness/domain/sync';

import { callEndpoint } from '../../../apps/mobile/src/data/api/call-endpoint';
import { createHttpTransport } from '../../../apps/mobile/src/data/api/http-transport';
import { createTokenPair, findOrCreateUser } from '../../../apps/server/src/features/auth';
import { saveRecord } from '../../../apps/server/src/features/sync';
import { buildProfile } from '../../factories';
import type { ThrowawayStack } from '../../server/throwaway-stack';

export type TestUser = Awaited<ReturnType<typeof createTestUser>>;

export function generateEmail(): string {
  return `athlete-${randomUUID().slice(0, 8)}@example.com`;
}

/** Lists the live records of the user with `email`, straight from PostgreSQL. */
export async function listStoredRecords<Table extends SyncTable>(
  stack: ThrowawayStack,
  email: string,
  table: Table,
) {
  const { id } = await findOrCreateUser(stack.context, email);
  const rows = await stack.context.database
    .selectFrom(table as SyncTable)
    .select('document')
    .where('userId', '=', id)
    .where('document', 'is not', null)
    .orderBy('revision')
    .execute();
  return rows.map((row) => row.document as SyncRecord<Table>);
}

/** Creates an account that has finished Onboarding. */
export async function createTestUser(stack: ThrowawayStack, profileFields: Partial<Profile> = {}) {
  const { context } = stack;
  const user = await findOrCreateUser(context, generateEmail());
  const tokens = await createTokenPair(context, user.id);
  const transport = createHttpTransport(stack.url);
  const profile = buildProfile({ id: user.id, displayName: 'Athlete A', ...profileFields });
  await saveRecord(context.database, 'profiles', user.id, profile);

  return {
    ...user,
    credentials: { user, tokens },
    call: <Definition extends Endpoint>(endpoint: Definition, input: EndpointInput<Definition>) =>
      callEndpoint(transport, endpoint, input, { accessToken: tokens.accessToken }),
    /** Stores the record on the server. The app pulls it when it starts. */
    saveRecord: <Table extends SyncTable>(table: Table, record: SyncRecord<Table>) =>
      saveRecord(context.database, table, user.id, record),
    listRecords: <Table extends SyncTable>(table: Table) =>
      listStoredRecords(stack, user.email, table),
  };
}
