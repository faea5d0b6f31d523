import { deleteAccountEndpoint, exportAccountEndpoint } from '@fitness/domain/account';

import { defineAccessCase, expectForSignedInRoles } from '../access-case';

export const accountAccessCases = [
  defineAccessCase({
    endpoint: exportAccountEndpoint,
    expected: { ...expectForSignedInRoles('hidden'), owner: 'visible' },
    arrange: async ({ owner }) => ({ input: {}, marker: owner.email }),
  }),
  defineAccessCase({
    endpoint: deleteAccountEndpoint,
    expected: expectForSignedInRoles(200),
    arrange: async () => ({ input: {} }),
  }),
];
