import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { createRandomSource } from '../../../dev/pose-generator';
import { listRecords } from '../../../apps/server/src/features/sync';
import {
  buildLabelledRecord,
  DELETED_LABEL,
  type ExpectedRecord,
  getLabel,
  SIMULATED_TABLES,
} from './expected-records';
import { createFaultInjector, type FaultInjector } from './faults';
import { createFaultyNetwork, type FaultyNetwork } from './faulty-network';
import { AppKilledError, type SimulatedPhone, startSimulatedPhone } from './simulated-phone';
import { type SimulatedServer, startSimulatedServer } from './simulated-server';

const ROUND_WRITE_COUNT = 200;
/** Edits go to the newest records, so that both phones often write the same one. */
const EDITED_RECORD_COUNT = 8;
const TOKEN_EXPIRY_MS = 16 * 60_000;
const MAX_SYNC_ATTEMPT_COUNT = 5;

interface Simulation {
  server: SimulatedServer;
  network: FaultyNetwork;
  faults: FaultInjector;
  phones: SimulatedPhone[];
  records: ExpectedRecord[];
  writeCount: number;
  /** Records whose version on the server is none of the expected ones. */
  lostIds: Set<string>;
  /** Records that differ between the server and a phone after both have synced. */
  divergentIds: Set<string>;
}

function pickItem<Item>({ faults }: Simulation, items: readonly Item[]): Item {
  return items[faults.getRandomIndex(items.length)] as Item;
}

/** Creates, edits or deletes a record on one phone. A write that a kill interrupts never happened. */
function writeRecord(simulation: Simulation): void {
  const { phones, records } = simulation;
  const phone = pickItem(simulation, phones);
  const operation =
    records.length === 0
      ? 'create'
      : pickItem(simulation, ['create', 'create', 'edit', 'edit', 'delete']);
  const record: ExpectedRecord =
    operation === 'create'
      ? {
          table: pickItem(simulation, SIMULATED_TABLES),
          id: randomUUID(),
          labelsByPhone: new Map(),
          deletionCount: 0,
        }
      : pickItem(simulation, records.slice(-EDITED_RECORD_COUNT));
  const { table, id } = record;
  const label = operation === 'delete' ? DELETED_LABEL : `write ${simulation.writeCount}`;

  const { store } = phone.getAccount();
  try {
    if (operation !== 'create' && store.get(table, id) === null) return;
    if (operation === 'delete') store.remove(table, id);
    else store.save(table, buildLabelledRecord(table, id, label));
  } catch (error) {
    if (error instanceof AppKilledError) return;
    throw error;
  }

  // A write that the server has acknowledged precedes this one, so it must lose.
  for (const otherPhone of phones) {
    if (!otherPhone.isKilled() && otherPhone.getAccount().store.isSynced(table, id)) {
      record.labelsByPhone.delete(otherPhone.name);
    }
  }
  record.labelsByPhone.set(phone.name, label);
  if (operation === 'create') records.push(record);
  if (operation === 'delete') record.deletionCount += 1;
  simulation.writeCount += 1;
}

async function runFaultyRound(simulation: Simulation, targetWriteCount: number): Promise<void> {
  const { server, network, faults, phones } = simulation;
  const restartWriteCount =
    simulation.writeCount + faults.getRandomIndex(targetWriteCount - simulation.writeCount);
  const deliveries: Promise<void>[] = [];
  faults.setEnabled(true);

  while (simulation.writeCount < targetWriteCount) {
    for (const phone of phones) await phone.relaunchIfStopped();
    const previousWriteCount = simulation.writeCount;
    writeRecord(simulation);
    // A reconnect ends the backoff, which would otherwise last seconds of real time.
    if (faults.getRandomIndex(3) === 0) pickItem(simulation, phones).reconnect();
    if (faults.getRandomIndex(6) === 0) deliveries.push(network.releaseHeldRequest());
    if (faults.shouldInject('token expiries', 0.02)) server.clock.advanceBy(TOKEN_EXPIRY_MS);
    if (faults.shouldInject('token revocations', 0.003))
      await server.getDatabase().deleteFrom('refreshTokenFamilies').execute();
    await sleep(faults.getRandomIndex(6));
    if (previousWriteCount === restartWriteCount && faults.shouldInject('server restarts', 1))
      await server.restart();
  }

  faults.setEnabled(false);
  await Promise.all(deliveries);
}

