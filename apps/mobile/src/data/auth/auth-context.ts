import { createContext, useSyncExternalStore } from 'react';

import { useRequiredContext } from '@/utilities/use-required-context';
import type { Authenticator, AuthState } from './authenticator';

export const AuthContext = createContext<Authenticator | null>(null);

export function useAuthenticator(): Authenticator {
  return useRequiredContext(AuthContext, 'AuthContext');
}

export function useAuthState(): AuthState {
  const authenticator = useAuthenticator();
  return useSyncExternalStore(authenticator.subscribe, authenticator.getState);
}
