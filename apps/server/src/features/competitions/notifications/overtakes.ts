import { sql } from 'kysely';

import type { Database } from '../../../database/connection';
import type { Job } from '../../../feature';
import { isBlockedBetween, selectFriendIds } from '../../friends';
import { notifyUsers, type Recipient } from '../../notifications';
import { isPrivateGroup } from '../private-groups';

/**
 * Consumes the competition's logged changes. Lists those who did not lower their own result and whom
 * a rival (`actorId`) has passed or who have left the top three. Rivals are friends, or all members
 * of a private group. A lower `sort_value` is better.
 */
async function takeOvertakenUsers(database: Database, competitionId: string): Promise<Recipient[]> {
  const participants = sql`competition_participants where competition_id = ${competitionId}`;
  const moverId = sql.ref<string>('mover.userId');
  const rivalIds = (await isPrivateGroup(database, competitionId))
    ? sql`(select user_id from ${participants} and not ${isBlockedBetween(moverId, sql.ref('userId'))})`
    : selectFriendIds(moverId);
  const { rows } = await sql<Recipient>`
    with consumed as (delete from result_changes where competition_id = ${competitionId} returning *),
    changes as (select distinct on (user_id) user_id, previous_sort_value from consumed order by user_id, id),
    results as not materialized (
      select user_id, sort_value,
        case when changes.user_id is null then sort_value else previous_sort_value end as previous
      from (select * from ${participants}) as participants left join changes using (user_id)
    ),
    third_place as (
      select (select sort_value from ${participants} and sort_value is not null order by 1 offset 2 limit 1) as current, (
        (
          select sort_value from ${participants} and sort_value is not null
            and user_id not in (select user_id from changes)
          order by 1 limit 3
        )
        union all select previous_sort_value from changes
        order by 1 offset 2 limit 1
      ) as previous
    ),
    overtaken as (
      select rival.user_id, mover.user_id as actor_id
      from changes join results as mover using (user_id),
        lateral ${rivalIds} as rival_ids (id)
      join results as rival on rival.user_id = rival_ids.id
      where mover.sort_value < rival.sort_value and rival.sort_value <= rival.previous
        and (mover.previous is null or mover.previous >= rival.previous)
      union all
      select user_id, null from results, third_place
      where sort_value > third_place.current and sort_value <= results.previous
        and (third_place.previous is null or results.previous <= third_place.previous)
    )
    select distinct on (user_id) user_id, actor_id from overtaken order by user_id, actor_id nulls last
  `.execute(database);
  return rows;
}

/** A sync only logs its changed results, by a trigger. This job compares them once a minute. */
export const notifyOvertakenJob: Job = {
  name: 'notify-overtaken-participants',
  schedule: '* * * * *',
  async run(context) {
    const changes = await context.database
      .selectFrom('resultChanges')
      .select('competitionId')
      .distinct()
      .execute();
    for (const { competitionId } of changes) {
      await context.database.transaction().execute(async (transaction) => {
        const recipients = await takeOvertakenUsers(transaction, competitionId);
        await notifyUsers(
          { ...context, database: transaction },
          { kind: 'overtaken', competitionId },
          recipients,
        );
      });
    }
  },
};
