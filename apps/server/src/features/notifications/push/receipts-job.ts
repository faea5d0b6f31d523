import { Expo } from 'expo-server-sdk';

import type { ServerContext } from '../../../context';
import type { Job } from '../../../feature';
import { handleDeliveryError } from './delivery-errors';
import { repeatPushes } from './queue';

/** Expo advises this delay before a receipt is requested. */
const RECEIPT_DELAY_MS = 15 * 60_000;
/** Expo keeps a receipt this long. */
const RECEIPT_LIFETIME_MS = 24 * 3_600_000;

/** Handles the receipts of one chunk of tickets after `afterId`, and returns the chunk's last id. */
async function checkReceiptChunk(
  context: ServerContext,
  afterId: string,
): Promise<string | undefined> {
  const { database, clock, pushClient } = context;
  const tickets = await database
    .selectFrom('pushTickets')
    .selectAll()
    .where('id', '>', afterId)
    .where('createdAt', '<=', new Date(clock.now().getTime() - RECEIPT_DELAY_MS))
    .orderBy('id')
    .limit(Expo.pushNotificationReceiptChunkSizeLimit)
    .execute();
  if (tickets.length === 0) return undefined;

  const receipts = await pushClient.getPushNotificationReceiptsAsync(tickets.map(({ id }) => id));
  for (const { id, pushToken, notificationIds } of tickets) {
    const receipt = receipts[id];
    if (receipt?.status !== 'error') continue;
    const { shouldRetry } = await handleDeliveryError(context, pushToken, receipt);
    if (shouldRetry) await repeatPushes(database, notificationIds, clock.now());
  }
  // A ticket without a receipt stays for the next run.
  const readIds = Object.keys(receipts);
  if (readIds.length > 0)
    await database.deleteFrom('pushTickets').where('id', 'in', readIds).execute();
  return tickets.at(-1)?.id;
}

export const checkPushReceiptsJob: Job = {
  name: 'check-push-receipts',
  schedule: '*/15 * * * *',
  async run(context) {
    const oldestKept = new Date(context.clock.now().getTime() - RECEIPT_LIFETIME_MS);
    await context.database.deleteFrom('pushTickets').where('createdAt', '<', oldestKept).execute();
    let afterId: string | undefined = '';
    while (afterId !== undefined) afterId = await checkReceiptChunk(context, afterId);
  },
};
