import { copyFile, rm } from 'node:fs/promises';
import path from 'node:path';

import type { Account } from '@/data/account/open-account';
import { getDatabaseName } from '@/data/auth/local-accounts';
import type { SqlDatabase } from '@/services/databases';
import type { Transport } from '@/services/transport';
import { findSignInCode } from '../../../dev/mail-inbox/received-mail';
import { launchHeadlessApp, type PhoneStorage } from '../../support/headless-phone';
import { createMemorySecureStorage } from '../../support/memory-secure-storage';
import { openSqliteDatabase } from '../../support/sqlite-databases';
import type { FaultInjector } from './faults';
import type { FaultyNetwork } from './faulty-network';
import type { SimulatedServer } from './simulated-server';

/** The chance of an app kill before each write statement, request and stored token. */
const KILL_PROBABILITY = 0.001;
const MAX_SYNC_ATTEMPT_COUNT = 5;

interface PhoneOptions {
  name: string;
  email: string;
  directory: string;
  network: FaultyNetwork;
  server: SimulatedServer;
  faults: FaultInjector;
}

export class AppKilledError extends Error {}

export function ignoreKill(error: unknown): void {
  if (!(error instanceof AppKilledError)) throw error;
}

function getFilePath({ directory, name }: PhoneOptions, databaseName: string): string {
  return path.join(directory, `${name}-${databaseName}`);
}

/** One run of the app. Once it is killed, nothing that it does reaches storage or the network. */
function createAppProcess(options: PhoneOptions, secureStorage: PhoneStorage['secureStorage']) {
  const { network, faults } = options;
  let isKilled = false;
  let isLaunched = false;

  function guardCall<Arguments extends unknown[], Result>(
    operation: (...values: Arguments) => Result,
  ) {
    return (...values: Arguments): Result => {
      isKilled ||= isLaunched && faults.shouldInject('app kills', KILL_PROBABILITY);
      if (isKilled) throw new AppKilledError();
      return operation(...values);
    };
  }

  /** Closing the connection rolls back an open transaction, as the next launch after a kill does. */
  async function openDatabase(name: string): Promise<SqlDatabase> {
    const database = openSqliteDatabase(getFilePath(options, name));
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

  /** Signing in is free of faults, because the user would repeat it until it works. */
  const sendRequest: Transport['send'] = (request) =>
    isLaunched ? network.transport.send(request) : network.deliverRequest(request);

  return {
    transport: { ...network.transport, send: guardCall(sendRequest) },
    storage: {
      databases: { open: openDatabase, delete: (name: string) => rm(getFilePath(options, name)) },
      secureStorage: { ...secureStorage, setItem: guardCall(secureStorage.setItem) },
    },
    isKilled: () => isKilled,
    finishLaunch(): void {
      isLaunched = true;
    },
  };
}

export type SimulatedPhone = Awaited<ReturnType<typeof startSimulatedPhone>>;

/** Runs the app's real data layer on SQLite files, signed in as `options.email`. */
export async function startSimulatedPhone(options: PhoneOptions) {
  const { server, email, faults } = options;
  const secureStorage = createMemorySecureStorage();
  let clockOffsetMs = 0;

  async function launchApp(isSignInNeeded: boolean) {
    const appProcess = createAppProcess(options, secureStorage);
    const app = await launchHeadlessApp(appProcess.transport, appProcess.storage);
    if (isSignInNeeded) {
      await app.authenticator.signOut();
      await app.authenticator.requestCode(email);
      await app.authenticator.verifyCode(email, findSignInCode(server.sentMails, email) ?? '');
    }
    const account = await app.openAccount();
    appProcess.finishLaunch();
    return { ...app, ...appProcess, account };
  }

  let app = await launchApp(true);
  let isClosed = false;

  async function closeApp(): Promise<void> {
    if (!isClosed) await app.account.close().catch(ignoreKill);
    isClosed = true;
  }

  /** Does what the user does after a kill or at the Sign-in screen. */
  async function relaunchIfStopped(): Promise<void> {
    const state = app.authenticator.getState();
    const isSignInNeeded = state.status !== 'signedIn' || state.isExpired;
    if (!isClosed && !app.isKilled() && !isSignInNeeded) return;
    await closeApp();
    app = await launchApp(isSignInNeeded);
    isClosed = false;
  }

  /** A sync can fail without a fault, when the server no longer accepts the refresh token. */
  async function syncPhone(attemptCount = 1): Promise<void> {
    await relaunchIfStopped();
    try {
      await app.account.sync.syncNow();
    } catch (error) {
      if (attemptCount === MAX_SYNC_ATTEMPT_COUNT) throw error;
      await syncPhone(attemptCount + 1);
    }
  }

  return {
    name: options.name,
    getAccount: (): Account => app.account,
    getAuthenticator: () => app.authenticator,
    getDatabasePath: () => getFilePath(options, getDatabaseName(app.account.user.id)),
    isKilled: () => app.isKilled(),
    setOnline: (isOnline: boolean) => app.network.setOnline(isOnline),
    relaunchIfStopped,
    closeApp,
    sync: () => syncPhone(),

    getTimestamp: () => new Date(server.clock.now().getTime() + clockOffsetMs).toISOString(),
    setClockOffset(offsetMs: number): void {
      clockOffsetMs = offsetMs;
    },

    /** Copies the account's database, and returns a function that puts the copy back. */
    async createBackup(): Promise<() => Promise<void>> {
      const filePath = getFilePath(options, getDatabaseName(app.account.user.id));
      await closeApp();
      await copyFile(filePath, `${filePath}.backup`);
      return async () => {
        // What has not reached the server is lost with the phone, and is not a sync fault.
        await faults.runWithoutFaults(syncPhone);
        await closeApp();
        await copyFile(`${filePath}.backup`, filePath);
      };
    },
  };
}
