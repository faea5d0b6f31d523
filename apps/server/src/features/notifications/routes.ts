import {
  countUnreadNotificationsEndpoint,
  getNotificationSettingsEndpoint,
  listNotificationsEndpoint,
  markNotificationsReadEndpoint,
  registerPushTokenEndpoint,
  revokePushTokenEndpoint,
  switchNotificationKindEndpoint,
} from '@fitness/domain/notifications';

import type { ServerContext } from '../../context';
import type { Router } from '../../http/router';
import { countUnreadNotifications, listNotifications, markNotificationsRead } from './inbox';
import { deletePushToken, registerPushToken } from './push/tokens';
import { listMutedKinds, muteKind, unmuteKind } from './settings';

export function registerNotificationsRoutes(router: Router, context: ServerContext): void {
  const { database } = context;

  router.registerEndpoint(listNotificationsEndpoint, ({ userId, query }) =>
    listNotifications(database, userId, query),
  );
  router.registerEndpoint(countUnreadNotificationsEndpoint, ({ userId }) =>
    countUnreadNotifications(database, userId),
  );
  router.registerEndpoint(markNotificationsReadEndpoint, async ({ userId, body }) => {
    await markNotificationsRead(database, userId, new Date(body.latestCreatedAt));
    return {};
  });
  router.registerEndpoint(getNotificationSettingsEndpoint, async ({ userId }) => ({
    mutedKinds: await listMutedKinds(database, userId),
  }));
  router.registerEndpoint(switchNotificationKindEndpoint, async ({ userId, params, body }) => {
    if (body.isEnabled) await unmuteKind(database, userId, params.kind);
    else await muteKind(database, userId, params.kind);
    return { mutedKinds: await listMutedKinds(database, userId) };
  });
  router.registerEndpoint(registerPushTokenEndpoint, async ({ userId, body }) => {
    await registerPushToken(context, userId, body);
    return {};
  });
  router.registerEndpoint(revokePushTokenEndpoint, async ({ body }) => {
    await deletePushToken(database, body.pushToken);
    return {};
  });
}
