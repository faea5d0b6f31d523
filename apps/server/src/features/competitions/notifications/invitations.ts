import type { ServerContext } from '../../../context';
import { notifyUsers } from '../../notifications';

/** Notifies the invitees among `userIds`, or all of them without it. */
export async function notifyInvitees(
  context: ServerContext,
  competitionId: string,
  userIds?: readonly string[],
): Promise<void> {
  if (userIds?.length === 0) return;
  const query = context.database
    .selectFrom('competitionParticipants')
    .select(['userId', 'inviterId as actorId'])
    .where('competitionId', '=', competitionId)
    .where('status', '=', 'invited');
  const invitees = await (userIds ? query.where('userId', 'in', userIds) : query).execute();
  await notifyUsers(context, { kind: 'invitation', competitionId }, invitees);
}
