import { useEffect } from 'react';

import { useAccount } from '@/data/account/account-context';
import { useServices } from '@/services/services-context';
import { startPresenceReporting } from './presence-reporting';

/** Renders nothing. The signed-in shell mounts it once. */
export function PresenceReporter() {
  const account = useAccount();
  const services = useServices();
  useEffect(() => startPresenceReporting(account, services), [account, services]);
  return null;
}
