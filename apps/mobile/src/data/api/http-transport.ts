import type { Transport } from '@/services/transport';

export function createHttpTransport(serverUrl: string): Transport {
  const baseUrl = serverUrl.replace(/\/$/, '');
  return {
    baseUrl,
    async send({ method, path, headers, bodyText, signal }) {
      const response = await fetch(baseUrl + path, { method, headers, body: bodyText, signal });
      const responseText = await response.text();
      // On Android, expo/fetch resolves `text()` with a truncated body after an abort.
      if (signal.aborted) throw new Error(`${method} request was aborted during the response body`);
      return { statusCode: response.status, bodyText: responseText };
    },
    openSocket(path, listeners) {
      const socket = new WebSocket(baseUrl.replace(/^http/, 'ws') + path);
      socket.onopen = () => listeners.onOpen();
      socket.onmessage = (event) => listeners.onMessage(String(event.data));
      socket.onclose = (event) => listeners.onClose(event.code);
      return { send: (text) => socket.send(text), close: () => socket.close() };
    },
  };
}
