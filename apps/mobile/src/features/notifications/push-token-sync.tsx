import { useEffect } from 'react';

import { useAccount } from '@/data/account/account-context';
import { useAuthenticator, useAuthState } from '@/data/auth/auth-context';
import { useIsForeground, useIsOnline } from '@/services/device-hooks';
import { useServices } from '@/services/services-context';
import { useNotificationPermission } from './permission';
import { registerPushToken, revokePushToken } from './push-token';

/** A failed request is repeated when this next becomes true. */
function useCanReachServer(): boolean {
  const isOnline = useIsOnline();
  return useIsForeground() && isOnline;
}

function logFailure(error: unknown): void {
  console.warn('updating the push token failed', error);
}

/** Keeps the server's token and time zone of this phone current while notifications are allowed. */
export function PushTokenRegistration() {
  const services = useServices();
  const authenticator = useAuthenticator();
  const { api } = useAccount();
  const permission = useNotificationPermission();
  const canReachServer = useCanReachServer();
  useEffect(() => {
    if (!canReachServer || permission === undefined) return;
    const isSignedIn = () => authenticator.getState().status === 'signedIn';
    if (permission === 'granted') registerPushToken(services, api, isSignedIn).catch(logFailure);
    else revokePushToken(services).catch(logFailure);
  }, [api, authenticator, canReachServer, permission, services]);
  return null;
}

/** Revokes the token after a sign-out, or as soon after it as the phone is online. */
export function PushTokenRevocation() {
  const services = useServices();
  const isSignedOut = useAuthState().status === 'signedOut';
  const canReachServer = useCanReachServer();
  useEffect(() => {
    if (isSignedOut && canReachServer) revokePushToken(services).catch(logFailure);
  }, [canReachServer, isSignedOut, services]);
  return null;
}
