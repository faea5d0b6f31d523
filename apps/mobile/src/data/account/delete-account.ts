import { deleteAccountEndpoint } from '@fitness/domain/account';

import type { Authenticator } from '@/data/auth/authenticator';
import type { Account } from './open-account';

/** Deletes the account on the server, and signs out, which erases its data on this phone. */
export async function deleteAccount(account: Account, authenticator: Authenticator): Promise<void> {
  try {
    await authenticator.recordDeletion(await account.api.call(deleteAccountEndpoint, {}));
  } catch (error) {
    // Only the response may be lost. Sync retries until it reaches the server, and so finds out.
    await account.sync.syncNow().catch(() => undefined);
    if (!authenticator.isAccountDeleted()) throw error;
  }
  await authenticator.signOut();
}
