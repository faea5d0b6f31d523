import { Expo } from 'expo-server-sdk';
import type { DestinationStream, Logger } from 'pino';

import { type Clock, systemClock } from './clock';
import type { Config } from './config';
import { createDatabase, type Database } from './database/connection';
import { createLogger } from './logger';
import { createSmtpMailer, type Mailer } from './mailer';
import { type AccessTokens, createAccessTokens } from './security/access-tokens';

/** What services and jobs depend on. Each process has one. */
export interface ServerContext {
  config: Config;
  database: Database;
  clock: Clock;
  mailer: Mailer;
  pushClient: Expo;
  logger: Logger;
  accessTokens: AccessTokens;
}

export interface ContextOptions {
  clock?: Clock;
  mailer?: Mailer;
  pushClient?: Expo;
  logDestination?: DestinationStream;
}

export function createContext(config: Config, options: ContextOptions = {}): ServerContext {
  const { clock = systemClock, mailer = createSmtpMailer(config) } = options;
  const pushClient = options.pushClient ?? new Expo({ accessToken: config.EXPO_ACCESS_TOKEN });
  const logger = createLogger(config, options.logDestination);
  const database = createDatabase(config, logger);
  const accessTokens = createAccessTokens(config.TOKEN_SECRET, database, clock);
  return { config, database, clock, mailer, pushClient, logger, accessTokens };
}
