import { createHttpTransport } from '@/data/api/http-transport';
import type { HttpRequest, HttpResponse, Transport } from '@/services/transport';
import type { FaultInjector } from './faults';

const FAULT_PROBABILITY = 0.06;
const ERROR_STATUS_CODES = [429, 500, 502, 503];

export type FaultyNetwork = ReturnType<typeof createFaultyNetwork>;

/** Carries the phones' requests to the server at `getServerUrl()`, unreliably. */
export function createFaultyNetwork(getServerUrl: () => string, faults: FaultInjector) {
  const heldRequests: HttpRequest[] = [];

  /** The sender's abort does not stop a request that has left the phone. */
  function deliverRequest(request: HttpRequest): Promise<HttpResponse> {
    return createHttpTransport(getServerUrl()).send({
      ...request,
      signal: AbortSignal.timeout(30_000),
    });
  }

  async function sendRequest(request: HttpRequest): Promise<HttpResponse> {
    if (faults.shouldInject('dropped requests', FAULT_PROBABILITY))
      throw new Error('request dropped');
    if (faults.shouldInject('delayed requests', FAULT_PROBABILITY)) {
      heldRequests.push(request);
      throw new Error('request delayed beyond its timeout');
    }
    if (faults.shouldInject('duplicated requests', FAULT_PROBABILITY)) heldRequests.push(request);
    if (faults.shouldInject('5xx and 429 responses', FAULT_PROBABILITY)) {
      // A gateway can respond with an error whether or not the server has applied the request.
      if (faults.getRandomIndex(2) === 0) await deliverRequest(request);
      const statusCode =
        ERROR_STATUS_CODES[faults.getRandomIndex(ERROR_STATUS_CODES.length)] ?? 500;
      return {
        statusCode,
        bodyText: JSON.stringify({ errorCode: 'injected', message: 'injected' }),
      };
    }
    const response = await deliverRequest(request);
    if (faults.shouldInject('lost responses', FAULT_PROBABILITY)) throw new Error('response lost');
    return response;
  }

  const transport: Transport = { ...createHttpTransport(getServerUrl()), send: sendRequest };

  /** Delivers one held request, chosen at random, and discards its response. */
  async function releaseHeldRequest(): Promise<void> {
    const [request] = heldRequests.splice(faults.getRandomIndex(heldRequests.length), 1);
    if (request) await deliverRequest(request).catch(() => undefined);
  }

  return {
    transport,
    deliverRequest,
    releaseHeldRequest,
    dropHeldRequests(): void {
      heldRequests.length = 0;
    },
    async releaseAllHeldRequests(): Promise<void> {
      while (heldRequests.length > 0) await releaseHeldRequest();
    },
  };
}
