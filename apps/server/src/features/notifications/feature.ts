import type { ServerFeature } from '../../feature';
import { deleteExpiredNotifications, listStoredNotifications } from './inbox';
import { checkPushReceiptsJob } from './push/receipts-job';
import { sendPushMessagesJob } from './push/send-job';
import { listPushTokens } from './push/tokens';
import { registerNotificationsRoutes } from './routes';
import { listMutedKinds } from './settings';

export const notificationsFeature: ServerFeature = {
  registerRoutes: registerNotificationsRoutes,
  jobs: [
    sendPushMessagesJob,
    checkPushReceiptsJob,
    {
      name: 'delete-expired-notifications',
      schedule: '20 * * * *',
      run: deleteExpiredNotifications,
    },
  ],
  exportUserData: async ({ database }, userId) => ({
    notifications: await listStoredNotifications(database, userId),
    mutedNotificationKinds: await listMutedKinds(database, userId),
    pushTokens: await listPushTokens(database, [userId]),
  }),
};
