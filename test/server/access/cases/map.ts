import { randomUUID } from 'node:crypto';

import { saveCompetitionEndpoint, type Visibility } from '@fitness/domain/competitions';
import { searchMarkersEndpoint } from '@fitness/domain/map';

import { buildCompetitionSettings } from '../../../competition-factories';
import { getDateAfter } from '../../../event-factories';
import { type Actors, defineAccessCase, expectForSignedInRoles } from '../access-case';
import type { TestServer } from '../../test-server';

function arrangeCompetition(visibility: Visibility, isDraft = false) {
  return async ({ owner, invitee }: Actors, { clock }: TestServer) => {
    const location = { lat: -33.9, lng: 18.4 };
    const settings = buildCompetitionSettings(clock.now(), { visibility, location });
    const { id } = await owner.call(saveCompetitionEndpoint, {
      params: { id: randomUUID() },
      body: { settings, isDraft, inviteeIds: [invitee.id] },
    });
    const bounds = { west: 18, south: -34, east: 19, north: -33 };
    return { input: { body: { bounds, today: getDateAfter(clock.now(), 0) } }, marker: id };
  };
}

export const mapAccessCases = [
  defineAccessCase({
    endpoint: searchMarkersEndpoint,
    description: 'a public competition',
    expected: expectForSignedInRoles('visible'),
    arrange: arrangeCompetition('public'),
  }),
  defineAccessCase({
    endpoint: searchMarkersEndpoint,
    description: 'an invite-only competition',
    expected: { ...expectForSignedInRoles('hidden'), invitee: 'visible', owner: 'visible' },
    arrange: arrangeCompetition('invite'),
  }),
  defineAccessCase({
    endpoint: searchMarkersEndpoint,
    description: 'a draft',
    expected: expectForSignedInRoles('hidden'),
    arrange: arrangeCompetition('public', true),
  }),
];
