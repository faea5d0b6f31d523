import { randomUUID } from 'node:crypto';

import type { Profile } from '@fitness/domain/profile';
import type { SyncTable } from '@fitness/domain/sync';

import { createTokenPair, findOrCreateUser } from '../../../apps/server/src/features/auth';
import { listRecords } from '../../../apps/server/src/features/sync';
import { createApiUser } from '../../../dev/server/api-user';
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
  return listRecords(stack.context.database, table, id);
}

/** Creates an account that has finished Onboarding. */
export async function createTestUser(stack: ThrowawayStack, profileFields: Partial<Profile> = {}) {
  const profile = buildProfile({ displayName: 'Athlete A', ...profileFields });
  const apiUser = await createApiUser(stack, generateEmail(), profile);
  const { id, email, friendCode } = apiUser;
  const tokens = await createTokenPair(stack.context, id);

  return {
    ...apiUser,
    credentials: { user: { id, email, friendCode }, tokens },
    listRecords: <Table extends SyncTable>(table: Table) => listStoredRecords(stack, email, table),
  };
}
