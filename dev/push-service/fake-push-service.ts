import { randomUUID } from 'node:crypto';
import { gunzipSync } from 'node:zlib';

import {
  Expo,
  type ExpoPushErrorReceipt,
  type ExpoPushMessage,
  type ExpoPushReceipt,
} from 'expo-server-sdk';
import { MockAgent } from 'undici';

const ORIGIN = 'https://exp.host';
const MAX_MESSAGE_COUNT = 100;
const OWN_PROJECT = '@fitness/app';

export type ReceivedPushMessage = ExpoPushMessage & { to: string };
type DeliveryErrorCode = NonNullable<ExpoPushErrorReceipt['details']>['error'];

/** How the service treats one token. By default it accepts and delivers each message. */
interface TokenBehavior {
  ticketError?: DeliveryErrorCode;
  receiptError?: DeliveryErrorCode;
  isReceiptPending?: boolean;
  project?: string;
}

/** The SDK compresses a body over 1 kB. */
function parseBody<Body>(body: unknown): Body {
  return JSON.parse(
    typeof body === 'string' ? body : gunzipSync(body as Uint8Array).toString(),
  ) as Body;
}

function createRequestError(statusCode: number, code: string, details?: object) {
  return { statusCode, data: { errors: [{ code, message: code, details }] } };
}

function createDeliveryError(error: DeliveryErrorCode, pushToken: string): ExpoPushErrorReceipt {
  return { status: 'error', message: `${pushToken}: ${error}`, details: { error } };
}

/** Implements the documented HTTP API of Expo's push service for the real SDK. It opens no socket. */
export function createFakePushService(onMessage?: (message: ReceivedPushMessage) => void) {
  const behaviors = new Map<string, TokenBehavior>();
  const tokensByTicketId = new Map<string, string>();
  let outageStatusCode: number | null = null;

  function acceptMessage(message: ReceivedPushMessage) {
    const ticketError = behaviors.get(message.to)?.ticketError;
    if (ticketError) return createDeliveryError(ticketError, message.to);
    const id = randomUUID();
    tokensByTicketId.set(id, message.to);
    onMessage?.(message);
    return { status: 'ok', id };
  }

  function handleSend(messages: ReceivedPushMessage[]) {
    if (messages.length > MAX_MESSAGE_COUNT)
      return createRequestError(400, 'PUSH_TOO_MANY_NOTIFICATIONS');
    const tokensByProject: Record<string, string[]> = {};
    for (const { to } of messages)
      (tokensByProject[behaviors.get(to)?.project ?? OWN_PROJECT] ??= []).push(to);
    if (Object.keys(tokensByProject).length > 1) {
      return createRequestError(400, 'PUSH_TOO_MANY_EXPERIENCE_IDS', tokensByProject);
    }
    return { statusCode: 200, data: { data: messages.map(acceptMessage) } };
  }

  function handleGetReceipts({ ids }: { ids: string[] }) {
    const receipts: Record<string, ExpoPushReceipt> = {};
    for (const id of ids) {
      const pushToken = tokensByTicketId.get(id);
      if (pushToken === undefined) continue;
      const { receiptError, isReceiptPending } = behaviors.get(pushToken) ?? {};
      if (isReceiptPending) continue;
      receipts[id] = receiptError ? createDeliveryError(receiptError, pushToken) : { status: 'ok' };
    }
    return { statusCode: 200, data: { data: receipts } };
  }

  const agent = new MockAgent();
  agent.disableNetConnect();

  function addRoute<Body>(
    name: string,
    handleBody: (body: Body) => { statusCode: number; data: object },
  ) {
    agent
      .get(ORIGIN)
      .intercept({ method: 'POST', path: `/--/api/v2/push/${name}` })
      .reply<object>(({ body }) =>
        outageStatusCode === null
          ? handleBody(parseBody<Body>(body))
          : createRequestError(outageStatusCode, 'UNAVAILABLE'),
      )
      .persist();
  }
  addRoute('send', handleSend);
  addRoute('getReceipts', handleGetReceipts);

  return {
    client: new Expo({ httpAgent: agent, retryMinTimeout: 1 }),
    setTokenBehavior: (pushToken: string, behavior: TokenBehavior) =>
      void behaviors.set(pushToken, behavior),
    /** Responds to every request with `statusCode`, until it is set to null. */
    setOutage: (statusCode: number | null) => void (outageStatusCode = statusCode),
  };
}

export type FakePushService = ReturnType<typeof createFakePushService>;
