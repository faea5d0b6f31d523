import {
  canRace,
  type Competition,
  computeSortValue,
  listRepOffsetsMs,
  type ReferenceEntry,
} from '@fitness/domain/competitions';
import type { Session } from '@fitness/domain/sessions';
import { type RawBuilder, sql } from 'kysely';

import type { ServerContext } from '../../../context';
import type { Database } from '../../../database/connection';
import { getCompetitionWithRank } from '../access';
import type { ParticipantKey } from '../participant-repository';

interface Reference extends Pick<ReferenceEntry, 'kind' | 'rank'> {
  /** A condition on `competition_participants`. The first result that meets it is the reference. */
  condition: RawBuilder<boolean>;
}

function listReferences({ metric, ownStanding }: Competition, userId: string): Reference[] {
  const references: Reference[] = [];
  if (ownStanding?.next && ownStanding.next.rank > 1) {
    const { rank, metricValue } = ownStanding.next;
    const sortValue = computeSortValue(metric, metricValue);
    references.push({ kind: 'next', rank, condition: sql`sort_value = ${sortValue}` });
  }
  if (ownStanding?.rank !== 1) references.push({ kind: 'leader', rank: 1, condition: sql`true` });
  if (ownStanding) {
    references.push({ kind: 'own', rank: ownStanding.rank, condition: sql`user_id = ${userId}` });
  }
  return references;
}

/** Returns the best session of each of `references` that exists, in their order. */
async function readReferenceSessions(
  database: Database,
  competitionId: string,
  references: readonly Reference[],
) {
  const results = references.map(
    ({ kind, rank, condition }, index) => sql`(
      select ${sql.lit(index)} as index, ${sql.lit(kind)} as kind, ${rank}::integer as rank, user_id,
        abs(sort_value) as metric_value
      from competition_participants
      where competition_id = ${competitionId} and sort_value is not null and ${condition}
      order by sort_value, achieved_at, user_id limit 1
    )`,
  );
  const { rows } = await sql<Omit<ReferenceEntry, 'repOffsetsMs'> & { session: Session | null }>`
    select kind, rank, metric_value, (
      select document from sessions where user_id = result.user_id and id = (
        select session_id from competition_entries
        where user_id = result.user_id and competition_id = ${competitionId}
          and metric_value = result.metric_value
        order by submitted_at, session_id limit 1
      )
    ) as session
    from (${sql.join(results, sql` union all `)}) as result
    order by index
  `.execute(database);
  return rows;
}

/** Lists those that exist of the next rank, the leader and the user's best, for a participant. */
export async function listReferenceEntries(
  context: ServerContext,
  key: ParticipantKey,
): Promise<ReferenceEntry[]> {
  const competition = await getCompetitionWithRank(context, key);
  if (competition.ownStatus !== 'joined' || !canRace(competition)) return [];

  const references = listReferences(competition, key.userId);
  const rows = await readReferenceSessions(context.database, competition.id, references);
  return rows
    .map(({ session, ...entry }) => ({
      ...entry,
      repOffsetsMs: session ? listRepOffsetsMs(competition, session) : [],
    }))
    .filter(({ repOffsetsMs }) => repOffsetsMs.length > 0);
}
