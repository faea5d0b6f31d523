import { INBOX_PATH, type NotificationContent, type NotificationKind } from './notification';

export interface NotificationFacts {
  kind: NotificationKind;
  /** The user who invited, asked or overtook. */
  actorName: string | null;
  /** Null for a friend request. */
  subject: { type: 'competition' | 'event'; id: string; title: string } | null;
  /** The recipient's final rank, for a `result`. */
  rank: number | null;
  isSharedWin: boolean;
}

function describeResult({ rank, isSharedWin }: NotificationFacts): string {
  if (rank === null) return 'The results are in.';
  if (rank > 1) return `You finished #${rank}. See the results.`;
  return isSharedWin ? 'You tied for first place!' : 'You won!';
}

function describeBody(facts: NotificationFacts): string {
  const { kind, actorName, subject } = facts;
  switch (kind) {
    case 'invitation':
      return actorName === null
        ? 'You are invited to compete.'
        : `${actorName} invited you to compete.`;
    case 'friendRequest':
      return `${actorName} wants to be your friend.`;
    case 'overtaken':
      return actorName === null
        ? 'You dropped out of the top three.'
        : `${actorName} overtook you.`;
    case 'starting':
      return 'It has started. Good luck!';
    case 'endingSoon':
      return 'It ends soon. There is still time to move up.';
    case 'result':
      return describeResult(facts);
    case 'changed':
      return `The organiser changed this ${subject?.type}. Check the details.`;
    case 'cancelled':
      return `This ${subject?.type} is cancelled.`;
  }
}

/** Returns the text and route of a notification, for the inbox and for a push message. */
export function describeNotification(facts: NotificationFacts): NotificationContent {
  const { subject } = facts;
  const body = describeBody(facts);
  if (subject === null) return { title: 'Friend request', body, path: '/friends' };
  return { title: subject.title, body, path: `/${subject.type}s/${subject.id}` };
}

/** Returns the one push message that stands for `latest` and `earlierCount` other notifications. */
export function coalesceNotifications(
  latest: NotificationContent,
  earlierCount: number,
): NotificationContent {
  if (earlierCount === 0) return latest;
  return {
    title: `${earlierCount + 1} new notifications`,
    body: `${latest.title}: ${latest.body}`,
    path: INBOX_PATH,
  };
}
