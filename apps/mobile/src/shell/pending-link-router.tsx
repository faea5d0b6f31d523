import { router } from 'expo-router';
import { useEffect } from 'react';

import type { Link } from '@fitness/domain/links';

import { clearPendingLink, usePendingLink } from '@/components/links';
import { useServices } from '@/services/services-context';

function getRoute(link: Link): string {
  switch (link.type) {
    case 'competition':
      return `/join/${link.token}`;
    case 'friend':
      return `/friends?friendCode=${link.friendCode}`;
    case 'workout':
      return `/workouts/${link.id}?authorId=${link.authorId}`;
    case 'starter':
      return `/workouts/${link.id}`;
  }
}

/** Opens the pending link. It is mounted once the user has signed in and finished onboarding. */
export function PendingLinkRouter() {
  const { secureStorage } = useServices();
  const link = usePendingLink();
  useEffect(() => {
    if (link === null) return;
    router.push(getRoute(link));
    clearPendingLink(secureStorage).catch((error: unknown) =>
      console.warn('clearing the link failed', error),
    );
  }, [link, secureStorage]);
  return null;
}
