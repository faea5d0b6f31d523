import { randomUUID } from 'node:crypto';

import { type Account, openAccount } from '@/data/account/open-account';
import { createAuthenticator } from '@/data/auth/authenticator';
import type { Databases } from '@/services/databases';
import type { SecureStorage } from '@/services/secure-storage';
import type { Transport } from '@/services/transport';
import { createFakeDevice } from '../../dev/fakes/device';
import { createFakeLifecycle } from '../../dev/fakes/lifecycle';
import { createFakeNetwork, routeThroughNetwork } from '../../dev/fakes/network';

export interface PhoneStorage {
  databases: Databases;
  secureStorage: SecureStorage;
}

/** Launches the app's data layer without its screens, as the shell composes it. */
export async function launchHeadlessApp(
  serverTransport: Transport,
  { databases, secureStorage }: PhoneStorage,
) {
  const network = createFakeNetwork();
  const lifecycle = createFakeLifecycle();
  const transport = routeThroughNetwork(serverTransport, network);
  const services = {
    databases,
    device: createFakeDevice(randomUUID),
    lifecycle,
    network,
    transport,
  };
  const authenticator = createAuthenticator({ databases, secureStorage, transport });
  await authenticator.restore();

  return {
    authenticator,
    network,
    lifecycle,
    openAccount(): Promise<Account> {
      const state = authenticator.getState();
      if (state.status !== 'signedIn')
        throw new Error(`auth status is ${state.status}, expected signedIn`);
      return openAccount(services, state.user, state.tokenStore);
    },
  };
}
