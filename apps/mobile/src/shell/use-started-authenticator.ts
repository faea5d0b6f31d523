import { useEffect, useState } from 'react';

import { type Authenticator, createAuthenticator } from '@/data/auth/authenticator';
import { useServices } from '@/services/services-context';

/** Restores the sign-in, and checks for deleted accounts at launch, on reconnect and in the foreground. */
export function useStartedAuthenticator(): Authenticator {
  const services = useServices();
  const [authenticator] = useState(() => createAuthenticator(services));

  useEffect(() => {
    function eraseIfAvailable(isAvailable: boolean): void {
      // A failed check is repeated at the next of these events.
      if (isAvailable) authenticator.eraseDeletedAccounts().catch(() => undefined);
    }
    void authenticator.restore().then(() => eraseIfAvailable(true));
    const unsubscribers = [
      services.network.subscribe(eraseIfAvailable),
      services.lifecycle.subscribe(eraseIfAvailable),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [authenticator, services]);

  return authenticator;
}
