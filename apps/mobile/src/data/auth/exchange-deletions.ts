import { exchangeDeletionsEndpoint } from '@fitness/domain/account';

import { callEndpoint } from '@/data/api/call-endpoint';
import type { Transport } from '@/services/transport';
import type { LocalAccounts } from './local-accounts';

/**
 * Asks the server which of `userIds` are deleted, records those, and returns whether any is. The
 * request also carries this phone's receipts, so that a restored server repeats their deletions.
 */
export async function exchangeDeletions(
  transport: Transport,
  localAccounts: LocalAccounts,
  userIds: string[],
): Promise<boolean> {
  const receipts = await localAccounts.listDeletionReceipts();
  if (userIds.length === 0 && receipts.length === 0) return false;
  const body = { userIds, receipts };
  const { deletions } = await callEndpoint(transport, exchangeDeletionsEndpoint, { body });
  for (const deletion of deletions) await localAccounts.saveDeletion(deletion);
  return deletions.length > 0;
}
