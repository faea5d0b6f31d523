import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

const VIRTUAL_INTERFACE_PATTERN =
  /^(docker|br-|veth|virbr|vmnet|vboxnet|bridge|utun|tun|tailscale|vEthernet)/;

/** Returns this computer's IPv4 address on the local network, or the loopback address without one. */
export function findLanAddress(interfaces = networkInterfaces()): string {
  const lanInterface = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses = []]) => addresses)
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanInterface?.address ?? '127.0.0.1';
}

/** Returns `preferredPort` if it is free, and an ephemeral port otherwise. */
export async function findFreePort(preferredPort = 0): Promise<number> {
  const server = createServer();
  try {
    await once(server.listen(preferredPort), 'listening');
  } catch (error) {
    if (preferredPort === 0) throw error;
    return findFreePort();
  }
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}
