import type { AccountExport } from '@fitness/domain/account';

import type { ServerContext } from '../../context';
import type { ServerFeature } from '../../feature';
import { createUnauthorizedError } from '../../security/access-tokens';
import { enforceRateLimit, type RateLimit } from '../../security/rate-limits';
import { deleteUser, findUser } from './repository';

const EXPORT_LIMIT: RateLimit = { name: 'exports per user', maxRequestCount: 10, windowSec: 3600 };

export async function exportAccount(
  context: ServerContext,
  features: readonly ServerFeature[],
  userId: string,
): Promise<AccountExport> {
  await enforceRateLimit(context, EXPORT_LIMIT, userId);
  const user = await findUser(context.database, userId);
  if (!user) throw createUnauthorizedError(`user ${userId} is deleted`);

  const sections: AccountExport['sections'] = {};
  for (const feature of features)
    Object.assign(sections, await feature.exportUserData?.(context, userId));
  return { exportedAt: context.clock.now().toISOString(), user, sections };
}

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
