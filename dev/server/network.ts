import { once } from 'node:events';
import { type AddressInfo, createServer, isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';

const VIRTUAL_INTERFACE_PATTERN =
  /^(docker|br-|veth|virbr|vmnet|vboxnet|bridge|utun|tun|tailscale|vEthernet)/;

const WILDCARD_HOSTS = ['0.0.0.0', '::'];

/** Returns this computer's IPv4 address on the local network, or the loopback address without one. */
export function findLanAddress(interfaces = networkInterfaces()): string {
  const lanInterface = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses = []]) => addresses)
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanInterface?.address ?? '127.0.0.1';
}

export function isLoopbackHost(host: string): boolean {
  return host === 'localhost' || host === '::1' || host.startsWith('127.');
}

/** Returns the URL hostname at which this computer reaches a server that listens on `host`. */
export function getLocalHostname(host: string): string {
  if (WILDCARD_HOSTS.includes(host)) return '127.0.0.1';
  return isIPv6(host) ? `[${host}]` : host;
}

/** Returns the URL hostname at which a phone reaches a server that listens on `host`. */
export function getNetworkHostname(host: string, interfaces = networkInterfaces()): string {
  return WILDCARD_HOSTS.includes(host) ? findLanAddress(interfaces) : getLocalHostname(host);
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
