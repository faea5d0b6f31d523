import type { Endpoint, EndpointInput } from '@fitness/domain/api';
import type { Profile } from '@fitness/domain/profile';
import type { SyncRecord, SyncTable } from '@fitness/domain/sync';

import { callEndpoint } from '@/data/api/call-endpoint';
import { createHttpTransport } from '@/data/api/http-transport';
import { findOrCreateUser } from '../../apps/server/src/features/auth';
import { saveRecord } from '../../apps/server/src/features/sync';
import type { DevServer } from './dev-server';

export type ApiUser = Awaited<ReturnType<typeof createApiUser>>;

/** Creates an account with `profile`, and a client that calls the server over HTTP as that user. */
export async function createApiUser(
  { context, url }: Pick<DevServer, 'context' | 'url'>,
  email: string,
  profile: Omit<Profile, 'id'>,
) {
  const user = await findOrCreateUser(context, email);
  const transport = createHttpTransport(url);
  await saveRecord(context.database, 'profiles', user.id, { ...profile, id: user.id });

  return {
    ...user,
    call: <Definition extends Endpoint>(endpoint: Definition, input: EndpointInput<Definition>) =>
      callEndpoint(transport, endpoint, input, {
        accessToken: context.accessTokens.issue(user.id),
      }),
    /** Stores the record on the server. The app receives it with its next pull. */
    saveRecord: <Table extends SyncTable>(table: Table, record: SyncRecord<Table>) =>
      saveRecord(context.database, table, user.id, record),
  };
}
