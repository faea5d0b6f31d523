import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createRandomSource } from '../../../dev/pose-generator';
import { createFaultInjector } from './faults';
import { createFaultyNetwork } from './faulty-network';
import { type SimulatedPhone, startSimulatedPhone } from './simulated-phone';
import { startSimulatedServer } from './simulated-server';

export type SyncEnvironment = Awaited<ReturnType<typeof startEnvironment>>;

/** Starts the real server and a network to it. No fault occurs until `faults` is enabled. */
export async function startEnvironment(databaseUrl: string, seed = 1) {
  const directory = await mkdtemp(path.join(tmpdir(), 'sync-simulation-'));
  const faults = createFaultInjector(createRandomSource(seed));
  const server = await startSimulatedServer(databaseUrl);
  const network = createFaultyNetwork(server.getUrl, faults);
  const phones: SimulatedPhone[] = [];

  return {
    server,
    network,
    faults,
    phones,

    async addPhone(email = 'athlete@example.test'): Promise<SimulatedPhone> {
      const name = `phone-${phones.length}`;
      const phone = await startSimulatedPhone({ name, email, directory, network, server, faults });
      phones.push(phone);
      return phone;
    },

    async close(): Promise<void> {
      for (const phone of phones) await phone.closeApp();
      await server.close();
      await rm(directory, { recursive: true });
    },
  };
}