/** A sync can fail without a fault, when the phone's refresh token was revoked earlier. */
async function syncPhone(phone: SimulatedPhone, attemptCount = 1): Promise<void> {
  await phone.relaunchIfStopped();
  try {
    await phone.getAccount().sync.syncNow();
  } catch (error) {
    if (attemptCount === MAX_SYNC_ATTEMPT_COUNT) throw error;
    await syncPhone(phone, attemptCount + 1);
  }
}

/** Syncs every phone without faults, then compares the server, the phones and the expectation. */
async function verifyRecords(simulation: Simulation): Promise<void> {
  const { server, phones, records } = simulation;
  for (const phone of [...phones, ...phones]) await syncPhone(phone);

  for (const table of SIMULATED_TABLES) {
    const indexLabels = (documents: { id: string }[]) =>
      new Map(documents.map((document) => [document.id, getLabel(document)]));
    const userId = pickItem(simulation, phones).getAccount().user.id;
    const serverLabels = indexLabels(await listRecords(server.getDatabase(), table, userId));
    const phoneLabels = phones.map((phone) => indexLabels(phone.getAccount().store.list(table)));

    for (const { id, labelsByPhone, deletionCount } of records.filter(
      (record) => record.table === table,
    )) {
      const expectedLabels = deletionCount > 0 ? [DELETED_LABEL] : [...labelsByPhone.values()];
      if (!expectedLabels.includes(serverLabels.get(id) ?? DELETED_LABEL))
        simulation.lostIds.add(id);
    }
    for (const labels of phoneLabels) {
      for (const id of [...labels.keys(), ...serverLabels.keys()]) {
        if (labels.get(id) !== serverLabels.get(id)) simulation.divergentIds.add(id);
      }
    }
  }
}

/**
 * Makes `writeCount` writes on two phones under injected faults, and verifies all records after
 * each round and finally on a new third phone. `seed` fixes the random choices but not the
 * interleaving, which depends on real I/O.
 */
export async function runSyncSimulation(options: {
  databaseUrl: string;
  seed: number;
  writeCount: number;
}) {
  const directory = await mkdtemp(path.join(tmpdir(), 'sync-simulation-'));
  const faults = createFaultInjector(createRandomSource(options.seed));
  const server = await startSimulatedServer(options.databaseUrl);
  const network = createFaultyNetwork(server.getUrl, faults);
  const phones: SimulatedPhone[] = [];
  const simulation: Simulation = {
    server,
    network,
    faults,
    phones,
    records: [],
    writeCount: 0,
    lostIds: new Set(),
    divergentIds: new Set(),
  };
  const addPhone = async (name: string) =>
    phones.push(
      await startSimulatedPhone({ name, directory, transport: network.transport, server, faults }),
    );

  try {
    await addPhone('first');
    await addPhone('second');
    while (simulation.writeCount < options.writeCount) {
      await runFaultyRound(
        simulation,
        Math.min(options.writeCount, simulation.writeCount + ROUND_WRITE_COUNT),
      );
      await verifyRecords(simulation);
    }
    await network.releaseAllHeldRequests();
    await addPhone('new');
    await verifyRecords(simulation);

    return {
      writeCount: simulation.writeCount,
      ...(await server.countAppliedChanges()),
      lostCount: simulation.lostIds.size,
      divergentCount: simulation.divergentIds.size,
      faultCounts: faults.counts,
    };
  } finally {
    for (const phone of phones) await phone.getAccount().close();
    await server.close();
    await rm(directory, { recursive: true });
  }
}
