import path from 'node:path';

import { act, renderRouter, screen } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import type { Profile } from '@fitness/domain/profile';

import { getDatabaseName } from '@/data/auth/local-accounts';
import { CREDENTIALS_KEY } from '@/data/auth/authenticator';
import { migrateDatabase } from '@/data/database/migrate-database';
import { ACCOUNT_MIGRATIONS } from '@/data/database/migrations';
import { createLocalStore } from '@/data/store/local-store';
import { ServicesContext } from '@/services/services-context';
import { createMemoryBackend } from '../backend';
import { buildProfile } from '../factories';
import { createTestServices } from './create-test-services';
import { preserveMonotonicTime } from './time';

export const ROUTE_DIRECTORY = path.join(__dirname, '../../apps/mobile/src/app');

/** Advances the fake timers and renders the result. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** A phone with the app installed and nobody signed in. */
export function createPhone(backend = createMemoryBackend()) {
  const fakes = createTestServices(backend.transport);
  let isRunning = false;

  function ServicesWrapper({ children }: { children: ReactNode }) {
    return (
      <ServicesContext value={fakes}>
        {children}
        <fakes.dialogs.DialogHost />
      </ServicesContext>
    );
  }

  /** Starts the app at `url`, with fake timers. A second call restarts it with its stored data. */
  async function launchApp(url = '/'): Promise<void> {
    if (isRunning) screen.unmount();
    isRunning = true;
    preserveMonotonicTime(() =>
      renderRouter(ROUTE_DIRECTORY, { initialUrl: url, wrapper: ServicesWrapper }),
    );
    // Credentials, then the account's database, then the first sync.
    for (let stageIndex = 0; stageIndex < 3; stageIndex += 1) await advanceTime();
  }

  return { backend, fakes, launchApp };
}

/** A phone whose user has signed in and finished Onboarding. Write to `store` before the launch. */
export async function createSignedInPhone(
  profileFields: Partial<Profile> = {},
  backend = createMemoryBackend(),
) {
  const phone = createPhone(backend);
  const user = backend.findOrCreateUser(`athlete-${backend.listUsers().length}@example.com`);
  const credentials = { user, tokens: backend.createTokens(user.id) };
  await phone.fakes.secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));

  const database = await phone.fakes.databases.open(getDatabaseName(user.id));
  migrateDatabase(database, ACCOUNT_MIGRATIONS);
  const store = createLocalStore(database);
  const profile = buildProfile({ id: user.id, displayName: 'Athlete A', ...profileFields });
  store.applyServerRecord('profiles', user.id, profile);
  backend.saveRecord(user.id, 'profiles', profile);
  return { ...phone, user, database, store };
}
