import type { ExpoPushErrorReceipt } from 'expo-server-sdk';

import type { ServerContext } from '../../../context';
import { deletePushToken } from './tokens';

/** Acts on the error of a ticket or receipt, and returns whether to send its message again. */
export async function handleDeliveryError(
  { database, logger }: ServerContext,
  pushToken: string,
  { details }: ExpoPushErrorReceipt,
): Promise<{ shouldRetry: boolean }> {
  const errorCode = details?.error;
  if (errorCode === 'MessageRateExceeded') return { shouldRetry: true };
  // The error's message quotes the token, so only its code is logged.
  if (errorCode === 'DeviceNotRegistered') await deletePushToken(database, pushToken);
  else logger.error({ errorCode }, 'push message was not delivered');
  return { shouldRetry: false };
}
