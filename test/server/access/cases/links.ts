import {
  createCompetitionLinkEndpoint,
  formatLinkPath,
  getLinkedCompetitionEndpoint,
  joinLinkedCompetitionEndpoint,
} from '@fitness/domain/links';

import { saveTestCompetition } from '../../competitions';
import type { TestServer } from '../../test-server';
import {
  type AccessCase,
  type Actors,
  defineAccessCase,
  expectForAllRoles,
  expectForSignedInRoles,
} from '../access-case';

async function createInviteLink({ owner }: Actors, server: TestServer) {
  const { id } = await saveTestCompetition(server, owner, { visibility: 'invite' });
  return owner.call(createCompetitionLinkEndpoint, { params: { id } });
}

export const linksAccessCases: AccessCase[] = [
  ...[getLinkedCompetitionEndpoint, joinLinkedCompetitionEndpoint].map((endpoint) =>
    defineAccessCase({
      endpoint,
      expected: expectForSignedInRoles('visible'),
      arrange: async (actors, server) => ({
        input: { params: await createInviteLink(actors, server) },
        marker: actors.owner.id,
      }),
    }),
  ),
  {
    route: 'GET /link/*',
    expected: expectForAllRoles('hidden'),
    async tryAccess(caller, actors, server) {
      const path = formatLinkPath({
        type: 'competition',
        ...(await createInviteLink(actors, server)),
      });
      const { statusCode, body } = await (caller ?? server.anonymous).send({ method: 'GET', path });
      if (statusCode !== 200) return statusCode;
      return body.includes(actors.owner.profile.displayName) ? 'visible' : 'hidden';
    },
  },
];
