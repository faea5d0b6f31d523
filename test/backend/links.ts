import { randomBytes } from 'node:crypto';

import { createCompetitionNotFoundError } from '@fitness/domain/competitions';
import {
  createCompetitionLinkEndpoint,
  getLinkedCompetitionEndpoint,
  joinLinkedCompetitionEndpoint,
  revokeCompetitionLinkEndpoint,
} from '@fitness/domain/links';

import type { addCompetitionHandlers } from './competitions';
import type { BackendCore } from './core';

export function addLinkHandlers(
  core: BackendCore,
  competitions: ReturnType<typeof addCompetitionHandlers>,
) {
  const tokensByCompetitionId = new Map<string, string>();

  function createLink(competitionId: string): string {
    const token = tokensByCompetitionId.get(competitionId) ?? randomBytes(16).toString('hex');
    tokensByCompetitionId.set(competitionId, token);
    return token;
  }

  function getCompetitionId(token: string): string {
    const [competitionId] = [...tokensByCompetitionId].find((link) => link[1] === token) ?? [];
    if (competitionId === undefined) throw createCompetitionNotFoundError(token);
    return competitionId;
  }

  core.handle(createCompetitionLinkEndpoint, ({ params }) => ({ token: createLink(params.id) }));
  core.handle(revokeCompetitionLinkEndpoint, ({ params }) => {
    tokensByCompetitionId.delete(params.id);
    return {};
  });
  core.handle(getLinkedCompetitionEndpoint, ({ userId, params }) =>
    competitions.readCompetition(getCompetitionId(params.token), userId),
  );
  core.handle(joinLinkedCompetitionEndpoint, ({ userId, params }) => {
    const competitionId = getCompetitionId(params.token);
    competitions.setStatus(competitionId, userId, 'joined');
    return competitions.readCompetition(competitionId, userId);
  });

  return { createLink };
}
