import type { NotificationKind } from '@fitness/domain/notifications';
import type { Generated } from 'kysely';

export interface NotificationsTables {
  /** One row for a user, kind and subject. It holds no text, so a block or rename applies to it. */
  notifications: {
    id: Generated<string>;
    userId: string;
    kind: NotificationKind;
    actorId: string | null;
    competitionId: string | null;
    eventId: string | null;
    rank: number | null;
    isSharedWin: Generated<boolean>;
    createdAt: Date;
    isRead: Generated<boolean>;
    /** Null unless a push message is pending. */
    pushDueAt: Date | null;
    pushAttemptCount: Generated<number>;
  };
  mutedNotificationKinds: { userId: string; kind: NotificationKind };
  pushTokens: { pushToken: string; userId: string; timeZone: string; registeredAt: Date };
  /** The messages that Expo has accepted and whose receipt is still unread. */
  pushTickets: { id: string; pushToken: string; notificationIds: string[]; createdAt: Date };
}
