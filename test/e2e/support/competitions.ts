import { randomUUID } from 'node:crypto';

import {
  type CompetitionSettings,
  joinCompetitionEndpoint,
  saveCompetitionEndpoint,
  submitEntryEndpoint,
} from '@fitness/domain/competitions';
import type { Session } from '@fitness/domain/sessions';

import { buildCompetitionSettings, HOUR_MS } from '../../competition-factories';
import type { ThrowawayStack } from '../../server/throwaway-stack';
import type { TestUser } from './users';

type CompetitionOptions = Partial<CompetitionSettings> & {
  isDraft?: boolean;
  inviteeIds?: string[];
};

/** Moves a competition's start or end, which the API does not allow once it is live. */
export async function movePeriod(
  stack: ThrowawayStack,
  id: string,
  period: { startsAt: Date } | { endsAt: Date },
): Promise<void> {
  await stack.context.database
    .updateTable('competitions')
    .set(period)
    .where('id', '=', id)
    .execute();
}

/** Creates a competition that has been live for three hours, unless `startsAt` is given. */
export async function createCompetition(
  stack: ThrowawayStack,
  owner: TestUser,
  { isDraft = false, inviteeIds = [], ...fields }: CompetitionOptions = {},
): Promise<string> {
  const id = randomUUID();
  const settings = buildCompetitionSettings(new Date(), fields);
  await owner.call(saveCompetitionEndpoint, {
    params: { id },
    body: { settings, isDraft, inviteeIds },
  });
  if (!fields.startsAt)
    await movePeriod(stack, id, { startsAt: new Date(Date.now() - 3 * HOUR_MS) });
  return id;
}

export async function joinCompetition(user: TestUser, id: string): Promise<void> {
  await user.call(joinCompetitionEndpoint, { params: { id } });
}

export async function enterSession(user: TestUser, id: string, session: Session): Promise<void> {
  await joinCompetition(user, id);
  await user.saveRecord('sessions', session);
  await user.call(submitEntryEndpoint, { params: { id }, body: { sessionId: session.id } });
}
