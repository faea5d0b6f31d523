import type { Transport } from '@/services/transport';

function isSuccessfulJson({ ok, headers }: Response): boolean {
  return ok && (headers.get('content-type') ?? '').startsWith('application/json');
}

async function readChunks(body: ReadableStream<Uint8Array>, onChunk: (chunk: Uint8Array) => void) {
  const reader = body.getReader();
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    onChunk(result.value);
  }
}

export function createHttpTransport(serverUrl: string): Transport {
  const baseUrl = serverUrl.replace(/\/$/, '');
  return {
    baseUrl,
    async send({ method, path, headers, bodyText, signal, onBodyChunk }) {
      const response = await fetch(baseUrl + path, { method, headers, body: bodyText, signal });
      let responseText = '';
      if (onBodyChunk && response.body && isSuccessfulJson(response)) {
        await readChunks(response.body, onBodyChunk);
      } else {
        responseText = await response.text();
      }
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
