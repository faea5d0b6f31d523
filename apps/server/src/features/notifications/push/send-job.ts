import { setTimeout as sleep } from 'node:timers/promises';

import { coalesceNotifications, type InboxNotification } from '@fitness/domain/notifications';
import { sql } from 'kysely';

import type { ServerContext } from '../../../context';
import type { Database } from '../../../database/connection';
import { enqueueJob } from '../../../database/job-queue';
import type { Job } from '../../../feature';
import { SEND_PUSH_JOB_NAME } from '../notify-users';
import { handleDeliveryError } from './delivery-errors';
import { claimDuePushes, completePushes, listPushableNotifications, postponePushes } from './queue';
import { findQuietHoursEnd } from './quiet-hours';
import { type PushMessage, sendChunk } from './send-chunk';
import { listPushTokens } from './tokens';

/** Expo's limit for a project. */
const MAX_MESSAGES_PER_SEC = 600;
const MESSAGE_TTL_SEC = 6 * 3600;

/** The message for one phone, and the notifications that it stands for. */
interface Delivery {
  message: PushMessage;
  notificationIds: string[];
}

function createMessage(
  pushToken: string,
  latest: InboxNotification,
  earlierCount: number,
): PushMessage {
  const { title, body, path } = coalesceNotifications(latest, earlierCount);
  return {
    to: pushToken,
    title,
    body,
    data: { path },
    sound: 'default',
    channelId: 'social',
    ttl: MESSAGE_TTL_SEC,
    // A repeated message replaces the one that the phone shows.
    collapseId: latest.id,
    tag: latest.id,
  };
}

/** Returns one delivery for each phone, and postpones the notifications of users who have night. */
async function planDeliveries(
  { database, clock }: ServerContext,
  claims: readonly { id: string; userId: string }[],
): Promise<Delivery[]> {
  const now = clock.now();
  const userIds = [...new Set(claims.map((claim) => claim.userId))];
  const notifications = await listPushableNotifications(
    database,
    claims.map(({ id }) => id),
    now,
  );
  const tokens = await listPushTokens(database, userIds);

  const deliveries: Delivery[] = [];
  for (const userId of userIds) {
    const [latest, ...earlier] = notifications.filter((row) => row.userId === userId);
    const userTokens = tokens.filter((token) => token.userId === userId);
    if (!latest || !userTokens[0]) continue;

    const notificationIds = [latest, ...earlier].map(({ id }) => id);
    const quietHoursEnd = findQuietHoursEnd(now, userTokens[0].timeZone);
    if (quietHoursEnd) {
      await postponePushes(database, notificationIds, quietHoursEnd);
      continue;
    }
    for (const { pushToken } of userTokens) {
      deliveries.push({
        message: createMessage(pushToken, latest, earlier.length),
        notificationIds,
      });
    }
  }
  return deliveries;
}

/** Stores nothing if the token was revoked meanwhile. */
async function insertTicket(
  database: Database,
  id: string,
  delivery: Delivery,
  now: Date,
): Promise<void> {
  await sql`
    insert into push_tickets (id, push_token, notification_ids, created_at)
    select ${id}, push_token, ${delivery.notificationIds}, ${now}
    from push_tokens where push_token = ${delivery.message.to}
  `.execute(database);
}

/** Returns the deliveries to attempt again. */
async function sendDeliveries(
  context: ServerContext,
  deliveries: readonly Delivery[],
): Promise<Delivery[]> {
  const { database, clock, logger, pushClient } = context;
  const failedDeliveries: Delivery[] = [];
  for (const chunk of pushClient.chunkPushNotifications(deliveries.map(({ message }) => message))) {
    const chunkDeliveries = deliveries.filter(({ message }) => chunk.includes(message));
    const [tickets] = await Promise.all([
      sendChunk(
        pushClient,
        chunkDeliveries.map(({ message }) => message),
      ).catch((error: unknown) => logger.warn({ err: error }, 'push request failed')),
      sleep((chunk.length / MAX_MESSAGES_PER_SEC) * 1000),
    ]);
    for (const delivery of chunkDeliveries) {
      const pushToken = delivery.message.to;
      const ticket = tickets?.get(pushToken);
      if (ticket?.status === 'ok') await insertTicket(database, ticket.id, delivery, clock.now());
      else if (!ticket || (await handleDeliveryError(context, pushToken, ticket)).shouldRetry) {
        failedDeliveries.push(delivery);
      }
    }
  }
  return failedDeliveries;
}

/**
 * Sends the messages of one claim and enqueues itself for the next, so that a large backlog does not
 * hold up other jobs. The schedule covers retries and the end of each night.
 */
export const sendPushMessagesJob: Job = {
  name: SEND_PUSH_JOB_NAME,
  schedule: '* * * * *',
  async run(context) {
    const { database, clock } = context;
    const claims = await claimDuePushes(database, clock.now());
    if (claims.length === 0) return;

    const failedDeliveries = await sendDeliveries(context, await planDeliveries(context, claims));
    const failedIds = new Set(failedDeliveries.flatMap((delivery) => delivery.notificationIds));
    await completePushes(
      database,
      claims.map(({ id }) => id).filter((id) => !failedIds.has(id)),
    );
    await enqueueJob(database, { name: SEND_PUSH_JOB_NAME, payload: {}, key: SEND_PUSH_JOB_NAME });
  },
};
