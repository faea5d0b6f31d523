import { createContext } from 'react';

import { useRequiredContext } from '@/utilities/use-required-context';
import type { Account } from './open-account';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}
