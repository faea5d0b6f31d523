import {
  countUnreadNotificationsEndpoint,
  getNotificationSettingsEndpoint,
  listNotificationsEndpoint,
  markNotificationsReadEndpoint,
  registerPushTokenEndpoint,
  revokePushTokenEndpoint,
  switchNotificationKindEndpoint,
} from '@fitness/domain/notifications';

import { generatePushToken, receiveFriendRequest } from '../../notifications';
import type { TestUser } from '../../test-user';
import { defineAccessCase, expectForAllRoles, expectForSignedInRoles } from '../access-case';

const OWNER_ONLY = { ...expectForSignedInRoles('hidden'), owner: 'visible' } as const;

function muteResults(user: TestUser) {
  return user.call(switchNotificationKindEndpoint, {
    params: { kind: 'result' },
    body: { isEnabled: false },
  });
}

export const notificationsAccessCases = [
  defineAccessCase({
    endpoint: listNotificationsEndpoint,
    expected: OWNER_ONLY,
    async arrange({ owner }, server) {
      await receiveFriendRequest(server, owner, 'Requester');
      return {
        input: { query: { limit: 50, cursor: `2100-01-01T00:00:00.000Z_${owner.id}` } },
        marker: 'Requester',
      };
    },
  }),
  defineAccessCase({
    endpoint: countUnreadNotificationsEndpoint,
    expected: OWNER_ONLY,
    async arrange({ owner }, server) {
      await receiveFriendRequest(server, owner);
      return { input: {}, marker: '"unreadCount":1' };
    },
  }),
  defineAccessCase({
    endpoint: markNotificationsReadEndpoint,
    expected: expectForSignedInRoles(200),
    arrange: async (_actors, server) => ({
      input: { body: { latestCreatedAt: server.clock.now().toISOString() } },
    }),
  }),
  defineAccessCase({
    endpoint: getNotificationSettingsEndpoint,
    expected: OWNER_ONLY,
    async arrange({ owner }) {
      await muteResults(owner);
      return { input: {}, marker: 'result' };
    },
  }),
  defineAccessCase({
    endpoint: switchNotificationKindEndpoint,
    expected: OWNER_ONLY,
    async arrange({ owner }) {
      await muteResults(owner);
      return {
        input: { params: { kind: 'starting' }, body: { isEnabled: false } },
        marker: '"result"',
      } as const;
    },
  }),
  defineAccessCase({
    endpoint: registerPushTokenEndpoint,
    expected: expectForSignedInRoles(200),
    arrange: async () => ({
      input: { body: { pushToken: generatePushToken(), timeZone: 'Europe/Berlin' } },
    }),
  }),
  defineAccessCase({
    endpoint: revokePushTokenEndpoint,
    expected: expectForAllRoles(200),
    arrange: async () => ({ input: { body: { pushToken: generatePushToken() } } }),
  }),
];
