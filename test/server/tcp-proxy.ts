import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

interface TcpProxy {
  /** `targetUrl` with the proxy's address. */
  url: string;
  /** Closes every connection and rejects new ones, as a stopped server does. */
  stop(): Promise<void>;
  /** Keeps every connection open and forwards nothing, as a frozen server does. */
  freeze(): void;
  resume(): Promise<void>;
}

/** Forwards a loopback port to the server at `targetUrl`, so that a test can simulate its outage. */
export async function startTcpProxy(targetUrl: string, defaultPort = 5432): Promise<TcpProxy> {
  const { hostname, port: targetPort } = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let isFrozen = false;

  function pipeSocket(source: Socket, destination: Socket): void {
    sockets.add(source);
    source.on('error', () => destination.destroy());
    source.on('close', () => sockets.delete(source));
    source.pipe(destination);
    if (isFrozen) source.pause();
  }

  const server = createServer((clientSocket) => {
    const targetSocket = connect(Number(targetPort) || defaultPort, hostname);
    pipeSocket(clientSocket, targetSocket);
    pipeSocket(targetSocket, clientSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${port}`;

  return {
    url: url.href,
    async stop() {
      if (!server.listening) return;
      server.close();
      for (const socket of sockets) socket.destroy();
      await once(server, 'close');
    },
    freeze() {
      isFrozen = true;
      for (const socket of sockets) socket.pause();
    },
    async resume() {
      isFrozen = false;
      for (const socket of sockets) socket.resume();
      if (!server.listening) await once(server.listen(port, '127.0.0.1'), 'listening');
    },
  };
}
