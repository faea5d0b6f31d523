import { randomUUID } from 'node:crypto';

import {
  cancelEventEndpoint,
  getEventEndpoint,
  joinEventEndpoint,
  leaveEventEndpoint,
  saveEventEndpoint,
  searchEventDaysEndpoint,
  searchEventsEndpoint,
} from '@fitness/domain/events';

import { buildEventInput } from '../../../event-factories';
import type { TestServer } from '../../test-server';
import { type Actors, defineAccessCase, expectForSignedInRoles } from '../access-case';

async function arrangeEvent({ owner }: Actors, { clock }: TestServer) {
  const params = { id: randomUUID() };
  const body = buildEventInput(clock.now());
  await owner.call(saveEventEndpoint, { params, body });
  return { params, body };
}

async function arrangeEventParams(actors: Actors, server: TestServer) {
  const { params } = await arrangeEvent(actors, server);
  return { input: { params } };
}

const ORGANISER_ONLY = { ...expectForSignedInRoles(403), owner: 200 };
const OWN_LIST = { ...expectForSignedInRoles('hidden'), owner: 'visible' } as const;

export const eventsAccessCases = [
  ...[getEventEndpoint, joinEventEndpoint, leaveEventEndpoint].map((endpoint) =>
    defineAccessCase({
      endpoint,
      expected: expectForSignedInRoles(200),
      arrange: arrangeEventParams,
    }),
  ),
  defineAccessCase({
    endpoint: cancelEventEndpoint,
    expected: ORGANISER_ONLY,
    arrange: arrangeEventParams,
  }),
  defineAccessCase({
    endpoint: saveEventEndpoint,
    description: "with the id of the owner's event",
    expected: ORGANISER_ONLY,
    arrange: async (actors, server) => ({ input: await arrangeEvent(actors, server) }),
  }),
  defineAccessCase({
    endpoint: searchEventsEndpoint,
    description: 'joined only',
    expected: OWN_LIST,
    async arrange(actors, server) {
      const { params, body } = await arrangeEvent(actors, server);
      const { date, lat, lng } = body;
      const cursor = `2020-01-01_09:00_${params.id}`;
      const filter = { near: { lat, lng }, isJoinedOnly: true, fromDate: date, toDate: date };
      return { input: { body: { ...filter, cursor, limit: 10 } }, marker: body.title };
    },
  }),
  defineAccessCase({
    endpoint: searchEventDaysEndpoint,
    description: 'joined only',
    expected: OWN_LIST,
    async arrange(actors, server) {
      const { date, lat, lng } = (await arrangeEvent(actors, server)).body;
      return {
        input: { body: { near: { lat, lng }, isJoinedOnly: true, month: date } },
        marker: date,
      };
    },
  }),
];
