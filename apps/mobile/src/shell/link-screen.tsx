import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { LINK_PATH_PREFIX, parseLinkPath } from '@fitness/domain/links';

import { savePendingLink } from '@/components/links';
import { useAuthenticator } from '@/data/auth/auth-context';
import { useServices } from '@/services/services-context';
import { NotFoundScreen } from './not-found-screen';

/** Receives a link whether or not a user is signed in, and leaves it to `PendingLinkRouter`. */
export function LinkScreen() {
  const { segments } = useLocalSearchParams<{ segments: string[] }>();
  const path = LINK_PATH_PREFIX + segments.join('/');
  const { secureStorage } = useServices();
  const authenticator = useAuthenticator();

  useEffect(() => {
    const link = parseLinkPath(path);
    if (link === null) return;
    if (router.canGoBack()) router.back();
    else router.replace(authenticator.getState().status === 'signedIn' ? '/' : '/sign-in');
    savePendingLink(secureStorage, link).catch((error: unknown) =>
      console.warn('storing the link failed', error),
    );
  }, [authenticator, path, secureStorage]);

  return parseLinkPath(path) === null ? <NotFoundScreen /> : null;
}
