import { registerPushTokenEndpoint, revokePushTokenEndpoint } from '@fitness/domain/notifications';

import type { ApiClient } from '@/data/api/api-client';
import { callEndpoint } from '@/data/api/call-endpoint';
import type { Services } from '@/services/services';

/** Holds the token that the server may have, until the server has confirmed its revocation. */
const PUSH_TOKEN_KEY = 'pushToken';

/** Stops push messages to this phone. It needs no sign-in, so it can follow an offline sign-out. */
export async function revokePushToken({ secureStorage, transport }: Services): Promise<void> {
  const pushToken = await secureStorage.getItem(PUSH_TOKEN_KEY);
  if (pushToken === null) return;
  await callEndpoint(transport, revokePushTokenEndpoint, { body: { pushToken } });
  await secureStorage.deleteItem(PUSH_TOKEN_KEY);
}

/** Sends the phone's token and time zone. A sign-out during the request revokes the token again. */
export async function registerPushToken(
  services: Services,
  api: ApiClient,
  isSignedIn: () => boolean,
): Promise<void> {
  const { notifications, secureStorage } = services;
  const pushToken = await notifications.getPushToken();
  if (!isSignedIn()) return;
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  await secureStorage.setItem(PUSH_TOKEN_KEY, pushToken);
  await api.call(registerPushTokenEndpoint, { body: { pushToken, timeZone } });
  if (isSignedIn()) return;
  await secureStorage.setItem(PUSH_TOKEN_KEY, pushToken);
  await revokePushToken(services);
}
