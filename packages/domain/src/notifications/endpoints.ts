import { z } from 'zod';

import { defineEndpoint } from '../api/endpoint';
import { createPageSchema, emptyResponseSchema, pageQuerySchema } from '../api/schemas';
import { timestampSchema } from '../common/schemas';
import { timeZoneSchema } from '../common/time-zone';
import { inboxNotificationSchema, notificationKindSchema } from './notification';

const pushTokenSchema = z.string().regex(/^Expo(nent)?PushToken\[[\w-]{1,100}\]$/);
const settingsSchema = z.object({ mutedKinds: z.array(notificationKindSchema) });

export const listNotificationsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/notifications',
  summary: 'List the notifications of the last 60 days, newest first',
  query: pageQuerySchema,
  response: createPageSchema(inboxNotificationSchema),
});

export const countUnreadNotificationsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/notifications/unread-count',
  summary: 'Count the unread notifications',
  response: z.object({ unreadCount: z.int() }),
});

export const markNotificationsReadEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/notifications/read-marker',
  summary: 'Mark the notifications up to a time as read',
  body: z.object({ latestCreatedAt: timestampSchema }),
  response: emptyResponseSchema,
});

export const getNotificationSettingsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/notification-settings',
  summary: 'List the kinds of notification that are switched off',
  response: settingsSchema,
});

export const switchNotificationKindEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/notification-settings/:kind',
  summary: 'Switch one kind of notification on or off, in the inbox and for push',
  params: z.object({ kind: notificationKindSchema }),
  body: z.object({ isEnabled: z.boolean() }),
  response: settingsSchema,
});

export const registerPushTokenEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/push-tokens',
  summary: "Assign a phone's Expo push token to the caller, with its IANA time zone",
  body: z.object({ pushToken: pushTokenSchema, timeZone: timeZoneSchema }),
  response: emptyResponseSchema,
});

export const revokePushTokenEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/push-tokens/revocations',
  summary: 'Delete a push token. It needs no access token, so a signed-out phone can repeat it',
  isPublic: true,
  body: z.object({ pushToken: pushTokenSchema }),
  response: emptyResponseSchema,
});
