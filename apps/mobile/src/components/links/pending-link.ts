import { useEffect, useState } from 'react';

import { formatLinkPath, type Link, parseLinkPath } from '@fitness/domain/links';

import type { SecureStorage } from '@/services/secure-storage';
import { useServices } from '@/services/services-context';
import { createEmitter } from '@/utilities/emitter';

const PENDING_LINK_KEY = 'pendingLink';

const changes = createEmitter<Link | null>();

/** Stores a link outside any account, so that it persists through sign-in, onboarding and a restart. */
export async function savePendingLink(secureStorage: SecureStorage, link: Link): Promise<void> {
  await secureStorage.setItem(PENDING_LINK_KEY, formatLinkPath(link));
  changes.emit(link);
}

export async function clearPendingLink(secureStorage: SecureStorage): Promise<void> {
  await secureStorage.deleteItem(PENDING_LINK_KEY);
  changes.emit(null);
}

/** Returns the link that the app has received and not yet opened. */
export function usePendingLink(): Link | null {
  const { secureStorage } = useServices();
  const [link, setLink] = useState<Link | null>(null);
  useEffect(() => {
    secureStorage.getItem(PENDING_LINK_KEY).then(
      (path) => setLink((receivedLink) => receivedLink ?? parseLinkPath(path ?? '')),
      (error: unknown) => console.warn('pending link is unreadable', error),
    );
    return changes.subscribe(setLink);
  }, [secureStorage]);
  return link;
}
