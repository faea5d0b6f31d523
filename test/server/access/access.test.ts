import { describe, expect, test } from 'vitest';

import { setUpTestServer } from '../test-server';
import { type AccessCase, type Outcome, type Role, SIGNED_IN_ROLES } from './access-case';
import { ACCESS_CASES, createActors, getCaseName, getRoute } from './access-table';

const ROLES: Role[] = ['anonymous', ...SIGNED_IN_ROLES];

const server = await setUpTestServer();

async function getOutcome(accessCase: AccessCase, role: Role): Promise<Outcome> {
  const actors = await createActors(server);
  const caller = role === 'anonymous' ? null : actors[role];
  if ('tryAccess' in accessCase) return accessCase.tryAccess(caller, actors, server);

  const { input, marker } = await accessCase.arrange(actors, server);
  const { statusCode, body } = await (caller ?? server.anonymous).send(accessCase.endpoint, input);
  const hasMarker = marker !== undefined && body.includes(marker);
  if (statusCode !== 200) return hasMarker ? 'visible' : statusCode;
  if (accessCase.expected[role] === 200) return statusCode;
  return hasMarker ? 'visible' : 'hidden';
}

test('the access table covers exactly the routes of the server', () => {
  expect([...new Set(ACCESS_CASES.map(getRoute))].sort()).toEqual(server.routes.toSorted());
});

for (const accessCase of ACCESS_CASES) {
  describe(getCaseName(accessCase), () => {
    for (const role of ROLES) {
      test(`${role}: ${accessCase.expected[role]}`, async () => {
        expect(await getOutcome(accessCase, role)).toBe(accessCase.expected[role]);
      });
    }
  });
}
