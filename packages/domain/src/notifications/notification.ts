import { z } from 'zod';

import { idSchema, timestampSchema } from '../common/schemas';

/** `changed` and `cancelled` apply to competitions and events. A user can switch off each kind. */
export const notificationKindSchema = z.enum([
  'invitation',
  'friendRequest',
  'overtaken',
  'starting',
  'endingSoon',
  'result',
  'changed',
  'cancelled',
]);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

/** No push message is sent from `start` o'clock until `end` o'clock in the user's time zone. */
export const QUIET_HOURS = { start: 22, end: 8 };

export const INBOX_PATH = '/notifications';

const notificationContentSchema = z.object({
  title: z.string(),
  body: z.string(),
  /** The app's route that a tap opens. */
  path: z.string(),
});
export type NotificationContent = z.infer<typeof notificationContentSchema>;

export const inboxNotificationSchema = notificationContentSchema.extend({
  id: idSchema,
  kind: notificationKindSchema,
  createdAt: timestampSchema,
  isRead: z.boolean(),
});
export type InboxNotification = z.infer<typeof inboxNotificationSchema>;
