import {
  deleteAccountEndpoint,
  exchangeDeletionsEndpoint,
  exportAccountEndpoint,
} from '@fitness/domain/account';

import { defineAccessCase, expectForAllRoles, expectForSignedInRoles } from '../access-case';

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
  defineAccessCase({
    endpoint: exchangeDeletionsEndpoint,
    description: 'for an account that exists',
    expected: expectForAllRoles('hidden'),
    arrange: async ({ owner }) => ({
      input: { body: { userIds: [owner.id], receipts: [owner.id] } },
      marker: owner.id,
    }),
  }),
];
