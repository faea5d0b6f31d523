import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import type { User } from '@fitness/domain/auth';

import { AccountContext } from '@/data/account/account-context';
import { type Account, openAccount } from '@/data/account/open-account';
import type { TokenStore } from '@/data/api/api-client';
import { useServices } from '@/services/services-context';

interface AccountProviderProps {
  user: User;
  tokenStore: TokenStore;
  children: ReactNode;
}

/** Opens the user's local database, and closes it on sign-out. */
export function AccountProvider({ user, tokenStore, children }: AccountProviderProps) {
  const services = useServices();
  const [result, setResult] = useState<{ account: Account } | { error: unknown } | null>(null);

  useEffect(() => {
    const opening = openAccount(services, user, tokenStore);
    opening.then(
      (account) => setResult({ account }),
      (error: unknown) => setResult({ error }),
    );
    return () => void opening.then((account) => account.close()).catch(console.warn);
  }, [services, user, tokenStore]);

  if (result === null) return null;
  if ('error' in result) throw result.error;
  return (
    <AccountContext value={result.account}>
      <QueryClientProvider client={result.account.queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
