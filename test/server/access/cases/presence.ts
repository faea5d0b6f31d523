import { reportPresenceEndpoint } from '@fitness/domain/presence';

import { defineAccessCase, expectForSignedInRoles } from '../access-case';

export const presenceAccessCases = [
  defineAccessCase({
    endpoint: reportPresenceEndpoint,
    description: 'when only the owner has sharing on',
    expected: { ...expectForSignedInRoles(403), owner: 200 },
    async arrange({ owner }) {
      await owner.saveRecord('profiles', { ...owner.profile, shareLocation: true });
      return { input: { body: { cell: { lat: 43.5, lng: 16.4 }, sport: 'running' as const } } };
    },
  }),
];
