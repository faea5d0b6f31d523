import { randomUUID } from 'node:crypto';

import {
  countUnreadNotificationsEndpoint,
  getNotificationSettingsEndpoint,
  type InboxNotification,
  listNotificationsEndpoint,
  markNotificationsReadEndpoint,
  type NotificationKind,
  registerPushTokenEndpoint,
  revokePushTokenEndpoint,
  switchNotificationKindEndpoint,
} from '@fitness/domain/notifications';

import type { BackendCore } from './core';

/** One inbox for all users, which a test fills itself. */
export function addNotificationHandlers(core: BackendCore) {
  const inbox: InboxNotification[] = [];
  const mutedKinds = new Set<NotificationKind>();
  const userIdsByPushToken = new Map<string, string>();

  function addNotification(fields: Partial<InboxNotification> = {}): void {
    inbox.unshift({
      id: randomUUID(),
      kind: 'friendRequest',
      title: 'Friend request',
      body: 'Athlete B wants to be your friend.',
      path: '/friends',
      createdAt: new Date().toISOString(),
      isRead: false,
      ...fields,
    });
  }

  core.handle(listNotificationsEndpoint, () => ({ items: inbox, nextCursor: null }));
  core.handle(countUnreadNotificationsEndpoint, () => ({
    unreadCount: inbox.filter(({ isRead }) => !isRead).length,
  }));
  core.handle(markNotificationsReadEndpoint, ({ body }) => {
    for (const item of inbox) item.isRead ||= item.createdAt <= body.latestCreatedAt;
    return {};
  });
  core.handle(getNotificationSettingsEndpoint, () => ({ mutedKinds: [...mutedKinds] }));
  core.handle(switchNotificationKindEndpoint, ({ params, body }) => {
    if (body.isEnabled) mutedKinds.delete(params.kind);
    else mutedKinds.add(params.kind);
    return { mutedKinds: [...mutedKinds] };
  });
  core.handle(registerPushTokenEndpoint, ({ userId, body }) => {
    userIdsByPushToken.set(body.pushToken, userId);
    return {};
  });
  core.handle(revokePushTokenEndpoint, ({ body }) => {
    userIdsByPushToken.delete(body.pushToken);
    return {};
  });

  return { addNotification, mutedKinds, userIdsByPushToken };
}
