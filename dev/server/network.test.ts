import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import type { NetworkInterfaceInfo } from 'node:os';

import { describe, expect, onTestFinished, test } from 'vitest';

import { findFreePort, findLanAddress, getLocalHostname, getNetworkHostname } from './network';

function buildInterface(address: string, internal = false): NetworkInterfaceInfo[] {
  return [{ address, internal, family: 'IPv4', netmask: '255.0.0.0', mac: '', cidr: null }];
}

test('selects the Wi-Fi address over loopback and container interfaces', () => {
  const interfaces = {
    lo: buildInterface('127.0.0.1', true),
    docker0: buildInterface('172.17.0.1'),
    wlan0: buildInterface('192.168.1.20'),
  };

  expect(findLanAddress(interfaces)).toBe('192.168.1.20');
});

test('selects the loopback address without a network', () => {
  expect(findLanAddress({ lo: buildInterface('127.0.0.1', true) })).toBe('127.0.0.1');
});

describe.each([
  ['0.0.0.0', '127.0.0.1', '192.168.1.20'],
  ['127.0.0.1', '127.0.0.1', '127.0.0.1'],
  ['10.0.0.7', '10.0.0.7', '10.0.0.7'],
  ['::1', '[::1]', '[::1]'],
])('a server on %s', (host, localHostname, networkHostname) => {
  test(`has the local hostname ${localHostname}`, () => {
    expect(getLocalHostname(host)).toBe(localHostname);
  });

  test(`has the hostname ${networkHostname} on a phone`, () => {
    const interfaces = { wlan0: buildInterface('192.168.1.20') };

    expect(getNetworkHostname(host, interfaces)).toBe(networkHostname);
  });
});

test('selects another port when the preferred one is in use', async () => {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  const { port } = server.address() as AddressInfo;

  expect(await findFreePort(port)).not.toBe(port);
});
