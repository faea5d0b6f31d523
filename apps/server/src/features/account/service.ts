import type { ServerContext } from '../../context';
import type { ServerFeature } from '../../feature';
import { deleteUser } from './repository';

/** Deletes the user's row. Foreign keys then delete or anonymise every row that refers to it. */
export async function deleteAccount(
  context: ServerContext,
  features: readonly ServerFeature[],
  userId: string,
): Promise<void> {
  await context.database.transaction().execute(async (transaction) => {
    for (const feature of features) {
      await feature.prepareUserDeletion?.({ ...context, database: transaction }, userId);
    }
    await deleteUser(transaction, userId);
  });
}
