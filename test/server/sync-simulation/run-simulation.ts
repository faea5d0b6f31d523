import { setTimeout as sleep } from 'node:timers/promises';

import { startEnvironment } from './start-environment';
import { verifyRecords, type Violations } from './verify-records';
import { type Simulation, writeRecord } from './write-record';

const ROUND_WRITE_COUNT = 200;
const TOKEN_EXPIRY_MS = 16 * 60_000;
const CLOCK_OFFSETS_MS = [-1024 * 7 * 24, -1, 0, 1, 365 * 24].map((hours) => hours * 3_600_000);

/** Prepares a round's major fault, and returns the function that injects it. */
type MajorFault = (simulation: Simulation) => Promise<() => Promise<void>>;

const prepareServerRestart: MajorFault = async ({ server, faults }) => {
  return async () => {
    await server.restart();
    faults.countFault('server restarts');
  };
};

const prepareServerRestore: MajorFault = async ({ server, network, faults }) => {
  const restoreBackup = await server.createBackup();
  return async () => {
    await restoreBackup();
    // No request is delayed for as long as a restore takes.
    network.dropHeldRequests();
    faults.countFault('server restores');
  };
};

const preparePhoneRestore: MajorFault = async ({ phones, faults }) => {
  const restoreBackup = await faults.pickItem(phones).createBackup();
  return async () => {
    await restoreBackup();
    faults.countFault('phone restores');
  };
};

/** A round has one of these. Restoring a phone and the server together can destroy both copies of a write. */
const MAJOR_FAULTS = [prepareServerRestart, prepareServerRestore, preparePhoneRestore];

async function injectMinorFaults({ server, faults, phones }: Simulation): Promise<void> {
  // A reconnect ends the backoff, which would otherwise last seconds of real time.
  if (faults.getRandomIndex(3) === 0) {
    const phone = faults.pickItem(phones);
    phone.setOnline(false);
    phone.setOnline(true);
  }
  if (faults.shouldInject('token expiries', 0.02)) server.clock.advanceBy(TOKEN_EXPIRY_MS);
  if (faults.shouldInject('token revocations', 0.02)) {
    await server.getDatabase().deleteFrom('refreshTokenFamilies').execute();
  }
  if (faults.shouldInject('clock jumps', 0.02)) {
    faults.pickItem(phones).setClockOffset(faults.pickItem(CLOCK_OFFSETS_MS));
    server.clock.advanceBy(-TOKEN_EXPIRY_MS);
  }
}

async function writeUntil(simulation: Simulation, targetWriteCount: number): Promise<void> {
  const { network, faults, phones } = simulation;
  const deliveries: Promise<void>[] = [];
  while (simulation.writeCount < targetWriteCount) {
    for (const phone of phones) await phone.relaunchIfStopped();
    const previousWriteCount = simulation.writeCount;
    writeRecord(simulation);
    if (simulation.writeCount === previousWriteCount) continue;
    if (faults.getRandomIndex(6) === 0) deliveries.push(network.releaseHeldRequest());
    await injectMinorFaults(simulation);
    await sleep(faults.getRandomIndex(20));
  }
  await Promise.all(deliveries);
}

async function runRound(simulation: Simulation, prepareFault: MajorFault, writeCount: number) {
  const startCount = simulation.writeCount;
  simulation.faults.setEnabled(true);
  await writeUntil(simulation, startCount + writeCount / 3);
  const injectFault = await prepareFault(simulation);
  await writeUntil(simulation, startCount + (2 * writeCount) / 3);
  await injectFault();
  await writeUntil(simulation, startCount + writeCount);
  simulation.faults.setEnabled(false);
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
  const environment = await startEnvironment(options.databaseUrl, options.seed);
  const simulation: Simulation = { ...environment, records: [], writeCount: 0 };
  const violations: Violations = {
    lostIds: new Set(),
    exposedIds: new Set(),
    divergentIds: new Set(),
  };

  try {
    await simulation.addPhone();
    await simulation.addPhone();
    for (let index = 0; simulation.writeCount < options.writeCount; index += 1) {
      const writeCount = Math.min(ROUND_WRITE_COUNT, options.writeCount - simulation.writeCount);
      await runRound(
        simulation,
        MAJOR_FAULTS[index % MAJOR_FAULTS.length] as MajorFault,
        writeCount,
      );
      await verifyRecords(simulation, violations);
    }
    await simulation.network.releaseAllHeldRequests();
    await simulation.addPhone();
    await verifyRecords(simulation, violations);

    return {
      writeCount: simulation.writeCount,
      ...(await simulation.server.countAppliedChanges()),
      lostCount: violations.lostIds.size,
      exposedCount: violations.exposedIds.size,
      divergentCount: violations.divergentIds.size,
      faultCounts: simulation.faults.counts,
    };
  } finally {
    await simulation.close();
  }
}
