import type { FieldVersions, SyncRecord, SyncTable } from '@fitness/domain/sync';
import type { Generated, GeneratedAlways } from 'kysely';

interface SyncedRow<Document> {
  userId: string;
  id: string;
  revision: number;
  /** Null is a tombstone. */
  document: Document | null;
  documentBytes: GeneratedAlways<number>;
  /** Null in a row that was stored before versions existed. */
  fieldVersions: FieldVersions | null;
  /** By device id, the sequence number of that device's latest write to the record. */
  sequenceNumbers: Generated<Record<string, number>>;
}

export type SyncTables = { [Table in SyncTable]: SyncedRow<SyncRecord<Table>> } & {
  /** The last revision of each of a user's commits. A restored backup lacks the later ones. */
  syncCheckpoints: { userId: string; revision: number };
};
