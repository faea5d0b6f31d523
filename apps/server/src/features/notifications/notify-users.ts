import type { NotificationKind } from '@fitness/domain/notifications';
import { sql } from 'kysely';

import type { ServerContext } from '../../context';
import { enqueueJob } from '../../database/job-queue';

export const SEND_PUSH_JOB_NAME = 'send-push-messages';

const INSERT_BATCH_SIZE = 5000;
const HOUR_MS = 3_600_000;

/** A notification that repeats within this interval is dropped. Any other replaces the earlier one. */
const MIN_REPEAT_INTERVALS_MS: Partial<Record<NotificationKind, number>> = {
  overtaken: HOUR_MS,
  invitation: HOUR_MS,
  friendRequest: HOUR_MS,
};

interface Topic {
  kind: NotificationKind;
  competitionId?: string;
  eventId?: string;
}

export interface Recipient {
  userId: string;
  actorId?: string | null;
  rank?: number;
  isSharedWin?: boolean;
}

/** Returns whether a push message is now pending for one of `recipients`. */
async function upsertNotifications(
  { database, clock }: ServerContext,
  { kind, competitionId, eventId }: Topic,
  recipients: readonly Recipient[],
): Promise<boolean> {
  const now = clock.now();
  const repeatableBefore = new Date(now.getTime() - (MIN_REPEAT_INTERVALS_MS[kind] ?? 0));
  const { rows } = await sql<{ hasPendingPush: boolean }>`
    with upserted as (
      insert into notifications (
        user_id, kind, actor_id, competition_id, event_id, rank, is_shared_win, created_at, push_due_at
      )
      select users.id, ${kind}, "actorId", ${competitionId ?? null}, ${eventId ?? null}, rank,
        "isSharedWin" is true, ${now},
        (select ${now}::timestamptz from push_tokens where user_id = users.id limit 1)
      from json_to_recordset(${JSON.stringify(recipients)})
        as recipient ("userId" uuid, "actorId" uuid, rank integer, "isSharedWin" boolean)
      join users on users.id = "userId"
      where not exists (select from muted_notification_kinds where user_id = users.id and kind = ${kind})
      on conflict (user_id, kind, coalesce(competition_id, event_id, actor_id)) do update
      set actor_id = excluded.actor_id, created_at = excluded.created_at, is_read = false,
        push_due_at = excluded.push_due_at, push_attempt_count = 0
      where notifications.created_at <= ${repeatableBefore}
      returning push_due_at
    )
    select count(push_due_at) > 0 as has_pending_push from upserted
  `.execute(database);
  return rows[0]?.hasPendingPush === true;
}

/** Adds a notification to the inbox of each recipient who has not muted its kind, and queues its push. */
export async function notifyUsers(
  context: ServerContext,
  topic: Topic,
  recipients: readonly Recipient[],
): Promise<void> {
  let hasPendingPush = false;
  for (let offset = 0; offset < recipients.length; offset += INSERT_BATCH_SIZE) {
    const batch = recipients.slice(offset, offset + INSERT_BATCH_SIZE);
    if (await upsertNotifications(context, topic, batch)) hasPendingPush = true;
  }
  if (hasPendingPush) await enqueueJob(context.database, { name: SEND_PUSH_JOB_NAME, payload: {} });
}
