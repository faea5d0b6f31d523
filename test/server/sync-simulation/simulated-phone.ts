import path from 'node:path';

import type { Account } from '@/data/account/open-account';
import { createHttpTransport } from '@/data/api/http-transport';
import type { SqlDatabase } from '@/services/databases';
import type { Transport } from '@/services/transport';
import { findSignInCode } from '../../../dev/mail-inbox/received-mail';
import { launchHeadlessApp, type PhoneStorage } from '../../support/headless-phone';
import { createMemorySecureStorage } from '../../support/memory-secure-storage';
import { createMemoryDatabases, openSqliteDatabase } from '../../support/sqlite-databases';
import type { FaultInjector } from './faults';
import type { SimulatedServer } from './simulated-server';

const EMAIL = 'athlete@example.test';
/** The chance of an app kill before each write statement, request and stored token. */
const KILL_PROBABILITY = 0.001;

interface PhoneOptions {
  name: string;
  directory: string;
  transport: Transport;
  server: SimulatedServer;
  faults: FaultInjector;
}

export class AppKilledError extends Error {}

/** One run of the app. Once it is killed, nothing that it does reaches storage or the network. */
function createAppProcess(options: PhoneOptions, secureStorage: PhoneStorage['secureStorage']) {
  let isKilled = false;
  let isKillable = false;

  function guardCall<Arguments extends unknown[], Result>(
    operation: (...values: Arguments) => Result,
  ) {
    return (...values: Arguments): Result => {
      isKilled ||= isKillable && options.faults.shouldInject('app kills', KILL_PROBABILITY);
      if (isKilled) throw new AppKilledError();
      return operation(...values);
    };
  }

  /** Closing the connection rolls back an open transaction, as the next launch after a kill does. */
  async function openDatabase(name: string): Promise<SqlDatabase> {
    const database = openSqliteDatabase(path.join(options.directory, `${options.name}-${name}`));
    database.execute('PRAGMA synchronous = OFF');
    return {
      ...database,
      execute: guardCall(database.execute),
      run: guardCall(database.run),
      select: (statement, parameters) => {
        if (isKilled) throw new AppKilledError();
        return database.select(statement, parameters);
      },
    };
  }

  return {
    transport: { ...options.transport, send: guardCall(options.transport.send) },
    storage: {
      databases: { open: openDatabase, delete: async () => undefined },
      secureStorage: { ...secureStorage, setItem: guardCall(secureStorage.setItem) },
    },
    isKilled: () => isKilled,
    allowKill(): void {
      isKillable = true;
    },
  };
}

export type SimulatedPhone = Awaited<ReturnType<typeof startSimulatedPhone>>;

/** Runs the app's real data layer on a SQLite file, signed in as the simulation's user. */
export async function startSimulatedPhone(options: PhoneOptions) {
  const { server } = options;
  const secureStorage = createMemorySecureStorage();

  async function signIn(): Promise<void> {
    const storage = { databases: createMemoryDatabases(), secureStorage };
    const { authenticator } = await launchHeadlessApp(
      createHttpTransport(server.getUrl()),
      storage,
    );
    await authenticator.requestCode(EMAIL);
    await authenticator.verifyCode(EMAIL, findSignInCode(server.sentMails, EMAIL) ?? '');
  }

  async function launchApp() {
    const appProcess = createAppProcess(options, secureStorage);
    const app = await launchHeadlessApp(appProcess.transport, appProcess.storage);
    const account = await app.openAccount();
    appProcess.allowKill();
    return { ...app, ...appProcess, account };
  }

  await signIn();
  let app = await launchApp();

  return {
    name: options.name,
    getAccount: (): Account => app.account,
    isKilled: () => app.isKilled(),

    /** Does what the user does after a kill or at the Sign-in screen. */
    async relaunchIfStopped(): Promise<void> {
      const state = app.authenticator.getState();
      const isExpired = state.status === 'signedIn' && state.isExpired;
      if (!app.isKilled() && !isExpired) return;
      await app.account.close();
      if (isExpired) await signIn();
      app = await launchApp();
    },

    reconnect(): void {
      app.network.setOnline(false);
      app.network.setOnline(true);
    },
  };
}
