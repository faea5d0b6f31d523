import { isDeepStrictEqual } from 'node:util';

import {
  type CompetitionSettings,
  competitionSettingsSchema,
  type CompetitionState,
  Ranking,
} from '@fitness/domain/competitions';
import { sql } from 'kysely';

import type { ServerContext } from '../../../context';
import type { Database } from '../../../database/connection';
import type { Job } from '../../../feature';
import { notifyUsers, type Recipient } from '../../notifications';
import { readResults } from '../leaderboard-repository';
import type { AnnouncementKind } from '../tables';

const HOUR_MS = 3_600_000;
/** "Ending soon" uses the first of these lead times that is at most a third of the duration. */
const ENDING_LEAD_TIMES_MS = [24 * HOUR_MS, HOUR_MS];

type StoredCompetition = CompetitionSettings & { state: CompetitionState };

function listScheduledAnnouncements({ startsAt, endsAt }: CompetitionSettings) {
  const [startMs, endMs] = [Date.parse(startsAt), Date.parse(endsAt)];
  const leadTimeMs = ENDING_LEAD_TIMES_MS.find((timeMs) => timeMs <= (endMs - startMs) / 3);
  return [
    { kind: 'starting', dueAtMs: startMs },
    ...(leadTimeMs ? [{ kind: 'endingSoon', dueAtMs: endMs - leadTimeMs } as const] : []),
    { kind: 'result', dueAtMs: endMs },
  ] as const;
}

async function queueAnnouncement(
  database: Database,
  competitionId: string,
  kind: AnnouncementKind,
  dueAt: Date,
) {
  await database
    .insertInto('competitionAnnouncements')
    .values({ competitionId, kind, dueAt })
    .onConflict((conflict) => conflict.columns(['competitionId', 'kind']).doUpdateSet({ dueAt }))
    .execute();
}

function deleteAnnouncements(database: Database, competitionId: string) {
  return database.deleteFrom('competitionAnnouncements').where('competitionId', '=', competitionId);
}

/** Queues the announcements of a competition that is published or edited. */
export async function announceSave(
  { database, clock }: ServerContext,
  competitionId: string,
  previous: StoredCompetition | undefined,
  saved: StoredCompetition,
): Promise<void> {
  const now = clock.now();
  await deleteAnnouncements(database, competitionId).where('dueAt', '>', now).execute();
  for (const { kind, dueAtMs } of listScheduledAnnouncements(saved)) {
    if (dueAtMs > now.getTime())
      await queueAnnouncement(database, competitionId, kind, new Date(dueAtMs));
  }
  if (!previous || previous.state === 'draft') return;
  const [previousSettings, savedSettings] = [previous, saved].map((competition) =>
    competitionSettingsSchema.parse(competition),
  );
  if (!isDeepStrictEqual(previousSettings, savedSettings)) {
    await queueAnnouncement(database, competitionId, 'changed', now);
  }
}

export async function announceCancellation(
  { database, clock }: ServerContext,
  competitionId: string,
): Promise<void> {
  await deleteAnnouncements(database, competitionId).execute();
  await queueAnnouncement(database, competitionId, 'cancelled', clock.now());
}

async function listRecipients(
  database: Database,
  competitionId: string,
  kind: AnnouncementKind,
): Promise<Recipient[]> {
  const { ownerId, metric } = await database
    .selectFrom('competitions')
    .select(['ownerId', 'metric'])
    .where('id', '=', competitionId)
    .executeTakeFirstOrThrow();
  const participants = await database
    .selectFrom('competitionParticipants')
    .select('userId')
    .where('competitionId', '=', competitionId)
    .where('status', '=', 'joined')
    .execute();
  if (kind === 'changed' || kind === 'cancelled')
    return participants.filter(({ userId }) => userId !== ownerId);
  if (kind !== 'result') return participants;

  const ranking = new Ranking(metric, await readResults(database, competitionId));
  const isSharedWin = ranking.listTopRows()[1]?.rank === 1;
  return participants.map(({ userId }) => ({
    userId,
    rank: ranking.getStanding(userId)?.rank,
    isSharedWin,
  }));
}

/** Notifies the participants of the oldest due announcement. Returns false if none is due. */
function sendNextAnnouncement(context: ServerContext): Promise<boolean> {
  return context.database.transaction().execute(async (transaction) => {
    const { rows } = await sql<{ competitionId: string; kind: AnnouncementKind }>`
      delete from competition_announcements where (competition_id, kind) = (
        select competition_id, kind from competition_announcements
        where due_at <= ${context.clock.now()} order by due_at limit 1 for update skip locked
      )
      returning competition_id, kind
    `.execute(transaction);
    const [topic] = rows;
    if (!topic) return false;
    const recipients = await listRecipients(transaction, topic.competitionId, topic.kind);
    await notifyUsers({ ...context, database: transaction }, topic, recipients);
    return true;
  });
}

/** A competition can have 100,000 participants, so no request notifies them itself. */
export const sendAnnouncementsJob: Job = {
  name: 'send-competition-announcements',
  schedule: '* * * * *',
  async run(context) {
    let hasSent = true;
    while (hasSent) hasSent = await sendNextAnnouncement(context);
  },
};
