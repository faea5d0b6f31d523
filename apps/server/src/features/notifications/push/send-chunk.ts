import type { Expo, ExpoPushMessage, ExpoPushTicket } from 'expo-server-sdk';
import { z } from 'zod';

export type PushMessage = ExpoPushMessage & { to: string };

/** Expo rejects a whole request whose tokens belong to several projects, and lists them by project. */
const mixedProjectsErrorSchema = z.object({
  code: z.literal('PUSH_TOO_MANY_EXPERIENCE_IDS'),
  details: z.record(z.string(), z.array(z.string())),
});

async function requestTickets(pushClient: Expo, messages: PushMessage[]) {
  const tickets = await pushClient.sendPushNotificationsAsync(messages);
  return messages.map((message, index) => [message.to, tickets[index]] as const);
}

/** Sends at most 100 messages, one for each token, and returns their tickets by token. */
export async function sendChunk(
  pushClient: Expo,
  messages: PushMessage[],
): Promise<Map<string, ExpoPushTicket | undefined>> {
  try {
    return new Map(await requestTickets(pushClient, messages));
  } catch (error) {
    const tokensByProject = mixedProjectsErrorSchema.safeParse(error).data?.details;
    if (!tokensByProject) throw error;
    // A request for another project can fail, which must not repeat the messages of this one.
    const results = await Promise.allSettled(
      Object.values(tokensByProject).map((tokens) =>
        requestTickets(
          pushClient,
          messages.filter((message) => tokens.includes(message.to)),
        ),
      ),
    );
    return new Map(
      results.flatMap((result) => (result.status === 'fulfilled' ? result.value : [])),
    );
  }
}
