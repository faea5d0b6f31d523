import type { Endpoint } from '@fitness/domain/api';

import type { Transport } from '@/services/transport';
import { parseResponse } from './call-endpoint';
import { NetworkError } from './network-error';

/** A download can take any time, and fails after this long without data. */
const DOWNLOAD_IDLE_TIMEOUT_MS = 30_000;

/**
 * Passes the response of `endpoint` to `writeChunk` without holding it in memory. Throws as
 * `callEndpoint` does, and rethrows an error of `writeChunk`.
 */
export async function downloadEndpoint(
  transport: Transport,
  { method, path }: Endpoint,
  accessToken: string,
  writeChunk: (chunk: Uint8Array) => void,
): Promise<void> {
  const controller = new AbortController();
  const startTimer = () => setTimeout(() => controller.abort(), DOWNLOAD_IDLE_TIMEOUT_MS);
  let timer = startTimer();
  let byteCount = 0;
  let writeError: unknown;

  function onBodyChunk(chunk: Uint8Array): void {
    clearTimeout(timer);
    timer = startTimer();
    byteCount += chunk.length;
    try {
      writeChunk(chunk);
    } catch (error) {
      writeError = error;
      controller.abort();
      throw error;
    }
  }

  const headers = { authorization: `Bearer ${accessToken}` };
  const response = await transport
    .send({ method, path, headers, bodyText: undefined, signal: controller.signal, onBodyChunk })
    .catch((cause: unknown) => {
      if (writeError instanceof Error) throw writeError;
      throw new NetworkError(`download failed after ${byteCount} bytes`, { cause });
    })
    .finally(() => clearTimeout(timer));
  if (byteCount > 0) return;

  parseResponse(response);
  throw new NetworkError(`response with status ${response.statusCode} did not come from the API`);
}
