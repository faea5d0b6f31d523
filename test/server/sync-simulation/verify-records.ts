import { isDeepStrictEqual } from 'node:util';

import type { SyncDocument } from '@fitness/domain/sync';

import { listRecords } from '../../../apps/server/src/features/sync';
import { type ExpectedRecord, SIMULATED_TABLES } from './expected-records';
import type { Simulation } from './write-record';

export interface Violations {
  /** Records whose version on the server is none of the expected ones. */
  lostIds: Set<string>;
  /** Workouts that are shared and records that exist, against the user's latest informed choice. */
  exposedIds: Set<string>;
  /** Records that differ between the server and a phone after both have synced. */
  divergentIds: Set<string>;
}

function hasExpectedUnits({ unitWrites }: ExpectedRecord, document: SyncDocument): boolean {
  return unitWrites.every((writes) =>
    [...writes.values()].some((unit) => isDeepStrictEqual({ ...document, ...unit }, document)),
  );
}

function isExposed(record: ExpectedRecord, document: SyncDocument): boolean {
  return record.isDeleted || (record.revisionsAtUnshare !== null && document.isPublic === true);
}

function indexById(documents: (SyncDocument & { id: string })[]): Map<string, SyncDocument> {
  return new Map(documents.map((document) => [document.id, document]));
}

/** Syncs every phone, then compares the server, the phones and the expectation. */
export async function verifyRecords(simulation: Simulation, violations: Violations): Promise<void> {
  const { server, phones, records, faults } = simulation;
  for (const phone of [...phones, ...phones]) await phone.sync();

  const userId = faults.pickItem(phones).getAccount().user.id;
  for (const table of SIMULATED_TABLES) {
    const serverDocuments = indexById(await listRecords(server.getDatabase(), table, userId));
    for (const record of records.filter((candidate) => candidate.table === table)) {
      const document = serverDocuments.get(record.id);
      if (document && isExposed(record, document)) violations.exposedIds.add(record.id);
      const isIntact = document !== undefined && hasExpectedUnits(record, document);
      if (!record.isDeleted && !isIntact) violations.lostIds.add(record.id);
    }
    for (const phone of phones) {
      const documents = indexById(phone.getAccount().store.list(table));
      for (const id of [...documents.keys(), ...serverDocuments.keys()]) {
        const isEqual = isDeepStrictEqual(documents.get(id), serverDocuments.get(id));
        if (!isEqual) violations.divergentIds.add(id);
      }
    }
  }
}
