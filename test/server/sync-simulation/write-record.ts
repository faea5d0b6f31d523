import { randomUUID } from 'node:crypto';

import type { SyncDocument } from '@fitness/domain/sync';

import {
  buildRecord,
  type ExpectedRecord,
  SIMULATED_TABLES,
  UNIT_FACTORIES,
} from './expected-records';
import { ignoreKill, type SimulatedPhone } from './simulated-phone';
import type { SyncEnvironment } from './start-environment';

/** Edits go to the newest records, so that both phones often write the same one. */
const EDITED_RECORD_COUNT = 6;

export interface Simulation extends SyncEnvironment {
  records: ExpectedRecord[];
  writeCount: number;
}

/** Returns whether it wrote. The expectation changes only after the write has committed. */
type Operation = (simulation: Simulation, phone: SimulatedPhone) => boolean;

function listOtherPhones({ phones }: Simulation, phone: SimulatedPhone): SimulatedPhone[] {
  return phones.filter((other) => other !== phone && !other.isKilled());
}

function getRevision(phone: SimulatedPhone, { table, id }: ExpectedRecord): number {
  return phone.getAccount().store.serverRecords.findVersion({ table, recordId: id })?.revision ?? 0;
}

/** Picks one of the newest records that `phone` has. */
function pickRecord({ records, faults }: Simulation, phone: SimulatedPhone) {
  const candidates = records.slice(-EDITED_RECORD_COUNT);
  const record = faults.pickItem(candidates) as ExpectedRecord | undefined;
  const document = record && phone.getAccount().store.get(record.table, record.id);
  return record && document ? { record, document } : null;
}

function saveFields(phone: SimulatedPhone, { table, id }: ExpectedRecord, fields: SyncDocument) {
  const { store } = phone.getAccount();
  const document = store.get(table, id) ?? buildRecord(table, id);
  store.save(table, { ...document, ...fields, updatedAt: phone.getTimestamp() } as typeof document);
}

const createRecord: Operation = ({ faults, records, writeCount }, phone) => {
  const table = faults.pickItem(SIMULATED_TABLES);
  const units = UNIT_FACTORIES[table].map((createUnit) => createUnit(writeCount));
  const record = {
    table,
    id: randomUUID(),
    unitWrites: units.map((unit) => new Map([['creation', unit]])),
    isDeleted: false,
    revisionsAtUnshare: null,
  };
  saveFields(phone, record, Object.fromEntries(units.flatMap((unit) => Object.entries(unit))));
  records.push(record);
  return true;
};

const editUnit: Operation = (simulation, phone) => {
  const record = pickRecord(simulation, phone)?.record;
  if (!record) return false;
  const { faults, writeCount } = simulation;
  const unitIndex = faults.getRandomIndex(record.unitWrites.length);
  const unit = UNIT_FACTORIES[record.table][unitIndex]?.(writeCount) ?? {};
  saveFields(phone, record, unit);

  const writes = record.unitWrites[unitIndex];
  writes?.delete('creation');
  writes?.set(phone.name, unit);
  for (const other of listOtherPhones(simulation, phone)) {
    // A write that the server has acknowledged precedes this one, so it must lose.
    if (other.getAccount().store.isSynced(record.table, record.id)) writes?.delete(other.name);
    else faults.countFault('concurrent edits of a record');
  }
  return true;
};

const toggleSharing: Operation = (simulation, phone) => {
  const { record, document } = pickRecord(simulation, phone) ?? {};
  if (!record || !document || !('isPublic' in document)) return false;
  saveFields(phone, record, { isPublic: !document.isPublic });

  if (document.isPublic) {
    const others = listOtherPhones(simulation, phone);
    record.revisionsAtUnshare = new Map(
      others.map((other) => [other.name, getRevision(other, record)]),
    );
  } else if (record.revisionsAtUnshare?.get(phone.name) !== getRevision(phone, record)) {
    record.revisionsAtUnshare = null;
  }
  return true;
};

const deleteRecord: Operation = (simulation, phone) => {
  const record = pickRecord(simulation, phone)?.record;
  if (!record) return false;
  phone.getAccount().store.remove(record.table, record.id);
  record.isDeleted = true;
  return true;
};

const WEIGHTED_OPERATIONS = [
  ...Array<Operation>(2).fill(createRecord),
  ...Array<Operation>(10).fill(editUnit),
  ...Array<Operation>(8).fill(toggleSharing),
  deleteRecord,
];

/** Tries a random operation on a random phone. A write that a kill interrupts never happened. */
export function writeRecord(simulation: Simulation): void {
  const { faults, phones } = simulation;
  try {
    const isWritten = faults.pickItem(WEIGHTED_OPERATIONS)(simulation, faults.pickItem(phones));
    if (isWritten) simulation.writeCount += 1;
  } catch (error) {
    ignoreKill(error);
  }
}
