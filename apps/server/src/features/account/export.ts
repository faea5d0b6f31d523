import { Readable } from 'node:stream';

import type { User } from '@fitness/domain/auth';
import { SYNC_TABLES, type SyncTable } from '@fitness/domain/sync';

import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import type { ServerFeature } from '../../feature';
import { createUnauthorizedError } from '../../security/access-tokens';
import { enforceRateLimit, type RateLimit } from '../../security/rate-limits';
import { findUser, listDocumentBatch } from './repository';

const EXPORT_LIMIT: RateLimit = { name: 'exports per user', maxRequestCount: 10, windowSec: 3600 };

/** Each batch is a query of its own, so a slow download holds no database connection. */
async function* serializeRecords(database: Database, table: SyncTable, userId: string) {
  let batch = await listDocumentBatch(database, table, userId, undefined);
  while (batch.length > 0) {
    yield batch.map((row) => row.documentJson).join(',\n');
    batch = await listDocumentBatch(database, table, userId, batch.at(-1)?.id);
    if (batch.length > 0) yield ',\n';
  }
}

/** Yields each section's name, and the JSON of its array's items in fragments. */
async function* listSections(
  context: ServerContext,
  features: readonly ServerFeature[],
  userId: string,
): AsyncGenerator<[name: string, itemsJson: AsyncIterable<string> | Iterable<string>]> {
  for (const table of SYNC_TABLES) yield [table, serializeRecords(context.database, table, userId)];
  for (const feature of features) {
    const rowsBySection = (await feature.exportUserData?.(context, userId)) ?? {};
    for (const [name, rows] of Object.entries(rowsBySection)) {
      yield [name, [rows.map((row) => JSON.stringify(row)).join(',\n')]];
    }
  }
}

async function* serializeExport(
  context: ServerContext,
  features: readonly ServerFeature[],
  user: User,
) {
  const exportedAt = JSON.stringify(context.clock.now());
  yield `{"exportedAt":${exportedAt},"user":${JSON.stringify(user)},"sections":{`;
  let separator = '';
  for await (const [name, itemsJson] of listSections(context, features, user.id)) {
    yield `${separator}\n${JSON.stringify(name)}:[`;
    yield* itemsJson;
    yield ']';
    separator = ',';
  }
  yield '}}';
}

/** Returns the JSON of the export as a stream, which queries the database as the client reads. */
export async function exportAccount(
  context: ServerContext,
  features: readonly ServerFeature[],
  userId: string,
): Promise<Readable> {
  await enforceRateLimit(context, EXPORT_LIMIT, userId);
  const user = await findUser(context.database, userId);
  if (!user) throw createUnauthorizedError(`user ${userId} is deleted`);
  const stream = Readable.from(serializeExport(context, features, user));
  // The status is already sent, so the client sees only an aborted response.
  return stream.on('error', (error) => context.logger.error({ err: error }, 'export failed'));
}
