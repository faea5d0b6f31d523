import type { AccountDeletion } from '@fitness/domain/account';

import type { ServerContext } from '../../context';
import type { ServerFeature } from '../../feature';
import { lockUsers } from '../sync';
import { decodeDeletionReceipt, encodeDeletionReceipt } from './deletion-receipts';
import { deleteUser, filterDeletedUserIds } from './repository';

function describeDeletion({ config }: ServerContext, userId: string): AccountDeletion {
  return { userId, receipt: encodeDeletionReceipt(config, userId) };
}

/** Deletes the user's row. Foreign keys then delete or anonymise every row that refers to it. */
export async function deleteAccount(
  context: ServerContext,
  features: readonly ServerFeature[],
  userId: string,
): Promise<AccountDeletion> {
  await context.database.transaction().execute(async (transaction) => {
    // A receipt can name an account that was created after the restored backup.
    for (const feature of (await lockUsers(transaction, [userId])) ? features : []) {
      await feature.prepareUserDeletion?.({ ...context, database: transaction }, userId);
    }
    await deleteUser(transaction, userId);
  });
  const deletion = describeDeletion(context, userId);
  context.logger.info({ deletionReceipt: deletion.receipt }, 'account deleted');
  return deletion;
}

/** Repeats each deletion of `receipts` that the database lacks, and lists the deleted `userIds`. */
export async function exchangeDeletions(
  context: ServerContext,
  features: readonly ServerFeature[],
  { receipts, userIds }: { receipts: string[]; userIds: string[] },
): Promise<AccountDeletion[]> {
  const { config, database } = context;
  const provenIds = receipts.flatMap((receipt) => decodeDeletionReceipt(config, receipt) ?? []);
  const recordedIds = await filterDeletedUserIds(database, provenIds);
  for (const userId of new Set(provenIds)) {
    if (!recordedIds.includes(userId)) await deleteAccount(context, features, userId);
  }
  const deletedIds = await filterDeletedUserIds(database, userIds);
  return deletedIds.map((userId) => describeDeletion(context, userId));
}
